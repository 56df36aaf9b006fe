// The light palette of LOOK.md.
#let colors = (
  foreground: rgb("#141414"),
  muted: rgb("#F4F4F2"),
  muted-foreground: rgb("#66665F"),
  border: rgb("#E6E6E2"),
)

#let tones = (
  neutral: (text: colors.foreground, surface: colors.muted),
  solid: (text: white, surface: colors.foreground),
  success: (text: rgb("#166534"), surface: rgb("#E3F3E8")),
  warning: (text: rgb("#8A4B08"), surface: rgb("#FDF0D9")),
  destructive: (text: rgb("#B42318"), surface: rgb("#FDE9E7")),
)

// typst falls back to any installed font; this order makes it prefer the sans-serif ones.
#let noto-scripts = (
  "Devanagari", "Bengali", "Gujarati", "Gurmukhi", "Kannada", "Malayalam", "Oriya", "Tamil",
  "Telugu", "Sinhala", "Arabic", "Hebrew", "Thai", "CJK SC",
)
#let font-families = ("Inter", ..noto-scripts.map(name => "Noto Sans " + name), "Noto Color Emoji")

#let hairline = 0.6pt + colors.border
#let rule = 0.8pt + colors.foreground
#let corner-radius = 4pt
#let page-margin = 18mm
#let content-width = 210mm - 2 * page-margin
