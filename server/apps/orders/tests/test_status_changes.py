import json
from itertools import product

import pytest

from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.chats.models import Message
from apps.common.tests.utilities import run_concurrently
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import send_due_pushes
from apps.orders.models import OrderStatus
from apps.orders.services.accounts import close_orders_of_deleted_user
from apps.orders.tests.factories import OrderFactory

ACTIONS = ["accept", "fulfill", "receive", "cancel"]
ALLOWED_TRANSITIONS = {
    ("pending", "accept", "seller"): "accepted",
    ("pending", "cancel", "seller"): "cancelled",
    ("pending", "cancel", "buyer"): "cancelled",
    ("accepted", "fulfill", "seller"): "fulfilled",
    ("accepted", "cancel", "seller"): "cancelled",
    ("fulfilled", "receive", "buyer"): "received",
}
REFUSED_TRANSITIONS = [
    transition
    for transition in product(OrderStatus.values, ACTIONS, ["buyer", "seller"])
    if transition not in ALLOWED_TRANSITIONS
]


@pytest.mark.parametrize(("status", "action", "role"), ALLOWED_TRANSITIONS)
def test_allowed_transition_changes_the_status(create_api_client, status, action, role):
    order = OrderFactory(status=status)

    response = create_api_client(getattr(order, role)).post(f"/orders/{order.id}/{action}")

    assert response.json()["status"] == ALLOWED_TRANSITIONS[status, action, role]


@pytest.mark.parametrize(("status", "action", "role"), REFUSED_TRANSITIONS)
def test_other_transition_is_refused(create_api_client, status, action, role):
    order = OrderFactory(status=status)

    response = create_api_client(getattr(order, role)).post(f"/orders/{order.id}/{action}")

    order.refresh_from_db()
    assert (response.status_code, order.status) == (409, status)


@pytest.mark.parametrize(("status", "action"), list(product(OrderStatus.values, ACTIONS)))
def test_third_party_cannot_act_on_an_order(create_api_client, status, action):
    order = OrderFactory(status=status)

    assert create_api_client(UserFactory()).post(f"/orders/{order.id}/{action}").status_code == 404


def test_race_of_accept_and_cancel_has_one_winner(transactional_db, create_api_client):
    order = OrderFactory()
    seller_client, buyer_client = create_api_client(order.seller), create_api_client(order.buyer)

    responses = run_concurrently(
        lambda: seller_client.post(f"/orders/{order.id}/accept"),
        lambda: buyer_client.post(f"/orders/{order.id}/cancel"),
    )

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert (winner.status_code, loser.status_code) == (200, 409)
    assert loser.json()["params"]["status"] == winner.json()["status"]
    assert order.events.count() == 2


def test_timeline_records_who_cancelled_and_why(create_api_client):
    order = OrderFactory()

    response = create_api_client(order.seller).post(f"/orders/{order.id}/cancel", {"reason": "Sold out"}, format="json")

    events = [(event["status"], event["actorRole"], event["reason"]) for event in response.json()["events"]]
    assert events == [("pending", "buyer", ""), ("cancelled", "seller", "Sold out")]


def test_change_is_published_to_both_parties(create_api_client, monkeypatch):
    order = OrderFactory()
    recipient_ids = {}

    def record_frame(*, user_ids, layer_message):
        recipient_ids[json.loads(layer_message["frame"])["type"]] = set(user_ids)

    monkeypatch.setattr("apps.common.events.notify_consumers", record_frame)

    create_api_client(order.seller).post(f"/orders/{order.id}/accept")

    assert recipient_ids["order.updated"] == {order.buyer_id, order.seller_id}


def test_change_posts_a_reference_in_the_direct_chat(create_api_client):
    order = OrderFactory()

    create_api_client(order.seller).post(f"/orders/{order.id}/accept")

    message = Message.objects.get(sender=order.seller, chat__members__user=order.buyer)
    assert message.reference == {"type": "order", "id": str(order.id), "title": order.title}


@pytest.mark.parametrize(
    ("language", "expected_title"), [("en", "Order 1001 accepted"), ("es", "Pedido 1001 aceptado")]
)
def test_change_sends_the_other_party_one_push(create_api_client, time_machine, language, expected_title):
    order = OrderFactory(buyer__language=language)
    PushTokenFactory(session__user=order.buyer)

    create_api_client(order.seller).post(f"/orders/{order.id}/accept")
    time_machine.shift(60)

    assert [(push.title, push.data["path"]) for push in send_due_pushes()] == [(expected_title, f"orders/{order.id}")]


def test_order_can_be_closed_after_a_block_without_a_message(create_api_client):
    order = OrderFactory()
    BlockFactory(blocker=order.seller, blocked_user=order.buyer)

    response = create_api_client(order.buyer).post(f"/orders/{order.id}/cancel")

    assert response.json()["status"] == "cancelled"
    assert not Message.objects.exists()


@pytest.mark.parametrize("role", ["buyer", "seller"])
@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("pending", "cancelled"), ("accepted", "cancelled"), ("fulfilled", "fulfilled"), ("received", "received")],
)
def test_account_deletion_cancels_only_open_orders(role, status, expected_status):
    order = OrderFactory(status=status)

    close_orders_of_deleted_user(user=getattr(order, role))

    order.refresh_from_db()
    assert order.status == expected_status


def test_repeated_account_deletion_notifies_the_other_party_once():
    order = OrderFactory()

    close_orders_of_deleted_user(user=order.buyer)
    close_orders_of_deleted_user(user=order.buyer)

    assert Message.objects.filter(chat__members__user=order.seller).count() == 1
