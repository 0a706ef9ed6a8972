import unicodedata


def normalize_search_text(text: str) -> str:
    """Fold case, character width and accents, so that stored text and queries compare as substrings."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed_text if not unicodedata.combining(character))
