from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from apps.accounts.models import User
from apps.accounts.services.locks import lock_user
from apps.attachments.services import copy_attachment
from apps.common.rate_limits import RateLimit
from apps.common.search_text import join_search_fields
from apps.crm.services.linked_clients import ensure_client_for_buyer
from apps.market.errors import OwnListingError
from apps.market.models import Listing, build_name_search_text
from apps.market.selectors import get_published_listings
from apps.orders.errors import ListingUnavailableError, PriceChangedError
from apps.orders.models import Order, OrderRole
from apps.orders.services.announcements import announce_status, queue_new_order_email

FIRST_ORDER_NUMBER = 1001
ORDERS_PER_BUYER = RateLimit("orders_per_buyer", max_count=200, window=timedelta(days=1))


def get_orderable_listing_for_update(*, buyer: User, listing_id: UUID) -> Listing:
    if buyer.listings.filter(id=listing_id).exists():
        raise OwnListingError(f"user_id={buyer.id} is the seller of listing_id={listing_id}.")
    listing = get_published_listings(user=buyer).filter(id=listing_id).select_for_update(no_key=True).first()
    if listing is None:
        raise ListingUnavailableError(f"listing_id={listing_id} is not published to user_id={buyer.id}.")
    return listing


def create_order(*, buyer: User, listing: Listing, client_key: UUID, quantity: int, note: str) -> Order:
    seller = listing.seller
    number = seller.sold_orders.aggregate(last=Max("number", default=FIRST_ORDER_NUMBER - 1))["last"] + 1
    cover_photo = listing.photos.first()
    order = Order.objects.create(
        number=number,
        client_key=client_key,
        buyer=buyer,
        seller=seller,
        listing=listing,
        quantity=quantity,
        total_minor=quantity * listing.price_minor,
        note=note,
        title=listing.title,
        unit=listing.unit,
        category=listing.category,
        unit_price_minor=listing.price_minor,
        currency=listing.currency,
        cover=copy_attachment(source=cover_photo.attachment, owner=seller) if cover_photo else None,
        search_text=join_search_fields(f"#{number}", listing.title),
        buyer_search_text=build_name_search_text(buyer),
        seller_search_text=build_name_search_text(seller),
    )
    order.events.create(status=order.status, actor_role=OrderRole.BUYER, created_at=order.created_at)
    return order


@transaction.atomic
def place_order(
    *,
    buyer: User,
    client_key: UUID,
    listing_id: UUID,
    quantity: int,
    expected_price_minor: int,
    expected_currency: str,
    note: str = "",
) -> Order:
    """Order a listing at the price that the buyer saw. A repeated `client_key` returns the first order."""
    # The seller's lock serializes order numbers and repeats. It precedes the listing's, as in a profile update.
    if seller := User.objects.filter(listings=listing_id).first():
        lock_user(seller.id)
    if first_order := buyer.bought_orders.filter(client_key=client_key).first():
        return first_order

    listing = get_orderable_listing_for_update(buyer=buyer, listing_id=listing_id)
    if (listing.price_minor, listing.currency) != (expected_price_minor, expected_currency):
        raise PriceChangedError(
            f"Expected {expected_price_minor} {expected_currency}, got {listing.price_minor} {listing.currency}.",
            {"totalMinor": quantity * listing.price_minor, "currency": listing.currency},
        )

    ORDERS_PER_BUYER.consume(buyer.id)
    ensure_client_for_buyer(seller=listing.seller, buyer=buyer)
    order = create_order(buyer=buyer, listing=listing, client_key=client_key, quantity=quantity, note=note)
    announce_status(order=order, actor=buyer)
    queue_new_order_email(order=order)
    return order
