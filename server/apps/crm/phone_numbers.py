import re
import unicodedata

MIN_DIGIT_COUNT = 3
# Shorter numbers are extensions, which say nothing about whose they are.
MIN_SUBSCRIBER_DIGIT_COUNT = 7
PHONE_QUERY_PATTERN = re.compile(r"[\d\s+()./-]+")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)


def extract_phone_digits(phone: str) -> str:
    """Return the ASCII digits of `phone` without leading zeros, which are a dialling prefix."""
    return "".join(str(unicodedata.decimal(character)) for character in phone if character.isdecimal()).lstrip("0")


def is_phone_number(text: str) -> bool:
    """Accept any layout, but not a number that a spreadsheet has rounded, such as 1.20256E+10."""
    return sum(map(str.isdecimal, text)) >= MIN_DIGIT_COUNT and not SCIENTIFIC_NOTATION_PATTERN.fullmatch(text)


def parse_phone_query(query: str) -> str:
    """Return the digits of a search query that looks like a phone number, or else an empty string."""
    return extract_phone_digits(query) if PHONE_QUERY_PATTERN.fullmatch(query) else ""


def get_subscriber_suffixes(phone_digits: str) -> list[str]:
    """Return `phone_digits` and each form of it that omits a country or area code, longest first."""
    return [phone_digits[index:] for index in range(len(phone_digits) - MIN_SUBSCRIBER_DIGIT_COUNT + 1)]
