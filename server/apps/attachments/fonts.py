"""The bundled fonts. PDFs are rendered and typeset with these alone, so every server gives the same result."""

from importlib.resources import files
from pathlib import Path

FONT_PACKAGES = (
    "fontpkg_noto_sans",
    "fontpkg_noto_sans_arabic",
    "fontpkg_noto_sans_devanagari",
    "fontpkg_noto_sans_thai",
    "fontpkg_caveat",
    "noto_cjk_sans_otc",
)
SIGNATURE_FONT_PATH = files("fontpkg_caveat") / "files" / "Caveat[wght].ttf"


def get_font_directories() -> list[Path]:
    return [Path(str(files(package))) for package in FONT_PACKAGES]
