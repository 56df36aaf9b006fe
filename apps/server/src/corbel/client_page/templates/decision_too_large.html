{% extends "base.html" %}
{% from "macros.html" import render_house_drawing %}

{% block title %}Your comment is too long{% endblock %}

{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>Your comment is too long</h1>
  <p class="muted">Your decision has not been recorded. Go back, shorten your comment to {{ "{:,}".format(decision_field_lengths.comment) }} characters and send it again.</p>
  <a class="button button-primary" href="{{ request_path }}">Open the request</a>
</div>
{% endblock %}
