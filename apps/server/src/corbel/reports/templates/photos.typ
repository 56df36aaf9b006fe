// Photos are never cropped, because a mark can be anywhere on them.
#import "components.typ": *

#let aspect-ratios = json(bytes(sys.inputs.aspect_ratios))
#let photo-gap = 2.5mm

#let is-available(name) = name != none and aspect-ratios.at(name) != none

#let get-aspect-ratio(name) = if is-available(name) { aspect-ratios.at(name) } else { 4 / 3 }

// The largest size of the image within the bounds. `overlay` is placed relative to the image.
#let render-image(name, max-width, max-height, overlay: none, stroke: none, radius: corner-radius) = {
  let width = calc.min(max-width, max-height * get-aspect-ratio(name))
  block(width: width, height: width / get-aspect-ratio(name), breakable: false, {
    block(width: 100%, height: 100%, radius: radius, stroke: stroke, clip: true, {
      if is-available(name) {
        image(name, width: 100%, height: 100%)
      } else {
        let message = align(center + horizon, render-caption[Image unavailable])
        rect(width: 100%, height: 100%, fill: colors.muted, message)
      }
    })
    overlay
  })
}

#let calculate-row-height(names) = (
  (content-width - photo-gap * (names.len() - 1)) / names.map(get-aspect-ratio).sum()
)

#let split-into-rows(names, max-height) = {
  let rows = ((),)
  for name in names {
    if rows.last() != () and calculate-row-height(rows.last()) <= max-height { rows.push(()) }
    rows.last().push(name)
  }
  rows
}

#let render-photo-label(name) = place(
  bottom + left,
  dx: 4pt,
  dy: -4pt,
  block(fill: white, radius: 1em, inset: (x: 5pt, y: 3pt), text(size: 7pt, weight: 600, name)),
)

// Numbered photos in rows that fill the page's width.
#let render-gallery(names) = {
  let max-height = if names.len() <= 2 { 100mm } else { 82mm }
  let previous-height = max-height
  for row in split-into-rows(names, max-height) {
    let height = calculate-row-height(row)
    if height > max-height { height = previous-height }
    previous-height = calc.max(height, 50mm)
    block(spacing: photo-gap, breakable: false, stack(dir: ltr, spacing: photo-gap, ..row.map(name => {
      let number = names.position(other => other == name) + 1
      render-image(name, content-width, height, overlay: render-photo-label(str(number)))
    })))
  }
}
