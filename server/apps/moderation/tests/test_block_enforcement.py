"""In every test, `user` has blocked `peer`."""

from uuid import uuid4

import pytest

from apps.accounts.errors import UserUnavailableError
from apps.accounts.selectors import get_primary_email
from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.common.models import OutgoingEmail
from apps.market.tests.factories import ListingFactory
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import send_due_pushes
from apps.orders.tests.factories import OrderFactory, build_order_request
from apps.signing.tests.factories import (
    create_draft,
    create_pending_document,
    decline_request,
    send_draft,
    sign_request,
)


@pytest.fixture
def block_peer(user, peer):
    return lambda: BlockFactory(blocker=user, blocked_user=peer)


def test_blocked_user_cannot_send_a_direct_message(block_peer, user, peer):
    chat = create_direct_chat(user, peer)
    block_peer()

    with pytest.raises(UserUnavailableError):
        create_message(chat, peer)


def test_blocked_user_cannot_forward_into_the_direct_chat(block_peer, peer_client, user, peer):
    chat = create_direct_chat(user, peer)
    message = create_message(create_direct_chat(peer), peer)
    block_peer()

    body = {"clientKey": str(uuid4()), "chatIds": [str(chat.id)]}
    response = peer_client.post(f"/messages/{message.id}/forward", body, format="json")

    assert response.json()["code"] == "user_unavailable"


def test_blocked_user_cannot_invite_to_a_group(block_peer, peer_client, user, peer):
    group = create_group_chat(peer, UserFactory())
    block_peer()

    response = peer_client.post(f"/chats/{group.id}/members", {"userIds": [str(user.id)]}, format="json")

    assert response.json()["code"] == "user_unavailable"


def test_blocked_user_cannot_order(block_peer, peer_client, user):
    listing = ListingFactory(seller=user)
    block_peer()

    response = peer_client.post("/orders", build_order_request(listing), format="json")

    assert response.json()["code"] == "listing_unavailable"


def test_listings_of_a_blocked_user_are_hidden(block_peer, api_client, peer):
    ListingFactory(seller=peer)
    block_peer()

    assert api_client.get("/listings").json()["results"] == []


def test_blocked_user_cannot_send_a_signature_request(block_peer, user, peer):
    draft = create_draft(peer, [user])
    block_peer()

    with pytest.raises(UserUnavailableError):
        send_draft(draft)


def test_signature_request_to_a_typed_address_does_not_reach_the_blocker(block_peer, api_client, user, peer):
    block_peer()

    create_pending_document(peer, [get_primary_email(user)])

    assert api_client.get("/documents").json()["results"] == []
    assert not OutgoingEmail.objects.filter(recipient=get_primary_email(user)).exists()


def test_group_message_of_a_blocked_user_is_not_pushed_to_the_blocker(block_peer, user, peer, time_machine):
    other_member = UserFactory()
    group = create_group_chat(peer, user, other_member)
    time_machine.shift(60)
    send_due_pushes()
    PushTokenFactory(session__user=user)
    other_token = PushTokenFactory(session__user=other_member).token
    block_peer()

    create_message(group, peer)
    time_machine.shift(60)

    assert [push.token for push in send_due_pushes()] == [other_token]


def test_existing_order_can_still_be_cancelled(block_peer, peer_client, user, peer):
    order = OrderFactory(buyer=peer, listing__seller=user)
    block_peer()

    response = peer_client.post(f"/orders/{order.id}/cancel")

    assert response.json()["status"] == "cancelled"


def test_closing_an_order_posts_nothing_in_the_blocked_chat(block_peer, peer_client, user, peer):
    chat = create_direct_chat(user, peer)
    order = OrderFactory(buyer=peer, listing__seller=user)
    block_peer()

    peer_client.post(f"/orders/{order.id}/cancel")

    assert not chat.messages.exists()


@pytest.mark.parametrize(("respond", "expected_status"), [(sign_request, "completed"), (decline_request, "declined")])
def test_existing_document_can_still_be_closed(block_peer, user, peer, respond, expected_status):
    document = create_pending_document(peer, [user])
    block_peer()

    assert respond(document.requests.get()).status == expected_status
