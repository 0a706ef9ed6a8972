from uuid import uuid4

import pytest
from django.core.exceptions import ObjectDoesNotExist
from django.core.files.storage import default_storage

from apps.accounts.errors import UserUnavailableError
from apps.accounts.tests.factories import BlockFactory
from apps.attachments.tests.factories import create_attachment
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.tests.utilities import run_concurrently


@pytest.fixture
def long_chat(chat, user):
    for _ in range(120):
        create_message(chat, user)
    return chat


@pytest.mark.parametrize(
    ("query", "expected_bounds"),
    [
        ({}, (71, 120, True, False)),
        ({"before": 21}, (1, 20, False, True)),
        ({"after": 100}, (101, 120, True, False)),
        ({"around": 60}, (36, 85, True, True)),
    ],
)
def test_history_page_has_expected_bounds(api_client, long_chat, query, expected_bounds):
    page = api_client.get(f"/chats/{long_chat.id}/messages", query).json()

    first_message, *_, last_message = page["results"]
    assert (first_message["sequence"], last_message["sequence"], page["hasOlder"], page["hasNewer"]) == expected_bounds


def test_changes_include_deletion_of_earlier_message(api_client, chat, user):
    message = create_message(chat, user)
    latest_message = create_message(chat, user)
    api_client.delete(f"/messages/{message.id}")

    changes = api_client.get(f"/chats/{chat.id}/changes", {"after": latest_message.change_sequence}).json()

    assert [(change["id"], change["deleted"]) for change in changes["results"]] == [(str(message.id), True)]


def test_deletion_erases_text_from_replies(api_client, chat, user, peer):
    message = create_message(chat, user, "confidential")
    create_message(chat, peer, reply_to_id=message.id)

    api_client.delete(f"/messages/{message.id}")

    assert "confidential" not in api_client.get(f"/chats/{chat.id}/messages").text


def test_deletion_erases_stored_file(api_client, chat, user, django_capture_on_commit_callbacks):
    attachment = create_attachment(user, b"content")
    message = create_message(chat, user, attachment_id=attachment.id)

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete(f"/messages/{message.id}")

    assert not default_storage.exists(attachment.storage_key)


def test_only_sender_can_delete(api_client, chat, peer):
    assert api_client.delete(f"/messages/{create_message(chat, peer).id}").status_code == 403


def test_member_can_download_attached_file(api_client, chat, peer):
    attachment = create_attachment(peer, b"content")
    create_message(chat, peer, attachment_id=attachment.id)

    assert api_client.get(f"/attachments/{attachment.id}/content").status_code == 200


def test_attachment_of_another_user_cannot_be_sent(chat, user, peer):
    attachment = create_attachment(peer, b"content")

    with pytest.raises(ObjectDoesNotExist):
        create_message(chat, user, attachment_id=attachment.id)


def test_reply_to_message_of_another_chat_is_refused(chat, user, peer):
    other_message = create_message(create_direct_chat(peer), peer)

    with pytest.raises(ObjectDoesNotExist):
        create_message(chat, user, reply_to_id=other_message.id)


def test_blocked_user_cannot_send(chat, user, peer):
    BlockFactory(blocker=peer, blocked_user=user)

    with pytest.raises(UserUnavailableError):
        create_message(chat, user)


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_resends_store_one_message(chat, user):
    client_key = uuid4()

    run_concurrently(*[lambda: create_message(chat, user, client_key=client_key)] * 4)

    assert chat.messages.count() == 1


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_sends_get_contiguous_sequences(chat, user):
    messages = run_concurrently(*[lambda: create_message(chat, user)] * 6)

    assert sorted(message.sequence for message in messages) == [1, 2, 3, 4, 5, 6]


def test_resend_after_block_returns_first_message(chat, user, peer):
    message = create_message(chat, user)
    BlockFactory(blocker=peer, blocked_user=user)

    assert create_message(chat, user, client_key=message.client_key) == message
