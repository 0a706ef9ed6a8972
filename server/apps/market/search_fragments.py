"""Index keys for the terms that a trigram index cannot narrow: short ones, symbols, and phrases of common words."""

import re
from zlib import crc32

# Any one or two characters, and a space with two characters on each side. The lookaheads let matches overlap.
FRAGMENT_PATTERNS = [re.compile(pattern) for pattern in ("(.)", "(?=(..))", "(?=(.. ..))")]


def hash_fragments(text: str) -> list[int]:
    """Return 31-bit hashes of the fragments of `text`. They include the hashes of each substring of `text`."""
    fragments = {fragment for pattern in FRAGMENT_PATTERNS for fragment in pattern.findall(text)}
    return sorted(crc32(fragment.encode()) >> 1 for fragment in fragments)
