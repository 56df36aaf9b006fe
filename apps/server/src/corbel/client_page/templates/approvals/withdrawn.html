{% extends "branded.html" %}
{% from "macros.html" import render_house_drawing %}

{# The request's content is omitted: it may have been withdrawn because it was sent by mistake. #}
{% block main %}
<div class="notice notice-page">
  {{ render_house_drawing() }}
  <h1>This request was withdrawn</h1>
  <p class="muted">
    {% if approval.withdrawal_reason == "revisionSuperseded" %}
    <bdi>{{ link.studio.name }}</bdi> has issued a newer revision of the drawing.
    {% else %}
    <bdi>{{ link.studio.name }}</bdi> no longer needs your decision on it.
    {% endif %}
    {{ "Your answer was not recorded." if is_conflict else "" }}
  </p>
  <a class="button button-primary" href="{{ link.path }}">Open project page</a>
</div>
{% endblock %}
