"""A leading apostrophe keeps a spreadsheet from reading a cell as a formula, a number or a date."""

import re

# Leading apostrophes are part of the match, so that escaping is reversible.
EVALUATED_CELL_PATTERN = re.compile(r"'*(?:[=+\-@＝＋－＠]|[\d(.$][\d\s.,/:()%eE+-]*\Z)")


def escape_cell(text: str) -> str:
    return f"'{text}" if EVALUATED_CELL_PATTERN.match(text) else text


def unescape_cell(cell: str) -> str:
    return cell.removeprefix("'") if EVALUATED_CELL_PATTERN.match(cell) else cell
