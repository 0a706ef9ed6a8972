from typing import Any
from uuid import UUID, uuid4

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.models import UuidModel
from apps.common.money import build_amount_constraint
from apps.common.search_text import join_search_fields
from apps.market.search_fragments import hash_fragments

MIN_TITLE_LENGTH = 3
MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 4000
MAX_UNIT_LENGTH = 20
MAX_PHOTO_COUNT = 5

IS_PUBLISHED = Q(active=True, hidden_at=None)


class ListingCategory(models.TextChoices):
    FOOD = "food"
    EQUIPMENT = "equipment"
    SERVICES = "services"
    PACKAGING = "packaging"
    MATERIALS = "materials"
    FURNITURE = "furniture"
    CLOTHING = "clothing"
    TECHNOLOGY = "technology"
    OTHER = "other"


def build_name_search_text(user: User) -> str:
    return join_search_fields(f"{user.display_name} {user.company}")


class Listing(UuidModel):
    seller = models.ForeignKey(User, on_delete=models.PROTECT, related_name="listings", db_index=False)
    client_key = models.UUIDField(default=uuid4)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    price_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    unit = models.CharField(max_length=MAX_UNIT_LENGTH, blank=True)
    category = models.CharField(max_length=16, choices=ListingCategory)
    active = models.BooleanField(default=True)
    # Set by an operator. The seller cannot clear it.
    hidden_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    # One line each for the seller, the title and the description.
    search_text = models.TextField()
    fragment_hashes = ArrayField(models.IntegerField(), default=list)

    class Meta:
        indexes = [
            models.Index(name="listing_newest", fields=["-created_at", "-id"], condition=IS_PUBLISHED),
            models.Index(name="listing_category", fields=["category", "-created_at", "-id"], condition=IS_PUBLISHED),
            models.Index(name="listing_storefront", fields=["seller", "-created_at", "-id"]),
            GinIndex(name="listing_search", fields=["search_text"], opclasses=["gin_trgm_ops"]),
            GinIndex(name="listing_search_fragments", fields=["fragment_hashes"]),
        ]
        constraints = [
            models.UniqueConstraint(fields=["seller", "client_key"], name="unique_listing_client_key"),
            build_amount_constraint(field_name="price_minor", name="listing_price_is_in_range"),
        ]

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.set_search_columns()
        super().save(*args, **kwargs)

    def set_search_columns(self) -> None:
        self.search_text = f"{build_name_search_text(self.seller)}\n{join_search_fields(self.title, self.description)}"
        self.fragment_hashes = hash_fragments(self.search_text)

    @property
    def image_keys(self) -> list[UUID]:
        """The attachment IDs of the photos, cover first."""
        return [photo.attachment_id for photo in self.photos.all()]

    @property
    def is_hidden(self) -> bool:
        return self.hidden_at is not None


class ListingPhoto(UuidModel):
    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="photos", db_index=False)
    attachment = models.ForeignKey(Attachment, on_delete=models.PROTECT, related_name="listing_photos")
    index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["listing", "index"], name="unique_listing_photo_index"),
            models.CheckConstraint(condition=Q(index__lt=MAX_PHOTO_COUNT), name="listing_photo_index_is_in_range"),
        ]
