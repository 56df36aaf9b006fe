#import "letterhead.typ": *
#import "snags.typ": render-snag

#show: apply-template

#let render-day-snags(title, snags) = if snags != () {
  heading(level: 2, title)
  for snag in snags { render-snag(snag, facts: (("Location", snag.location),)) }
}

#render-letterhead()
#render-title(subtitle: data.date, facts: (("Visited by", data.author),))

#if data.snags != none {
  render-figures((
    ("Photos", data.photos.len()),
    ("Snags opened", data.snags.opened.len()),
    ("Snags closed", data.snags.closed.len()),
  ))
}

#if has-value(data.note) {
  heading(level: 2)[Notes]
  text(size: 10pt, render-paragraphs(data.note))
}

#if data.photos != () {
  heading(level: 2)[Photos]
  render-gallery(data.photos)
}

#if data.snags != none {
  render-day-snags([Snags opened], data.snags.opened)
  render-day-snags([Snags closed], data.snags.closed)
}
