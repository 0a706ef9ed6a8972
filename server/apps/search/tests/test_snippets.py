import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.common.search_text import normalize_search_text, parse_search_terms
from apps.search.snippets import build_snippet, highlight_text

FILLER = "lorem ipsum dolor sit amet " * 10


def render_snippet(text, query):
    segments = build_snippet(text, parse_search_terms(query))
    return "".join(f"[{segment.text}]" if segment.is_match else segment.text for segment in segments)


def test_every_occurrence_is_highlighted():
    assert render_snippet("Invoice or inventory?", "inv") == "[Inv]oice or [inv]entory?"


def test_overlapping_terms_form_one_highlight():
    assert render_snippet("invoice", "invo voice") == "[invoice]"


@pytest.mark.parametrize(
    ("text", "query", "expected_snippet"),
    [
        ("Maße ﬁx ok", "ok", "Maße ﬁx [ok]"),
        ("Straße", "as", "Str[aß]e"),
        ("ok 👍🏽 ok", "👍", "ok [👍🏽] ok"),
        ("Cafe\u0301 bar", "cafe", "[Cafe\u0301] bar"),
        ("\u200bdeal", "deal", "\u200b[deal]"),
    ],
)
def test_a_highlight_covers_whole_characters_of_the_original(text, query, expected_snippet):
    assert render_snippet(text, query) == expected_snippet


def test_line_breaks_become_spaces():
    assert render_snippet("net\n\n30 days", '"net 30"') == "[net 30] days"


def test_a_long_text_is_cut_between_words_around_the_match():
    assert render_snippet(f"{FILLER}invoice {FILLER}", "invoice") == (
        "…lorem ipsum dolor sit amet [invoice] lorem ipsum dolor sit amet lorem ipsum dolor sit amet "
        "lorem ipsum dolor sit…"
    )


def test_a_short_text_is_shown_whole():
    assert render_snippet("Please put the purchase order number on the invoice", "inv").startswith("Please put")


def test_a_link_keeps_its_start():
    snippet = render_snippet(f"{FILLER}https://northwind.example/invoices", "inv")

    assert snippet == "…https://northwind.example/[inv]oices"


def test_text_without_spaces_is_cut_at_a_fixed_distance():
    assert render_snippet("天" * 200 + "发票", "发票") == "…" + "天" * 24 + "[发票]"


def test_distant_terms_each_get_an_excerpt():
    assert render_snippet(f"invoice {FILLER}0042", "0042 invoice") == (
        "[invoice] lorem ipsum dolor sit … lorem ipsum dolor sit amet [0042]"
    )


def test_a_text_without_a_match_shows_its_start():
    assert render_snippet(f"Attached {FILLER}", "pdf").startswith("Attached lorem")


def test_an_empty_text_has_no_segments():
    assert build_snippet("", ["inv"]) == []


@settings(derandomize=True, database=None, deadline=None)
@given(st.text(), st.text(min_size=1), st.text())
def test_a_term_that_occurs_in_a_text_is_inside_a_highlight(prefix, query, suffix):
    text = prefix + query + suffix
    terms = [term for term in parse_search_terms(query) if term in normalize_search_text(text)]

    highlights = [normalize_search_text(segment.text) for segment in highlight_text(text, terms) if segment.is_match]

    assert all(any(term in highlight for highlight in highlights) for term in terms)
