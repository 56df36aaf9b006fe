{% extends "branded.html" %}
{% from "macros.html" import render_back_link, render_photo %}
{% from "approvals/macros.html" import render_status_badge %}

{% macro render_entry(term, value) -%}
{% if value %}
<div><dt>{{ term }}</dt><dd class="user-text">{{ value }}</dd></div>
{% endif %}
{%- endmacro %}

{% block title %}{{ "Already decided" if is_conflict else "Receipt" }} · {{ approval.project_name }}{% endblock %}

{% block main %}
<article class="subpage receipt">
  {{ render_back_link(link, "#approvals") }}
  <header>
    {{ render_status_badge(approval) }}
    {% if is_conflict %}
    <h1>Already decided</h1>
    <p class="muted">This request was {{ approval.status }} on {{ approval.responded_at | format_local_time(approval.time_zone) }}. That decision is final, so nothing has changed.</p>
    {% else %}
    <h1>Decision receipt</h1>
    <p class="muted">This decision is recorded and final.</p>
    {% endif %}
  </header>
  <div id="record">
    <dl>
      {{ render_entry("Request", approval.title) }}
      {{ render_entry("Description", approval.description) }}
      {{ render_entry("Drawing", approval | format_linked_drawing) }}
      {{ render_entry("Decision", approval.status | capitalize) }}
      {{ render_entry("Option chosen", approval.chosen_option_label) }}
      {{ render_entry("Name", approval.responder_name or "Not given") }}
      {{ render_entry("Comment", approval.responder_comment) }}
      {{ render_entry("Decided", approval.responded_at | format_local_time(approval.time_zone)) }}
      {{ render_entry("Server time", approval.responded_at.strftime("%Y-%m-%d %H:%M:%S UTC")) }}
      {{ render_entry("Asked", approval.created_at | format_local_time(approval.time_zone)) }}
      {{ render_entry("Asked by", approval.studio_name) }}
      {{ render_entry("Project", approval.project_name) }}
      {{ render_entry("Reference", approval.id) }}
    </dl>
    {% if approval.revision_hash or approval.photo_ids %}
    <h2>Files shown</h2>
    <p class="muted small">A SHA-256 fingerprint identifies a file exactly: any change to the file gives a different one.</p>
    <ul>
      {% if approval.revision_hash %}
      <li class="row">
        <div>
          <h3 dir="auto">{{ approval | format_linked_drawing }}</h3>
          <p class="muted small">SHA-256 <code>{{ approval.revision_hash }}</code></p>
        </div>
      </li>
      {% endif %}
      {% for photo_id in approval.photo_ids %}
      {% set label = approval.option_labels.get(photo_id | string, "Photo %d" % loop.index) %}
      <li class="row">
        <div>
          <h3><bdi>{{ label }}</bdi>{% if photo_id == approval.chosen_photo_id %} <span class="badge badge-solid">Chosen</span>{% endif %}</h3>
          <p class="muted small">SHA-256 <code>{{ approval.photo_hashes[photo_id | string] }}</code></p>
        </div>
        <a href="{{ link.build_media_url(photo_id) }}">{{ render_photo(link, photo_id, "96px", "Open " ~ label, is_lazy=false) }}</a>
      </li>
      {% endfor %}
    </ul>
    {% endif %}
  </div>
  <div class="button-row receipt-actions">
    <button class="button button-primary" type="button" data-print hidden>Print receipt</button>
    {% if revision %}
    <a class="button" href="{{ link.build_media_url(revision.media_id) }}">Open drawing</a>
    {% endif %}
  </div>
</article>
<script type="module" src="/static/print-button.js"></script>
{% endblock %}
