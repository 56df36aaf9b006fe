{% extends "branded.html" %}
{% from "macros.html" import render_house_drawing %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>This is no longer here</h1>
  <p class="muted">The studio has replaced or removed it. Your project page has the latest.</p>
  <a class="button button-primary" href="{{ link.path }}">Open project page</a>
</div>
{% endblock %}
