from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.pagination import PAGE_SIZE


def search_conversation(api_client, chat, query, **parameters):
    return api_client.get(f"/search/chats/{chat.id}/matches", {"query": query, **parameters}).json()


def test_matches_are_the_sequences_of_that_chat_newest_first(api_client, chat, user):
    first_message, _, last_message = [create_message(chat, user, text) for text in ["invoice", "hello", "inventory"]]
    create_message(create_direct_chat(user), user, "invoice")

    page = search_conversation(api_client, chat, "inv")

    assert page == {"sequences": [last_message.sequence, first_message.sequence], "totalCount": 2, "nextCursor": None}


def test_the_total_count_covers_every_page(api_client, chat, user):
    messages = [create_message(chat, user, "invoice") for _ in range(PAGE_SIZE + 1)]

    first_page = search_conversation(api_client, chat, "inv")
    second_page = search_conversation(api_client, chat, "inv", cursor=first_page["nextCursor"])

    assert first_page["totalCount"] == second_page["totalCount"] == PAGE_SIZE + 1
    assert second_page["sequences"] == [messages[0].sequence]


def test_a_chat_of_other_people_is_not_found(api_client):
    assert search_conversation(api_client, create_direct_chat(), "inv")["code"] == "not_found"


def test_one_character_gets_a_coded_error(api_client, chat):
    assert search_conversation(api_client, chat, "i")["code"] == "query_too_short"
