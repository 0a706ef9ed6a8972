"""Inspects and renders PDFs in a subprocess. It imports nothing from Django, so that it starts quickly."""

import ctypes

import pypdfium2 as pdfium

from apps.attachments.pdfium_setup import Annotation, iterate_annotations, open_document, run_requested_function

MAX_PAGE_COUNT = 1000
MAX_HEIGHT_TO_WIDTH_RATIO = 4


def inspect_document(path: str) -> dict[str, object]:
    try:
        document = pdfium.PdfDocument(path)
    except pdfium.PdfiumError as error:
        return {"problem": "password_required" if error.err_code == pdfium.raw.FPDF_ERR_PASSWORD else "damaged"}
    if document.get_formtype() == pdfium.raw.FORMTYPE_XFA_FULL:
        return {"problem": "dynamic_form"}
    if len(document) > MAX_PAGE_COUNT:
        return {"problem": "too_many_pages"}
    page_sizes = [document.get_page_size(index) for index in range(len(document))]
    # A page whose crop box lies outside its media box has no area.
    if not all(width and height for width, height in page_sizes):
        return {"problem": "damaged"}
    return {"problem": "", "page_sizes": page_sizes}


def read_field_value(page: pdfium.PdfPage, annotation: Annotation) -> str:
    """Return the value of a text or choice field, and "" for any other annotation."""
    text_field_types = (pdfium.raw.FPDF_FORMFIELD_TEXTFIELD, pdfium.raw.FPDF_FORMFIELD_COMBOBOX)
    if pdfium.raw.FPDFAnnot_GetFormFieldType(page.formenv, annotation) not in text_field_types:
        return ""
    size_bytes = pdfium.raw.FPDFAnnot_GetFormFieldValue(page.formenv, annotation, None, 0)
    buffer = (ctypes.c_ushort * (size_bytes // 2))()
    pdfium.raw.FPDFAnnot_GetFormFieldValue(page.formenv, annotation, buffer, size_bytes)
    return bytes(buffer).decode("utf-16-le", errors="replace").rstrip("\0")


def render_page(path: str, page_number: int, width_pixels: int, image_path: str) -> str:
    """Write the page to `image_path` as WebP, and return its text, followed by its form values."""
    page = open_document(path)[page_number - 1]
    width, height = page.get_size()
    scale = width_pixels / max(width, height / MAX_HEIGHT_TO_WIDTH_RATIO)
    page.render(scale=scale).to_pil().save(image_path, "WEBP", quality=80, method=1)
    field_values = [read_field_value(page, annotation) for annotation in iterate_annotations(page)]
    return "\n".join(filter(None, [page.get_textpage().get_text_bounded(), *field_values]))


if __name__ == "__main__":
    run_requested_function(inspect_document, render_page)
