// The shared template. Users' text arrives as JSON strings, which typst never parses as markup.
#import "photos.typ": *

#let data = json(bytes(sys.inputs.data))
#let has-missing-glyphs = sys.inputs.at("has_missing_glyphs", default: "false") == "true"

#let render-letterhead() = {
  let (name, logo, contacts) = data.studio
  let studio-name = text(size: 11.5pt, weight: 600, render-inline-text(name))
  let contact-lines = contacts.map(value => render-caption(render-inline-text(value)))
  let has-logo = is-available(logo)
  // A wide logo is a wordmark, so the studio's name moves to the contact details.
  let is-wordmark = has-logo and get-aspect-ratio(logo) > 2
  let brand = if is-wordmark {
    render-image(logo, 70mm, 13mm, radius: 0pt)
  } else if has-logo {
    let logo-image = render-image(logo, 28mm, 14mm, radius: 0pt)
    grid(columns: 2, column-gutter: 4mm, logo-image, studio-name)
  } else {
    studio-name
  }
  if is-wordmark { contact-lines.insert(0, text(weight: 600, render-inline-text(name))) }
  block(width: 100%, inset: (bottom: 5mm), stroke: (bottom: rule), grid(
    columns: (3fr, 2fr),
    column-gutter: 8mm,
    align: (left + horizon, right + horizon),
    brand,
    stack(spacing: 6pt, ..contact-lines),
  ))
}

#let render-title(subtitle: none, facts: (), size: 25pt) = {
  let name = data.project.name
  block(above: 10mm, below: 4.5mm, text(size: 11pt, {
    text(weight: 600, data.title)
    if subtitle != none {
      text(fill: colors.muted-foreground)[ · #box(render-inline-text(subtitle))]
    }
  }))
  block(above: 0pt, below: 8mm, {
    set par(leading: 0.45em)
    let title-size = if name.clusters().len() > 40 { 18pt } else { size }
    text(size: title-size, weight: 600, tracking: -0.02em, render-inline-text(name))
  })
  render-fact-columns((
    ("Client", data.project.client_name),
    ("Site", data.project.site_address),
    ..facts,
    ("Issued", data.issue_date),
  ))
}

#let render-running-header() = context if here().page() > 1 {
  render-caption(grid(
    columns: (1fr, 1fr),
    column-gutter: 6mm,
    align: (left, right),
    text(weight: 600, fill: colors.foreground, truncate-text(data.studio.name, 48)),
    truncate-text(data.project.name, 48),
  ))
}

#let render-footer() = context render-caption({
  [#data.title · #data.issue_date · #data.time_zone time]
  h(1fr)
  [Page #here().page() of #counter(page).final().first()]
  if has-missing-glyphs {
    linebreak()
    text(fill: tones.destructive.text)[Some characters could not be printed and appear as boxes.]
  }
})

#let apply-template(body) = {
  set document(title: data.project.name + " – " + data.title, author: data.studio.name)
  // Inter's contextual alternates would print "->" as an arrow and "3x4" as a product.
  set text(font: font-families, size: 9.5pt, fill: colors.foreground, features: (calt: 0))
  set par(leading: 0.7em)
  set page(
    paper: "a4",
    margin: (x: page-margin, top: 23mm, bottom: 22mm),
    header-ascent: 9mm,
    footer-descent: 8mm,
    header: render-running-header(),
    footer: render-footer(),
  )
  show heading: set text(weight: 600)
  show heading.where(level: 1): set text(size: 18pt, tracking: -0.015em)
  show heading.where(level: 1): set block(above: 14mm, below: 5mm)
  show heading.where(level: 2): set text(size: 12pt)
  show heading.where(level: 2): set block(above: 9mm, below: 4mm)
  body
}
