#let values = json(bytes(sys.inputs.values))
#let labels = json("labels." + sys.inputs.language + ".json")

#let navy = rgb("#00338d")
#let body-color = rgb("#1e2538")
#let muted-color = rgb("#5b6478")
#let border = 0.6pt + rgb("#d5dae6")
#let body-fonts = ("Noto Sans", "Noto Sans Arabic", "Noto Sans Devanagari", "Noto Sans Thai", "Noto Sans CJK SC")

#let base-style(body) = {
  set text(font: body-fonts, size: 9pt, fill: body-color, lang: sys.inputs.language, hyphenate: false)
  set par(leading: 0.6em, spacing: 0.7em)
  body
}

#let muted(body) = text(fill: muted-color, body)
#let monospace(value) = text(font: "DejaVu Sans Mono", size: 7.8pt, value)

// A paragraph of its own, so that right-to-left text cannot reorder its neighbours.
// A word that is wider than the paragraph may break anywhere.
#let user-text(value) = layout(size => {
  let allow-breaks(word) = if measure(word).width > size.width { word.clusters().join("\u{200b}") } else { word }
  par(value.split(" ").map(allow-breaks).join(" "))
})

// Scales one line of `body` to the largest size that fits the rectangle.
#let fit(body, width, height) = context {
  let size = measure(body)
  let factor = calc.min(width / size.width, height / size.height)
  let line = box(width: size.width + 0.1pt, body)
  block(width: width, height: height, place(left + horizon, scale(factor * 100%, reflow: true, line)))
}

// Joins the midpoints of the sampled points with quadratic curves, as the app does.
#let draw-strokes(strokes, width, height) = {
  let (xs, ys) = (0, 1).map(axis => strokes.join().map(point => point.at(axis)))
  let (min-x, min-y) = (calc.min(..xs), calc.min(..ys))
  let padding = 4
  let (drawing-width, drawing-height) = (calc.max(..xs) - min-x + 2 * padding, calc.max(..ys) - min-y + 2 * padding)
  let unit = calc.min(width / drawing-width, height / drawing-height)
  let convert-point((x, y)) = ((x - min-x + padding) * unit, (y - min-y + padding) * unit)

  let segments = strokes.map(stroke => {
    let points = stroke.map(convert-point)
    let curves = points.windows(2).map(((start, end)) => curve.quad(start, start.zip(end).map(pair => pair.sum() / 2)))
    (curve.move(points.first()), ..curves, curve.line(points.last()))
  })
  let pen = (paint: navy, thickness: 5 * unit, cap: "round", join: "round")
  let offset = (height - drawing-height * unit) / 2
  block(width: width, height: height, place(dy: offset, curve(stroke: pen, ..segments.join())))
}

#let draw-signature(signature, width, height) = if signature.strokes != none {
  draw-strokes(signature.strokes, width, height)
} else if signature.fits_signature_font {
  fit(text(font: "Caveat", weight: 600, fill: navy, top-edge: 0.9em, bottom-edge: -0.3em, signature.name), width, height)
} else {
  fit(text(fill: navy, top-edge: 1.25em, bottom-edge: -0.55em, signature.name), width, height)
}

#let branded-page(title, body) = page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 22mm),
  footer: context {
    set text(size: 7.5pt, fill: muted-color)
    [#labels.document_id #values.document_id #h(1fr) #counter(page).display("1 / 1", both: true)]
  },
  {
    counter(page).update(1)
    grid(
      columns: (auto, 1fr, auto),
      column-gutter: 8pt,
      align: horizon,
      image("logo.svg", width: 26pt, alt: "Handsel"),
      text(size: 15pt, weight: 700, fill: navy, "Handsel"),
      text(size: 11pt, weight: 600, fill: muted-color, title),
    )
    v(4pt)
    line(length: 100%, stroke: 1.2pt + navy)
    v(12pt)
    block(below: 12pt, text(size: 18pt, weight: 700, user-text(values.title)))
    body
  },
)
