from uuid import uuid4

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.common.models import UuidModel
from apps.common.money import build_amount_constraint
from apps.market.models import MAX_TITLE_LENGTH, MAX_UNIT_LENGTH, Listing, ListingCategory

MAX_QUANTITY = 999
MAX_NOTE_LENGTH = 1000
MAX_REASON_LENGTH = 500


class OrderStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    FULFILLED = "fulfilled"
    RECEIVED = "received"
    CANCELLED = "cancelled"


class OrderRole(models.TextChoices):
    BUYER = "buyer"
    SELLER = "seller"


class Order(UuidModel):
    # Counts each seller's orders, so that it reveals nothing about other sellers.
    number = models.PositiveIntegerField()
    client_key = models.UUIDField(default=uuid4)
    buyer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="bought_orders", db_index=False)
    seller = models.ForeignKey(User, on_delete=models.PROTECT, related_name="sold_orders", db_index=False)
    listing = models.ForeignKey(Listing, on_delete=models.SET_NULL, null=True, related_name="orders")
    quantity = models.PositiveSmallIntegerField()
    total_minor = models.BigIntegerField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    status = models.CharField(max_length=9, choices=OrderStatus, default=OrderStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    # Copies of the listing's values at the time of ordering.
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    unit = models.CharField(max_length=MAX_UNIT_LENGTH, blank=True)
    category = models.CharField(max_length=16, choices=ListingCategory)
    unit_price_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    cover = models.ForeignKey(Attachment, on_delete=models.PROTECT, null=True, related_name="covered_orders")

    # The number and the title. Each name has its own column, because a search covers only the other party's.
    search_text = models.TextField()
    buyer_search_text = models.TextField(blank=True)
    seller_search_text = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(name="order_bought", fields=["buyer", "-created_at", "-id"]),
            models.Index(name="order_sold", fields=["seller", "-created_at", "-id"]),
        ]
        constraints = [
            models.UniqueConstraint(fields=["buyer", "client_key"], name="unique_order_client_key"),
            models.UniqueConstraint(fields=["seller", "number"], name="unique_order_number"),
            models.CheckConstraint(condition=~Q(buyer=F("seller")), name="order_has_two_parties"),
            models.CheckConstraint(condition=Q(quantity__range=(1, MAX_QUANTITY)), name="order_quantity_is_in_range"),
            models.CheckConstraint(
                condition=Q(total_minor=F("quantity") * F("unit_price_minor")), name="order_total_is_product"
            ),
            build_amount_constraint(field_name="unit_price_minor", name="order_price_is_in_range"),
        ]

    def get_role(self, user: User) -> OrderRole:
        return OrderRole.SELLER if user.id == self.seller_id else OrderRole.BUYER

    def get_counterparty(self, user: User) -> User:
        return self.buyer if user.id == self.seller_id else self.seller


class OrderEvent(UuidModel):
    """One entry of an order's timeline: who gave it a status, and when."""

    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="events", db_index=False)
    status = models.CharField(max_length=9, choices=OrderStatus)
    actor_role = models.CharField(max_length=6, choices=OrderRole)
    reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    is_account_deletion = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        constraints = [models.UniqueConstraint(fields=["order", "status"], name="unique_order_event_status")]
