#import "photos.typ": *

#let photo-column-width = 84mm
#let photo-width = (photo-column-width - photo-gap) / 2
#let photo-height = 46mm
#let pin-radius = 2.5mm

#let render-snag-counts(counts) = render-figures((
  ("Open", counts.open),
  ("Of which overdue", counts.overdue),
  ("Closed", counts.closed),
))

// The first before photo and the first after photo lead, so that they are side by side.
#let render-snag-photos(snag) = {
  let before = snag.before_photos.map(name => (name, "Before"))
  let after = snag.after_photos.map(name => (name, "After"))
  let photos = before + after
  if before != () and after != () {
    photos = (before.first(), after.first(), ..before.slice(1), ..after.slice(1))
  }
  let max-width = if photos.len() == 1 { photo-column-width } else { photo-width }
  photos.map(((name, stage)) => {
    let overlay = if after != () { render-photo-label(stage) }
    render-image(name, max-width, photo-height, overlay: overlay)
  })
}

#let render-snag(snag, facts: ()) = render-entry({
  let photos = render-snag-photos(snag)
  let leading-count = calc.min(2, photos.len())
  let is-long = snag.description.clusters().len() > 300 or snag.description.split("\n").len() > 6
  let details = {
    block(below: 3.5mm, grid(
      columns: 2,
      column-gutter: 2.5mm,
      align: horizon,
      text(size: 11pt, weight: 700, "#" + str(snag.number)),
      block(status-badges.at(snag.status)),
    ))
    if not is-long { text(size: 10pt, weight: 500, render-paragraphs(snag.description)) }
    block(above: 4mm, render-fact-rows((
      ("Contractor", snag.contractor_name),
      ("Logged", snag.logged_date),
      ("Due", snag.due_date),
      ("Closed", snag.closed_date),
      ..facts,
    )))
  }
  block(breakable: false, spacing: 0pt, grid(
    columns: (1fr, photo-column-width),
    column-gutter: 6mm,
    align: (left, right),
    details,
    stack(dir: ltr, spacing: photo-gap, ..photos.slice(0, leading-count)),
  ))
  if is-long { block(above: 4mm, below: 4mm, render-paragraphs(snag.description)) }
  for row in photos.slice(leading-count).chunks(4) {
    align(right, block(above: photo-gap, breakable: false, stack(dir: ltr, spacing: photo-gap, ..row)))
  }
})

#let render-locations(locations, get-facts: snag => ()) = for (name, snags) in locations {
  block(above: 9mm, below: 4mm, sticky: true, breakable: false, grid(
    columns: (1fr, auto),
    column-gutter: 6mm,
    align: bottom,
    heading(level: 2, render-inline-text(name)),
    render-caption(format-count(snags.len(), "snag")),
  ))
  for snag in snags { render-snag(snag, facts: get-facts(snag)) }
}

#let get-pin-color(is-open) = if is-open { tones.destructive.text } else { tones.success.text }

// Open pins are filled and closed ones outlined, so they also differ in a greyscale print.
#let render-pin(pin) = {
  let color = get-pin-color(pin.is_open)
  let (fill, ink) = if pin.is_open { (color, white) } else { (white, color) }
  let number = text(size: if pin.number > 99 { 5.5pt } else { 7pt }, weight: 700, fill: ink, str(pin.number))
  place(top + left, dx: pin.x * 100% - pin-radius, dy: pin.y * 100% - pin-radius, circle(
    radius: pin-radius,
    inset: -2pt,
    fill: fill,
    stroke: 0.8pt + ink,
    align(center + horizon, number),
  ))
}

#let render-sheet(sheet, anchor) = page(flipped: get-aspect-ratio(sheet.image) > 1, {
  [#heading(level: 2, render-inline-text(sheet.name))#anchor]
  block(below: 5mm, render-caption({
    [Each pin carries its snag's number.]
    if sheet.pins.any(pin => not pin.is_open) [ Outlined pins are closed.]
    if sheet.is_superseded [ *This revision has been superseded: use it only to locate the snags.*]
  }))
  block(width: 100%, height: 1fr, layout(size => align(center, render-image(
    sheet.image,
    size.width,
    size.height,
    stroke: hairline,
    radius: 0pt,
    overlay: if is-available(sheet.image) { sheet.pins.map(render-pin).join() },
  ))))
})
