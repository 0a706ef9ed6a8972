from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.chats.search_columns import SEARCH_INDEXES, SearchColumns
from apps.common.models import UuidModel

MAX_MESSAGE_LENGTH = 4000
MAX_CHAT_TITLE_LENGTH = 80
MAX_GROUP_MEMBER_COUNT = 200


class ChatType(models.TextChoices):
    DIRECT = "direct"
    GROUP = "group"


def build_direct_key(*user_ids: UUID) -> str:
    return ":".join(sorted(map(str, user_ids)))


def parse_direct_key(direct_key: str) -> list[UUID]:
    return [UUID(user_id) for user_id in direct_key.split(":")]


class Chat(UuidModel):
    type = models.CharField(max_length=6, choices=ChatType)
    title = models.CharField(max_length=MAX_CHAT_TITLE_LENGTH, blank=True)
    # The two user IDs of a direct chat, sorted and joined.
    direct_key = models.CharField(max_length=73, null=True, unique=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # Set for groups only.
    client_key = models.UUIDField(null=True)
    administrator = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    last_message = models.ForeignKey("Message", on_delete=models.SET_NULL, null=True, related_name="+", db_index=False)
    last_message_at = models.DateTimeField(default=timezone.now)
    # Advanced by one, under this row's lock, for every change to a message.
    change_sequence = models.PositiveBigIntegerField(default=0)
    # The latest change that affects too many messages to list, such as the deletion of a sender's account.
    reset_sequence = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(type=ChatType.DIRECT, direct_key__isnull=False) | Q(type=ChatType.GROUP, direct_key=None),
                name="only_direct_chat_has_direct_key",
            ),
            models.UniqueConstraint(fields=["created_by", "client_key"], name="unique_group_client_key"),
        ]

    # Set by `get_chat_summaries` and `get_chat_for_update`.
    member_ids: list[UUID]
    # Prefetched by `get_chat_summaries`.
    peer_members: list["ChatMember"]

    @property
    def peer(self) -> User | None:
        """The other member of a direct chat."""
        return self.peer_members[0].user if self.peer_members else None


class ChatMember(UuidModel):
    chat = models.ForeignKey(Chat, on_delete=models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="chat_memberships")
    joined_at = models.DateTimeField(default=timezone.now)
    last_read_sequence = models.PositiveBigIntegerField(default=0)
    is_muted = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["chat", "user"], name="unique_chat_member")]


class ReferenceType(models.TextChoices):
    DOCUMENT = "document"
    LISTING = "listing"
    ORDER = "order"


class GroupEventType(models.TextChoices):
    CREATED = "created"
    RENAMED = "renamed"
    MEMBER_ADDED = "member_added"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"


class Message(UuidModel, SearchColumns):
    chat = models.ForeignKey(Chat, on_delete=models.CASCADE, related_name="messages", db_index=False)
    sender = models.ForeignKey(User, on_delete=models.PROTECT, related_name="messages", db_index=False)
    client_key = models.UUIDField()
    # The chat's change_sequence at sending, which orders the conversation.
    sequence = models.PositiveBigIntegerField()
    # The chat's change_sequence at this message's latest change.
    change_sequence = models.PositiveBigIntegerField()
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    attachment = models.ForeignKey(Attachment, on_delete=models.PROTECT, null=True, related_name="messages")
    reply_to = models.ForeignKey("self", on_delete=models.SET_NULL, null=True, related_name="+", db_index=False)
    # A `MessageReference`. It is no foreign key, so each viewer fetches the entity with their own access.
    reference = models.JSONField(null=True)
    is_forwarded = models.BooleanField(default=False)
    # Set for a line that records what `sender` did to the group, with the affected member or the new title.
    event_type = models.CharField(max_length=14, choices=GroupEventType, blank=True)
    event_user = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+", db_index=False)
    event_title = models.CharField(max_length=MAX_CHAT_TITLE_LENGTH, blank=True)
    sent_at = models.DateTimeField(default=timezone.now)
    edited_at = models.DateTimeField(null=True)
    deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [
            *SEARCH_INDEXES,
            # Counts a user's messages without reading the table.
            models.Index(name="message_authored", fields=["sender"], condition=Q(deleted=False, event_type="")),
        ]
        constraints = [
            models.UniqueConstraint(fields=["sender", "client_key"], name="unique_message_client_key"),
            models.UniqueConstraint(fields=["chat", "sequence"], name="unique_message_sequence"),
            models.UniqueConstraint(fields=["chat", "change_sequence"], name="unique_message_change_sequence"),
            models.CheckConstraint(
                condition=Q(deleted=False) | Q(text="", search_text="", attachment=None),
                name="deleted_message_has_no_content",
            ),
        ]

    def update_search_columns(self) -> None:
        self.set_search_columns(text=self.text, file_name=self.attachment.file_name if self.attachment else "")


class QuickReply(UuidModel):
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="quick_replies", db_index=False)
    client_key = models.UUIDField()
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["owner", "client_key"], name="unique_quick_reply_client_key")]
