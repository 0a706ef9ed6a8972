"""Searches every table and every stored file for text."""

from zipfile import ZipFile, is_zipfile

import pypdfium2
from django.db import connection

from apps.privacy.tests.utilities import list_stored_files


def dump_tables():
    """Return the text of every row, by table name."""
    rows_by_table = {}
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names(cursor):
            cursor.execute(f"SELECT record::text FROM {connection.ops.quote_name(table_name)} record ORDER BY 1")
            rows_by_table[table_name] = [text for (text,) in cursor.fetchall()]
    return rows_by_table


def extract_text(path):
    """Return the file's bytes as text, with the compressed text of a PDF or a ZIP file."""
    content = path.read_bytes()
    parts = [content.decode(errors="ignore")]
    if is_zipfile(path):
        with ZipFile(path) as archive:
            parts += [archive.read(name).decode(errors="ignore") for name in archive.namelist()]
    elif content.startswith(b"%PDF"):
        parts += [page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(content)]
    return "\n".join(parts)


def contains_any(text, terms):
    return any(term.lower() in text.lower() for term in terms)


def find_tables(terms):
    return {table_name for table_name, rows in dump_tables().items() if contains_any("\n".join(rows), terms)}


def find_storage_directories(terms):
    return {
        f"{path.parent.parent.name}/{path.parent.name}"
        for path in list_stored_files()
        if contains_any(extract_text(path), terms)
    }
