{% extends "base.html" %}
{% from "macros.html" import render_house_drawing %}

{% block title %}Temporarily unavailable{% endblock %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>Temporarily unavailable</h1>
  {% if is_submission %}
  <p class="muted">Your decision may not have been recorded. Reload this page in a minute to send it again.</p>
  {% else %}
  <p class="muted">We can’t load your project right now. Try again in a minute.</p>
  <a class="button button-primary" href="">Try again</a>
  {% endif %}
</div>
{% endblock %}
