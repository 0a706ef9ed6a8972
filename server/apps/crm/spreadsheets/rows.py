"""Builds a client's fields from one row."""

from collections import defaultdict
from collections.abc import Sequence

from apps.crm.spreadsheets.cell_escaping import unescape_cell
from apps.crm.spreadsheets.columns import ColumnField

MISSING_VALUE_MARKERS = {"-", "–", "—", "n/a", "#n/a", "na", "none", "null", "nan"}


def combine_cells(*, cells: Sequence[str], fields: Sequence[ColumnField]) -> dict[str, str]:
    """Return unvalidated client fields. A second e-mail address or phone number is appended to the notes."""
    values: dict[ColumnField, list[str]] = defaultdict(list)
    for field, cell in zip(fields, cells, strict=False):
        is_marker = field in (ColumnField.EMAIL, ColumnField.PHONE) and cell.casefold() in MISSING_VALUE_MARKERS
        if cell and not is_marker and cell not in values[field]:
            values[field].append(cell)

    def get_texts(*selected_fields: ColumnField) -> list[str]:
        return [unescape_cell(cell) for field in selected_fields for cell in values[field]]

    name, *_other_names = get_texts(ColumnField.NAME) or [""]
    company, *_other_companies = get_texts(ColumnField.COMPANY) or [""]
    email, *other_emails = get_texts(ColumnField.EMAIL) or [""]
    phone, *other_phones = get_texts(ColumnField.PHONE) or [""]
    return {
        "name": name or " ".join(get_texts(ColumnField.FIRST_NAME, ColumnField.LAST_NAME)) or company,
        "company": company,
        "email": email.removeprefix("mailto:"),
        "phone": phone,
        "notes": "\n".join([*get_texts(ColumnField.NOTES), *other_emails, *other_phones]),
    }
