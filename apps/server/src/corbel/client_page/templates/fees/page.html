{% extends "branded.html" %}
{% from "macros.html" import render_back_link %}

{% block main %}
<div class="subpage">
  {{ render_back_link(link, "#fees") }}
  <h1 class="visually-hidden">{{ link.project.name }}, fees, page {{ section.page_number }}</h1>
  {% include "fees/section.html" %}
</div>
{% endblock %}
