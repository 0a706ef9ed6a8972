import json
import subprocess
import sys
from dataclasses import dataclass, field
from pathlib import Path

from apps.attachments.models import PdfProblem

SCRIPT_PATH = Path(__file__).with_name("pdf_script.py")
SCRIPT_TIMEOUT_SECONDS = 20
# Readers accept the header anywhere in the first kilobyte.
HEADER_SEARCH_LENGTH = 1024


@dataclass(frozen=True)
class PdfInspection:
    problem: str
    page_sizes: list[list[float]] = field(default_factory=list)


def run_pdf_script(*arguments: str | Path) -> bytes:
    """Run PDFium in a subprocess, so that a hang or a crash raises `SubprocessError` and spares the server."""
    command = [sys.executable, "-I", SCRIPT_PATH, *arguments]
    return subprocess.run(command, capture_output=True, check=True, timeout=SCRIPT_TIMEOUT_SECONDS).stdout


def inspect_pdf(path: Path) -> PdfInspection:
    with path.open("rb") as file:
        if b"%PDF-" not in file.read(HEADER_SEARCH_LENGTH):
            return PdfInspection(problem=PdfProblem.NOT_PDF)
    try:
        return PdfInspection(**json.loads(run_pdf_script("inspect", path)))
    except subprocess.SubprocessError:
        return PdfInspection(problem=PdfProblem.DAMAGED)
