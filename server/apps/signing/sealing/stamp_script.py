"""Stamps signatures on pages, in a PDFium subprocess."""

from io import BytesIO
from pathlib import Path
from typing import TypedDict

import pypdfium2 as pdfium

from apps.attachments.pdfium_setup import Annotation, iterate_annotations, open_document, run_requested_function


class Placement(TypedDict):
    """The bottom left corner of a stamp, in points from the bottom left corner of the displayed page."""

    page_number: int
    left: float
    bottom: float


def create_placement_matrix(page: pdfium.PdfPage, placement: Placement) -> pdfium.PdfMatrix:
    """Map a stamp to the page's own coordinates, so that it is upright after the page's crop and rotation."""
    left, bottom, right, top = page.get_bbox()
    rotation = page.get_rotation()
    displayed_origin = {0: (left, bottom), 90: (right, bottom), 180: (right, top), 270: (left, top)}[rotation]
    matrix = pdfium.PdfMatrix().translate(placement["left"], placement["bottom"])
    return matrix.rotate(rotation, ccw=True).translate(*displayed_origin)


def align_generated_appearance(annotation: Annotation) -> None:
    """PDFium fits a highlight's generated appearance to its /QuadPoints, but other readers fit it to /Rect."""
    points = []
    for index in range(pdfium.raw.FPDFAnnot_CountAttachmentPoints(annotation)):
        quad = pdfium.raw.FS_QUADPOINTSF()
        pdfium.raw.FPDFAnnot_GetAttachmentPoints(annotation, index, quad)
        points += [(quad.x2, quad.y2), (quad.x3, quad.y3)]
    if points and pdfium.raw.FPDFAnnot_HasKey(annotation, b"PDFIUM_HasGeneratedAP"):
        xs, ys = zip(*points, strict=True)
        rect = pdfium.raw.FS_RECTF(left=min(xs), top=max(ys), right=max(xs), bottom=min(ys))
        pdfium.raw.FPDFAnnot_SetRect(annotation, rect)


def load_page(document: pdfium.PdfDocument, page_index: int) -> pdfium.PdfPage:
    """Load a page, which generates and stores the appearances that its annotations and form fields lack."""
    page = document[page_index]
    for annotation in iterate_annotations(page):
        align_generated_appearance(annotation)
    return page


def is_drawn_over(annotation: Annotation, bounds: tuple[float, float, float, float]) -> bool:
    if pdfium.raw.FPDFAnnot_GetSubtype(annotation) == pdfium.raw.FPDF_ANNOT_LINK:
        return False
    rect = pdfium.raw.FS_RECTF()
    pdfium.raw.FPDFAnnot_GetRect(annotation, rect)
    rect_left, rect_right = sorted([rect.left, rect.right])
    rect_bottom, rect_top = sorted([rect.bottom, rect.top])
    left, bottom, right, top = bounds
    return bool(rect_left < right and left < rect_right and rect_bottom < top and bottom < rect_top)


def flatten_page(document: pdfium.PdfDocument, page: pdfium.PdfPage, page_index: int) -> pdfium.PdfPage:
    """Merge the page's annotations and form fields into its content, and return the reloaded page."""
    # Flattening ignores boxes that the page inherits.
    page.set_cropbox(*page.get_bbox())
    page.flatten()
    page.close()
    return document[page_index]


def add_stamp(document: pdfium.PdfDocument, stamps: pdfium.PdfDocument, stamp_index: int, placement: Placement) -> None:
    page_index = placement["page_number"] - 1
    page = load_page(document, page_index)
    matrix = create_placement_matrix(page, placement)
    bounds = matrix.on_rect(0, 0, *stamps.get_page_size(stamp_index))
    # Readers draw annotations above the content, so an opaque form field would hide the stamp.
    if any(is_drawn_over(annotation, bounds) for annotation in iterate_annotations(page)):
        page = flatten_page(document, page, page_index)

    stamp = stamps.page_as_xobject(stamp_index, document).as_pageobject()
    stamp.transform(matrix)
    page.insert_obj(stamp)
    page.gen_content()
    page.close()


def serialize_document(document: pdfium.PdfDocument) -> bytes:
    output = BytesIO()
    document.save(output, flags=pdfium.raw.FPDF_REMOVE_SECURITY)
    return output.getvalue()


def rewrite_document(document: pdfium.PdfDocument) -> bytes:
    """Return the document unencrypted, with a regular structure and with the appearances of its form values."""
    content = serialize_document(document)
    if b"/Widget" not in content:
        return content
    # The seal removes /NeedAppearances. Loading a page generates the appearances, but is too slow for every file.
    for page_index in range(len(document)):
        load_page(document, page_index).close()
    return serialize_document(document)


def stamp_document(path: str, stamps_path: str, placements: list[Placement], output_path: str) -> list[list[float]]:
    """Place one page of `stamps_path` for each placement, append its other pages, and return the sizes of those."""
    document = open_document(path)
    stamps = pdfium.PdfDocument(stamps_path)
    for stamp_index, placement in enumerate(placements):
        add_stamp(document, stamps, stamp_index, placement)

    appended_indexes = list(range(len(placements), len(stamps)))
    if appended_indexes:
        document.import_pages(stamps, appended_indexes)
    Path(output_path).write_bytes(rewrite_document(document))
    return [stamps.get_page_size(index) for index in appended_indexes]


if __name__ == "__main__":
    run_requested_function(stamp_document)
