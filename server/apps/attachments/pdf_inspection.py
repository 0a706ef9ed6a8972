from dataclasses import dataclass, field
from pathlib import Path

from apps.attachments.errors import PdfProcessingError
from apps.attachments.models import PdfProblem
from apps.attachments.pdf_subprocess import run_pdf_script

PDF_SCRIPT_MODULE = "apps.attachments.pdf_script"
# Readers accept the header anywhere in the first kilobyte.
HEADER_SEARCH_LENGTH = 1024


@dataclass(frozen=True)
class PdfInspection:
    problem: str
    page_sizes: list[list[float]] = field(default_factory=list)


def inspect_pdf(path: Path) -> PdfInspection:
    with path.open("rb") as file:
        if b"%PDF-" not in file.read(HEADER_SEARCH_LENGTH):
            return PdfInspection(problem=PdfProblem.NOT_PDF)
    try:
        return PdfInspection(**run_pdf_script(PDF_SCRIPT_MODULE, "inspect_document", path=str(path)))
    except PdfProcessingError:
        return PdfInspection(problem=PdfProblem.DAMAGED)
