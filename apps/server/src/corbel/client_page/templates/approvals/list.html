{% extends "branded.html" %}
{% from "macros.html" import render_back_link %}

{% block main %}
<div class="subpage">
  {{ render_back_link(link, "#approvals") }}
  <h1 class="visually-hidden">Approvals, page {{ section.page_number }}</h1>
  {% include "approvals/section.html" %}
</div>
{% include "photo_viewer.html" %}
{% endblock %}
