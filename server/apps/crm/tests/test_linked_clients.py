from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.chats.tests.factories import create_direct_chat
from apps.common.tests.utilities import run_concurrently
from apps.crm.services.linked_clients import ensure_client_for_participant
from apps.crm.tests.factories import ClientFactory
from apps.crm.tests.utilities import post_json


def test_client_from_participant_has_no_identifiers(api_client, owner):
    peer = UserFactory(display_name="Maya Okafor", company="Northwind")
    create_direct_chat(owner, peer)

    body = post_json(api_client, "/clients/participant", userId=peer.id).json()

    assert (body["name"], body["company"], body["email"], body["phone"]) == ("Maya Okafor", "Northwind", "", "")


def test_client_from_participant_does_not_reveal_matching_email(api_client, owner):
    peer = UserFactory(email__value="maya@northwind.example")
    create_direct_chat(owner, peer)
    ClientFactory(owner=owner, email="maya@northwind.example")

    assert post_json(api_client, "/clients/participant", userId=peer.id).json()["email"] == ""


def test_user_outside_owner_chats_cannot_become_client(api_client, owner):
    create_direct_chat(owner)
    stranger = create_direct_chat().created_by

    assert post_json(api_client, "/clients/participant", userId=stranger.id).status_code == 404


def test_owner_cannot_become_own_client(api_client, owner):
    create_direct_chat(owner)

    assert post_json(api_client, "/clients/participant", userId=owner.id).json()["code"] == "client_is_owner"


def test_concurrent_requests_create_one_client_for_participant(transactional_db, owner):
    peer = UserFactory()
    create_direct_chat(owner, peer)

    run_concurrently(*[lambda: ensure_client_for_participant(owner=owner, user_id=peer.id)] * 2)

    assert owner.clients.count() == 1


def test_link_finds_account_by_client_email(api_client, owner):
    user = UserFactory(email__value="maya@northwind.example")
    client = ClientFactory(owner=owner, email="maya@northwind.example")

    api_client.post(f"/clients/{client.id}/link")

    client.refresh_from_db()
    assert client.linked_user == user


def test_link_does_not_find_undiscoverable_address(api_client, owner):
    UserFactory(email__value="maya@northwind.example", email__is_discoverable=False)
    client = ClientFactory(owner=owner, email="maya@northwind.example")

    assert api_client.post(f"/clients/{client.id}/link").json() == {"user": None}


def test_link_does_not_find_user_who_blocked_owner(api_client, owner):
    BlockFactory(blocker__email__value="maya@northwind.example", blocked_user=owner)
    client = ClientFactory(owner=owner, email="maya@northwind.example")

    assert api_client.post(f"/clients/{client.id}/link").json() == {"user": None}


def test_link_returns_account_of_another_client_without_linking_it_twice(api_client, owner):
    user = UserFactory(email__value="maya@northwind.example")
    ClientFactory(owner=owner, linked_user=user)
    client = ClientFactory(owner=owner, email="maya@northwind.example")

    response = api_client.post(f"/clients/{client.id}/link")

    assert response.json()["user"]["id"] == str(user.id)
    assert owner.clients.filter(linked_user=user).count() == 1
