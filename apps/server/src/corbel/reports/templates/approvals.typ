#import "photos.typ": *

#let render-code(value) = text(font: "DejaVu Sans Mono", size: 7.5pt, value)

#let render-file(file) = block(above: 3mm, below: 0pt, breakable: false, grid(
  columns: (30mm, 1fr),
  align: horizon,
  render-image(file.image, 26mm, 22mm, stroke: hairline),
  stack(
    spacing: 7pt,
    {
      text(size: 8.5pt, weight: 500, box(render-inline-text(file.name)))
      if file.is_chosen [ #h(1mm) #text(size: 8pt, weight: 600, fill: tones.success.text)[✓ Chosen]]
    },
    render-caption[SHA-256 #render-code(file.sha256)],
  ),
))

#let render-decision(decision) = render-entry({
  block(sticky: true, below: 3mm, grid(
    columns: (1fr, auto),
    column-gutter: 6mm,
    align: horizon,
    text(size: 11pt, weight: 600, render-inline-text(decision.title)),
    status-badges.at(decision.status),
  ))
  if has-value(decision.description) { render-paragraphs(decision.description) }
  block(above: 4mm, below: 4mm, render-fact-rows(name-width: 30mm, (
    ("Option chosen", decision.chosen_option),
    ("Name", decision.responder_name),
    ("Comment", if has-value(decision.comment) { render-paragraphs(decision.comment) }),
    ("Decided", decision.decided_time),
    ("Asked", decision.asked_time),
    ("Reference", render-code(decision.reference)),
  )))
  decision.files.map(render-file).join()
})

#let render-approvals((decisions, pending)) = {
  if decisions == () and pending == () {
    return render-empty-state[No decisions have been recorded.]
  }
  let approved-count = decisions.filter(decision => decision.status == "approved").len()
  render-figures((
    ("Approved", approved-count),
    ("Rejected", decisions.len() - approved-count),
    ("Awaiting a decision", pending.len()),
  ))
  if decisions != () {
    heading(level: 2)[Decisions]
    decisions.map(render-decision).join()
  }
  if pending != () {
    heading(level: 2)[Awaiting a decision]
    render-table(
      columns: (1fr, auto, auto),
      align: (left, left, right),
      header: ("Request", "Type", "Asked"),
      rows: pending.map(item => (render-inline-text(item.title), item.type, item.asked_date)),
    )
  }
}
