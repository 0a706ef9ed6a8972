import re

import charset_normalizer

from apps.crm import errors

# In order of preference. Most UTF-8 is also valid Windows-1252, which the library sometimes ranks higher.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The ZIP container of .xlsx, .ods and .numbers, and the OLE container of .xls.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

# A file in any other code page decodes as Windows-1252 too, and a list of names is too little text to detect which.
# These letters exclude è, ê, ø and others, whose bytes are common letters of Central European languages.
WESTERN_LETTERS = "áàâãäåçéëíîñóôõöúüßÁÀÂÃÄÅÇÉËÍÎÑÓÔÕÖÚÜ"
WESTERN_SYMBOLS = "€£ºª¿¡‘’“”«»´–—…•·°®™\xa0"
AMBIGUOUS_TEXT_PATTERN = re.compile(
    rf"[^\x00-\x7f{WESTERN_LETTERS}{WESTERN_SYMBOLS}]"
    # A word of another script.
    rf"|[{WESTERN_LETTERS}]{{3}}"
    # A letter that became a symbol, such as the Ł of Łukasz, the ż of Bożena, or the í of García from a Mac.
    r"|[£ºª][a-z]|\w[¿¡]|[a-z]’a\b"
)
UTF_16_WITHOUT_BYTE_ORDER_MARK_PATTERN = re.compile(r"(?:\w\x00){3}")


def may_be_misread(*, text: str, encoding: str) -> bool:
    if UTF_16_WITHOUT_BYTE_ORDER_MARK_PATTERN.search(text):
        return True
    return encoding == "cp1252" and bool(AMBIGUOUS_TEXT_PATTERN.search(text))


def decode_text(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise errors.CsvIsWorkbookError("Expected CSV text, got a workbook.")
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or may_be_misread(text=str(match), encoding=match.encoding):
        raise errors.CsvNotTextError(f"Expected CSV text that is unambiguously in one of the encodings {ENCODINGS}.")
    # Fixed-width exports pad values with NUL, which PostgreSQL cannot store.
    return str(match).replace("\0", "")
