import csv
from io import StringIO

import pytest

from apps.crm.services.imports import import_clients
from apps.crm.tests.utilities import get_client_rows, upload_csv

HEADER = ("Name", "Company", "E-mail", "Phone", "Notes")
CLIENT_ROWS = [
    ("José Peña", "Peña, Hijos y Cía", "jose@pena.example", "+34 600 000 001", "Pays by transfer\nNet 30"),
    ("Maya Okafor", "Northwind Hotels", "maya@northwind.example", "+1 202 555 0143", "Prefers deliveries before 8"),
    ("Tom Becker", "", "tom@becker.example", "", ""),
    ("Zoë Müller", "Müller Bäckerei", "zoe@mueller.example", "030 901820", "=SUM(A1:A2)"),
]
SPLIT_NAME_ROWS = [(*name.split(), *other_cells) for name, *other_cells in CLIENT_ROWS]


def write_csv(rows=(HEADER, *CLIENT_ROWS), **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue()


@pytest.fixture
def import_rows(owner):
    def import_content(content):
        import_clients(owner=owner, attachment_id=upload_csv(owner, content), has_header=None, column_fields=None)
        return get_client_rows(owner)

    return import_content


EQUIVALENT_FILES = {
    "commas": write_csv(),
    "semicolons": write_csv(delimiter=";"),
    "tabs": write_csv(delimiter="\t"),
    "every cell quoted": write_csv(delimiter=";", quoting=csv.QUOTE_ALL),
    "separator line": "sep=;\n" + write_csv(delimiter=";"),
    "carriage returns": write_csv().replace("\r\n", "\r"),
    "byte order mark": write_csv().encode("utf-8-sig"),
    "UTF-16": write_csv(delimiter="\t").encode("utf-16"),
    "Windows-1252": write_csv().encode("cp1252"),
    "empty rows": write_csv([(), HEADER, ("",) * 5, *CLIENT_ROWS, (), ("",) * 5]),
    "title": write_csv([("Clients, January 2027",), ("Customer", "", ""), (), HEADER, *CLIENT_ROWS], delimiter=";"),
    "repeated header": write_csv([HEADER, *CLIENT_ROWS[:2], HEADER, *CLIENT_ROWS[2:]]),
    "reversed columns": write_csv([row[::-1] for row in (HEADER, *CLIENT_ROWS)]),
    "split names": write_csv([("First Name", "Last Name", *HEADER[1:]), *SPLIT_NAME_ROWS]),
    "Spanish split names": write_csv(
        [("Nombre", "Apellidos", "Empresa", "Correo electrónico", "Teléfono", "Notas"), *SPLIT_NAME_ROWS]
    ),
    "Google Contacts headers": write_csv(
        [("Name", "Organization Name", "E-mail 1 - Value", "Phone 1 - Value", "Notes"), *CLIENT_ROWS]
    ),
    "code fence": f"```csv\n{write_csv()}```",
    "NUL padding": write_csv().replace("Okafor", "Okafor\0\0"),
    "extra column": write_csv([(*HEADER, "Remarks"), *[(*row, "checked") for row in CLIENT_ROWS]]),
    "unnamed last column": write_csv([(*HEADER, ""), *[(*row, "checked") for row in CLIENT_ROWS]]),
    "missing value markers": write_csv().replace("tom@becker.example,,", "tom@becker.example,N/A,"),
}


@pytest.mark.parametrize("file_description", EQUIVALENT_FILES)
def test_equivalent_file_gives_same_clients(import_rows, file_description):
    assert import_rows(EQUIVALENT_FILES[file_description]) == CLIENT_ROWS


def test_file_without_header_keeps_first_row(import_rows):
    rows = import_rows("Maya,+1 202 555 0143,maya@northwind.example\nTom,030 901820,")

    assert rows == [("Maya", "", "maya@northwind.example", "+1 202 555 0143", ""), ("Tom", "", "", "030 901820", "")]


def test_unknown_headers_are_guessed_from_content(import_rows):
    assert import_rows("Nimi;Sähköposti\nAino;aino@kahvila.example") == [("Aino", "", "aino@kahvila.example", "", "")]


def test_second_phone_number_goes_into_notes(import_rows):
    rows = import_rows("Name,Business Phone,Mobile Phone\nTom,030 901820,0171 3920001")

    assert rows == [("Tom", "", "", "030 901820", "0171 3920001")]


def test_company_is_name_of_row_without_one(import_rows):
    assert import_rows("Name,Company\n,Northwind")[0][0] == "Northwind"


def test_two_equal_surnames_are_both_kept(import_rows):
    assert import_rows("Nombre;Primer apellido;Segundo apellido\nAna;García;García")[0][0] == "Ana García García"


def test_second_company_goes_into_notes(owner):
    attachment_id = upload_csv(owner, "Name,Company,Group\nMaya,Northwind Hotels,Northwind Holdings")
    column_fields = ["name", "company", "company"]

    import_clients(owner=owner, attachment_id=attachment_id, has_header=True, column_fields=column_fields)

    assert get_client_rows(owner) == [("Maya", "Northwind Hotels", "", "", "Northwind Holdings")]
