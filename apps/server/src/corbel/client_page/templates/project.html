{% extends "branded.html" %}
{% from "macros.html" import render_photo %}

{% set MAX_LARGE_TITLE_LENGTH = 40 %}

{% block body_class %}{{ "two-columns" if sections else "" }}{% endblock %}

{% block head %}
{# A row that is painted half-parsed shifts when the rest of it arrives. #}
<link rel="expect" href="#page-footer" blocking="render">
{# Chat apps keep a copy of a link preview, so it shows the logo and no site photo. #}
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ link.studio.name }}">
<meta property="og:title" content="{{ link.project.name }}">
<meta property="og:description" name="description" content="Project updates from {{ link.studio.name }}">
{% if link.logo %}
<meta property="og:image" content="{{ public_url }}{{ link.build_media_url(link.logo.id) }}">
{% endif %}
<meta name="twitter:card" content="summary">
{% endblock %}

{% block main %}
<div class="project-heading">
  <div>
    <h1{% if link.project.name | length > MAX_LARGE_TITLE_LENGTH %} class="long-title"{% endif %} dir="auto">{{ link.project.name }}</h1>
    {% if timeline.visits %}
    <p class="muted">Last site visit {{ timeline.visits[0].date | format_date }}</p>
    {% else %}
    <p class="muted">Your project page</p>
    {% endif %}
  </div>
  {% if sections %}
  <nav class="section-links" aria-label="Sections">
    {% for name in ["approvals", "visits", "drawings", "snags", "fees"] if name == "visits" or name in sections %}
    <a href="#{{ name }}">{{ name | capitalize }}</a>
    {% endfor %}
  </nav>
  {% endif %}
</div>

{% if cover_photo_id %}
<div class="cover">
  {% set max_size = "(min-width: 1120px) 1080px" if sections else "(min-width: 760px) 720px" %}
  {{ render_photo(link, cover_photo_id, max_size ~ ", calc(100vw - 40px)", "Latest photo of the site", is_lazy=false, is_cropped=true) }}
</div>
{% endif %}

<div class="sections">
  {% for name, section in sections.items() if name == "approvals" %}
  {% include "approvals/section.html" %}
  {% endfor %}
  {% include "visits/section.html" %}
  {% for name, section in sections.items() if name != "approvals" %}
  {% include name ~ "/section.html" %}
  {% endfor %}
</div>
{% include "photo_viewer.html" %}
{% endblock %}
