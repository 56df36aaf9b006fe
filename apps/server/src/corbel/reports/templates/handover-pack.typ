#import "letterhead.typ": *
#import "approvals.typ": render-approvals
#import "fees.typ": render-fees
#import "snags.typ": render-locations, render-snag-counts

#show: apply-template
#show outline.entry: entry => block(
  width: 100%,
  spacing: 0pt,
  inset: (y: 3mm),
  stroke: (top: hairline),
  link(entry.element.location())[#text(weight: 500, entry.body()) #h(1fr) #entry.page()],
)

#let render-drawing-row(drawing) = (
  text(weight: 600, render-inline-text(drawing.sheet_number, max-word-length: 8)),
  render-inline-text(drawing.title, max-word-length: 16),
  render-inline-text(drawing.revision, max-word-length: 8),
  if drawing.is_gfc { text(weight: 600, fill: tones.success.text)[GFC] } else [–],
  drawing.issue_date,
)

#page({
  render-letterhead()
  block(width: 100%, height: 1fr, above: 8mm, radius: corner-radius, clip: true, {
    if is-available(data.cover) { image(data.cover, width: 100%, height: 100%, fit: "cover") }
  })
  render-title(size: 32pt)
  block(above: 10mm, outline(title: none, depth: 1))
})

// A section's heading and figures move to the next page together with its first record.
#show <figures>: block.with(sticky: true, above: 7mm)

= Drawing register
#if data.drawings == () {
  render-empty-state[No drawings have been issued.]
} else {
  render-caption[The current revision of each drawing. GFC means good for construction.]
  render-table(
    columns: (26mm, 1fr, 32mm, auto, auto),
    align: (left, left, left, left, right),
    header: ("Sheet", "Title", "Revision", "Status", "Issued"),
    rows: data.drawings.map(render-drawing-row),
  )
}

= Approvals
#render-approvals(data.approvals)

= Snags
#if data.locations == () {
  render-empty-state[No snags have been recorded.]
} else {
  render-snag-counts(data.snag_counts)
  render-locations(data.locations)
}

#if data.fees != none {
  heading[Fees]
  render-fees(data.fees)
}
