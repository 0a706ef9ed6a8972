"""The PDFium subprocess. It imports nothing from Django, so that it starts quickly."""

import json
import sys

import pypdfium2 as pdfium

MAX_PAGE_COUNT = 1000


def inspect_document(path: str) -> dict[str, object]:
    try:
        document = pdfium.PdfDocument(path)
    except pdfium.PdfiumError as error:
        return {"problem": "password_required" if error.err_code == pdfium.raw.FPDF_ERR_PASSWORD else "damaged"}
    if document.get_formtype() == pdfium.raw.FORMTYPE_XFA_FULL:
        return {"problem": "dynamic_form"}
    if len(document) > MAX_PAGE_COUNT:
        return {"problem": "too_many_pages"}
    return {"problem": "", "page_sizes": [document.get_page_size(index) for index in range(len(document))]}


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["inspect", path]:
            json.dump(inspect_document(path), sys.stdout)
