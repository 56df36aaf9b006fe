{% extends "base.html" %}

{% block title %}{{ link.project.name }} · {{ link.studio.name }}{% endblock %}

{% block icon_url -%}
  {{ link.build_media_url(link.studio.logo_id, 400) if link.studio.logo_id else super() }}
{%- endblock %}

{% block header %}
<header class="masthead">
  <div class="container">
    <a class="brand" href="{{ link.path }}">
      {% if link.logo %}
      <img class="brand-logo" src="{{ link.build_media_url(link.logo.id, 400) }}" width="{{ link.logo.width }}" height="{{ link.logo.height }}" alt="{{ link.studio.name }} logo">
      {% endif %}
      <span dir="auto">{{ link.studio.name }}</span>
    </a>
  </div>
</header>
{% endblock %}

{% block footer %}
<footer class="container page-footer">
  <p>Shared privately by <bdi>{{ link.studio.name }}</bdi>.</p>
</footer>
{% endblock %}
