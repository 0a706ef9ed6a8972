"""Builds a client's fields from one row."""

from collections import defaultdict
from collections.abc import Sequence

from apps.crm.spreadsheets.cell_escaping import unescape_cell
from apps.crm.spreadsheets.columns import ColumnField

MISSING_VALUE_MARKERS = {"-", "–", "—", "n/a", "#n/a", "na", "none", "null", "nan"}
# A person can have the same surname twice, as in "García García".
NAME_PART_FIELDS = {ColumnField.FIRST_NAME, ColumnField.LAST_NAME}


def combine_cells(*, cells: Sequence[str], fields: Sequence[ColumnField]) -> dict[str, str]:
    """Return unvalidated client fields. A second name, company, address or number is appended to the notes."""
    values: dict[ColumnField, list[str]] = defaultdict(list)
    for field, cell in zip(fields, cells, strict=False):
        is_marker = field in (ColumnField.EMAIL, ColumnField.PHONE) and cell.casefold() in MISSING_VALUE_MARKERS
        is_repeated = field not in NAME_PART_FIELDS and cell in values[field]
        if cell and not is_marker and not is_repeated:
            values[field].append(cell)

    def get_texts(*selected_fields: ColumnField) -> list[str]:
        return [unescape_cell(cell) for field in selected_fields for cell in values[field]]

    name, *other_names = get_texts(ColumnField.NAME) or [""]
    company, *other_companies = get_texts(ColumnField.COMPANY) or [""]
    email, *other_emails = get_texts(ColumnField.EMAIL) or [""]
    phone, *other_phones = get_texts(ColumnField.PHONE) or [""]
    return {
        "name": name or " ".join(get_texts(ColumnField.FIRST_NAME, ColumnField.LAST_NAME)) or company,
        "company": company,
        "email": email.removeprefix("mailto:"),
        "phone": phone,
        "notes": "\n".join(
            [*get_texts(ColumnField.NOTES), *other_names, *other_companies, *other_emails, *other_phones]
        ),
    }
