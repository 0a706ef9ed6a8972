from typing import Any
from uuid import uuid4

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from apps.accounts.models import User
from apps.chats.models import Chat
from apps.common.models import UuidModel
from apps.common.money import build_amount_constraint
from apps.common.search_text import join_search_fields, normalize_search_text
from apps.crm.phone_numbers import extract_phone_digits
from apps.signing.models import SignatureDocument

MAX_NAME_LENGTH = 120
MAX_PHONE_LENGTH = 40
MAX_TITLE_LENGTH = 120
MAX_NOTES_LENGTH = 4000


class Client(UuidModel):
    """A contact record that only `owner` can see. `linked_user` gains no access to it."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="clients", db_index=False)
    client_key = models.UUIDField(default=uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    company = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    linked_user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Written by `update_derived_fields`.
    sort_name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone_digits = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    search_text = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["owner", "sort_name", "id"], name="client_list")]
        constraints = [
            models.UniqueConstraint(fields=["owner", "client_key"], name="unique_client_client_key"),
            models.UniqueConstraint(
                fields=["owner", "linked_user"], condition=Q(linked_user__isnull=False), name="unique_linked_client"
            ),
            models.CheckConstraint(condition=~Q(linked_user=F("owner")), name="client_is_not_owner"),
        ]

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.update_derived_fields()
        super().save(*args, **kwargs)

    def update_derived_fields(self) -> None:
        self.sort_name = normalize_search_text(self.name)[:MAX_NAME_LENGTH]
        self.phone_digits = extract_phone_digits(self.phone)
        self.search_text = join_search_fields(self.name, self.company, self.email, self.phone)


class DealStage(models.TextChoices):
    NEW = "new"
    QUALIFIED = "qualified"
    PROPOSAL = "proposal"
    WON = "won"
    LOST = "lost"


class Deal(UuidModel):
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="deals", db_index=False)
    client_key = models.UUIDField(default=uuid4)
    client = models.ForeignKey(Client, on_delete=models.CASCADE, related_name="deals")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    amount_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    stage = models.CharField(max_length=9, choices=DealStage, default=DealStage.NEW)
    due_date = models.DateField(null=True)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    # A link grants no access, so these are read only through the owner's visible rows.
    chats = models.ManyToManyField(Chat, related_name="attached_deals")
    documents = models.ManyToManyField(SignatureDocument, related_name="attached_deals")
    created_at = models.DateTimeField(default=timezone.now)
    # Orders a column, so that editing a deal does not reorder it.
    stage_changed_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)
    search_text = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["owner", "stage", "-stage_changed_at", "-id"], name="deal_column")]
        constraints = [
            models.UniqueConstraint(fields=["owner", "client_key"], name="unique_deal_client_key"),
            build_amount_constraint(field_name="amount_minor", name="deal_amount_in_range"),
        ]

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.search_text = normalize_search_text(self.title)
        super().save(*args, **kwargs)


class Task(UuidModel):
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tasks", db_index=False)
    client_key = models.UUIDField(default=uuid4)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    due_at = models.DateTimeField()
    client = models.ForeignKey(Client, on_delete=models.CASCADE, null=True, related_name="tasks")
    deal = models.ForeignKey(Deal, on_delete=models.CASCADE, null=True, related_name="tasks")
    completed_at = models.DateTimeField(null=True)
    # True while a reminder is still to be sent at due_at.
    is_reminder_pending = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["owner", "due_at", "id"], name="task_list"),
            models.Index(fields=["due_at"], condition=Q(is_reminder_pending=True), name="task_pending_reminder"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["owner", "client_key"], name="unique_task_client_key"),
            models.CheckConstraint(condition=Q(client=None) | Q(deal=None), name="task_has_at_most_one_link"),
            models.CheckConstraint(
                condition=Q(completed_at=None) | Q(is_reminder_pending=False), name="completed_task_has_no_reminder"
            ),
        ]

    @property
    def done(self) -> bool:
        return self.completed_at is not None
