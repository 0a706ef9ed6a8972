from apps.accounts.tests.factories import UserFactory
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.search.tests.utilities import get_highlights


def get_ids(response):
    return [item["id"] for item in response.json()]


def test_a_group_is_found_by_its_title(search, user, peer):
    create_group_chat(user, peer, title="Harbor Café team")

    [result] = search("cafe")["chats"]

    assert get_highlights(result["nameSegments"]) == ["Café"]


def test_a_direct_chat_is_found_by_its_peers_name_and_company(search, user):
    create_direct_chat(user, UserFactory(display_name="Lucía Ferri", company="Northwind Hotels"))

    [result] = search("north lucia")["chats"]

    assert get_highlights(result["nameSegments"]) == ["Lucía"]
    assert get_highlights(result["companySegments"]) == ["North"]


def test_a_group_of_other_people_is_not_found(search, peer):
    create_group_chat(peer, UserFactory(), title="Harbor Café team")

    assert search("cafe")["chats"] == []


def test_a_chat_that_the_peer_opened_but_has_not_written_in_is_not_found(search, user):
    create_direct_chat(UserFactory(display_name="Lucía Ferri"), user)

    assert search("lucia")["chats"] == []


def test_a_filtered_search_lists_no_chats(search, user, peer):
    create_group_chat(user, peer, title="Harbor Café team")

    assert search("cafe", hasFile=True)["chats"] == []


def test_chat_options_start_with_the_most_recently_active(api_client, chat, user, peer):
    group = create_group_chat(user, peer)
    create_message(chat, peer)

    assert get_ids(api_client.get("/search/chats")) == [str(chat.id), str(group.id)]


def test_sender_options_are_the_people_who_share_a_chat(api_client, chat, user, peer):
    create_group_chat(user, peer)
    create_direct_chat(peer)

    assert get_ids(api_client.get("/search/senders")) == [str(peer.id)]


def test_sender_options_are_narrowed_by_name(api_client, user, peer):
    lucia = UserFactory(display_name="Lucía Ferri")
    create_group_chat(user, peer, lucia)

    assert get_ids(api_client.get("/search/senders", {"query": "lucia ferri"})) == [str(lucia.id)]


def test_sender_options_are_narrowed_to_one_chat(api_client, chat, user, peer):
    create_direct_chat(user)

    assert get_ids(api_client.get("/search/senders", {"chatId": chat.id})) == [str(peer.id)]


def test_sender_options_reveal_no_member_of_another_chat(api_client, chat, peer):
    assert get_ids(api_client.get("/search/senders", {"chatId": create_direct_chat(peer).id})) == []
