from uuid import uuid4

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.factories import create_attachment
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.tests.utilities import run_during_transaction


def post_forward(api_client, message, *chats, client_key=None):
    body = {"clientKey": client_key or uuid4(), "chatIds": [chat.id for chat in chats]}
    return api_client.post(f"/messages/{message.id}/forward", body, format="json")


def test_forwarded_file_is_retained_after_original_is_deleted(create_api_client, api_client, chat, user, peer):
    recipient, attachment = UserFactory(), create_attachment(peer, b"content")
    original = create_message(chat, peer, attachment_id=attachment.id)
    post_forward(api_client, original, create_direct_chat(user, recipient))

    create_api_client(peer).delete(f"/messages/{original.id}")

    assert create_api_client(recipient).get(f"/attachments/{attachment.id}/content").status_code == 200


def test_forward_adds_nothing_to_the_source_chat(api_client, chat, user):
    post_forward(api_client, create_message(chat, user), create_direct_chat(user))

    assert chat.messages.count() == 1


def test_copy_cannot_be_edited(api_client, chat, user, peer):
    target_chat = create_direct_chat(user)
    post_forward(api_client, create_message(chat, peer), target_chat)

    response = api_client.put(f"/messages/{target_chat.messages.get().id}", {"text": "changed"}, format="json")

    assert response.status_code == 403


def test_repeated_forward_sends_one_copy(api_client, chat, user):
    message, target_chat, client_key = create_message(chat, user), create_direct_chat(user), uuid4()

    post_forward(api_client, message, target_chat, client_key=client_key)
    post_forward(api_client, message, target_chat, client_key=client_key)

    assert target_chat.messages.count() == 1


def test_forward_sends_nothing_when_one_chat_is_foreign(api_client, chat, user):
    own_chat = create_direct_chat(user)

    post_forward(api_client, create_message(chat, user), own_chat, create_direct_chat())

    assert not own_chat.messages.exists()


@pytest.mark.usefixtures("transactional_db")
def test_message_that_is_being_deleted_is_not_found(api_client, chat, user, peer):
    message = create_message(chat, peer, attachment_id=create_attachment(peer, b"content").id)
    target_chat = create_direct_chat(user)

    response = run_during_transaction(
        transaction_body=lambda: delete_message(user=peer, message_id=message.id),
        function=lambda: post_forward(api_client, message, target_chat),
    )

    assert response.status_code == 404
