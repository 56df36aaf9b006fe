{% from "macros.html" import render_icon %}
{% set currency = link.studio.currency %}
{% set totals = section.totals %}
{% macro render_figure(label, amount, date=none) %}
<div>
  <dt>{{ label }}{% if date %} <time datetime="{{ date }}">{{ date | format_date }}</time>{% endif %}</dt>
  <dd>{{ amount | format_amount(currency) }}</dd>
</div>
{% endmacro %}
<section id="fees" class="fees" aria-labelledby="fees-title">
  <h2 id="fees-title">Fees</h2>
  <div class="fee-summary">
    <p class="fee-balance">Balance <strong>{{ totals.balance | format_amount(currency) }} <small>{{ currency }}</small></strong></p>
    {% if totals.balance < 0 %}
    <p class="small muted">You are in credit: more has been received than billed.</p>
    {% endif %}
    {% if totals.billed_amount %}
    <progress max="{{ totals.billed_amount }}" value="{{ [totals.received_amount, totals.billed_amount] | min }}" aria-label="Share of the billed amount received"></progress>
    {% endif %}
    <dl class="fee-figures">
      {{ render_figure("Billed", totals.billed_amount) }}
      {{ render_figure("Received", totals.received_amount) }}
    </dl>
  </div>
  {% for milestone in section.milestones %}
  <article class="row fee-row">
    <h3 dir="auto">{{ milestone.name }}</h3>
    {% if milestone.outstanding_amount > 0 %}
    <span class="badge badge-warning">{{ "Part paid" if milestone.received_amount else "Due" }}</span>
    {% elif milestone.outstanding_amount < 0 %}
    <span class="badge badge-success">In credit</span>
    {% elif milestone.billed_amount %}
    <span class="badge badge-success">{{ render_icon("M20 6 9 17l-5-5") }}Paid</span>
    {% else %}
    <span class="badge">Not billed</span>
    {% endif %}
    <dl class="fee-figures">
      {{ render_figure("Billed", milestone.billed_amount, milestone.billed_date) }}
      {{ render_figure("Received", milestone.received_amount, milestone.received_date) }}
      {{ render_figure("Outstanding", milestone.outstanding_amount) }}
    </dl>
  </article>
  {% endfor %}
  {% if section.has_next_page or section.page_number > 1 %}
  <nav class="button-row" aria-label="Fee pages">
    {% if section.page_number > 1 %}
    <a class="button" rel="prev" href="{{ link.path }}/fees?page={{ section.page_number - 1 }}">Previous milestones</a>
    {% endif %}
    {% if section.has_next_page %}
    <a class="button" rel="next" href="{{ link.path }}/fees?page={{ section.page_number + 1 }}">More milestones</a>
    {% endif %}
  </nav>
  {% endif %}
</section>
