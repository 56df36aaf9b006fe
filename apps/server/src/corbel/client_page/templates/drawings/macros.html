{% from "macros.html" import render_icon %}
{% set DOWNLOAD_ICON = "M12 3v12m-5-5 5 5 5-5M3 15v4a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2v-4" %}
{% set FILE_ICON = "M15 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V7zm-1 0v6h6M8 13h8m-8 4h8" %}

{% macro render_drawings(link, drawings) %}
<ul class="drawing-list">
  {% for item in drawings %}
  {% set file_url = link.build_media_url(item.media.id) %}
  <li class="row">
    <a class="drawing-link" href="{{ file_url }}">
      <span class="drawing-thumbnail">
        {% if item.revision.has_preview %}
        <img loading="lazy" src="{{ link.build_media_url(item.media.id, 400) }}" alt="">
        {% else %}
        {{ render_icon(FILE_ICON) }}
        {% endif %}
      </span>
      <div>
        {% if item.drawing.sheet_number %}
        <p class="drawing-number muted"><bdi>{{ item.drawing.sheet_number }}</bdi></p>
        {% endif %}
        <h3><bdi>{{ item.drawing.title }}</bdi></h3>
        <p class="drawing-revision small muted">
          {% if item.revision.is_gfc %}
          <abbr class="badge badge-solid" title="Good for construction">GFC</abbr>
          {% endif %}
          <span><bdi>{{ item.revision_label }}</bdi> · <time datetime="{{ item.revision.uploaded_at.isoformat(timespec="seconds") }}">{{ item.format_issue_date(link.studio.time_zone) }}</time></span>
        </p>
      </div>
    </a>
    <a class="drawing-download" href="{{ file_url }}" download="{{ item.file_name }}" aria-label="Download {{ item.name }}">{{ render_icon(DOWNLOAD_ICON) }}</a>
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro render_page_links(link, section) %}
{% if section.has_next_page or section.page_number > 1 %}
<nav class="button-row drawing-footer" aria-label="Drawing pages">
  {% if section.page_number > 1 %}
  <a class="button" rel="prev" href="{{ link.path }}/drawings?page={{ section.page_number - 1 }}">Previous drawings</a>
  {% endif %}
  {% if section.has_next_page %}
  <a class="button" rel="next" href="{{ link.path }}/drawings?page={{ section.page_number + 1 }}">Next drawings</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro render_footer(link, section) %}
<a class="button drawing-footer" href="{{ link.path }}/drawings.zip">{{ render_icon(DOWNLOAD_ICON) }}Download all</a>
{% if section.drawings | selectattr("revision.is_gfc") | list %}
<p class="drawing-footer small muted">GFC means good for construction.</p>
{% endif %}
{% endmacro %}
