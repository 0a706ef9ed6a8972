import pytest

from apps.crm.spreadsheets.reading import read_table


def read_name(name, encoding):
    content = f"Name,E-mail,Phone\r\n{name},a0@b.example,+34 600 000 000\r\n".encode(encoding)
    return read_table(content, has_header=True).rows[0].cells[0]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize("name", ["Éric Ó hÉinne", "Søren Lefèvre", "Łukasz Żółć", "Иван Петров", "山田太郎"])
def test_unicode_file_keeps_any_name(name, encoding):
    assert read_name(name, encoding) == name


@pytest.mark.parametrize(
    "name",
    [
        "Muñoz",
        "Søren Lefèvre",
        "Mª Ángeles Ibáñez",
        "JOÃO Conceição",
        "Weiß & Söhne",
        "O’Brien – £50",
        "¿Compañía nº 1?",
    ],
)
def test_windows_1252_file_keeps_its_accents(name):
    assert read_name(name, "cp1252") == name
