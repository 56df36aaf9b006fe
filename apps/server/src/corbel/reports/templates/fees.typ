#import "components.typ": *

#let render-amount(value) = text(number-width: "tabular", value)

#let render-milestone-row(milestone) = (
  {
    text(weight: 500, render-inline-text(milestone.name, max-word-length: 14))
    if milestone.billed_date != none {
      block(above: 6pt, render-caption[Billed #milestone.billed_date])
    }
  },
  ..(milestone.billed, milestone.received, milestone.outstanding).map(render-amount),
)

#let render-fees(fees) = {
  if fees.milestones == () { return render-empty-state[No fees have been recorded.] }
  let add-currency(name) = name + " (" + fees.currency + ")"
  render-figures((
    (add-currency("Billed"), fees.billed),
    (add-currency("Received"), fees.received),
    (add-currency("Balance"), fees.balance),
  ))
  if fees.is_in_credit [The account is in credit: more has been received than billed.]
  heading(level: 2)[Milestones]
  render-table(
    columns: (1fr, auto, auto, auto),
    align: (left, right, right, right),
    header: ("Milestone", "Billed", "Received", "Outstanding"),
    rows: fees.milestones.map(render-milestone-row),
    total: (add-currency("Total"), ..(fees.billed, fees.received, fees.balance).map(render-amount)),
  )
  if fees.payments != () {
    heading(level: 2)[Payments received]
    render-table(
      columns: (auto, 1fr, auto),
      align: (left, left, right),
      header: ("Date", "Milestone", "Amount"),
      rows: fees.payments.map(payment => (
        payment.date,
        render-inline-text(payment.milestone_name),
        render-amount(payment.amount),
      )),
    )
  }
}
