import unicodedata


def extract_phone_digits(phone: str) -> str:
    """Return the ASCII digits of `phone` without leading zeros, which are a dialling prefix."""
    return "".join(str(unicodedata.decimal(character)) for character in phone if character.isdecimal()).lstrip("0")
