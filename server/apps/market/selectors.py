from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.attachments.models import Attachment
from apps.common.search_text import filter_by_search_terms, parse_search_terms
from apps.market.models import IS_PUBLISHED, Listing

# Counting stops here, so that its cost does not grow with the market.
MAX_REPORTED_COUNT = 1000


def get_visible_listings(*, user: User) -> QuerySet[Listing]:
    """Return the user's own listings, and the published listings of the sellers whom the user can reach."""
    return Listing.objects.filter(IS_PUBLISHED | Q(seller=user), seller__in=get_reachable_users(user=user))


def get_published_listings(*, user: User) -> QuerySet[Listing]:
    return Listing.objects.filter(IS_PUBLISHED, seller__in=get_reachable_users(user=user))


def search_listings(*, user: User, query: str, category: str | None, seller_id: UUID | None) -> QuerySet[Listing]:
    """Return the market, or with `seller_id` a storefront. The user's own storefront has unpublished listings too."""
    listings = (
        get_visible_listings(user=user).filter(seller=seller_id) if seller_id else get_published_listings(user=user)
    )
    if category:
        listings = listings.filter(category=category)
    return (
        filter_by_search_terms(listings, parse_search_terms(query))
        .defer("search_text")
        .prefetch_related("seller", "photos")
        .order_by("-created_at", "-id")
    )


@dataclass(frozen=True)
class ListingCount:
    count: int
    has_more: bool


def count_published_listings(*, user: User) -> ListingCount:
    count = get_published_listings(user=user)[: MAX_REPORTED_COUNT + 1].count()
    return ListingCount(count=min(count, MAX_REPORTED_COUNT), has_more=count > MAX_REPORTED_COUNT)


@dataclass(frozen=True)
class Storefront:
    seller: User
    listing_count: int


def get_storefront(*, user: User, seller_id: UUID) -> Storefront:
    seller = get_reachable_users(user=user).get(id=seller_id)
    return Storefront(seller=seller, listing_count=seller.listings.filter(IS_PUBLISHED).count())


def is_photo_of_visible_listing(user: User, attachment: Attachment) -> bool:
    return get_visible_listings(user=user).filter(photos__attachment=attachment).exists()
