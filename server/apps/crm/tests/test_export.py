import csv
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from apps.accounts.tests.factories import UserFactory
from apps.common.tests.utilities import read_response_content
from apps.crm.services.imports import import_clients
from apps.crm.spreadsheets.cell_escaping import escape_cell, unescape_cell
from apps.crm.tests.factories import ClientFactory
from apps.crm.tests.utilities import get_client_rows, upload_csv


def export_csv(api_client):
    return read_response_content(api_client.get("/clients/export"))


def export_rows(api_client):
    return list(csv.DictReader(StringIO(export_csv(api_client).decode("utf-8-sig"))))


@pytest.mark.parametrize("text", ["=SUM(A1:A2)", "+1 202 555 0143", "-2+3", "@cmd", "030901820", "1/2"])
def test_formula_or_number_is_exported_as_text(api_client, owner, text):
    ClientFactory(owner=owner, notes=text)

    assert export_rows(api_client)[0]["Notes"] == f"'{text}"


def test_export_contains_only_own_clients(api_client, owner):
    ClientFactory(owner=owner, name="'t Hooft")
    ClientFactory(name="Foreign")

    assert [row["Name"] for row in export_rows(api_client)] == ["'t Hooft"]


@pytest.mark.parametrize("language", ["en", "es"])
def test_importing_export_gives_same_clients(create_api_client, language):
    exporter, importer = UserFactory(language=language), UserFactory()
    ClientFactory(owner=exporter, name="=Zoë", company='"Müller"; Söhne', phone="+49 30 901820", notes="a,b\n\n-c")
    ClientFactory(owner=exporter, name="'=李明 ☕", email="li@example.com", phone="030901820", notes="N/A")
    attachment_id = upload_csv(importer, export_csv(create_api_client(exporter)))

    import_clients(owner=importer, attachment_id=attachment_id, has_header=None, column_fields=None)

    assert get_client_rows(importer) == get_client_rows(exporter)


@given(st.text(alphabet="'=+-@1 .a"))
def test_escaping_is_reversible(text):
    assert unescape_cell(escape_cell(text)) == text
