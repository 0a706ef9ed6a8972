import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from apps.common.search_text import join_search_fields, normalize_search_text, parse_search_terms, split_into_clusters


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Lucía", "lucia"),
        ("Cafe\u0301", "cafe"),
        ("Nguyễn Đức", "nguyen duc"),
        ("ΟΔΌΣ οδός", "οδοσ οδοσ"),
        ("Søren Œuvre", "soren oeuvre"),
        ("ＩＮＶ－４２", "inv-42"),
        ("ｶﾞｽ", "ガス"),
        (unicodedata.normalize("NFD", "계약서"), "계약서"),
        ("ofﬁce", "office"),
        ("don’t “go”", 'don\'t "go"'),
        ("INV\u20112027", "inv-2027"),
        ("net\u00a0\n 30", "net 30"),
        ("in\u00advoice\u200b", "invoice"),
        ("❤\ufe0f", "❤"),
    ],
)
def test_variants_normalize_to_one_form(text, expected_text):
    assert normalize_search_text(text) == expected_text


@pytest.mark.parametrize("text", ["й", "が", "ѓ", "कि", "ก่า", "أ"])
def test_marks_of_other_scripts_are_kept(text):
    assert normalize_search_text(text) == text


@given(st.text())
def test_clusters_partition_the_text(text):
    assert "".join(split_into_clusters(text)) == text


@pytest.mark.parametrize("emoji", ["👍🏽", "👨‍👩‍👧", "🇪🇸", "1️⃣"])
def test_an_emoji_is_one_cluster(emoji):
    assert list(split_into_clusters(f"a{emoji}b")) == ["a", emoji, "b"]


@pytest.mark.parametrize(
    ("query", "expected_terms"),
    [
        ("  Invoice   42 ", ["invoice", "42"]),
        ('"net  30" days', ["net 30", "days"]),
        ("“net 30”", ["net 30"]),
        ('"net 30', ['"net', "30"]),
        ('5" x 3" pipe', ['5"', "x", '3"', "pipe"]),
        ("tax TAX", ["tax"]),
        ('" "', []),
    ],
)
def test_query_is_parsed_into_terms(query, expected_terms):
    assert parse_search_terms(query) == expected_terms


def test_fields_are_joined_by_a_separator_that_no_term_contains():
    assert join_search_fields("Net\n30", "", "Terms.pdf") == "net 30\nterms.pdf"
