import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from apps.accounts.tasks import propagate_name_changes
from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.market import selectors
from apps.market.tests.factories import ListingFactory


@pytest.fixture
def buyer():
    return UserFactory()


@pytest.fixture
def buyer_client(create_api_client, buyer):
    return create_api_client(buyer)


@pytest.fixture(params=["inactive", "hidden", "suspended_seller", "blocked_seller", "blocking_seller"])
def withheld_listing(request, buyer):
    """A listing that `buyer` must not see."""
    fields = {
        "inactive": {"active": False},
        "hidden": {"hidden_at": timezone.now()},
        "suspended_seller": {"seller__suspended_at": timezone.now()},
    }
    listing = ListingFactory(photo_count=1, **fields.get(request.param, {}))
    if request.param == "blocked_seller":
        BlockFactory(blocker=buyer, blocked_user=listing.seller)
    if request.param == "blocking_seller":
        BlockFactory(blocker=listing.seller, blocked_user=buyer)
    return listing


def get_titles(client, **query):
    return [listing["title"] for listing in client.get("/listings", query).json()["results"]]


def test_market_shows_the_newest_listing_first(buyer_client):
    ListingFactory(title="Older")
    ListingFactory(title="Newer")

    assert get_titles(buyer_client) == ["Newer", "Older"]


def test_withheld_listing_is_not_in_the_market(buyer_client, withheld_listing):
    assert get_titles(buyer_client) == []


def test_withheld_listing_is_not_in_the_storefront(buyer_client, withheld_listing):
    assert get_titles(buyer_client, sellerId=withheld_listing.seller_id) == []


def test_withheld_listing_cannot_be_opened(buyer_client, withheld_listing):
    assert buyer_client.get(f"/listings/{withheld_listing.id}").status_code == 404


def test_photo_of_a_withheld_listing_is_private(buyer_client, withheld_listing):
    assert buyer_client.get(f"/attachments/{withheld_listing.image_keys[0]}/thumbnail").status_code == 404


def test_photo_of_a_published_listing_is_shared(buyer_client):
    listing = ListingFactory(photo_count=1)

    assert buyer_client.get(f"/attachments/{listing.image_keys[0]}/thumbnail").status_code == 200


def test_own_storefront_includes_inactive_listings(create_api_client):
    listing = ListingFactory(active=False)

    assert get_titles(create_api_client(listing.seller), sellerId=listing.seller_id) == [listing.title]


def test_storefront_counts_published_listings(buyer_client):
    seller = ListingFactory().seller
    ListingFactory(seller=seller, active=False)

    assert buyer_client.get(f"/storefronts/{seller.id}").json()["listingCount"] == 1


def test_category_filter_keeps_one_category(buyer_client):
    ListingFactory(title="Grinder", category="equipment")
    ListingFactory(category="food")

    assert get_titles(buyer_client, category="equipment") == ["Grinder"]


@pytest.mark.parametrize("query", ["CAFE", "caramel", "solis", "roasters cafe", '"de olla"', "100%", "咖啡", "ñ"])
def test_search_covers_title_description_and_seller(buyer_client, query):
    seller = UserFactory(display_name="Ana Solís", company="Roasters")
    ListingFactory(seller=seller, title="Café de olla", description="Caramel, 100% arabica 咖啡")
    ListingFactory(title="Kraft boxes 100")

    assert get_titles(buyer_client, query=query) == ["Café de olla"]


def test_search_skips_a_listing_that_has_only_the_fragments_of_a_phrase(buyer_client):
    ListingFactory(title="Fresh roses and Irish roast")

    assert get_titles(buyer_client, query='"fresh roast"') == []


@pytest.mark.parametrize(("query", "expected_count"), [("Bravo", 1), ("vo", 1), ("Alpha", 0)])
def test_search_follows_a_change_of_the_seller_company(create_api_client, buyer_client, query, expected_count):
    listing = ListingFactory(seller__company="Alpha")

    create_api_client(listing.seller).patch("/me", {"company": "Bravo"}, format="json")
    propagate_name_changes()

    assert len(get_titles(buyer_client, query=query)) == expected_count


def test_pages_hold_each_listing_once_when_times_are_equal(buyer_client):
    listings = ListingFactory.create_batch(60, seller=UserFactory(), created_at=timezone.now())

    first_page = buyer_client.get("/listings").json()
    second_page = buyer_client.get("/listings", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [listing["id"] for listing in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(listing.id) for listing in listings)


def test_query_count_does_not_depend_on_the_listing_count(buyer_client, django_assert_max_num_queries):
    ListingFactory(photo_count=1)
    with CaptureQueriesContext(connection) as baseline_queries:
        buyer_client.get("/listings")
    ListingFactory.create_batch(4, photo_count=1)

    with django_assert_max_num_queries(len(baseline_queries)):
        buyer_client.get("/listings")


def test_listing_count_stops_at_its_maximum(buyer_client, monkeypatch):
    monkeypatch.setattr(selectors, "MAX_REPORTED_COUNT", 2)
    ListingFactory.create_batch(4)

    assert buyer_client.get("/listings/count").json() == {"count": 2, "hasMore": True}
