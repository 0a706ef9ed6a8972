"""Which text the bundled fonts can print. Typst prints a missing glyph as a box, without a warning."""

import unicodedata
from functools import cache

from fontTools.ttLib import TTFont

from apps.attachments.fonts import SIGNATURE_FONT_PATH, get_font_directories
from apps.signing.sealing.errors import NameNotPrintableError

REPLACEMENT_CHARACTER = "\ufffd"
# These two format characters select letter forms in Arabic and Indic scripts.
JOINERS = "\u200c\u200d"


@cache
def _get_font_characters(path: str) -> frozenset[str]:
    with TTFont(path, fontNumber=0, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))


@cache
def _get_printable_characters() -> frozenset[str]:
    paths = [path for directory in get_font_directories() for path in directory.rglob("*.tt[fc]")]
    return frozenset(JOINERS).union(*(_get_font_characters(str(path)) for path in paths if "Italic" not in path.name))


def _normalize_text(text: str) -> str:
    """Return one line without control characters, which include those that reverse the text direction."""
    line = " ".join(unicodedata.normalize("NFC", text).split())
    return "".join(
        character for character in line if character in JOINERS or unicodedata.category(character) not in ("Cc", "Cf")
    )


def convert_to_printable(text: str) -> str:
    characters = _get_printable_characters()
    return "".join(
        character if character in characters else REPLACEMENT_CHARACTER for character in _normalize_text(text)
    )


def is_name_printable(name: str) -> bool:
    has_letter_or_digit = any(character.isalnum() for character in name)
    return has_letter_or_digit and _get_printable_characters().issuperset(_normalize_text(name))


def fits_signature_font(text: str) -> bool:
    return _get_font_characters(str(SIGNATURE_FONT_PATH)).issuperset(text)


def resolve_printed_name(*, display_name: str, printed_name: str) -> str:
    """Return the spelling that replaces `display_name` in PDFs, or "" if that name needs none."""
    if is_name_printable(display_name):
        return ""
    if not is_name_printable(printed_name):
        raise NameNotPrintableError("The fonts can print neither the display name nor printedName.")
    return printed_name
