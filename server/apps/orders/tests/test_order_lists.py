import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tasks import propagate_name_changes
from apps.accounts.tests.factories import UserFactory
from apps.orders.models import OrderStatus
from apps.orders.services.accounts import close_orders_of_deleted_user
from apps.orders.tests.factories import OrderFactory


@pytest.fixture
def user():
    return UserFactory(display_name="Ana Solís")


def get_order_ids(client, **query):
    return [order["id"] for order in client.get("/orders", query).json()["results"]]


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_role_filter_separates_bought_from_sold(user, api_client, role):
    orders = {"buyer": OrderFactory(buyer=user), "seller": OrderFactory(listing__seller=user)}

    assert get_order_ids(api_client, role=role) == [str(orders[role].id)]


def test_status_filter_keeps_one_status(user, api_client):
    order = OrderFactory(buyer=user, status="accepted")
    OrderFactory(buyer=user)

    assert get_order_ids(api_client, status="accepted") == [str(order.id)]


def test_counterparty_filter_keeps_only_the_orders_between_the_two(user, api_client):
    bought_order = OrderFactory(buyer=user)
    sold_order = OrderFactory(buyer=bought_order.seller, listing__seller=user)
    OrderFactory(buyer=user)
    OrderFactory(listing=bought_order.listing)

    order_ids = get_order_ids(api_client, counterpartyId=bought_order.seller_id)

    assert order_ids == [str(sold_order.id), str(bought_order.id)]


@pytest.mark.parametrize("query", ["1002", "#1002", "CAFE", "munoz", "hotels cafe"])
def test_search_covers_number_title_and_person(user, api_client, query):
    OrderFactory(listing__seller=user, buyer__display_name="Tom Becker")
    buyer = UserFactory(display_name="Maya Muñoz", company="Northwind Hotels")
    order = OrderFactory(listing__seller=user, listing__title="Café de olla", buyer=buyer)

    assert get_order_ids(api_client, query=query) == [str(order.id)]


def test_search_ignores_the_own_name(user, api_client):
    OrderFactory(buyer=user)

    assert get_order_ids(api_client, query="solis") == []


def test_search_follows_a_change_of_name(create_api_client, user, api_client):
    order = OrderFactory(buyer=user)

    create_api_client(order.seller).patch("/me", {"displayName": "Luca Ferri"}, format="json")
    propagate_name_changes()

    assert get_order_ids(api_client, query="ferri") == [str(order.id)]


def test_search_does_not_match_the_name_of_a_deleted_account(user, api_client):
    order = OrderFactory(buyer=user, status="received", listing__seller__display_name="Luca Ferri")

    close_orders_of_deleted_user(user=order.seller)

    assert get_order_ids(api_client, query="ferri") == []


def test_action_counts_cover_the_orders_that_wait_for_the_user(user, api_client):
    for status in OrderStatus.values:
        OrderFactory(buyer=user, status=status)
        OrderFactory(listing__seller=user, status=status)

    assert api_client.get("/orders/action-counts").json() == {"bought": 1, "sold": 2}


def test_third_party_cannot_read_an_order(api_client):
    assert api_client.get(f"/orders/{OrderFactory().id}").status_code == 404


def test_third_party_cannot_read_the_cover_of_an_order(api_client):
    order = OrderFactory(listing__photo_count=1)

    assert api_client.get(f"/attachments/{order.cover_id}/thumbnail").status_code == 404


def test_query_count_does_not_depend_on_the_order_count(user, api_client, django_assert_max_num_queries):
    OrderFactory(buyer=user)
    with CaptureQueriesContext(connection) as baseline_queries:
        api_client.get("/orders")
    OrderFactory.create_batch(4, buyer=user)

    with django_assert_max_num_queries(len(baseline_queries)):
        api_client.get("/orders")
