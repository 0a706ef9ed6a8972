import json
from collections.abc import Mapping
from datetime import UTC, date, datetime
from functools import cache
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import typst

from apps.attachments.fonts import get_font_directories
from apps.signing.models import SignatureRequest
from apps.signing.sealing.printable_text import convert_to_printable, fits_signature_font

TEMPLATE_DIRECTORY = Path(__file__).with_name("typst")


@cache
def _load_fonts() -> typst.Fonts:
    return typst.Fonts(include_system_fonts=False, include_embedded_fonts=True, font_paths=get_font_directories())


@cache
def load_labels(language: str) -> dict[str, Any]:
    labels: dict[str, Any] = json.loads((TEMPLATE_DIRECTORY / f"labels.{language}.json").read_bytes())
    return labels


def typeset_pdf(*, template_name: str, language: str, values: Mapping[str, object]) -> bytes:
    """Compile a template. `values` arrive as JSON data, so users' text is never read as markup."""
    inputs = {"language": language, "values": json.dumps(values)}
    return typst.compile(TEMPLATE_DIRECTORY / f"{template_name}.typ", font_paths=_load_fonts(), sys_inputs=inputs)


def format_utc_time(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y-%m-%d %H:%M:%S UTC")


def get_signing_date(request: SignatureRequest) -> date | None:
    """Return the day of the signature in the signer's time zone."""
    return request.signed_at.astimezone(ZoneInfo(request.time_zone)).date() if request.signed_at else None


def describe_signature(request: SignatureRequest) -> dict[str, object]:
    """Return the argument of the templates' `draw-signature`, for a request that is signed."""
    name = convert_to_printable(request.printed_name or request.signer_name)
    return {
        "name": name,
        "fits_signature_font": fits_signature_font(name),
        "strokes": request.strokes,
        "email": convert_to_printable(request.email),
        "date": str(get_signing_date(request)),
    }
