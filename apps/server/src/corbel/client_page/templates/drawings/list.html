{% extends "branded.html" %}
{% from "macros.html" import render_back_link %}
{% from "drawings/macros.html" import render_drawings, render_footer, render_page_links %}

{% block main %}
<div class="subpage">
  {{ render_back_link(link, "#drawings") }}
  <h1 class="visually-hidden">{{ link.project.name }}, drawings, page {{ section.page_number }}</h1>
  <section id="drawings" aria-labelledby="drawings-title">
    <h2 id="drawings-title">Current drawings</h2>
    {{ render_drawings(link, section.drawings) }}
    {{ render_page_links(link, section) }}
    {{ render_footer(link, section) }}
  </section>
</div>
{% endblock %}
