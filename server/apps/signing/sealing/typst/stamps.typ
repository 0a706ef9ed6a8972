// One page for each field, at the field's size, then the signature page if a signer has no signature field.
#import "common.typ": *
#show: base-style

#let single-line(value) = text(top-edge: 0.9em, bottom-edge: -0.3em, value)

#for stamp in values.stamps {
  let (width, height) = (stamp.width * 1pt, stamp.height * 1pt)
  page(width: width, height: height, margin: 0pt, fill: none, if stamp.type == "date" {
    place(horizon, fit(single-line(stamp.signature.date), width, height * 0.6))
  } else {
    place(top, draw-signature(stamp.signature, width, height * 0.8))
    place(bottom, fit(muted(single-line(stamp.signature.email)), width, height * 0.18))
  })
}

#if values.unplaced_signatures.len() > 0 {
  branded-page(labels.signature_page, {
    muted(labels.signature_page_description)
    parbreak()
    monospace(values.original_sha256)
    v(20pt)
    grid(
      columns: (1fr, 1fr),
      column-gutter: 28pt,
      row-gutter: 30pt,
      ..values.unplaced_signatures.map(signature => block(breakable: false, {
        draw-signature(signature, 225pt, 50pt)
        line(length: 100%, stroke: border)
        text(weight: 600, size: 10pt, user-text(signature.name))
        user-text(signature.email)
        muted[#labels.signed_on #signature.date]
      })),
    )
  })
}
