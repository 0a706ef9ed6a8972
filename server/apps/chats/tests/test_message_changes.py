from datetime import timedelta

from apps.accounts.tests.factories import BlockFactory
from apps.chats.services.departure import remove_user_from_chats
from apps.chats.tests.factories import create_message


def put_text(api_client, message, text="corrected"):
    return api_client.put(f"/messages/{message.id}", {"text": text}, format="json")


def test_edit_sets_edited_at(api_client, chat, user):
    assert put_text(api_client, create_message(chat, user)).json()["editedAt"] is not None


def test_edit_appears_among_changes(api_client, chat, user):
    message = create_message(chat, user)
    put_text(api_client, message)

    changes = api_client.get(f"/chats/{chat.id}/changes", {"after": message.change_sequence}).json()

    assert [change["text"] for change in changes["results"]] == ["corrected"]


def test_edit_is_refused_after_fifteen_minutes(create_api_client, chat, user, time_machine):
    message = create_message(chat, user)
    time_machine.shift(timedelta(minutes=15, seconds=1))

    assert put_text(create_api_client(user), message).json()["code"] == "edit_period_ended"


def test_only_sender_can_edit(api_client, chat, peer):
    assert put_text(api_client, create_message(chat, peer)).status_code == 403


def test_deleted_message_cannot_be_edited(api_client, chat, user):
    message = create_message(chat, user)
    api_client.delete(f"/messages/{message.id}")

    assert put_text(api_client, message).status_code == 403


def test_blocked_user_cannot_edit(api_client, chat, user, peer):
    message = create_message(chat, user)
    BlockFactory(blocker=peer, blocked_user=user)

    assert put_text(api_client, message).json()["code"] == "user_unavailable"


def test_edit_cannot_empty_text_message(api_client, chat, user):
    assert put_text(api_client, create_message(chat, user), " ").status_code == 400


def test_departure_of_sender_makes_devices_reload_conversation(api_client, chat, peer):
    message = create_message(chat, peer)

    remove_user_from_chats(user=peer, erases_messages=False)

    assert api_client.get(f"/chats/{chat.id}/changes", {"after": message.change_sequence}).json()["requiresReload"]


def test_device_ahead_of_restored_database_must_reload(api_client, chat, peer):
    message = create_message(chat, peer)

    changes = api_client.get(f"/chats/{chat.id}/changes", {"after": message.change_sequence + 1}).json()

    assert changes["requiresReload"]
