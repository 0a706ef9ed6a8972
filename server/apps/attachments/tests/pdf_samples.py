"""Small PDFs with the peculiarities that real files have."""

from io import BytesIO

import pypdfium2 as pdfium
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.pdf_utils.writer import copy_into_new_writer

HELVETICA = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>"


def assemble_pdf(*objects):
    """Number the objects from 1. The first is the catalog."""
    content = b"%PDF-1.7\n"
    entries = ["0000000000 65535 f \n"]
    for number, source in enumerate(objects, start=1):
        entries.append(f"{len(content):010} 00000 n \n")
        content += f"{number} 0 obj\n{source}\nendobj\n".encode()
    trailer = f"trailer\n<< /Size {len(entries)} /Root 1 0 R >>\nstartxref\n{len(content)}\n%%EOF\n"
    return content + f"xref\n0 {len(entries)}\n{''.join(entries)}{trailer}".encode()


def format_stream(content, entries=""):
    return f"<< {entries} /Length {len(content)} >>\nstream\n{content}\nendstream"


def create_sample_pdf(*, page_entries="", catalog_entries="", content="", font=HELVETICA, objects=(), page_count=1):
    """Pages of 600 x 800 points that share one content stream. `objects` are numbered from 5."""
    first_page_number = 5 + len(objects)
    kids = " ".join(f"{first_page_number + index} 0 R" for index in range(page_count))
    page = f"<< /Type /Page /Parent 2 0 R /Contents 3 0 R /Resources << /Font << /F1 4 0 R >> >> {page_entries} >>"
    return assemble_pdf(
        f"<< /Type /Catalog /Pages 2 0 R {catalog_entries} >>",
        f"<< /Type /Pages /Kids [{kids}] /Count {page_count} /MediaBox [0 0 600 800] >>",
        format_stream(content),
        font,
        *objects,
        *[page] * page_count,
    )


def create_form_pdf(*, has_form_dictionary=True, field_entries=""):
    """A text field at [100 600 400 700] whose value has no appearance stream."""
    field = f"/Subtype /Widget /FT /Tx /T (name) /V (Northwind) /F 4 /Rect [100 600 400 700] {field_entries}"
    form = "/AcroForm << /Fields [5 0 R] /NeedAppearances true /DR << /Font << /F1 4 0 R >> >> >>"
    return create_sample_pdf(
        page_entries="/Annots [5 0 R]",
        catalog_entries=form if has_form_dictionary else "",
        objects=[f"<< /Type /Annot {field} /DA (/F1 24 Tf 0 g) >>"],
    )


def encrypt_pdf(content, *, user_password):
    writer = copy_into_new_writer(PdfFileReader(BytesIO(content)))
    writer.encrypt("owner password", user_password)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def render_pages(content):
    """Render as a reader that draws the stored appearances of form fields."""
    with pdfium.PdfDocument(content) as document:
        document.init_forms()
        return [page.render().to_pil().convert("RGB") for page in document]
