{% set open_count = section.total_count - section.closed_count %}
<section id="snags" aria-labelledby="snags-title">
  <h2 id="snags-title">Snags</h2>
  <p class="snag-counts">
    <strong id="snags-progress">{{ section.closed_count }} of {{ section.total_count }} fixed</strong>
    {% if open_count %}
    <span class="muted small">{{ open_count }} open</span>
    {% else %}
    <span class="badge badge-success">All fixed</span>
    {% endif %}
  </p>
  <progress value="{{ section.closed_count }}" max="{{ section.total_count }}" aria-labelledby="snags-progress"></progress>
</section>
