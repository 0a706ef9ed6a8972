from apps.chats.tests.factories import create_direct_chat, create_message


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
