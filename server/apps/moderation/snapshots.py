"""Captures a report's target as the reporter can see it, and nothing around it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.chats.selectors import get_visible_messages
from apps.common.money import format_money
from apps.market.selectors import get_visible_listings
from apps.moderation.models import ReportTargetType


@dataclass(frozen=True)
class Snapshot:
    author: User
    texts_by_label: dict[str, str]
    attachments: list[Attachment]

    def get_labeled_texts(self) -> list[tuple[str, str]]:
        """Return pairs, because PostgreSQL does not keep the key order of a JSON object."""
        texts_by_label = {"Name": self.author.display_name, "Company": self.author.company, **self.texts_by_label}
        return [(label, text) for label, text in texts_by_label.items() if text]


def capture_message(reporter: User, message_id: UUID) -> Snapshot:
    message = get_visible_messages(user=reporter).get(id=message_id, deleted=False, event_type="")
    return Snapshot(
        author=message.sender,
        texts_by_label={
            "Sent": f"{message.sent_at:%Y-%m-%d %H:%M} UTC",
            "Text": message.text,
            "Card": message.reference["title"] if message.reference else "",
        },
        attachments=[message.attachment] if message.attachment else [],
    )


def capture_listing(reporter: User, listing_id: UUID) -> Snapshot:
    listing = get_visible_listings(user=reporter).get(id=listing_id)
    return Snapshot(
        author=listing.seller,
        texts_by_label={
            "Title": listing.title,
            "Description": listing.description,
            "Price": format_money(amount_minor=listing.price_minor, currency=listing.currency, language="en"),
            "Unit": listing.unit,
        },
        attachments=[photo.attachment for photo in listing.photos.select_related("attachment")],
    )


def capture_user(reporter: User, user_id: UUID) -> Snapshot:
    user = User.objects.get(id=user_id, deleted_at=None)
    avatars = user.attachments.filter(id=user.avatar_attachment_id) if user.avatar_attachment_id else []
    return Snapshot(author=user, texts_by_label={}, attachments=list(avatars))


CAPTURE_FUNCTIONS: dict[str, Callable[[User, UUID], Snapshot]] = {
    ReportTargetType.MESSAGE: capture_message,
    ReportTargetType.LISTING: capture_listing,
    ReportTargetType.USER: capture_user,
}
