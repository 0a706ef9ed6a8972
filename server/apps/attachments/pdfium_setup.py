"""Shared by the scripts that `run_pdf_script` starts. PDFium is not thread-safe, so the server never imports this."""

import ctypes
import json
import resource
import sys
from collections.abc import Callable, Iterator
from typing import TypeAlias

import pypdfium2 as pdfium

from apps.attachments.fonts import get_font_directories

Annotation: TypeAlias = pdfium.raw.FPDF_ANNOTATION

MAX_MEMORY_BYTES = 2 * 1024**3


def open_document(path: str) -> pdfium.PdfDocument:
    """Open a PDF so that its form values are drawn."""
    document = pdfium.PdfDocument(path)
    # `init_forms` skips a file that has fields but no /AcroForm dictionary.
    form_config = pdfium.raw.FPDF_FORMFILLINFO(version=2)
    document.formenv = pdfium.PdfFormEnv(pdfium.raw.FPDFDOC_InitFormFillEnvironment(document, form_config), form_config)
    return document


def iterate_annotations(page: pdfium.PdfPage) -> Iterator[Annotation]:
    for index in range(pdfium.raw.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium.raw.FPDFPage_GetAnnot(page, index)
        try:
            yield annotation
        finally:
            pdfium.raw.FPDFPage_CloseAnnot(annotation)


def run_requested_function(*functions: Callable[..., object]) -> None:
    """Call the function that argv names with the JSON arguments on stdin, and print its result as JSON."""
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))

    # pypdfium2 starts PDFium on import with the system's fonts, which may lack CJK glyphs.
    font_path_type = ctypes.POINTER(ctypes.c_char)
    font_paths = [ctypes.cast(ctypes.c_char_p(bytes(path)), font_path_type) for path in get_font_directories()]
    font_path_array = (font_path_type * (len(font_paths) + 1))(*font_paths)
    pdfium.raw.FPDF_DestroyLibrary()
    pdfium.raw.FPDF_InitLibraryWithConfig(pdfium.raw.FPDF_LIBRARY_CONFIG(version=2, m_pUserFontPaths=font_path_array))

    functions_by_name = {function.__name__: function for function in functions}
    json.dump(functions_by_name[sys.argv[1]](**json.load(sys.stdin)), sys.stdout)
