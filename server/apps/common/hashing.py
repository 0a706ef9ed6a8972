from django.utils.crypto import salted_hmac


def compute_keyed_hash(*, purpose: str, value: str) -> str:
    """Return the HMAC-SHA-256 of `value` in hexadecimal, keyed by SECRET_KEY and `purpose`."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
