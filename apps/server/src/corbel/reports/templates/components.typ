#import "theme.typ": *

// Includes the bidirectional overrides, which can disguise text and crash typst's line breaking.
#let control-pattern = regex("[\p{Cc}\p{Zl}\p{Zp}\u{202D}\u{202E}\u{FEFF}--\n]")
#let blank-lines-pattern = regex("\n\s*\n")
#let rtl-pattern = regex("^\P{L}*[\p{Arabic}\p{Hebrew}\p{Syriac}\p{Thaana}]")
// These scripts have no spaces, and typst breaks their lines by itself.
#let word-character = "[^\s\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
#let max-unbroken-height = 150mm

#let has-value(value) = value not in (none, "")

// A word above `max-word-length` characters can break anywhere, so it stays inside its column.
#let render-inline-text(value, max-word-length: 24) = {
  let clean-value = value.replace(control-pattern, " ")
  let direction = if clean-value.contains(rtl-pattern) { rtl } else { ltr }
  let long-word-pattern = regex(word-character + "{" + str(max-word-length + 1) + ",}")
  show long-word-pattern: word => word.text.clusters().map(text).join(h(0.001pt))
  text(dir: direction, clean-value)
}

// Multi-line text. Each line takes the direction of its first letter.
#let render-paragraphs(value) = {
  for paragraph in value.trim().split(blank-lines-pattern) {
    block(width: 100%, spacing: 1.3em, for line in paragraph.split("\n") {
      set text(dir: if line.contains(rtl-pattern) { rtl } else { ltr })
      block(width: 100%, spacing: 0.7em, render-inline-text(line))
    })
  }
}

#let truncate-text(value, max-length) = {
  let clusters = value.split().join(" ", default: "").clusters()
  if clusters.len() > max-length { clusters = clusters.slice(0, max-length - 1) + ("…",) }
  box(render-inline-text(clusters.join(default: "")))
}

#let format-count(count, noun) = str(count) + " " + noun + if count == 1 { "" } else { "s" }

#let render-caption(body) = text(size: 8pt, weight: 400, fill: colors.muted-foreground, body)

#let render-badge(name, tone) = box(
  fill: tone.surface,
  radius: 1em,
  inset: (x: 6.5pt, y: 4pt),
  baseline: 4pt,
  text(size: 7.5pt, weight: 600, fill: tone.text, name),
)

#let status-badges = (
  open: render-badge("Open", tones.warning),
  overdue: render-badge("Overdue", tones.destructive),
  closed: render-badge("Closed", tones.success),
  approved: render-badge("Approved", tones.success),
  rejected: render-badge("Rejected", tones.destructive),
)

// `facts` holds (name, value) pairs, here and below. A pair without a value is omitted.
#let render-fact-columns(facts) = {
  let present-facts = facts.filter(((_, value)) => has-value(value))
  let get-width((_, value)) = calc.clamp(value.clusters().len() / 30, 1, 2) * 1fr
  grid(
    columns: present-facts.map(get-width),
    column-gutter: 6mm,
    ..present-facts.map(((name, value)) => stack(
      spacing: 7pt,
      render-caption(name),
      text(weight: 500, render-inline-text(value, max-word-length: 18)),
    )),
  )
}

#let render-fact-rows(facts, name-width: 19mm) = grid(
  columns: (name-width, 1fr),
  row-gutter: 7pt,
  ..for (name, value) in facts.filter(((_, value)) => has-value(value)) {
    let body = if type(value) == str { render-inline-text(value, max-word-length: 18) } else { value }
    (text(size: 8.5pt, fill: colors.muted-foreground, name), text(size: 8.5pt, body))
  },
)

#let render-figures(facts) = {
  let longest-length = calc.max(..facts.map(((_, value)) => str(value).len()))
  let size = if longest-length > 14 { 11pt } else { 17pt }
  let panel = block(
    width: 100%,
    above: 7mm,
    below: 6mm,
    fill: colors.muted,
    radius: corner-radius,
    inset: 5mm,
    breakable: false,
    grid(
      columns: (1fr,) * facts.len(),
      ..facts.map(((name, value)) => stack(
        spacing: 8pt,
        render-caption(name),
        text(size: size, weight: 600, str(value)),
      )),
    ),
  )
  [#panel<figures>]
}

#let render-empty-state(message) = block(
  width: 100%,
  above: 6mm,
  stroke: hairline,
  radius: corner-radius,
  inset: 8mm,
  breakable: false,
  align(center, text(fill: colors.muted-foreground, message)),
)

// A list entry, which stays on one page unless it is very tall.
#let render-entry(body) = context block(
  width: 100%,
  spacing: 0pt,
  inset: (y: 4mm),
  stroke: (top: hairline),
  breakable: measure(body, width: content-width).height > max-unbroken-height,
  body,
)

#let render-table(columns: (), align: left, header: (), rows: (), total: none) = {
  set table.cell(breakable: false)
  table(
    columns: columns,
    align: align,
    inset: (x, _) => (left: if x == 0 { 0pt } else { 6mm }, right: 0pt, y: 3mm),
    stroke: (_, y) => (bottom: if y == 0 { rule } else { hairline }),
    table.header(..header.map(render-caption)),
    ..rows.flatten(),
    ..if total != none {
      total.map(value => table.cell(stroke: (top: rule, bottom: none), text(weight: 600, value)))
    },
  )
}
