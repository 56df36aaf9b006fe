{% from "macros.html" import render_icon %}
{% from "drawings/macros.html" import render_drawings, render_footer, render_page_links %}
{% set EXPANDED_COUNT = 6 %}
<section id="drawings" aria-labelledby="drawings-title">
  <h2 id="drawings-title">Current drawings</h2>
  {{ render_drawings(link, section.drawings[:EXPANDED_COUNT]) }}
  {% if section.total_count > EXPANDED_COUNT %}
  <details class="drawing-overflow">
    <summary class="row">{{ section.total_count - EXPANDED_COUNT }} more{{ render_icon("m6 9 6 6 6-6") }}</summary>
    {{ render_drawings(link, section.drawings[EXPANDED_COUNT:]) }}
    {{ render_page_links(link, section) }}
  </details>
  {% endif %}
  {{ render_footer(link, section) }}
</section>
