import pytest

from apps.crm.errors import CsvNotTextError
from apps.crm.spreadsheets.reading import read_table


def read_name(name, encoding):
    content = f"Name,E-mail,Phone\r\n{name},a0@b.example,+34 600 000 000\r\n".encode(encoding)
    return read_table(content, has_header=True).rows[0].cells[0]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize("name", ["Éric Ó hÉinne", "Søren Lefèvre", "Łukasz Żółć", "Иван Петров", "山田太郎"])
def test_unicode_file_keeps_any_name(name, encoding):
    assert read_name(name, encoding) == name


@pytest.mark.parametrize(
    "name", ["Muñoz", "Mª Ángeles Ibáñez", "JOÃO Conceição", "Weiß & Söhne", "O’Brien – £50", "¿Compañía nº 1?"]
)
def test_windows_1252_file_keeps_its_accents(name):
    assert read_name(name, "cp1252") == name


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Łukasz Nowak", "cp1250"),
        ("Bożena Nowak", "cp1250"),
        ("Jiří Dvořák", "cp1250"),
        ("Иван Петров", "cp1251"),
        ("Анна", "cp1251"),
        ("Νίκος Δήμου", "cp1253"),
        ("Ayşe Yılmaz", "cp1254"),
        ("李明", "gbk"),
        ("José Peña", "mac_roman"),
        ("María García", "mac_roman"),
        ("José Peña", "cp850"),
        ("Paweł Wałęsa", "utf-16-le"),
    ],
)
def test_file_in_another_encoding_is_refused(name, encoding):
    with pytest.raises(CsvNotTextError):
        read_name(name, encoding)
