"""Stamps signatures on pages, in a PDFium subprocess."""

from io import BytesIO
from pathlib import Path
from typing import TypedDict

import pypdfium2 as pdfium

from apps.attachments.pdfium_setup import Annotation, iterate_annotations, open_document, run_requested_function

HIDING_FLAGS = pdfium.raw.FPDF_ANNOT_FLAG_HIDDEN | pdfium.raw.FPDF_ANNOT_FLAG_NOVIEW


class Placement(TypedDict):
    """The bottom left corner of a stamp, in points from the bottom left corner of the displayed page."""

    page_number: int
    left: float
    bottom: float


def create_display_matrix(page: pdfium.PdfPage) -> pdfium.PdfMatrix:
    """Map coordinates of the displayed page, after its crop and rotation, to the page's own."""
    left, bottom, right, top = page.get_bbox()
    rotation = page.get_rotation()
    displayed_origin = {0: (left, bottom), 90: (right, bottom), 180: (right, top), 270: (left, top)}[rotation]
    return pdfium.PdfMatrix().rotate(rotation, ccw=True).translate(*displayed_origin)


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
    is_hidden = pdfium.raw.FPDFAnnot_GetFlags(annotation) & HIDING_FLAGS
    if is_hidden or not pdfium.raw.FPDFAnnot_HasKey(annotation, b"AP"):
        return False
    rect = pdfium.raw.FS_RECTF()
    pdfium.raw.FPDFAnnot_GetRect(annotation, rect)
    rect_left, rect_right = sorted([rect.left, rect.right])
    rect_bottom, rect_top = sorted([rect.bottom, rect.top])
    left, bottom, right, top = bounds
    return bool(rect_left < right and left < rect_right and rect_bottom < top and bottom < rect_top)


def place_page(source: pdfium.PdfDocument, source_index: int, page: pdfium.PdfPage, matrix: pdfium.PdfMatrix) -> None:
    page_object = source.page_as_xobject(source_index, page.pdf).as_pageobject()
    page_object.transform(matrix)
    page.insert_obj(page_object)


def flatten_annotations(page: pdfium.PdfPage, page_index: int, annotation_indexes: list[int]) -> None:
    """Move annotations into the page's content.

    Flattening the page itself would drop its links and its inherited resources, so an emptied copy is flattened.
    """
    layer = pdfium.PdfDocument.new()
    layer.import_pages(page.pdf, [page_index])
    layer_page = layer[0]
    for page_object in list(layer_page.get_objects(max_depth=1)):
        layer_page.remove_obj(page_object)
    layer_page.gen_content()
    for index in reversed(range(pdfium.raw.FPDFPage_GetAnnotCount(page))):
        pdfium.raw.FPDFPage_RemoveAnnot(page if index in annotation_indexes else layer_page, index)
    pdfium.raw.FPDFPage_Flatten(layer_page, pdfium.raw.FLAT_NORMALDISPLAY)
    place_page(layer, 0, page, create_display_matrix(page))


def add_stamp(document: pdfium.PdfDocument, stamps: pdfium.PdfDocument, stamp_index: int, placement: Placement) -> None:
    page_index = placement["page_number"] - 1
    page = load_page(document, page_index)
    matrix = pdfium.PdfMatrix().translate(placement["left"], placement["bottom"]).multiply(create_display_matrix(page))
    bounds = matrix.on_rect(0, 0, *stamps.get_page_size(stamp_index))

    # Readers draw annotations above the content, so an opaque form field would hide the stamp.
    annotations = enumerate(iterate_annotations(page))
    if covering_indexes := [index for index, annotation in annotations if is_drawn_over(annotation, bounds)]:
        flatten_annotations(page, page_index, covering_indexes)
    place_page(stamps, stamp_index, page, matrix)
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
