from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.attachments.models import Attachment
from apps.common.search_text import parse_search_terms
from apps.market.models import IS_PUBLISHED, Listing
from apps.market.search_fragments import hash_fragments

# Counting stops here, so that its cost does not grow with the market.
MAX_REPORTED_COUNT = 1000
TRIGRAM_LENGTH = 3


def get_visible_listings(*, user: User) -> QuerySet[Listing]:
    """Return the user's own listings, and the published listings of the sellers whom the user can reach."""
    return Listing.objects.filter(IS_PUBLISHED | Q(seller=user), seller__in=get_reachable_users(user=user))


def get_published_listings(*, user: User) -> QuerySet[Listing]:
    return Listing.objects.filter(IS_PUBLISHED, seller__in=get_reachable_users(user=user))


def build_term_condition(term: str) -> Q:
    """Match the listings that contain `term`, through the index that can narrow it."""
    if len(term) >= TRIGRAM_LENGTH and term.isalnum():
        return Q(search_text__contains=term)
    # With LIKE in place of StrIndex, the planner picks the trigram index, which ignores the order of words.
    return Q(GreaterThan(StrIndex("search_text", Value(term)), 0), fragment_hashes__contains=hash_fragments(term))


def search_listings(*, user: User, query: str, category: str | None, seller_id: UUID | None) -> QuerySet[Listing]:
    """Return the market, or with `seller_id` a storefront. The user's own storefront has unpublished listings too."""
    listings = (
        get_visible_listings(user=user).filter(seller=seller_id) if seller_id else get_published_listings(user=user)
    )
    if category:
        listings = listings.filter(category=category)
    return (
        listings.filter(*map(build_term_condition, parse_search_terms(query)))
        .defer("description", "search_text", "fragment_hashes")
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
