"""Turns the bytes of a CSV file into a header and rows."""

import csv
import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice
from statistics import median_high

from apps.crm import errors
from apps.crm.spreadsheets.columns import contains_contact_details, count_header_matches
from apps.crm.spreadsheets.decoding import decode_text

MAX_CSV_SIZE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 200
# The header and the delimiter are searched for in this many leading rows.
LEADING_ROW_COUNT = 20
DELIMITER_SAMPLE_LENGTH = 128 * 1024
SAMPLE_CELL_COUNT = 3
DELIMITERS = ",;\t|"
# A ruled line, or the code fence around text that was copied from a chat.
SEPARATOR_LINE_PATTERN = re.compile(r"[`~=_*-]{3,}")


@dataclass(frozen=True)
class Row:
    # Counts from 1 and includes empty rows, as a spreadsheet does.
    number: int
    # Trimmed, without trailing empty cells.
    cells: list[str]
    # Includes trailing empty cells.
    column_count: int


@dataclass(frozen=True)
class Table:
    has_header: bool
    # One for each column. Empty strings if the file has no header.
    headers: list[str]
    rows: list[Row]

    def get_sample_cells(self, column_index: int) -> list[str]:
        cells = (row.cells[column_index] for row in self.rows if column_index < len(row.cells))
        return list(islice(filter(None, cells), SAMPLE_CELL_COUNT))


def iterate_rows(text: str, delimiter: str) -> Iterator[Row]:
    """Yield the rows that have content."""
    row_number = 0
    records = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row_number, record in enumerate(records, start=1):
            if not any(record):
                continue
            cells = [cell.strip() for cell in record]
            while cells and not cells[-1]:
                cells.pop()
            if cells and not SEPARATOR_LINE_PATTERN.fullmatch("".join(cells)):
                yield Row(row_number, cells, min(len(record), MAX_COLUMN_COUNT))
    except csv.Error as error:
        raise errors.CsvMalformedError(f"Row {row_number + 1} is not CSV: {error}.", {"row": row_number + 1}) from error


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return the most fields that one leading row names, then the typical cell count."""
    rows: list[Row] = []
    # A wrong delimiter often fails at the first quoted cell. The rows before it still count.
    with suppress(errors.CsvMalformedError):
        for row in islice(iterate_rows(text, delimiter), LEADING_ROW_COUNT):
            rows.append(row)
    if not rows:
        return 0, 0
    header_match_count = max(count_header_matches(row.cells[:MAX_COLUMN_COUNT]) for row in rows)
    return header_match_count, median_high(len(row.cells) for row in rows)


def find_first_table_row(rows: Sequence[Row]) -> int:
    """Return the index of the header or, without one, of the first data row. Rows before it are a title."""
    leading_cells = [row.cells for row in rows[:LEADING_ROW_COUNT]]
    data_index = next((index for index, cells in enumerate(leading_cells) if contains_contact_details(cells)), None)
    scores = [(count_header_matches(cells), len(cells) > 1) for cells in leading_cells]
    best_index = scores.index(max(scores))
    # One matching cell below the first contact details is a value, such as a company named "Client".
    is_inside_data = data_index is not None and data_index < best_index and scores[best_index][0] < 2
    return data_index if data_index is not None and is_inside_data else best_index


def read_table(content: bytes, *, has_header: bool | None) -> Table:
    """Parse `content`. With `has_header=None`, the first row is the header unless it holds contact details."""
    text = decode_text(content)
    delimiter = max(DELIMITERS, key=lambda delimiter: score_delimiter(text[:DELIMITER_SAMPLE_LENGTH], delimiter))
    rows = list(islice(iterate_rows(text, delimiter), LEADING_ROW_COUNT + MAX_ROW_COUNT + 1))
    if not rows:
        raise errors.CsvEmptyError("The file has no rows.")
    if any(len(row.cells) > MAX_COLUMN_COUNT for row in rows):
        raise errors.CsvTooManyColumnsError(f"Expected at most {MAX_COLUMN_COUNT} columns.")

    rows = rows[find_first_table_row(rows) :]
    if has_header is None:
        has_header = not contains_contact_details(rows[0].cells)
    column_count = rows[0].column_count if has_header else max(len(row.cells) for row in rows)
    header_cells = rows.pop(0).cells if has_header else []
    if len(rows) > MAX_ROW_COUNT:
        raise errors.CsvTooManyRowsError(f"Expected at most {MAX_ROW_COUNT} rows.")
    return Table(
        has_header=has_header,
        headers=header_cells + [""] * (column_count - len(header_cells)),
        # Joined files and paged reports repeat the header.
        rows=[row for row in rows if row.cells != header_cells],
    )
