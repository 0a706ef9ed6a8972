from datetime import datetime

import pytest

from apps.attachments.tests.factories import create_attachment
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.search.tests.utilities import get_message_ids, get_result_ids


def create_message_at(chat, sender, timestamp):
    message = create_message(chat, sender, "invoice")
    chat.messages.filter(id=message.id).update(sent_at=datetime.fromisoformat(timestamp))
    return message


def set_time_zone(user, time_zone):
    user.time_zone = time_zone
    user.save()


def test_the_sender_filter_keeps_that_senders_messages(search, chat, user, peer):
    create_message(chat, user, "invoice")
    peer_message = create_message(chat, peer, "invoice")

    assert get_result_ids(search("inv", senderId=peer.id)) == get_message_ids(peer_message)


def test_the_chat_filter_keeps_that_chats_messages(search, chat, user):
    message = create_message(chat, user, "invoice")
    create_message(create_direct_chat(user), user, "invoice")

    assert get_result_ids(search("inv", chatId=chat.id)) == get_message_ids(message)


def test_the_chat_filter_gives_no_access_to_another_chat(search, peer):
    other_chat = create_direct_chat(peer)
    create_message(other_chat, peer, "invoice")

    assert search("inv", chatId=other_chat.id)["results"] == []


def test_the_date_range_covers_whole_days_in_the_users_time_zone(search, chat, user):
    set_time_zone(user, "Asia/Tokyo")
    create_message_at(chat, user, "2026-03-01T23:59:59+09:00")
    first_message = create_message_at(chat, user, "2026-03-02T00:00:00+09:00")
    last_message = create_message_at(chat, user, "2026-03-03T23:59:59.999999+09:00")
    create_message_at(chat, user, "2026-03-04T00:00:00+09:00")

    page = search("inv", fromDate="2026-03-02", toDate="2026-03-03")

    assert get_result_ids(page) == get_message_ids(last_message, first_message)


def test_the_date_range_includes_an_hour_that_repeats_before_midnight(search, chat, user):
    set_time_zone(user, "America/Santiago")
    message = create_message_at(chat, user, "2025-04-05T23:30:00-04:00")

    assert get_result_ids(search("inv", toDate="2025-04-05")) == get_message_ids(message)


@pytest.mark.parametrize("time_zone", ["Asia/Tokyo", "America/New_York"])
def test_the_widest_date_range_is_accepted(search, chat, user, time_zone):
    set_time_zone(user, time_zone)
    message = create_message(chat, user, "invoice")

    assert get_result_ids(search("inv", fromDate="0001-01-01", toDate="9999-12-31")) == get_message_ids(message)


def test_a_reversed_date_range_is_refused(search):
    assert "toDate" in search("inv", fromDate="2026-03-02", toDate="2026-03-01")["fieldErrors"]


def test_the_file_filter_keeps_messages_with_an_attachment(search, chat, user):
    create_message(chat, user, "invoice.pdf follows")
    message = create_message(chat, user, "invoice", attachment_id=create_attachment(user, b"1", "scan.txt").id)

    assert get_result_ids(search("inv", hasFile=True)) == get_message_ids(message)


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("invoice at https://shop.example/42", 1),
        ("invoice at WWW.shop.example", 1),
        ("invoice在www.shop.example", 1),
        ("invoice-42.pdf", 0),
        ("invoice, awww.thanks", 0),
    ],
)
def test_the_link_filter_keeps_messages_with_a_web_address(search, chat, user, text, expected_count):
    create_message(chat, user, text)

    assert len(search("inv", hasLink=True)["results"]) == expected_count


def test_filters_combine(search, chat, user, peer):
    create_message(chat, peer, "invoice")
    create_message(chat, user, "invoice https://shop.example")
    message = create_message(chat, peer, "invoice https://shop.example")

    page = search("inv", senderId=peer.id, chatId=chat.id, hasLink=True, fromDate="2020-01-01")

    assert get_result_ids(page) == get_message_ids(message)
