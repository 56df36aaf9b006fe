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
<footer id="page-footer" class="container page-footer">
  {% if link.studio.contact_phone or link.studio.contact_email %}
  <address class="studio-contact">
    <strong>Contact <bdi>{{ link.studio.name }}</bdi></strong>
    {% if link.studio.contact_phone %}
    <a href="{{ link.studio.contact_phone_url }}">{{ link.studio.contact_phone }}</a>
    {% endif %}
    {% if link.studio.contact_email %}
    <a href="mailto:{{ link.studio.contact_email | urlencode | replace('%40', '@') }}">{{ link.studio.contact_email }}</a>
    {% endif %}
  </address>
  {% endif %}
  <p>Shared privately by <bdi>{{ link.studio.name }}</bdi>.</p>
  <a class="privacy-link" href="/privacy">Privacy</a>
</footer>
{% endblock %}
