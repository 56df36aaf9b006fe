{% macro render_icon(path) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ path }}"/></svg>
{%- endmacro %}

{# is_cropped is for a frame that shows only the centre of a portrait photo. #}
{% macro render_photo(link, photo_id, sizes, alt, is_lazy=true, is_cropped=false) -%}
<img {% if is_lazy %}loading="lazy"{% else %}fetchpriority="high"{% endif %} src="{{ link.build_media_url(photo_id, 800, is_cropped) }}" srcset="{{ link.build_srcset(photo_id, is_cropped) }}" sizes="{{ sizes }}" alt="{{ alt }}">
{%- endmacro %}

{% macro render_back_link(link, fragment="") -%}
<a class="back-link" href="{{ link.path }}{{ fragment }}">{{ render_icon("M19 12H5m6-6-6 6 6 6") }}<bdi>{{ link.project.name }}</bdi></a>
{%- endmacro %}

{% macro render_house_drawing() -%}
<svg class="line-drawing" viewBox="0 0 180 104" aria-hidden="true">
  <path d="M0 80h180M30 80V26m-7 0h77M100 80V2m-6 0h62m-6 0v78M43 80V44h20v36M73 44h17v20H73zM113 16h24v22h-24zm12 0v22"/>
  <path opacity=".5" d="M30 90v12m120-12v12M30 96h120M27 99l6-6m114 6 6-6"/>
</svg>
{%- endmacro %}
