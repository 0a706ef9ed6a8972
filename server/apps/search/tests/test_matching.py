import random

import pytest

from apps.attachments.tests.factories import create_attachment
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.search_text import normalize_search_text, parse_search_terms
from apps.search.tests.utilities import get_highlights, get_message_ids, get_result_ids

MATCHING_CASES = [
    ("invoice 42", "inv", ["inv"]),
    ("invoice 42", "42 INVOICE", ["invoice", "42"]),
    ("Sent INV-2027-0042 today", "0042", ["0042"]),
    ("Sent INV-2027-0042 today", "inv-2027", ["INV-2027"]),
    ("see https://shop.example/price-list?id=7", "price-list", ["price-list"]),
    ("write to billing@northwind.example", "@northwind", ["@northwind"]),
    ("the file is supply_terms_v2", "terms_v2", ["terms_v2"]),
    ("15% off", "15%", ["15%"]),
    ("C:\\orders\\q1", "\\q1", ["\\q1"]),
    ("what about it", "what about", ["what", "about"]),
    ("Lucía firmó", "lucia", ["Lucía"]),
    ("Lucia signed", "lucía", ["Lucia"]),
    ("Cafe\u0301 order", "café", ["Cafe\u0301"]),
    ("Hauptstraße 5", "STRASSE", ["straße"]),
    ("IŞIK Ltd", "ışık", ["IŞIK"]),
    ("İstanbul depot", "istanbul", ["İstanbul"]),
    ("Łódź office", "lodz", ["Łódź"]),
    ("Счёт оплачен", "СЧЕТ", ["Счёт"]),
    ("今天发票已寄出", "发票", ["发票"]),
    ("👍🏽🎉 deal done", "deal", ["deal"]),
    ("we don’t ship on Friday", "don't", ["don’t"]),
    ("net 30 days", '"net 30"', ["net 30"]),
    ("net 30 days", "“net 30”", ["net 30"]),
    ("<b>bold</b> claim", "<b>", ["<b>"]),
    ('a 5" pipe', '5"', ['5"']),
    ("ＩＮＶ４２", "inv42", ["ＩＮＶ４２"]),
    ("Τιμολόγιο", "ΤΙΜΟΛΟΓΙΟ", ["Τιμολόγιο"]),
]

NON_MATCHING_CASES = [
    ("invoice 42", "invoice 43"),
    ("supply terms v2", "terms_v2"),
    ("150 units", "15%"),
    ("мой заказ", "мои"),
    ("かき", "がき"),
    ("30 days net", '"net 30"'),
    ("きが", "きか"),
    ("a 5 m pipe", '5"'),
]

TEXT_FRAGMENTS = [*"aAéE\u0301ßsİıøйиがか发票ｶﾞ%_\\'’\"“ \n", "👍🏽", "inv", "INV-", "42", " ", " "]


@pytest.mark.parametrize(("text", "query", "expected_highlights"), MATCHING_CASES)
def test_a_matching_message_is_found_with_exact_highlights(search, chat, peer, text, query, expected_highlights):
    create_message(chat, peer, text)

    [result] = search(query)["results"]

    assert get_highlights(result["textSegments"]) == expected_highlights


@pytest.mark.parametrize(("text", "query"), NON_MATCHING_CASES)
def test_a_similar_message_is_not_found(search, chat, peer, text, query):
    create_message(chat, peer, text)

    assert search(query)["results"] == []


def generate_text(generator, fragment_count):
    return "".join(generator.choices(TEXT_FRAGMENTS, k=fragment_count))


def create_random_message(generator, chat, sender):
    has_file = generator.random() < 0.1
    attachment = create_attachment(sender, b"1", f"{generate_text(generator, 6)}.txt") if has_file else None
    text = generate_text(generator, generator.choice([3, 10, 40, 40, 1200]))
    message = create_message(chat, sender, text, attachment_id=attachment and attachment.id)
    return delete_message(user=sender, message_id=message.id) if generator.random() < 0.1 else message


def scan_messages(messages, query):
    def is_match(message):
        fields = [message.text, message.attachment.file_name if message.attachment else ""]
        normalized_fields = [normalize_search_text(field) for field in fields]
        return all(any(term in field for field in normalized_fields) for term in parse_search_terms(query))

    return [message for message in messages if is_match(message)]


def fetch_all_result_ids(search, query):
    page = search(query)
    result_ids = get_result_ids(page)
    while page["nextCursor"]:
        page = search(query, cursor=page["nextCursor"])
        result_ids += get_result_ids(page)
    return result_ids


@pytest.mark.parametrize("seed", [1, 2])
def test_search_agrees_with_a_plain_scan(search, chat, peer, seed):
    generator = random.Random(seed)
    other_chat = create_direct_chat(peer)
    messages = [create_random_message(generator, generator.choice([chat, chat, other_chat]), peer) for _ in range(180)]
    visible_messages = [message for message in reversed(messages) if message.chat_id == chat.id]
    random_queries = [generate_text(generator, generator.randint(2, 4)).strip() for _ in range(40)]
    queries = ["a s", *(query for query in random_queries if len(query) >= 2)]

    result_ids = {query: fetch_all_result_ids(search, query) for query in queries}

    assert result_ids == {query: get_message_ids(*scan_messages(visible_messages, query)) for query in queries}
