import csv
from collections.abc import Iterable
from io import StringIO

from apps.crm.models import Client
from apps.crm.spreadsheets.cell_escaping import escape_cell

HEADERS_BY_LANGUAGE = {
    "en": ["Name", "Company", "E-mail", "Phone", "Notes"],
    "es": ["Nombre", "Empresa", "Correo", "Teléfono", "Notas"],
}


def write_clients_csv(*, clients: Iterable[Client], language: str) -> bytes:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADERS_BY_LANGUAGE[language])
    for client in clients:
        writer.writerow(map(escape_cell, [client.name, client.company, client.email, client.phone, client.notes]))
    # Excel reads a file as UTF-8 only if it has a byte order mark.
    return output.getvalue().encode("utf-8-sig")
