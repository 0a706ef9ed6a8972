from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.services import delete_unreferenced_attachments
from apps.chats.models import Chat, ReferenceType
from apps.chats.services.chats import get_or_create_direct_chat
from apps.chats.services.messages import get_chat_for_update, post_message_reference
from apps.common.model_changes import apply_changes
from apps.common.rate_limits import RateLimit
from apps.market.errors import ListingPhotoUnavailableError, OwnListingError
from apps.market.models import Listing, ListingPhoto, build_name_search_text
from apps.market.selectors import get_visible_listings

NEW_LISTINGS_PER_SELLER = RateLimit("new_listings_per_seller", max_count=200, window=timedelta(days=1))


def replace_photos(*, listing: Listing, image_keys: Sequence[UUID]) -> None:
    """Give `listing` the photos in the order of `image_keys`, and delete the files that it no longer uses."""
    own_photos = listing.seller.attachments.filter(id__in=image_keys, width__isnull=False)
    if own_photos.count() != len(image_keys):
        raise ListingPhotoUnavailableError("Expected imageKeys to be distinct photos that the seller uploaded.")

    previous_keys = listing.image_keys
    listing.photos.all().delete()
    ListingPhoto.objects.bulk_create(
        ListingPhoto(listing=listing, attachment_id=image_key, index=index)
        for index, image_key in enumerate(image_keys)
    )
    delete_unreferenced_attachments(attachments=Attachment.objects.filter(id__in=previous_keys))


@transaction.atomic
def create_listing(*, seller: User, client_key: UUID, image_keys: Sequence[UUID], **fields: Any) -> Listing:
    """Create a listing. A repeated `client_key` updates it, because the user can edit the form before a retry."""
    listing, is_created = Listing.objects.get_or_create(seller=seller, client_key=client_key, defaults=fields)
    if not is_created:
        return update_listing(seller=seller, listing_id=listing.id, image_keys=image_keys, **fields)
    NEW_LISTINGS_PER_SELLER.consume(seller.id)
    replace_photos(listing=listing, image_keys=image_keys)
    return listing


@transaction.atomic
def update_listing(
    *, seller: User, listing_id: UUID, image_keys: Sequence[UUID] | None = None, **changes: Any
) -> Listing:
    listing = seller.listings.select_for_update(no_key=True).get(id=listing_id)
    apply_changes(listing, changes)
    listing.save()
    if image_keys is not None:
        replace_photos(listing=listing, image_keys=image_keys)
    return listing


@transaction.atomic
def delete_with_photos(listings: QuerySet[Listing]) -> None:
    # The lock waits for an order that is copying a cover.
    listing_ids = list(listings.select_for_update().values_list("id", flat=True))
    image_keys = list(ListingPhoto.objects.filter(listing__in=listing_ids).values_list("attachment_id", flat=True))
    Listing.objects.filter(id__in=listing_ids).delete()
    delete_unreferenced_attachments(attachments=Attachment.objects.filter(id__in=image_keys))


def delete_listing(*, seller: User, listing_id: UUID) -> None:
    listing = seller.listings.get(id=listing_id)
    delete_with_photos(seller.listings.filter(id=listing.id))


def delete_listings_of_user(*, user: User) -> None:
    """Delete every listing of an account, and their files after commit."""
    delete_with_photos(user.listings.all())


@transaction.atomic
def update_seller_search_text(*, user: User, **signal_arguments: Any) -> None:
    outdated_listings = user.listings.exclude(search_text__startswith=f"{build_name_search_text(user)}\n")
    for listing in outdated_listings.select_for_update(no_key=True):
        listing.save(update_fields=["search_text", "fragment_hashes"])


@transaction.atomic
def open_seller_chat(*, user: User, listing_id: UUID) -> Chat:
    """Return the direct chat with the seller, whose latest message then refers to the listing."""
    listing = get_visible_listings(user=user).get(id=listing_id)
    if listing.seller_id == user.id:
        raise OwnListingError(f"user_id={user.id} is the seller of listing_id={listing_id}.")

    chat = get_chat_for_update(user=user, chat_id=get_or_create_direct_chat(user=user, peer=listing.seller).id)
    last_reference = chat.last_message.reference if chat.last_message else None
    if last_reference is None or last_reference["id"] != str(listing.id):
        post_message_reference(
            sender=user,
            chat_id=chat.id,
            reference_type=ReferenceType.LISTING,
            reference_id=listing.id,
            title=listing.title,
        )
    return chat
