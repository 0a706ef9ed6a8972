from hypothesis import given, settings
from hypothesis import strategies as st

from apps.market.search_fragments import hash_fragments

TEXTS = st.text("ab %咖", max_size=12)


@settings(derandomize=True, database=None, deadline=None)
@given(prefix=TEXTS, term=TEXTS, suffix=TEXTS)
def test_text_has_every_hash_of_its_substring(prefix, term, suffix):
    assert set(hash_fragments(term)) <= set(hash_fragments(prefix + term + suffix))


def test_phrase_has_a_hash_that_its_words_in_another_order_lack():
    assert set(hash_fragments("the and")) - set(hash_fragments("and the apple"))
