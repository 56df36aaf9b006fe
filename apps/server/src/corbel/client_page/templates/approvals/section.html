{% from "approvals/macros.html" import render_request_form, render_status_badge %}
<section id="approvals" aria-label="Approvals">
  <h2>{{ "Waiting for your approval" if section.pending else "Your decisions" }}</h2>
  {% for approval, revision in section.pending %}
  {{ render_request_form(link, approval, revision) }}
  {% endfor %}
  {% if section.pending and section.decided %}
  <h2 class="decisions-title">Your decisions</h2>
  {% endif %}
  {% for approval in section.decided %}
  <article class="row decision" id="approval-{{ approval.id }}">
    <h3 dir="auto">{{ approval.title }}</h3>
    {{ render_status_badge(approval) }}
    {% if approval.chosen_option_label %}
    <p class="small">Chosen: <bdi>{{ approval.chosen_option_label }}</bdi></p>
    {% endif %}
    <p class="muted small">{{ approval.responded_at | format_local_time(approval.time_zone) }} · <a href="{{ link.build_approval_url(approval.id) }}" aria-label="Receipt for {{ approval.title }}">Receipt</a></p>
  </article>
  {% endfor %}
  {% if section.next_status or section.page_number > 1 %}
  <nav class="button-row request-pages" aria-label="Approval pages">
    {% if section.page_number > 1 %}
    <a class="button" rel="prev" href="{{ link.path }}/approvals?page={{ section.page_number - 1 }}">Previous</a>
    {% endif %}
    {% if section.next_status %}
    <a class="button" rel="next" href="{{ link.path }}/approvals?page={{ section.page_number + 1 }}">{{ "More waiting for you" if section.next_status == "pending" else "Earlier decisions" }}</a>
    {% endif %}
  </nav>
  {% endif %}
  {% if section.pending %}
  {% include "approvals/confirmation.html" %}
  {% endif %}
</section>
