import re
from datetime import date

import pytest
from django.db import connection
from django.db.models import Func, Q, TextField, Value
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.factories import create_attachment
from apps.chats.models import MAX_MESSAGE_LENGTH, Message
from apps.chats.search_columns import SEARCH_INDEXES
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.common.pagination import PAGE_SIZE
from apps.search.criteria import SearchCriteria
from apps.search.selectors import messages as message_selectors
from apps.search.tests.utilities import get_highlights, get_message_ids, get_result_ids


def test_a_result_has_its_chat_sender_and_sequence(search, chat, peer):
    message = create_message(chat, peer, "invoice 42")

    [result] = search("inv")["results"]

    assert result["chat"]["id"] == str(chat.id)
    assert result["chat"]["peer"]["id"] == result["sender"]["id"] == str(peer.id)
    assert result["sequence"] == message.sequence


def test_messages_of_other_chats_are_not_found(search, peer):
    create_message(create_direct_chat(peer), peer, "invoice 42")

    assert search("inv")["results"] == []


def test_a_former_member_finds_nothing(search, user, peer):
    group = create_group_chat(peer, user)
    create_message(group, peer, "invoice 42")

    group.members.filter(user=user).delete()

    assert search("inv")["results"] == []


def test_a_deleted_message_is_not_found(search, chat, user):
    message = create_message(chat, user, "invoice 42", attachment_id=create_attachment(user, b"1", "invoice.txt").id)

    delete_message(user=user, message_id=message.id)

    assert search("inv")["results"] == []


def test_an_edited_message_is_found_by_its_new_text_only(search, api_client, chat, user):
    message = create_message(chat, user, "invoice 42")

    api_client.put(f"/messages/{message.id}", {"text": "receipt 42"}, format="json")

    assert search("invoice")["results"] == []
    assert get_result_ids(search("receipt")) == get_message_ids(message)


def test_a_line_that_records_a_group_event_is_not_found(search, user, peer):
    create_group_chat(user, peer, title="Invoices")

    assert search("inv")["results"] == []


def test_search_requires_a_session(anonymous_client):
    assert anonymous_client.get("/search/messages", {"query": "inv"}).status_code == 401


def test_terms_may_be_split_between_the_text_and_the_file_name(search, chat, user):
    create_message(chat, user, "Signed copy", attachment_id=create_attachment(user, b"1", "Supply_terms_v2.pdf").id)

    [result] = search("terms_v2 signed")["results"]

    assert get_highlights(result["textSegments"]) == ["Signed"]
    assert get_highlights(result["file"]["nameSegments"]) == ["terms_v2"]
    assert result["file"]["extension"] == "pdf"


def test_a_phrase_does_not_span_the_text_and_the_file_name(search, chat, user):
    create_message(chat, user, "net", attachment_id=create_attachment(user, b"1", "30.pdf").id)

    assert search('"net 30"')["results"] == []


@pytest.mark.parametrize("filler_length", [660, 670, MAX_MESSAGE_LENGTH - 4])
def test_the_end_of_an_incompressible_message_is_found_at_any_length(search, chat, user, filler_length):
    filler = "".join(chr(0x4E00 + index * 7919 % 20_000) for index in range(filler_length))
    create_message(chat, user, f"{filler}0042")

    [result] = search("0042")["results"]

    assert get_highlights(result["textSegments"]) == ["0042"]


def test_long_and_short_messages_are_ordered_together_newest_first(search, chat, user):
    messages = [create_message(chat, user, text) for text in ["invoice", "invoice " * 499, "invoice"]]

    assert get_result_ids(search("invoice")) == get_message_ids(*reversed(messages))


def test_paging_neither_repeats_nor_skips_while_messages_arrive_and_are_deleted(search, chat, user):
    messages = [create_message(chat, user, f"invoice {number}") for number in range(PAGE_SIZE + 5)]

    first_page = search("invoice")
    create_message(chat, user, "invoice that arrives between the pages")
    delete_message(user=user, message_id=first_page["results"][-1]["id"])
    second_page = search("invoice", cursor=first_page["nextCursor"])

    assert len(first_page["results"]) == PAGE_SIZE
    assert get_result_ids(first_page) + get_result_ids(second_page) == get_message_ids(*reversed(messages))
    assert second_page["nextCursor"] is None


def test_paging_returns_each_of_the_messages_that_share_a_timestamp(search, chat, user):
    messages = [create_message(chat, user, "invoice") for _ in range(PAGE_SIZE + 5)]
    chat.messages.update(sent_at=messages[0].sent_at)

    first_page = search("invoice")
    second_page = search("invoice", cursor=first_page["nextCursor"])

    assert sorted(get_result_ids(first_page) + get_result_ids(second_page)) == sorted(get_message_ids(*messages))


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("", "query_too_short"),
        ("i", "query_too_short"),
        (" i ", "query_too_short"),
        ("👍", "query_too_short"),
        ("\u200b\u200b", "query_too_short"),
        ("a" * 201, "query_too_long"),
        ("in\x00v", "invalid_input"),
    ],
)
def test_an_unusable_query_gets_a_coded_error(search, query, expected_code):
    assert search(query)["code"] == expected_code


def test_a_query_of_200_characters_is_accepted(search, chat, user):
    message = create_message(chat, user, "a" * 200)

    assert get_result_ids(search("a" * 200)) == get_message_ids(message)


def test_a_cursor_that_was_not_issued_is_refused(search):
    assert search("inv", cursor="page-2")["code"] == "invalid_input"


def test_a_statement_timeout_is_an_error_and_not_an_empty_result(api_client, chat, user, monkeypatch):
    create_message(chat, user, "invoice 42")
    delay = Func(Value(5), template="pg_sleep(%(expressions)s)::text", output_field=TextField())
    monkeypatch.setattr(message_selectors, "build_term_condition", lambda _term: Q(text=delay))
    monkeypatch.setattr("apps.search.timeout.SEARCH_TIMEOUT_MILLISECONDS", 500)

    response = api_client.get("/search/messages", {"query": "inv"})

    assert (response.status_code, response.json()["code"]) == (503, "search_timeout")


def create_matching_chat(user):
    peer = UserFactory(display_name="Invoice desk")
    attachment = create_attachment(peer, b"1", "invoice.txt")
    create_message(create_direct_chat(user, peer), peer, "invoice", attachment_id=attachment.id)


def test_the_query_count_does_not_grow_with_the_results(search, user, django_assert_max_num_queries):
    create_matching_chat(user)
    with CaptureQueriesContext(connection) as queries:
        search("invoice")
    query_count = len(queries)
    for _ in range(5):
        create_matching_chat(user)

    with django_assert_max_num_queries(query_count):
        assert len(search("invoice")["results"]) == 6


def test_the_covering_index_holds_every_column_that_a_filtered_search_reads(chat, user):
    day = date(2026, 3, 2)
    criteria = SearchCriteria(
        ["inv"], sender_id=user.id, chat_id=chat.id, from_date=day, to_date=day, has_file=True, has_link=True
    )
    index = SEARCH_INDEXES[0]
    field_names = [*dict(index.fields_orders), *index.include, *index.condition.referenced_base_fields]

    sql = str(message_selectors.build_match_query(user=user, criteria=criteria).query)

    read_columns = set(re.findall(r'"chats_message"\."(\w+)"', sql))
    assert read_columns == {Message._meta.get_field(name).column for name in field_names}
