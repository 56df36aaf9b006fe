{% extends "branded.html" %}
{% from "macros.html" import render_back_link %}

{% block main %}
<div class="subpage">
  {{ render_back_link(link) }}
  <h1 class="visually-hidden">{{ link.project.name }}, page {{ timeline.page_number }}</h1>
  {% include "visits/section.html" %}
</div>
{% include "photo_viewer.html" %}
{% endblock %}
