#import "letterhead.typ": *
#import "snags.typ": render-locations, render-sheet, render-snag-counts

#show: apply-template

#let get-sheet-anchor(index) = label("sheet-" + str(index))

#let get-sheet-facts(snag) = {
  let index = data.sheets.position(sheet => sheet.pins.any(pin => pin.number == snag.number))
  if index == none { return () }
  let anchor = get-sheet-anchor(index)
  let name = render-inline-text(data.sheets.at(index).short_name, max-word-length: 18)
  (("Pinned on", link(anchor)[#name, see page #context locate(anchor).page()]),)
}

#render-letterhead()
#render-title(subtitle: if data.contractor_name == none { "All contractors" } else { data.contractor_name })

#if data.counts.open + data.counts.closed > 0 { render-snag-counts(data.counts) }
#if data.locations == () { render-empty-state[No snags are open.] }
#render-locations(data.locations, get-facts: get-sheet-facts)

#for (index, sheet) in data.sheets.enumerate() { render-sheet(sheet, get-sheet-anchor(index)) }
