import pytest
from django.core import mail
from django.utils import timezone

from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.common.money import MAX_AMOUNT_MINOR
from apps.common.tasks import send_outgoing_emails
from apps.common.tests.utilities import run_concurrently
from apps.crm.models import Client
from apps.crm.tests.factories import ClientFactory
from apps.market.tests.factories import ListingFactory
from apps.orders.models import Order
from apps.orders.services.placement import ORDERS_PER_BUYER
from apps.orders.tests.factories import OrderFactory, build_order_request


@pytest.fixture
def buyer():
    return UserFactory(display_name="Daniel Reyes", company="Reyes Catering", email__value="daniel@example.com")


@pytest.fixture
def buyer_client(create_api_client, buyer):
    return create_api_client(buyer)


def place_order(client, listing, **overrides):
    return client.post("/orders", build_order_request(listing, **overrides), format="json")


def test_server_computes_the_total(buyer_client):
    body = place_order(buyer_client, ListingFactory(price_minor=150_000), quantity=2, totalMinor=1).json()

    assert (body["totalMinor"], body["status"]) == (300_000, "pending")


def test_largest_price_times_the_largest_quantity_is_exact(buyer_client):
    response = place_order(buyer_client, ListingFactory(price_minor=MAX_AMOUNT_MINOR), quantity=999)

    assert response.json()["totalMinor"] == 999_000_000_000_000


@pytest.mark.parametrize("quantity", [0, 1000, 1.5])
def test_quantity_out_of_range_is_refused(buyer_client, quantity):
    assert "quantity" in place_order(buyer_client, ListingFactory(), quantity=quantity).json()["fieldErrors"]


@pytest.mark.parametrize("expectation", [{"expectedPriceMinor": 1000}, {"expectedCurrency": "EUR"}])
def test_changed_price_orders_nothing_and_returns_the_new_total(buyer_client, expectation):
    body = place_order(buyer_client, ListingFactory(price_minor=2000), quantity=3, **expectation).json()

    assert (body["code"], body["params"]) == ("price_changed", {"totalMinor": 6000, "currency": "USD"})
    assert not Order.objects.exists()


@pytest.mark.parametrize(
    "fields", [{"active": False}, {"hidden_at": timezone.now()}, {"seller__suspended_at": timezone.now()}]
)
def test_unpublished_listing_is_refused(buyer_client, fields):
    assert place_order(buyer_client, ListingFactory(**fields)).json()["code"] == "listing_unavailable"


def test_blocked_buyer_is_refused(buyer, buyer_client):
    listing = ListingFactory()
    BlockFactory(blocker=listing.seller, blocked_user=buyer)

    assert place_order(buyer_client, listing).json()["code"] == "listing_unavailable"


def test_own_listing_is_refused(buyer, buyer_client):
    assert place_order(buyer_client, ListingFactory(seller=buyer)).json()["code"] == "own_listing"


def test_order_past_the_daily_limit_is_refused(buyer, buyer_client):
    ORDERS_PER_BUYER.consume(buyer.id, ORDERS_PER_BUYER.max_count)

    assert place_order(buyer_client, ListingFactory()).json()["code"] == "rate_limited"


def test_retry_returns_the_first_order_after_the_listing_is_deleted(buyer_client):
    listing = ListingFactory()
    request = build_order_request(listing)
    first_id = buyer_client.post("/orders", request, format="json").json()["id"]
    listing.delete()

    assert buyer_client.post("/orders", request, format="json").json()["id"] == first_id


def test_concurrent_repeats_create_one_order(transactional_db, create_api_client, buyer):
    request = build_order_request(ListingFactory())
    clients = [create_api_client(buyer) for _ in range(3)]

    responses = run_concurrently(*(lambda c=client: c.post("/orders", request, format="json") for client in clients))

    assert [response.json()["id"] for response in responses] == [str(Order.objects.get().id)] * 3


def test_concurrent_orders_get_consecutive_numbers_and_one_client(transactional_db, create_api_client, buyer):
    seller = UserFactory()
    arguments = [(create_api_client(buyer), ListingFactory(seller=seller)) for _ in range(3)]

    responses = run_concurrently(*(lambda pair=pair: place_order(*pair) for pair in arguments))

    assert sorted(response.json()["number"] for response in responses) == [1001, 1002, 1003]
    assert seller.clients.count() == 1


def test_two_members_can_order_from_each_other_at_once(transactional_db, create_api_client):
    first_listing, second_listing = ListingFactory.create_batch(2)
    first_client, second_client = create_api_client(first_listing.seller), create_api_client(second_listing.seller)

    responses = run_concurrently(
        lambda: place_order(first_client, second_listing), lambda: place_order(second_client, first_listing)
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_order_keeps_its_values_when_the_listing_is_edited(create_api_client, buyer, buyer_client):
    order = OrderFactory(buyer=buyer, listing__unit="bag", listing__photo_count=1)
    expected_body = buyer_client.get(f"/orders/{order.id}").json()
    changes = {"title": "Decaf", "unit": "box", "priceMinor": 1, "currency": "EUR", "imageKeys": []}

    create_api_client(order.seller).patch(f"/listings/{order.listing_id}", changes, format="json")

    assert buyer_client.get(f"/orders/{order.id}").json() == expected_body


def test_order_keeps_its_cover_when_the_listing_is_deleted(transactional_db, create_api_client, buyer, buyer_client):
    order = OrderFactory(buyer=buyer, listing__photo_count=1)

    create_api_client(order.seller).delete(f"/listings/{order.listing_id}")

    cover_key = buyer_client.get(f"/orders/{order.id}").json()["coverKey"]
    assert buyer_client.get(f"/attachments/{cover_key}/thumbnail").status_code == 200


def test_new_order_gives_the_seller_a_client(buyer, buyer_client):
    listing = ListingFactory()

    place_order(buyer_client, listing)

    client = listing.seller.clients.get()
    assert (client.linked_user, client.name, client.email) == (buyer, "Daniel Reyes", "daniel@example.com")


def test_unlinked_client_with_the_buyer_email_is_linked_and_keeps_its_name(buyer, buyer_client):
    client = ClientFactory(name="Dan (catering)", email="daniel@example.com")

    place_order(buyer_client, ListingFactory(seller=client.owner))

    assert list(Client.objects.values_list("name", "linked_user")) == [("Dan (catering)", buyer.id)]


def test_failed_order_leaves_no_client(buyer_client, monkeypatch):
    def fail_to_queue(**arguments):
        raise RuntimeError("The outbox is unavailable.")

    monkeypatch.setattr("apps.orders.services.placement.queue_new_order_email", fail_to_queue)

    with pytest.raises(RuntimeError):
        place_order(buyer_client, ListingFactory())

    assert not Client.objects.exists()


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_total"),
    [("en", "New order 1001: Beans & <more>", "37.00 USD"), ("es", "Nuevo pedido 1001: Beans & <more>", "37,00 USD")],
)
def test_seller_gets_an_email_in_their_language(buyer_client, language, expected_subject, expected_total):
    listing = ListingFactory(title="Beans & <more>", seller__language=language, seller__email__value="ana@example.com")

    place_order(buyer_client, listing)
    send_outgoing_emails()

    [email] = mail.outbox
    assert (email.to, email.subject) == (["ana@example.com"], expected_subject)
    assert expected_total in email.body
