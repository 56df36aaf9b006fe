{% extends "base.html" %}
{% from "macros.html" import render_house_drawing %}

{% block title %}Temporarily unavailable{% endblock %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>Temporarily unavailable</h1>
  <p class="muted">We can’t load your project right now. Reload this page in a minute.</p>
</div>
{% endblock %}
