"""Inspects and renders PDFs in a subprocess. It imports nothing from Django, so that it starts quickly."""

import pypdfium2 as pdfium

from apps.attachments.pdfium_setup import open_document, run_requested_function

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


def render_page(path: str, page_number: int, width_pixels: int, image_path: str) -> str:
    """Write the page to `image_path` as WebP, and return its text."""
    page = open_document(path)[page_number - 1]
    width, height = page.get_size()
    scale = width_pixels / max(width, height / MAX_HEIGHT_TO_WIDTH_RATIO)
    page.render(scale=scale).to_pil().save(image_path, "WEBP", quality=80, method=1)
    return str(page.get_textpage().get_text_bounded())


if __name__ == "__main__":
    run_requested_function(inspect_document, render_page)
