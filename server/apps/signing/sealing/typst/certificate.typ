#import "common.typ": *
#set document(title: labels.certificate + ": " + values.title, author: "Handsel")
#show: base-style
#show heading: set text(size: 11.5pt, weight: 700, fill: navy)
#show heading: set block(above: 20pt, below: 9pt)

#let status-colors = (
  completed: rgb("#05704e"),
  signed: rgb("#05704e"),
  declined: rgb("#bd2222"),
  cancelled: muted-color,
  waiting: muted-color,
)

#let status-label(status) = {
  let color = status-colors.at(status)
  let label = text(size: 8.5pt, weight: 600, fill: color, labels.statuses.at(status))
  box(fill: color.lighten(90%), radius: 5pt, inset: (x: 7pt, y: 4.5pt), label)
}

// Each row is a label key and a value. A row whose value is none is left out.
#let detail-table(label-width, ..rows) = grid(
  columns: (label-width, 1fr),
  column-gutter: 8pt,
  row-gutter: 7pt,
  ..rows.pos().filter(((key, value)) => value != none).map(((key, value)) => (muted(labels.at(key)), value)).join(),
)

#let optional-text(value) = if value != "" { user-text(value) }

#let person(identity) = {
  text(weight: 600, optional-text(identity.name))
  optional-text(identity.email)
}

#let device(identity) = if identity.device_id != "" {
  optional-text(identity.device_name)
  text(size: 6.2pt, fill: muted-color, identity.device_id)
}

#let signer-card(signer) = block(breakable: false, width: 100%, stroke: border, radius: 8pt, inset: 12pt, {
  let response = signer.response
  grid(
    columns: (190pt, 1fr),
    column-gutter: 18pt,
    {
      person(signer.identity)
      if signer.signature != none { draw-signature(signer.signature, 190pt, 46pt) }
      block(above: 8pt, status-label(signer.status))
    },
    detail-table(
      66pt,
      ("order", str(signer.order)),
      ("viewed_at", optional-text(signer.viewed_at)),
      ..if response != none {
        (
          (signer.status + "_at", response.time),
          ("method", if signer.signature != none {
            if signer.signature.strokes == none { labels.typed_method } else { labels.drawn_method }
          }),
          ("consent", if response.consent_version != "" [#labels.version #response.consent_version]),
          ("reason", optional-text(response.reason)),
          ("ip_address", optional-text(response.actor.ip_address)),
          ("device", device(response.actor)),
        )
      },
    ),
  )
})

#let audit-table = {
  set text(size: 8pt)
  set table.cell(breakable: false)
  table(
    columns: (20pt, 102pt, 1fr, 1.5fr, 136pt),
    inset: (x: 4pt, y: 6.5pt),
    stroke: (x: none, y: border),
    fill: (x, y) => if y == 0 { rgb("#f4f6fb") },
    table.header(..labels.audit_columns.map(label => text(weight: 600, muted(label)))),
    ..values
      .events
      .map(event => (
        muted(str(event.sequence)),
        event.time,
        text(weight: 600, labels.actions.at(event.action)) + muted(optional-text(event.reason)),
        if event.actor.name + event.actor.email == "" { "Handsel" } else { person(event.actor) },
        optional-text(event.actor.ip_address) + device(event.actor),
      ))
      .join(),
  )
}

#branded-page(labels.certificate, {
  let signed-copy = values.signed_copy
  let outcome = if values.status == "completed" { values.seal_mode } else { values.status }
  grid(
    columns: (auto, 1fr),
    column-gutter: 10pt,
    align: horizon,
    status-label(values.status), labels.outcomes.at(outcome),
  )

  heading(labels.document)
  detail-table(
    140pt,
    ("document_id", monospace(values.document_id)),
    ("sender", person(values.sender)),
    ("sent_at", values.sent_at),
    (values.status + "_at", values.ended_at),
    ("page_count", str(values.original.page_count)),
    ("signed_copy_page_count", if signed-copy != none { str(signed-copy.page_count) }),
    ("original_sha256", monospace(values.original.sha256)),
    ("signed_copy_sha256", if signed-copy != none { monospace(signed-copy.sha256) }),
  )

  heading(labels.signers)
  values.signers.map(signer-card).join()

  heading(labels.audit_trail)
  audit-table
  block(breakable: false, above: 10pt, {
    detail-table(140pt, ("last_event_hash", monospace(values.last_event_hash)))
    text(size: 8pt, muted(labels.audit_note))
  })

  block(breakable: false, above: 20pt, {
    heading(labels.verification)
    enum(spacing: 7pt, ..labels.verification_steps)
    v(4pt)
    detail-table(
      140pt,
      ("verification_page", link(values.verification_url, text(fill: navy, weight: 600, values.verification_url))),
      ("seal_fingerprint", monospace(values.seal_fingerprint)),
    )
    v(6pt)
    block(fill: rgb("#f4f6fb"), radius: 8pt, inset: 12pt, width: 100%, text(size: 8pt, muted(labels.legal_note)))
  })
})
