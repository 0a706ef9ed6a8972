from uuid import uuid4

from apps.chats.models import QuickReply
from apps.chats.tests.factories import create_direct_chat, create_message


def put_quick_reply(api_client, text, client_key=None):
    return api_client.put(f"/quick-replies/{client_key or uuid4()}", {"text": text}, format="json")


def list_quick_reply_texts(api_client):
    return [quick_reply["text"] for quick_reply in api_client.get("/quick-replies").json()["results"]]


def test_mute_applies_on_another_device(create_api_client, api_client, chat, user):
    api_client.put(f"/chats/{chat.id}/mute", {"isMuted": True}, format="json")

    assert create_api_client(user).get(f"/chats/{chat.id}").json()["isMuted"]


def test_muted_chat_is_left_out_of_unread_total(api_client, chat, peer):
    create_message(chat, peer)

    api_client.put(f"/chats/{chat.id}/mute", {"isMuted": True}, format="json")

    assert api_client.get("/chats/unread-count").json()["unreadCount"] == 0


def test_sender_sees_how_far_peer_has_read(create_api_client, api_client, chat, user, peer):
    message = create_message(chat, user)

    create_api_client(peer).post(f"/chats/{chat.id}/read", {"sequence": message.sequence}, format="json")

    assert api_client.get(f"/chats/{chat.id}").json()["peerReadSequence"] == message.sequence


def test_unread_category_lists_only_unread_chats(api_client, chat, user, peer):
    create_message(chat, peer)
    create_direct_chat(user)

    listed_chats = api_client.get("/chats", {"category": "unread"}).json()["results"]

    assert [listed_chat["id"] for listed_chat in listed_chats] == [str(chat.id)]


def test_saving_quick_reply_again_replaces_its_text(api_client):
    client_key = uuid4()
    put_quick_reply(api_client, "Thanks", client_key)

    put_quick_reply(api_client, "Thank you", client_key)

    assert list_quick_reply_texts(api_client) == ["Thank you"]


def test_quick_replies_are_private(create_api_client, api_client, peer):
    put_quick_reply(api_client, "Thanks")

    assert list_quick_reply_texts(create_api_client(peer)) == []


def test_quick_reply_past_limit_is_refused(api_client, user):
    QuickReply.objects.bulk_create(QuickReply(owner=user, client_key=uuid4(), text="Thanks") for _ in range(50))

    assert put_quick_reply(api_client, "Thanks").json()["code"] == "too_many_quick_replies"
