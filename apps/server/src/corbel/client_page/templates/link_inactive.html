{% extends "base.html" %}
{% from "macros.html" import render_house_drawing %}

{% block title %}Link no longer active{% endblock %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>Link no longer active</h1>
  <p class="muted">Ask your studio to send you the current link to your project.</p>
</div>
{% endblock %}
