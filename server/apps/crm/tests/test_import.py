import pytest

from apps.common.tests.utilities import run_concurrently
from apps.crm.services.imports import import_clients
from apps.crm.spreadsheets.reading import MAX_CSV_SIZE_BYTES, MAX_ROW_COUNT
from apps.crm.tests.factories import ClientFactory
from apps.crm.tests.utilities import get_client_rows, list_values, post_json, upload_csv

HEADER = "Name,Company,E-mail,Phone,Notes\n"


@pytest.fixture
def preview_csv(api_client, owner):
    def post_preview(content, **options):
        return post_json(api_client, "/clients/import/preview", attachmentId=upload_csv(owner, content), **options)

    return post_preview


@pytest.fixture
def import_csv(api_client, owner):
    def post_import(content, **options):
        return post_json(api_client, "/clients/import", attachmentId=upload_csv(owner, content), **options)

    return post_import


def test_preview_adds_no_client(preview_csv, owner):
    body = preview_csv(HEADER + "Maya,,,,").json()

    assert (body["newCount"], owner.clients.count()) == (1, 0)


def test_preview_shows_guessed_fields_with_samples(preview_csv):
    columns = preview_csv("Customer,Region\nMaya,North\nTom,").json()["columns"]

    assert columns == [
        {"header": "Customer", "sampleCells": ["Maya", "Tom"], "field": "name"},
        {"header": "Region", "sampleCells": ["North"], "field": "ignored"},
    ]


def test_chosen_fields_replace_guess(import_csv, owner):
    import_csv("Name,Owner\nNorthwind,Maya", columnFields=["company", "name"])

    assert get_client_rows(owner) == [("Maya", "Northwind", "", "", "")]


def test_first_row_is_imported_when_user_says_it_is_no_header(import_csv):
    assert import_csv("Maya\nTom", hasHeader=False).json()["newCount"] == 2


def test_wrong_number_of_fields_is_refused(preview_csv):
    assert preview_csv(HEADER + "Maya,,,,", columnFields=["name"]).json()["code"] == "invalid_input"


def test_imported_client_is_searchable(import_csv, api_client):
    import_csv(HEADER + "José Peña,,,,")

    assert list_values(api_client, "/clients", "name", query="pena") == ["José Peña"]


def test_second_import_adds_nothing(import_csv):
    content = HEADER + "Maya,Northwind,maya@northwind.example,+1 202 555 0143,\nTom,,,,"
    import_csv(content)

    body = import_csv(content).json()

    assert (body["newCount"], body["duplicateCount"]) == (0, 2)


def test_concurrent_imports_add_each_client_once(transactional_db, owner):
    options = {"attachment_id": upload_csv(owner, HEADER + "Maya,,,,"), "has_header": None, "column_fields": None}

    run_concurrently(*[lambda: import_clients(owner=owner, **options)] * 2)

    assert owner.clients.count() == 1


def test_duplicate_ignores_case_and_phone_layout(preview_csv, owner):
    ClientFactory(owner=owner, name="Maya Okafor", email="maya@northwind.example", phone="+1 202 555 0143")

    body = preview_csv(HEADER + "MAYA OKAFOR,,Maya@Northwind.example,+1 (202) 555-0143,").json()

    assert body["duplicateCount"] == 1


def test_row_repeated_in_file_is_duplicate(preview_csv):
    assert [row["rowNumber"] for row in preview_csv(HEADER + "Maya,,,,\nMaya,,,,").json()["duplicateRows"]] == [3]


def test_colleagues_who_share_number_are_kept(import_csv):
    assert import_csv(HEADER + "Maya,Northwind,,030 901820,\nTom,Northwind,,030 901820,").json()["newCount"] == 2


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",,maya@northwind.example,,", "missing_name"),
        ("Maya,,maya@,,", "invalid_email"),
        ("Maya,,,ask reception,", "invalid_phone"),
        ("Maya,,,1.20256E+10,", "invalid_phone"),
        ("Maya,,,," + "x" * 4001, "too_long"),
        ("José,Peña, Hijos y Cía,jose@pena.example,600000001,Net 30", "too_many_cells"),
    ],
)
def test_invalid_row_is_skipped_with_its_number_and_reason(import_csv, row, expected_reason):
    body = import_csv(f"{HEADER}Tom,,,,\n\n{row}").json()

    assert body["newCount"] == 1
    assert [(row["rowNumber"], row["reason"]) for row in body["invalidRows"]] == [(4, expected_reason)]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"PK\x03\x04workbook", "csv_is_workbook"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "csv_is_workbook"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x81", "csv_not_text"),
        (b"\n,,\n", "csv_empty"),
        (HEADER, "csv_empty"),
        ("Name\n" + "Maya\n" * (MAX_ROW_COUNT + 1), "csv_too_many_rows"),
        ("Name" + ",x" * 200, "csv_too_many_columns"),
        (b"x" * (MAX_CSV_SIZE_BYTES + 1), "csv_too_large"),
    ],
    ids=["xlsx", "xls", "png", "blank", "header only", "row limit", "column limit", "size limit"],
)
def test_unusable_file_is_refused_with_its_cause(preview_csv, content, expected_code):
    assert preview_csv(content).json()["code"] == expected_code


def test_unclosed_quote_is_refused_with_its_row(preview_csv):
    body = preview_csv(HEADER + 'Maya,,,,\nTom,,,,"Net 30\nZoë,,,,').json()

    assert (body["code"], body["params"]) == ("csv_malformed", {"row": 3})


def test_file_at_row_limit_is_accepted(preview_csv):
    content = "Name\n" + "".join(f"Client {index}\n" for index in range(MAX_ROW_COUNT))

    assert preview_csv(content).json()["newCount"] == MAX_ROW_COUNT
