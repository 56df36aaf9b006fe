{% from "macros.html" import render_icon, render_photo %}

{% macro render_status_badge(approval) -%}
{% if approval.status == "approved" %}
<span class="badge badge-success">{{ render_icon("M20 6 9 17l-5-5") }}Approved</span>
{% else %}
<span class="badge badge-destructive">{{ render_icon("M6 6l12 12M18 6 6 18") }}Rejected</span>
{% endif %}
{%- endmacro %}

{% macro render_photo_tile(link, approval, photo_id, alt) -%}
{% set is_single = approval.photo_ids | length == 1 %}
{{ render_photo(link, photo_id, "(min-width: 760px) 680px, 90vw" if is_single else "(min-width: 760px) 340px, 45vw", alt, is_cropped=true) }}
{%- endmacro %}

{% macro render_error(approval, errors, field_name) -%}
{% if field_name in errors %}
<p class="field-error" id="{{ field_name }}-error-{{ approval.id }}">{{ errors[field_name] }}</p>
{% endif %}
{%- endmacro %}

{% macro render_field_attributes(approval, errors, field_name) -%}
name="{{ field_name }}"{% if field_name in errors %} aria-invalid="true" aria-describedby="{{ field_name }}-error-{{ approval.id }}"{% endif %}
{%- endmacro %}

{% macro render_drawing_link(link, approval, revision) -%}
<a class="request-drawing" href="{{ link.build_media_url(revision.media_id) }}" target="_blank">
  {% if revision.has_preview %}
  {{ render_photo(link, revision.media_id, "(min-width: 760px) 680px, 90vw", "") }}
  {% endif %}
  <span><span>Open <bdi>{{ approval | format_linked_drawing }}</bdi></span>{{ render_icon("M7 7h10v10M7 17 17 7") }}</span>
</a>
{%- endmacro %}

{% macro render_options(link, approval, values, errors) -%}
<fieldset class="request-photos" data-gallery="{{ approval.title }}">
  <legend class="visually-hidden">Choose one option</legend>
  {% for photo_id in approval.photo_ids | map("string") %}
  {% set label = approval.option_labels[photo_id] %}
  <div class="request-option">
    <label>
      {{ render_photo_tile(link, approval, photo_id, "") }}
      <span><input type="radio" {{ render_field_attributes(approval, errors, "option") }} value="{{ photo_id }}" required{{ " checked" if values.get("option") == photo_id else "" }}><bdi>{{ label }}</bdi></span>
    </label>
    <a class="request-enlarge" href="{{ link.build_media_url(photo_id) }}" target="_blank" data-photo="{{ link.build_media_url(photo_id) }}" aria-label="Enlarge {{ label }}">{{ render_icon("M15 3h6v6M9 21H3v-6M21 3l-7 7M3 21l7-7") }}</a>
  </div>
  {% endfor %}
</fieldset>
{{ render_error(approval, errors, "option") }}
{%- endmacro %}

{% macro render_request_form(link, approval, revision, heading_tag="h3", values={}, errors={}) -%}
<form class="request" id="approval-{{ approval.id }}" method="post" action="{{ link.build_approval_url(approval.id) }}" data-request="{{ approval.title }}">
  <div>
    <{{ heading_tag }} class="request-title" dir="auto">{{ approval.title }}</{{ heading_tag }}>
    <p class="muted small">{{ "Choose one. " if approval.option_labels else "" }}Asked on {{ approval.created_at | format_local_date(link.studio.time_zone) }}.</p>
  </div>
  {% if approval.description %}
  <p class="user-text" dir="auto">{{ approval.description }}</p>
  {% endif %}
  {% if revision %}
  {{ render_drawing_link(link, approval, revision) }}
  {% endif %}
  {% if approval.option_labels %}
  {{ render_options(link, approval, values, errors) }}
  {% elif approval.photo_ids %}
  <div class="request-photos" data-gallery="{{ approval.title }}">
    {% for photo_id in approval.photo_ids %}
    <a href="{{ link.build_media_url(photo_id) }}" target="_blank" data-photo="{{ link.build_media_url(photo_id) }}">{{ render_photo_tile(link, approval, photo_id, "Photo %d of %d, %s" % (loop.index, loop.length, approval.title)) }}</a>
    {% endfor %}
  </div>
  {% endif %}
  <div class="request-field">
    <label for="name-{{ approval.id }}">Your name <span class="muted">(optional)</span></label>
    <input id="name-{{ approval.id }}" {{ render_field_attributes(approval, errors, "name") }} value="{{ values.get("name", "") | replace("\x00", "") }}" maxlength="{{ decision_field_lengths.name }}" autocomplete="name" dir="auto">
    {{ render_error(approval, errors, "name") }}
  </div>
  <div class="request-field">
    <label for="comment-{{ approval.id }}">Comment <span class="muted">(optional)</span></label>
    {# No maxlength: it would silently truncate a pasted comment, and a decision cannot be amended. #}
    <textarea id="comment-{{ approval.id }}" {{ render_field_attributes(approval, errors, "comment") }} rows="2" dir="auto">{{ values.get("comment", "") | replace("\x00", "") }}</textarea>
    {{ render_error(approval, errors, "comment") }}
  </div>
  {{ render_error(approval, errors, "decision") }}
  {# A disabled first submit button stops Enter in the name field from approving. #}
  <input type="submit" disabled hidden>
  <div class="button-row">
    <button class="button button-primary" name="decision" value="approved">Approve</button>
    <button class="button" name="decision" value="rejected" formnovalidate>Reject</button>
  </div>
  <noscript><p class="muted small">Your decision is final, and is recorded with the date and time.</p></noscript>
</form>
{%- endmacro %}
