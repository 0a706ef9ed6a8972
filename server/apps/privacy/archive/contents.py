"""What an export holds. Fields are listed by name, so that a new column is never exported by accident."""

from collections.abc import Iterator
from typing import IO, Any
from zipfile import ZipFile

from django.db.models import Model, QuerySet

from apps.accounts.models import User
from apps.accounts.serializers import CurrentUserSerializer, UserSerializer
from apps.attachments.models import Attachment
from apps.common.serializers import convert_to_camel_case
from apps.common.text_templates import render_text_template
from apps.notifications.selectors import get_notification_settings
from apps.notifications.serializers import NotificationSettingsSerializer
from apps.orders.selectors import get_order_details
from apps.orders.serializers import OrderSerializer
from apps.privacy.archive.writer import ArchiveWriter, Record, encode_record, sanitize_name
from apps.privacy.selectors import get_authored_messages
from apps.signing.selectors import get_document_detail, get_visible_documents
from apps.signing.serializers.documents import DocumentDetailSerializer

CHUNK_ROW_COUNT = 500

IDENTIFIER_FIELDS = ["type", "value", "is_primary", "is_discoverable", "verified_at", "created_at"]
DEVICE_FIELDS = ["device_id", "device_name", "platform", "created_at", "last_used_at"]
CHAT_FIELDS = ["id", "type", "title"]
MESSAGE_FIELDS = ["id", "chat_id", "text", "reference", "reply_to_id", "is_forwarded", "sent_at", "edited_at"]
LISTING_FIELDS = ["id", "title", "description", "price_minor", "currency", "unit", "category", "active", "created_at"]
CLIENT_FIELDS = ["id", "name", "company", "email", "phone", "linked_user_id", "notes", "created_at"]
DEAL_FIELDS = ["id", "client_id", "title", "amount_minor", "currency", "stage", "due_date", "notes", "updated_at"]
TASK_FIELDS = ["id", "title", "due_at", "client_id", "deal_id", "completed_at", "created_at"]


def build_record(row: Model, field_names: list[str]) -> dict[str, object]:
    return {convert_to_camel_case(name): getattr(row, name) for name in field_names}


def build_records(rows: QuerySet[Any], field_names: list[str]) -> Iterator[Record]:
    return (build_record(row, field_names) for row in rows.order_by("created_at").iterator(CHUNK_ROW_COUNT))


def write_upload(writer: ArchiveWriter, attachment: Attachment | None) -> str | None:
    if attachment is None:
        return None
    return writer.write_attachment(f"files/{attachment.id}/{sanitize_name(attachment.file_name)}", attachment)


def export_profile(writer: ArchiveWriter, user: User) -> Record:
    avatar = user.attachments.get(id=user.avatar_attachment_id) if user.avatar_attachment_id else None
    return {
        **CurrentUserSerializer(user).data,
        "termsAcceptedAt": user.terms_accepted_at,
        "avatarFile": write_upload(writer, avatar),
        "identifiers": list(build_records(user.identifiers.all(), IDENTIFIER_FIELDS)),
        "devices": list(build_records(user.device_sessions.all(), DEVICE_FIELDS)),
        "notificationSettings": NotificationSettingsSerializer(get_notification_settings(user=user)).data,
        "quickReplies": list(build_records(user.quick_replies.all(), ["text"])),
        "blockedUsers": UserSerializer(User.objects.filter(received_blocks__blocker=user), many=True).data,
    }


def export_chats(user: User) -> Iterator[Record]:
    memberships = user.chat_memberships.select_related("chat").prefetch_related("chat__members__user")
    for membership in memberships.order_by("joined_at").iterator(CHUNK_ROW_COUNT):
        members = UserSerializer([member.user for member in membership.chat.members.all()], many=True).data
        yield {**build_record(membership.chat, CHAT_FIELDS), "members": members}


def export_messages(writer: ArchiveWriter, user: User) -> Iterator[Record]:
    messages = get_authored_messages(user=user).select_related("attachment").order_by("sent_at")
    for message in messages.iterator(CHUNK_ROW_COUNT):
        yield {**build_record(message, MESSAGE_FIELDS), "file": write_upload(writer, message.attachment)}


def export_documents(writer: ArchiveWriter, user: User) -> Iterator[Record]:
    for document_id in get_visible_documents(user=user).order_by("created_at").values_list("id", flat=True):
        document = get_document_detail(user=user, document_id=document_id)
        directory = f"documents/{sanitize_name(document.title)} {document.id.hex[:8]}"
        attachments_by_name = {
            "original": document.attachment,
            "signed-copy": document.sealed_file,
            "certificate": document.certificate_file,
        }
        paths = [
            writer.write_attachment(f"{directory}/{name}.pdf", attachment)
            for name, attachment in attachments_by_name.items()
            if attachment
        ]
        yield {**DocumentDetailSerializer(document, context={"viewer": user}).data, "files": paths}


def export_listings(writer: ArchiveWriter, user: User) -> Iterator[Record]:
    listings = user.listings.prefetch_related("photos__attachment").order_by("created_at")
    for listing in listings.iterator(CHUNK_ROW_COUNT):
        paths = [write_upload(writer, photo.attachment) for photo in listing.photos.all()]
        yield {**build_record(listing, LISTING_FIELDS), "files": paths}


def export_orders(user: User) -> Iterator[Record]:
    return (OrderSerializer(order).data for order in get_order_details(user=user).iterator(CHUNK_ROW_COUNT))


def write_archive(*, user: User, file: IO[bytes]) -> None:
    with ZipFile(file, "w") as zip_file:
        writer = ArchiveWriter(zip_file)
        writer.write_bytes("profile.json", encode_record(export_profile(writer, user)))
        writer.write_records("chats.json", export_chats(user))
        writer.write_records("messages.json", export_messages(writer, user))
        writer.write_records("documents.json", export_documents(writer, user))
        writer.write_records("listings.json", export_listings(writer, user))
        writer.write_records("orders.json", export_orders(user))
        writer.write_records("clients.json", build_records(user.clients.all(), CLIENT_FIELDS))
        writer.write_records("deals.json", build_records(user.deals.all(), DEAL_FIELDS))
        writer.write_records("tasks.json", build_records(user.tasks.all(), TASK_FIELDS))

        context = {"missing_paths": writer.missing_paths}
        readme = render_text_template(template_name="export_readme", language=user.language, context=context)
        writer.write_bytes("README.txt", f"{readme.subject}\n\n{readme.body}\n".encode())
