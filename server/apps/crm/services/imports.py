"""Imports clients from an uploaded CSV file. The preview and the import classify its rows with the same code."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from unicodedata import normalize
from uuid import UUID

from django.db import models, transaction
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.accounts.services.locks import lock_user
from apps.attachments.storage import open_verified_copy
from apps.common.errors import InvalidInputError
from apps.common.exception_handler import flatten_field_errors
from apps.common.rate_limits import RateLimit
from apps.crm.errors import CsvEmptyError, CsvTooLargeError
from apps.crm.models import MAX_NAME_LENGTH, Client
from apps.crm.phone_numbers import extract_phone_digits
from apps.crm.serializers.clients import ClientFieldsSerializer
from apps.crm.spreadsheets.columns import ColumnField, guess_column_fields
from apps.crm.spreadsheets.reading import MAX_CSV_SIZE_BYTES, Table, read_table
from apps.crm.spreadsheets.rows import combine_cells

CSV_READS_PER_USER = RateLimit("csv_reads_per_user", max_count=300, window=timedelta(hours=1))
INSERT_BATCH_SIZE = 1000


class SkipReason(models.TextChoices):
    DUPLICATE = "duplicate"
    MISSING_NAME = "missing_name"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    TOO_LONG = "too_long"
    TOO_MANY_CELLS = "too_many_cells"


REASONS_BY_FIELD = {
    "name": SkipReason.MISSING_NAME,
    "email": SkipReason.INVALID_EMAIL,
    "phone": SkipReason.INVALID_PHONE,
}


@dataclass(frozen=True)
class SkippedRow:
    row_number: int
    name: str
    reason: SkipReason
    # The refused value, shortened.
    value: str = ""


@dataclass(frozen=True)
class ImportColumn:
    header: str
    sample_cells: list[str]
    field: ColumnField


@dataclass
class ImportPlan:
    has_header: bool
    columns: list[ImportColumn]
    new_clients: list[Client] = field(default_factory=list)
    duplicate_rows: list[SkippedRow] = field(default_factory=list)
    invalid_rows: list[SkippedRow] = field(default_factory=list)


def read_uploaded_table(*, owner: User, attachment_id: UUID, has_header: bool | None) -> Table:
    attachment = owner.attachments.get(id=attachment_id)
    if attachment.size_bytes > MAX_CSV_SIZE_BYTES:
        raise CsvTooLargeError(f"Expected at most {MAX_CSV_SIZE_BYTES} bytes, got {attachment.size_bytes}.")
    CSV_READS_PER_USER.consume(owner.id)
    with open_verified_copy(attachment) as file:
        table = read_table(file.read(), has_header=has_header)
    if not table.rows:
        raise CsvEmptyError("The file has a header and no other rows.")
    return table


def describe_columns(*, table: Table, fields: Sequence[str] | None) -> list[ImportColumn]:
    if fields is not None and len(fields) != len(table.headers):
        raise InvalidInputError(f"Expected {len(table.headers)} columnFields, got {len(fields)}.")
    samples = [
        [cell[:MAX_NAME_LENGTH] for cell in table.get_sample_cells(index)] for index in range(len(table.headers))
    ]
    chosen_fields = fields or guess_column_fields(headers=table.headers, samples=samples)
    return [
        ImportColumn(header=header[:MAX_NAME_LENGTH], sample_cells=cells, field=ColumnField(column_field))
        for header, cells, column_field in zip(table.headers, samples, chosen_fields, strict=True)
    ]


def build_duplicate_key(name: str, company: str, email: str, phone: str) -> tuple[str, ...]:
    return normalize("NFC", name).casefold(), normalize("NFC", company).casefold(), email, extract_phone_digits(phone)


def describe_invalid_row(*, row_number: int, values: dict[str, str], error: ValidationError) -> SkippedRow:
    field_name, field_error = next(flatten_field_errors(error.detail))
    reason = SkipReason.TOO_LONG if field_error["code"] == "max_length" else REASONS_BY_FIELD[field_name]
    return SkippedRow(row_number, values["name"][:MAX_NAME_LENGTH], reason, values[field_name][:MAX_NAME_LENGTH])


def plan_import(*, owner: User, table: Table, column_fields: Sequence[str] | None) -> ImportPlan:
    plan = ImportPlan(has_header=table.has_header, columns=describe_columns(table=table, fields=column_fields))
    fields = [column.field for column in plan.columns]
    known_keys = {build_duplicate_key(*row) for row in owner.clients.values_list("name", "company", "email", "phone")}
    serializer = ClientFieldsSerializer()

    for row in table.rows:
        values = combine_cells(cells=row.cells, fields=fields)
        # An unquoted delimiter has moved the later cells into the wrong columns.
        if len(row.cells) > len(fields):
            plan.invalid_rows.append(
                SkippedRow(row.number, values["name"][:MAX_NAME_LENGTH], SkipReason.TOO_MANY_CELLS)
            )
            continue
        try:
            client = Client(owner=owner, **serializer.run_validation(values))
        except ValidationError as error:
            plan.invalid_rows.append(describe_invalid_row(row_number=row.number, values=values, error=error))
            continue

        key = build_duplicate_key(client.name, client.company, client.email, client.phone)
        if key in known_keys:
            plan.duplicate_rows.append(SkippedRow(row.number, client.name, SkipReason.DUPLICATE))
        else:
            known_keys.add(key)
            plan.new_clients.append(client)
    return plan


def preview_import(
    *, owner: User, attachment_id: UUID, has_header: bool | None, column_fields: Sequence[str] | None
) -> ImportPlan:
    table = read_uploaded_table(owner=owner, attachment_id=attachment_id, has_header=has_header)
    return plan_import(owner=owner, table=table, column_fields=column_fields)


def import_clients(
    *, owner: User, attachment_id: UUID, has_header: bool | None, column_fields: Sequence[str] | None
) -> ImportPlan:
    """Add every new row or none. A repeat finds only duplicates."""
    table = read_uploaded_table(owner=owner, attachment_id=attachment_id, has_header=has_header)
    with transaction.atomic():
        lock_user(owner.id)
        plan = plan_import(owner=owner, table=table, column_fields=column_fields)
        for client in plan.new_clients:
            client.update_derived_fields()
        Client.objects.bulk_create(plan.new_clients, batch_size=INSERT_BATCH_SIZE)
    return plan
