import pytest

from apps.accounts.tests.factories import UserFactory
from apps.chats.models import Chat
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.tests.utilities import run_concurrently


def post_direct_chat(api_client, user):
    return api_client.post("/chats/direct", {"userId": user.id}, format="json")


def get_chat_ids(page):
    return [chat["id"] for chat in page["results"]]


@pytest.mark.usefixtures("transactional_db")
def test_pair_gets_one_chat_when_both_start_it_at_once(create_api_client, api_client, user, peer):
    peer_client = create_api_client(peer)

    responses = run_concurrently(
        lambda: post_direct_chat(api_client, peer), lambda: post_direct_chat(peer_client, user)
    )

    assert {response.json()["id"] for response in responses} == {str(Chat.objects.get().id)}


def test_chat_with_self_is_refused(api_client, user):
    assert post_direct_chat(api_client, user).json()["code"] == "chat_with_self"


def test_list_is_sorted_by_last_activity(api_client, user, chat):
    newer_chat = create_direct_chat(user)
    create_message(chat, user)

    assert get_chat_ids(api_client.get("/chats").json()) == [str(chat.id), str(newer_chat.id)]


def test_empty_chat_is_not_listed_for_peer(create_api_client, chat, peer):
    assert create_api_client(peer).get("/chats").json()["results"] == []


def test_cursor_pages_through_chats_with_equal_activity(api_client, user):
    chats = [create_direct_chat(user) for _ in range(52)]
    Chat.objects.update(last_message_at=chats[0].last_message_at)

    first_page = api_client.get("/chats").json()
    second_page = api_client.get("/chats", {"cursor": first_page["nextCursor"]}).json()

    assert sorted(get_chat_ids(first_page) + get_chat_ids(second_page)) == sorted(str(chat.id) for chat in chats)


def test_altered_cursor_is_refused(api_client):
    assert api_client.get("/chats", {"cursor": "altered"}).json()["code"] == "invalid_input"


def test_list_query_count_is_constant(api_client, user, django_assert_max_num_queries):
    for _ in range(10):
        create_message(create_direct_chat(user), user)

    with django_assert_max_num_queries(3):
        api_client.get("/chats")


def test_unread_count_excludes_own_and_deleted_messages(api_client, chat, user, peer):
    create_message(chat, peer)
    create_message(chat, user)
    delete_message(user=peer, message_id=create_message(chat, peer).id)

    assert api_client.get(f"/chats/{chat.id}").json()["unreadCount"] == 1


def test_unread_total_sums_chats(api_client, chat, user, peer):
    other_peer = UserFactory()
    create_message(chat, peer)
    create_message(create_direct_chat(user, other_peer), other_peer)

    assert api_client.get("/chats/unread-count").json()["unreadCount"] == 2


def test_reading_leaves_later_messages_unread(api_client, chat, peer):
    first_message = create_message(chat, peer)
    create_message(chat, peer)

    api_client.post(f"/chats/{chat.id}/read", {"sequence": first_message.sequence}, format="json")

    assert api_client.get(f"/chats/{chat.id}").json()["unreadCount"] == 1


def test_read_sequence_past_the_end_does_not_cover_later_messages(api_client, chat, peer):
    api_client.post(f"/chats/{chat.id}/read", {"sequence": 100}, format="json")

    create_message(chat, peer)

    assert api_client.get(f"/chats/{chat.id}").json()["unreadCount"] == 1


@pytest.mark.parametrize("path_suffix", ["", "/messages", "/changes?after=0"])
def test_outsider_cannot_read_chat(create_api_client, chat, path_suffix):
    assert create_api_client(UserFactory()).get(f"/chats/{chat.id}{path_suffix}").status_code == 404
