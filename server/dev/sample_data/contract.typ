#let (title, first_party, second_party) = sys.inputs
#set page(paper: "a4", margin: 2.4cm, numbering: "1 / 1")
#set text(size: 12pt)
#set par(justify: true)
#set heading(numbering: "1.")
#show heading: set block(above: 1.6em, below: 0.8em)

#text(size: 26pt, weight: "bold", fill: rgb("#00338d"), title)

This agreement is made between *#first_party* and *#second_party*, and takes effect on the day of its last signature.

= Scope
#first_party and #second_party agree on the goods and services in the schedule below. A change needs the written consent of both parties, which a message in their shared chat satisfies.

#table(
  columns: (1fr, auto, auto),
  inset: 8pt,
  stroke: 0.5pt + gray,
  [*Item*], [*Each month*], [*Price*],
  [House espresso, 1 kg], [40 bags], [\$18.50],
  [Ethiopia Guji filter, 1 kg], [10 bags], [\$24.00],
  [Machine service], [1 visit], [Included],
)

= Prices and payment
Prices exclude tax and stay fixed for twelve months. Invoices are issued at the end of each month, carry the buyer's purchase order number, and are due within thirty days.

= Delivery
Deliveries arrive on Tuesdays before 8 in the morning. Risk passes on delivery. Damaged or missing goods that are reported within three working days are replaced without charge.

= Confidentiality
Each party keeps the other's prices, recipes and customer lists confidential during this agreement and for two years after it.

#pagebreak()

= Liability
Neither party is liable for indirect loss. Each party's total liability is limited to the amounts invoiced in the preceding twelve months.

= Term and notice
This agreement runs for one year and renews for a further year unless either party gives sixty days' notice in writing.

#place(top, dy: 9cm, grid(
  columns: (1fr, 1fr),
  gutter: 1.5cm,
  ..(first_party, second_party).map(party => [#line(length: 100%, stroke: 0.5pt) For #party]),
))
