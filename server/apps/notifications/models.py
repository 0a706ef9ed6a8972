from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from apps.accounts.models import DeviceSession, User
from apps.common.models import OutboxEntry, UuidModel

MAX_PUSH_TOKEN_LENGTH = 1024


class NotificationCategory(models.TextChoices):
    """Each value is also the name of a `NotificationSettings` field."""

    MESSAGES = "messages"
    SIGNING = "signing"
    ORDERS = "orders"
    TASKS = "tasks"


class NotificationSettings(models.Model):
    """An account without a row has the defaults."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="notification_settings")
    messages = models.BooleanField(default=True)
    signing = models.BooleanField(default=True)
    orders = models.BooleanField(default=True)
    tasks = models.BooleanField(default=True)
    unread_email = models.BooleanField(default=True)
    hide_message_text = models.BooleanField(default=False)

    def is_category_enabled(self, category: str) -> bool:
        return bool(getattr(self, NotificationCategory(category)))


class PushToken(UuidModel):
    session = models.OneToOneField(DeviceSession, on_delete=models.CASCADE, related_name="push_token")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)


class PushEntry(OutboxEntry):
    """What a push is about. It holds no text, so each attempt renders what the recipient may see by then."""

    category = models.CharField(max_length=8, choices=NotificationCategory)
    event = models.CharField(max_length=64, blank=True)
    subject_id = models.UUIDField()
    # No foreign key, whose check would slow down every chat message.
    actor_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class QueuedPush(PushEntry):
    """One push for all its recipients. When due, it becomes one `PushDelivery` for each of their devices."""

    user_ids = ArrayField(models.UUIDField())


class PushDelivery(PushEntry):
    """One push for one device, so that a retry repeats no other device's push."""

    # No foreign key, so that a sign-out never waits for an attempt that holds this row's lock.
    session_id = models.UUIDField()


class UnreadEmailState(models.Model):
    """Exists once the user has been e-mailed about unread chats."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="unread_email_state")
    # The first opening of the app after the latest e-mail. Null until then.
    app_opened_at = models.DateTimeField(null=True)
