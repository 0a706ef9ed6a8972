"""Guesses which client field each column of a file holds."""

import re
from collections.abc import Callable, Sequence

from django.db import models

from apps.common.search_text import normalize_search_text
from apps.crm.phone_numbers import get_subscriber_suffixes, parse_phone_query

EMAIL_PATTERN = re.compile(r"[^\s@]+@[^\s@]+")
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]\d{4}")
MAX_HEADER_LENGTH = 80


class ColumnField(models.TextChoices):
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    COMPANY = "company"
    EMAIL = "email"
    PHONE = "phone"
    NOTES = "notes"
    IGNORED = "ignored"


# Address books export several columns for each of these.
REPEATABLE_FIELDS = {ColumnField.FIRST_NAME, ColumnField.LAST_NAME, ColumnField.EMAIL, ColumnField.PHONE}

# Each pattern matches a whole header, after `normalize_header`.
HEADER_PATTERNS = {
    ColumnField.NAME: r"(full|display|contact|client|customer)?name|contact(person)?|client|customer"
    r"|nombre(completo|yapellidos?|del?(contacto|cliente))?|contacto|cliente|nome?|kunde",
    ColumnField.FIRST_NAME: r"(first|given|middle|fore)name|first|nombredepila|segundonombre|vorname|prenom",
    ColumnField.LAST_NAME: r"(last|family|sur)name|last|(primer|segundo)?apellidos?|nachname|cognome|sobrenome",
    ColumnField.COMPANY: r"(company|organi[sz]ation|business|account)(name)?|empresa|compania|organizacion"
    r"|razonsocial|firma|unternehmen|societe|entreprise|azienda",
    ColumnField.EMAIL: r"(work|home|primary|contact|business)?e?mail(address|adresse)?"
    r"|(direccionde)?correo(electronico)?|courriel",
    ColumnField.PHONE: r"(work|home|primary|contact|business|mobile|cell)?(tele)?phone(number|no)?|tel|mobile?|cell"
    r"|(numerode)?telefono(movil|fijo)?|movil|celular|telefon(e|nummer)?|whatsapp",
    ColumnField.NOTES: r"notes?|comments?|remarks?|notas?|comentarios?|observaciones|notizen",
}


def normalize_header(header: str) -> str:
    """Keep only the letters: "E-mail 1 - Value", as Google Contacts writes it, becomes "email"."""
    return "".join(filter(str.isalpha, normalize_search_text(header[:MAX_HEADER_LENGTH]))).removesuffix("value")


def match_header(header: str) -> ColumnField | None:
    normalized_header = normalize_header(header)
    return next((field for field, pattern in HEADER_PATTERNS.items() if re.fullmatch(pattern, normalized_header)), None)


def match_headers(headers: Sequence[str]) -> list[ColumnField]:
    fields: list[ColumnField] = []
    for field in map(match_header, headers):
        is_usable = field in REPEATABLE_FIELDS or field not in fields
        fields.append(field if field and is_usable else ColumnField.IGNORED)
    return fields


def is_email_cell(cell: str) -> bool:
    return EMAIL_PATTERN.fullmatch(cell) is not None


def is_phone_cell(cell: str) -> bool:
    return bool(get_subscriber_suffixes(parse_phone_query(cell[:MAX_HEADER_LENGTH]))) and not DATE_PATTERN.match(cell)


def contains_contact_details(cells: Sequence[str]) -> bool:
    return any(is_email_cell(cell) or is_phone_cell(cell) for cell in cells)


def count_header_matches(cells: Sequence[str]) -> int:
    """Count the distinct fields that `cells` name. A row with an address or a number is data."""
    return 0 if contains_contact_details(cells) else len({match_header(cell) for cell in cells} - {None})


def is_text_cell(cell: str) -> bool:
    return any(map(str.isalpha, cell)) and not is_email_cell(cell)


CONTENT_RULES: list[tuple[ColumnField, Callable[[str], bool]]] = [
    (ColumnField.EMAIL, is_email_cell),
    (ColumnField.PHONE, is_phone_cell),
    (ColumnField.NAME, is_text_cell),
]
NAME_FIELDS = {ColumnField.NAME, ColumnField.FIRST_NAME, ColumnField.LAST_NAME, ColumnField.COMPANY}


def guess_column_fields(*, headers: Sequence[str], samples: Sequence[Sequence[str]]) -> list[ColumnField]:
    """Match each header. If no header names an e-mail address, a phone or a name, the first likely column does."""
    fields = match_headers(headers)
    for field, is_match in CONTENT_RULES:
        if set(fields) & (NAME_FIELDS if field == ColumnField.NAME else {field}):
            continue
        for index, cells in enumerate(samples):
            if fields[index] == ColumnField.IGNORED and cells and all(map(is_match, cells)):
                fields[index] = field
                break

    # Beside "Apellidos", the header "Nombre" means the first name.
    if ColumnField.LAST_NAME in fields and ColumnField.FIRST_NAME not in fields:
        return [ColumnField.FIRST_NAME if field == ColumnField.NAME else field for field in fields]
    return fields
