{% extends "branded.html" %}
{% from "macros.html" import render_back_link %}
{% from "approvals/macros.html" import render_request_form %}

{% block head %}
{# Without og:image, a chat app would pick a photo from the page and keep a copy of it. #}
<meta property="og:title" content="{{ link.project.name }}">
<meta property="og:description" name="description" content="{{ link.studio.name }} is asking for your approval">
{% if link.logo %}
<meta property="og:image" content="{{ public_url }}{{ link.build_media_url(link.logo.id) }}">
{% endif %}
{% endblock %}

{% block main %}
<div class="subpage">
  {{ render_back_link(link, "#approvals") }}
  <section>
    <h1 class="subpage-title request-page-title">Waiting for your approval</h1>
    {% if errors %}
    <p class="request-alert" role="alert">Your decision has not been recorded yet. Check the marked field below.</p>
    {% endif %}
    {{ render_request_form(link, approval, revision, "h2", values, errors) }}
  </section>
</div>
{% include "approvals/confirmation.html" %}
{% include "photo_viewer.html" %}
{% endblock %}
