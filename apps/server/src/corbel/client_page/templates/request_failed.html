{% extends "base.html" %}
{% from "macros.html" import render_house_drawing %}

{% block title %}That didn’t go through{% endblock %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>That didn’t go through</h1>
  <p class="muted">Nothing was recorded. Open your project page and try again from there.</p>
  <a class="button button-primary" href="{{ link_path }}">Open project page</a>
</div>
{% endblock %}
