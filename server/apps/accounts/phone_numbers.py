"""The app's `phone-numbers.ts` has the same rules. Both run `apps/contacts/tests/identifier_vectors.json`."""

import re
import unicodedata

import phonenumbers

# Unicode format characters, dashes and spaces.
SEPARATOR_CATEGORIES = {"Cf", "Pd", "Zs"}
SEPARATOR_CHARACTERS = "().[]/~−\t"
# An optional caller ID service code, then the digits before any label, pause or extension.
DIAL_STRING_PATTERN = re.compile(r"(?:\*67|\*82|[*#]31#)?(\+?[0-9]+)")
# Shorter numbers are service codes.
MIN_E164_LENGTH = len("+12345678")

# Forms that address books still hold, and the mobile number that each stands for.
MOBILE_NUMBER_REWRITES = [
    # Argentina: the 9 that marks a mobile number is often left out.
    (re.compile(r"^\+54([1-3]\d{9})$"), r"+549\1"),
    # Benin: numbers gained the prefix 01.
    (re.compile(r"^\+229(\d{8})$"), r"+22901\1"),
    # Brazil: mobile numbers gained a leading 9.
    (re.compile(r"^\+55(\d{2})([6-9]\d{7})$"), r"+55\g<1>9\2"),
    # Mexico: the mobile and long-distance prefixes were dropped.
    (re.compile(r"^\+52(?:1|01|044|045)(\d{10})$"), r"+52\1"),
]


def extract_dial_string(text: str) -> str | None:
    compact_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if character not in SEPARATOR_CHARACTERS and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )
    match = DIAL_STRING_PATTERN.search(compact_text)
    return match[1] if match else None


def convert_to_e164(dial_string: str, region: str | None) -> str | None:
    try:
        e164 = phonenumbers.format_number(phonenumbers.parse(dial_string, region), phonenumbers.PhoneNumberFormat.E164)
        for pattern, replacement in MOBILE_NUMBER_REWRITES:
            e164 = pattern.sub(replacement, e164)
        # Only the length is checked, because the two libraries learn of new number ranges at different times.
        length_check = phonenumbers.is_possible_number_with_reason(phonenumbers.parse(e164))
    except phonenumbers.NumberParseException:
        return None
    return e164 if length_check == phonenumbers.ValidationResult.IS_POSSIBLE and len(e164) >= MIN_E164_LENGTH else None


def normalize_phone_number(text: str, region: str | None) -> str | None:
    """Return the E.164 form of `text` as dialled in `region`, or None if it is not a subscriber's number."""
    dial_string = extract_dial_string(text)
    if dial_string is None:
        return None
    # A number that was saved abroad can start with 00 in a region whose own exit code differs.
    return convert_to_e164(dial_string, region) or convert_to_e164(re.sub(r"^00", "+", dial_string), region)
