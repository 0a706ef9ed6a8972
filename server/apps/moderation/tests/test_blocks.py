from uuid import uuid4

from apps.accounts.tests.factories import BlockFactory


def test_blocked_user_is_listed(api_client, peer):
    api_client.put(f"/blocks/{peer.id}")

    blocks = api_client.get("/blocks").json()["results"]

    assert [block["user"]["displayName"] for block in blocks] == ["Tom Becker"]


def test_repeated_block_stores_one_row(api_client, user, peer):
    api_client.put(f"/blocks/{peer.id}")

    response = api_client.put(f"/blocks/{peer.id}")

    assert response.json()["isBlocked"] is True
    assert user.blocks.count() == 1


def test_unblocking_removes_the_block(api_client, user, peer):
    BlockFactory(blocker=user, blocked_user=peer)

    response = api_client.delete(f"/blocks/{peer.id}")

    assert response.json() == {"userId": str(peer.id), "isBlocked": False}


def test_blocked_user_cannot_remove_the_block(api_client, user, peer):
    BlockFactory(blocker=peer, blocked_user=user)

    api_client.delete(f"/blocks/{peer.id}")

    assert peer.blocks.count() == 1


def test_status_does_not_reveal_a_received_block(api_client, user, peer):
    BlockFactory(blocker=peer, blocked_user=user)

    response = api_client.get(f"/blocks/{peer.id}")

    assert response.json()["isBlocked"] is False


def test_user_cannot_block_own_account(api_client, user):
    response = api_client.put(f"/blocks/{user.id}")

    assert response.json()["code"] == "self_block"


def test_blocking_an_unknown_user_is_not_found(api_client):
    response = api_client.put(f"/blocks/{uuid4()}")

    assert response.status_code == 404


def test_block_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    BlockFactory.create_batch(5, blocker=user)

    with django_assert_num_queries(2):
        api_client.get("/blocks")
