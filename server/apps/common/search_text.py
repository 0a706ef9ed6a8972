"""Substring matching, shared by every search. Stored text and queries pass through the same normalization."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from functools import lru_cache
from typing import TypeVar

from django.db.models import Model, QuerySet

ModelType = TypeVar("ModelType", bound=Model)

ZERO_WIDTH_JOINER = "\u200d"
# Hangul vowels and final consonants, half-width kana voicing marks, and emoji skin tones: none is a Unicode mark.
EXTENDING_CHARACTER_PATTERN = re.compile("[\u1160-\u11ff\uff9e\uff9f\U0001f3fb-\U0001f3ff]")
FLAG_PATTERN = re.compile("[\U0001f1e6-\U0001f1ff]{2}")
VARIATION_SELECTOR_PATTERN = re.compile("[\ufe00-\ufe0f\U000e0100-\U000e01ef]")
WHITESPACE_PATTERN = re.compile(r"\s+")
QUERY_TERM_PATTERN = re.compile(r'"([^"]+)"|(\S+)')

# Variants that Unicode's compatibility decomposition leaves distinct.
CHARACTER_REPLACEMENTS = str.maketrans(
    {
        **dict.fromkeys("‘’‚‛ʼ", "'"),
        **dict.fromkeys("“”„‟", '"'),
        **dict.fromkeys("‐‒–−", "-"),
        **{"ı": "i", "ł": "l", "ø": "o", "đ": "d", "ħ": "h", "ŧ": "t", "æ": "ae", "œ": "oe", "ё": "е", "⁄": "/"},
    }
)


def is_mark(character: str) -> bool:
    return unicodedata.category(character).startswith("M")


def is_invisible(character: str) -> bool:
    return unicodedata.category(character) == "Cf" or bool(VARIATION_SELECTOR_PATTERN.match(character))


@lru_cache(maxsize=65_536)
def is_same_cluster(previous_character: str, character: str) -> bool:
    return (
        is_mark(character)
        or is_invisible(character)
        or bool(EXTENDING_CHARACTER_PATTERN.match(character))
        or bool(FLAG_PATTERN.match(previous_character + character))
        or previous_character == ZERO_WIDTH_JOINER
        or (previous_character.isspace() and character.isspace())
    )


def split_into_clusters(text: str) -> Iterator[str]:
    """Yield the units that normalize independently: a character with its marks, an emoji, or a run of white space."""
    start_index = 0
    for index in range(1, len(text)):
        if not is_same_cluster(text[index - 1], text[index]):
            yield text[start_index:index]
            start_index = index
    if text:
        yield text[start_index:]


def is_latin_or_greek(character: str) -> bool:
    return unicodedata.name(character, "").startswith(("LATIN", "GREEK"))


@lru_cache(maxsize=16_384)
def normalize_cluster(cluster: str) -> str:
    characters: list[str] = []
    for character in unicodedata.normalize("NFKD", cluster):
        is_accent = is_mark(character) and bool(characters) and is_latin_or_greek(characters[-1])
        if not is_accent and not is_invisible(character):
            characters.append(character)
    # Composition keeps a letter from matching as the prefix of its marked form, such as и in й.
    composed_text = unicodedata.normalize("NFC", "".join(characters).casefold())
    return WHITESPACE_PATTERN.sub(" ", composed_text.translate(CHARACTER_REPLACEMENTS))


def normalize_search_text(text: str) -> str:
    """Fold case, width, curly quotes, white space, and the accents of Latin and Greek letters."""
    return "".join(map(normalize_cluster, split_into_clusters(text)))


def join_search_fields(*fields: str) -> str:
    """Return the value of a search column. No term contains the separator, so no phrase spans two fields."""
    return "\n".join(normalize_search_text(field) for field in fields if field)


def parse_search_terms(query: str) -> list[str]:
    """Return the distinct normalized terms of `query`. Words between a pair of quotes are one term."""
    matches = QUERY_TERM_PATTERN.findall(normalize_search_text(query))
    terms = ((phrase or word).strip() for phrase, word in matches)
    return list(dict.fromkeys(term for term in terms if term))


def filter_by_search_terms(
    queryset: QuerySet[ModelType], terms: Sequence[str], *, field_name: str = "search_text"
) -> QuerySet[ModelType]:
    """Keep the rows whose normalized column `field_name` contains every term. Without terms, every row is kept."""
    for term in terms:
        queryset = queryset.filter(**{f"{field_name}__contains": term})
    return queryset
