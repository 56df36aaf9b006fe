{% extends "branded.html" %}
{% from "macros.html" import render_back_link, render_photo %}

{% block main %}
<article class="subpage">
  {{ render_back_link(link, "#visits") }}
  <h1 class="subpage-title">{{ visit.date | format_weekday_date }}</h1>
  {% if visit.note %}
  <p class="user-text" dir="auto">{{ visit.note }}</p>
  {% endif %}
  <div class="photo-list">
    {% for photo_id in visit.photo_ids %}
    <a id="photo-{{ loop.index }}" href="{{ link.build_media_url(photo_id) }}">
      {{ render_photo(link, photo_id, "(min-width: 760px) 720px, calc(100vw - 40px)", "Photo %d of %d" % (loop.index, loop.length), is_lazy=not loop.first) }}
    </a>
    {% endfor %}
  </div>
</article>
{% endblock %}
