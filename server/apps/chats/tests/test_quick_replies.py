from uuid import uuid4

from apps.chats.models import QuickReply


def put_quick_reply(api_client, text, client_key=None):
    return api_client.put(f"/quick-replies/{client_key or uuid4()}", {"text": text}, format="json")


def list_quick_reply_texts(api_client):
    return [quick_reply["text"] for quick_reply in api_client.get("/quick-replies").json()["results"]]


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
