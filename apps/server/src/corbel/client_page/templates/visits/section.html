{% from "macros.html" import render_house_drawing, render_photo %}
{% set MOSAIC_TILE_COUNT = 3 %}
{% set FULL_TILE_SIZES = "(min-width: 760px) 720px, calc(100vw - 40px)" %}
{% set LARGE_TILE_SIZES = "(min-width: 760px) 480px, 50vw" %}
{% set SMALL_TILE_SIZES = "(min-width: 760px) 240px, 33vw" %}
<section id="visits" class="timeline" aria-labelledby="visits-title">
  <h2 id="visits-title">Site visits</h2>
  {% for visit in timeline.visits %}
  {% set photo_count = visit.photo_ids | length %}
  {% set date_label = visit.date | format_date %}
  <article class="visit">
    <h3><time datetime="{{ visit.date }}">{{ visit.date | format_weekday_date }}</time></h3>
    {% if visit.note %}
    <p class="user-text" dir="auto">{{ visit.note }}</p>
    {% endif %}
    {% if visit.photo_ids %}
    <div class="mosaic mosaic-{{ [photo_count, MOSAIC_TILE_COUNT] | min }}" data-gallery="{{ date_label }}">
      {% for photo_id in visit.photo_ids %}
      {% if loop.index <= MOSAIC_TILE_COUNT %}
      {% set sizes = FULL_TILE_SIZES if photo_count == 1 else LARGE_TILE_SIZES if loop.first or photo_count == 2 else SMALL_TILE_SIZES %}
      <a href="{{ link.path }}/visits/{{ visit.id }}#photo-{{ loop.index }}" data-photo="{{ link.build_media_url(photo_id) }}">
        {{ render_photo(link, photo_id, sizes, "Photo %d of %d, %s" % (loop.index, photo_count, date_label), is_cropped=photo_count != 2) }}
        {% if loop.index == MOSAIC_TILE_COUNT and not loop.last %}
        <span class="mosaic-overflow">+{{ photo_count - MOSAIC_TILE_COUNT }}</span>
        {% endif %}
      </a>
      {% else %}
      <a hidden href="{{ link.build_media_url(photo_id) }}" data-photo="{{ link.build_media_url(photo_id) }}"></a>
      {% endif %}
      {% endfor %}
    </div>
    {% endif %}
  </article>
  {% else %}
  <div class="notice notice-card">
    {{ render_house_drawing() }}
    <h3>Your site diary starts here</h3>
    <p class="muted">Photos and notes from each visit by <bdi>{{ link.studio.name }}</bdi> will appear on this page. Keep the link: it always shows the latest.</p>
  </div>
  {% endfor %}
  {% if timeline.has_next_page or timeline.page_number > 1 %}
  <nav class="button-row" aria-label="Visit pages">
    {% if timeline.page_number == 2 %}
    <a class="button" rel="prev" href="{{ link.path }}#visits">Newer visits</a>
    {% elif timeline.page_number > 2 %}
    <a class="button" rel="prev" href="{{ link.path }}/visits?page={{ timeline.page_number - 1 }}">Newer visits</a>
    {% endif %}
    {% if timeline.has_next_page %}
    <a class="button" rel="next" href="{{ link.path }}/visits?page={{ timeline.page_number + 1 }}">Earlier visits</a>
    {% endif %}
  </nav>
  {% endif %}
</section>
