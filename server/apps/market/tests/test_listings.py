from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.models import Message
from apps.common.money import MAX_AMOUNT_MINOR
from apps.common.tests.utilities import run_concurrently
from apps.market.models import Listing
from apps.market.services import NEW_LISTINGS_PER_SELLER, delete_listings_of_user
from apps.market.tests.factories import ListingFactory


@pytest.fixture
def seller():
    return UserFactory()


@pytest.fixture
def seller_client(create_api_client, seller):
    return create_api_client(seller)


def build_listing_request(**overrides):
    fields = {"title": "House espresso", "priceMinor": 1850, "currency": "USD", "category": "food"}
    return {"clientKey": str(uuid4()), **fields, **overrides}


def create_listing(client, **overrides):
    return client.post("/listings", build_listing_request(**overrides), format="json")


def test_new_listing_keeps_the_order_of_its_photos(seller, seller_client):
    image_keys = [str(create_photo(seller).id) for _ in range(5)][::-1]

    response = create_listing(seller_client, imageKeys=image_keys)

    assert response.json()["imageKeys"] == image_keys


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "ab"),
        ("title", "x" * 121),
        ("description", "x" * 4001),
        ("priceMinor", -1),
        ("priceMinor", MAX_AMOUNT_MINOR + 1),
        ("currency", "ZZZ"),
        ("unit", "x" * 21),
        ("category", "weather"),
        ("imageKeys", ["00000000-0000-0000-0000-000000000000"] * 6),
    ],
)
def test_invalid_field_is_named_in_the_refusal(seller_client, field_name, value):
    response = create_listing(seller_client, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_photo_of_another_user_is_refused(seller_client):
    response = create_listing(seller_client, imageKeys=[str(create_photo(UserFactory()).id)])

    assert response.json()["code"] == "listing_photo_unavailable"
    assert not Listing.objects.exists()


def test_attachment_that_is_no_photo_is_refused(seller, seller_client):
    response = create_listing(seller_client, imageKeys=[str(create_attachment(seller, b"text").id)])

    assert response.json()["code"] == "listing_photo_unavailable"


def test_concurrent_repeats_create_one_listing(transactional_db, create_api_client, seller):
    request = build_listing_request()
    clients = [create_api_client(seller) for _ in range(2)]

    responses = run_concurrently(*(lambda c=client: c.post("/listings", request, format="json") for client in clients))

    assert [response.json()["id"] for response in responses] == [str(Listing.objects.get().id)] * 2


def test_repeated_create_saves_edited_fields(seller_client):
    client_key = str(uuid4())

    for price_minor in [185, 1850]:
        create_listing(seller_client, clientKey=client_key, priceMinor=price_minor)

    assert Listing.objects.get().price_minor == 1850


def test_listing_past_the_daily_limit_is_refused(seller, seller_client):
    NEW_LISTINGS_PER_SELLER.consume(seller.id, NEW_LISTINGS_PER_SELLER.max_count)

    assert create_listing(seller_client).json()["code"] == "rate_limited"


def test_partial_update_keeps_the_other_fields(seller, seller_client):
    listing = ListingFactory(seller=seller, description="Chocolate notes", unit="bag", photo_count=1)
    expected_body = {**seller_client.get(f"/listings/{listing.id}").json(), "active": False}

    response = seller_client.patch(f"/listings/{listing.id}", {"active": False}, format="json")

    assert response.json() == expected_body


def test_file_of_removed_photo_is_deleted(seller, seller_client, django_capture_on_commit_callbacks):
    listing = ListingFactory(seller=seller, photo_count=2)
    removed_photo, kept_photo = (photo.attachment for photo in listing.photos.all())

    with django_capture_on_commit_callbacks(execute=True):
        seller_client.patch(f"/listings/{listing.id}", {"imageKeys": [str(kept_photo.id)]}, format="json")

    assert not default_storage.exists(removed_photo.storage_key)
    assert default_storage.exists(kept_photo.storage_key)


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_the_seller_can_change_a_listing(seller_client, method):
    listing = ListingFactory()

    assert getattr(seller_client, method)(f"/listings/{listing.id}").status_code == 404


def test_seller_cannot_republish_a_hidden_listing(seller, seller_client):
    listing = ListingFactory(seller=seller, hidden_at=timezone.now())

    seller_client.patch(f"/listings/{listing.id}", {"active": True, "isHidden": False}, format="json")

    assert seller_client.get("/listings").json()["results"] == []


def test_deleted_listing_is_gone(seller, seller_client):
    listing = ListingFactory(seller=seller)

    seller_client.delete(f"/listings/{listing.id}")

    assert seller_client.get(f"/listings/{listing.id}").status_code == 404


def test_account_deletion_removes_listings_with_their_files(seller, django_capture_on_commit_callbacks):
    photo = ListingFactory(seller=seller, photo_count=1).photos.get().attachment
    other_listing = ListingFactory()

    with django_capture_on_commit_callbacks(execute=True):
        delete_listings_of_user(user=seller)

    assert list(Listing.objects.all()) == [other_listing]
    assert not default_storage.exists(photo.storage_key)


def test_messaging_the_seller_posts_a_reference_to_the_listing(create_api_client):
    listing = ListingFactory()

    response = create_api_client(UserFactory()).post(f"/listings/{listing.id}/chat")

    message = Message.objects.get(chat=response.json()["chatId"], chat__members__user=listing.seller)
    assert message.reference == {"type": "listing", "id": str(listing.id), "title": listing.title}


def test_messaging_the_seller_twice_posts_one_reference(create_api_client):
    listing = ListingFactory()
    client = create_api_client(UserFactory())

    client.post(f"/listings/{listing.id}/chat")
    client.post(f"/listings/{listing.id}/chat")

    assert Message.objects.count() == 1


def test_seller_cannot_message_about_an_own_listing(seller, seller_client):
    listing = ListingFactory(seller=seller)

    assert seller_client.post(f"/listings/{listing.id}/chat").json()["code"] == "own_listing"


def test_currency_table_has_the_minor_digits(seller_client):
    assert {"code": "JOD", "minorDigitCount": 3} in seller_client.get("/currencies").json()
