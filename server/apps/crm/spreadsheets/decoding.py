import charset_normalizer

from apps.crm import errors

# In order of preference. Most UTF-8 is also valid Windows-1252, which the library sometimes ranks higher.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The ZIP container of .xlsx, .ods and .numbers, and the OLE container of .xls.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


def decode_text(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise errors.CsvIsWorkbookError("Expected CSV text, got a workbook.")
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise errors.CsvNotTextError(f"Expected CSV text in one of the encodings {ENCODINGS}.")
    # Fixed-width exports pad values with NUL, which PostgreSQL cannot store.
    return str(match).replace("\0", "")
