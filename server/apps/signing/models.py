from datetime import datetime
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from apps.attachments.models import Attachment
from apps.chats.models import Chat, Message
from apps.common.models import OutboxEntry, UuidModel
from apps.signing.triggers import AUDIT_EVENT_TRIGGERS, DOCUMENT_TRIGGERS, FIELD_TRIGGERS, REQUEST_TRIGGERS

MAX_TITLE_LENGTH = 120
MAX_NOTE_LENGTH = 1000
MAX_DECLINE_REASON_LENGTH = 500
MAX_SIGNER_COUNT = 20


class DocumentStatus(models.TextChoices):
    DRAFT = "draft"
    PENDING = "pending"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class CancellationReason(models.TextChoices):
    OWNER = "owner"
    DEADLINE = "deadline"
    ADDRESS_REMOVED = "address_removed"
    ACCOUNT_DELETED = "account_deleted"


class SealMode(models.TextChoices):
    # Signatures are stamped on the pages, and the file is sealed.
    STAMP = "stamp"
    # The file has a digital signature already, so it gets an invisible seal only.
    INVISIBLE = "invisible"
    # A seal fails, or would break a signature or change the pages, so the certificate stands for the file.
    UNTOUCHED = "untouched"


class SignatureDocument(UuidModel):
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="signature_documents", db_index=False)
    client_key = models.UUIDField()
    attachment = models.ForeignKey(Attachment, on_delete=models.PROTECT, related_name="original_documents")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    deadline = models.DateField(null=True)
    chat = models.ForeignKey(Chat, on_delete=models.SET_NULL, null=True, related_name="+")
    # The message that shows the document in `chat`.
    message = models.ForeignKey(Message, on_delete=models.SET_NULL, null=True, related_name="+")
    # The title and the disclosed names and addresses, normalized.
    search_text = models.TextField(blank=True)

    status = models.CharField(max_length=9, choices=DocumentStatus, default=DocumentStatus.DRAFT)
    # The lowest order that has a waiting request, while the document is pending.
    current_order = models.PositiveSmallIntegerField(null=True)
    cancellation_reason = models.CharField(max_length=15, choices=CancellationReason, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    reminded_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)

    # Frozen at sending.
    sha256 = models.CharField(max_length=64, blank=True)
    sender_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    sender_email = models.EmailField(blank=True)
    sent_at = models.DateTimeField(null=True)
    expires_at = models.DateTimeField(null=True)

    seal_mode = models.CharField(max_length=9, choices=SealMode, default=SealMode.STAMP)
    sealed_file = models.ForeignKey(Attachment, on_delete=models.PROTECT, null=True, related_name="sealed_documents")
    certificate_file = models.ForeignKey(
        Attachment, on_delete=models.PROTECT, null=True, related_name="certified_documents"
    )

    class Meta:
        indexes = [models.Index(fields=["expires_at"], condition=Q(status="pending"), name="pending_document_expiry")]
        constraints = [
            models.UniqueConstraint(fields=["owner", "client_key"], name="unique_document_client_key"),
            models.CheckConstraint(
                condition=Q(status="draft", sha256="") | ~Q(status="draft") & ~Q(sha256=""),
                name="only_sent_document_has_hash",
            ),
            models.CheckConstraint(
                condition=Q(status="pending", current_order__isnull=False)
                | ~Q(status="pending") & Q(current_order=None),
                name="only_pending_document_has_current_order",
            ),
        ]
        triggers = DOCUMENT_TRIGGERS

    @property
    def completed_at(self) -> datetime | None:
        return self.ended_at if self.status == DocumentStatus.COMPLETED else None

    @property
    def local_expires_at(self) -> datetime | None:
        """`expires_at` in the owner's current time zone. It is naive, because templates convert aware times to UTC."""
        return self.expires_at and timezone.make_naive(self.expires_at, ZoneInfo(self.owner.time_zone))


class RequestStatus(models.TextChoices):
    WAITING = "waiting"
    SIGNED = "signed"
    DECLINED = "declined"


class SignatureRequest(UuidModel):
    """One signer of one document. Show it to other people only through `disclosure.get_signer_identity`."""

    document = models.ForeignKey(SignatureDocument, on_delete=models.CASCADE, related_name="requests")
    # Equal values sign in parallel.
    order = models.PositiveSmallIntegerField()
    # Keeps the owner's sequence among equal orders.
    index = models.PositiveSmallIntegerField()
    # True if the owner picked an account, and false if they typed an address.
    is_picked_account = models.BooleanField()
    # For a typed address, null until the document is sent and an account has confirmed the address.
    signer = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="signature_requests")
    # For a picked account, empty until sending freezes its primary address.
    email = models.EmailField(blank=True, db_index=True)
    # The typed address belongs to an account that has a block with the owner, so it gets no e-mail and no access.
    is_suppressed = models.BooleanField(default=False)
    status = models.CharField(max_length=8, choices=RequestStatus, default=RequestStatus.WAITING)

    # Recorded when the signer signs or declines.
    responded_at = models.DateTimeField(null=True)
    signer_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    time_zone = models.CharField(max_length=64, blank=True)
    decline_reason = models.CharField(max_length=MAX_DECLINE_REASON_LENGTH, blank=True)
    # Replaces `signer_name` in PDFs, where the fonts cannot print that name.
    printed_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    # A drawn signature: a list of strokes, each a list of [x, y]. Null for a typed one.
    strokes = models.JSONField(null=True)

    class Meta:
        ordering = ["order", "index"]
        constraints = [
            models.UniqueConstraint(
                fields=["document", "signer"], condition=Q(is_picked_account=True), name="unique_picked_signer"
            ),
            models.UniqueConstraint(
                fields=["document", "email"], condition=Q(is_picked_account=False), name="unique_typed_signer"
            ),
            models.CheckConstraint(
                condition=Q(status="waiting", responded_at=None)
                | ~Q(status="waiting") & Q(responded_at__isnull=False, signer__isnull=False),
                name="response_has_time_and_signer",
            ),
        ]
        triggers = REQUEST_TRIGGERS

    @property
    def signed_at(self) -> datetime | None:
        return self.responded_at if self.status == RequestStatus.SIGNED else None

    @property
    def is_current(self) -> bool:
        return self.status == RequestStatus.WAITING and self.order == self.document.current_order


class FieldType(models.TextChoices):
    SIGNATURE = "signature"
    DATE = "date"


class SignatureField(UuidModel):
    """A rectangle in fractions of the displayed page, measured from its top left corner."""

    request = models.ForeignKey(SignatureRequest, on_delete=models.CASCADE, related_name="signature_fields")
    type = models.CharField(max_length=9, choices=FieldType)
    # Starts at 1.
    page_number = models.PositiveSmallIntegerField()
    x = models.FloatField()
    y = models.FloatField()
    width = models.FloatField()
    height = models.FloatField()

    class Meta:
        ordering = ["page_number", "y", "x"]
        triggers = FIELD_TRIGGERS


class AuditAction(models.TextChoices):
    CREATED = "created"
    SENT = "sent"
    VIEWED = "viewed"
    REMINDED = "reminded"
    LOCKED_OUT = "locked_out"
    HASH_CHECK_FAILED = "hash_check_failed"
    SIGNED = "signed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    COMPLETED = "completed"


class AuditEvent(UuidModel):
    """One link of a document's hash chain. Show it only through `disclosure.get_event_actor`."""

    document = models.ForeignKey(SignatureDocument, on_delete=models.CASCADE, related_name="events", db_index=False)
    # Starts at 1.
    sequence = models.PositiveIntegerField()
    action = models.CharField(max_length=17, choices=AuditAction)
    at = models.DateTimeField(default=timezone.now)
    doc_hash = models.CharField(max_length=64)
    # The signer whom the event concerns.
    request = models.ForeignKey(SignatureRequest, on_delete=models.PROTECT, null=True, related_name="events")
    # A decline's reason, or a `CancellationReason`.
    reason = models.CharField(max_length=MAX_DECLINE_REASON_LENGTH, blank=True)
    consent_version = models.CharField(max_length=16, blank=True)

    # Empty where the server acted by itself.
    actor = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    actor_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    actor_email = models.EmailField(blank=True)
    ip_address = models.TextField(blank=True)
    device_id = models.CharField(max_length=36, blank=True)
    device_name = models.CharField(max_length=100, blank=True)

    # Empty in the first event.
    previous_hash = models.CharField(max_length=64, blank=True)
    event_hash = models.CharField(max_length=64)

    class Meta:
        ordering = ["sequence"]
        constraints = [
            models.UniqueConstraint(fields=["document", "sequence"], name="unique_audit_event_sequence"),
            models.UniqueConstraint(
                fields=["document", "actor"], condition=Q(action="viewed"), name="unique_viewed_event"
            ),
        ]
        triggers = AUDIT_EVENT_TRIGGERS


class SealJob(OutboxEntry):
    """An ended document that awaits its sealed file and certificate."""

    document = models.OneToOneField(SignatureDocument, on_delete=models.CASCADE, related_name="seal_job")


class SealCertificate(UuidModel):
    """The public certificate of a key that has sealed a file. It stays published after the key is replaced."""

    fingerprint = models.CharField(max_length=64, unique=True)
    der = models.BinaryField()
    first_used_at = models.DateTimeField(default=timezone.now)
