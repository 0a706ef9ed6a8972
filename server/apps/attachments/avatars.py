from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.attachments.services import delete_unreferenced_attachments


@transaction.atomic
def set_avatar(*, user: User, attachment_id: UUID | None) -> User:
    """Make one of the user's uploaded photos their avatar, or remove the avatar."""
    previous_attachment_id = user.avatar_attachment_id
    photos = user.attachments.filter(width__isnull=False)
    user.avatar_attachment_id = photos.get(id=attachment_id).id if attachment_id else None
    user.save(update_fields=["avatar_attachment_id"])

    if previous_attachment_id:
        delete_unreferenced_attachments(attachments=photos.filter(id=previous_attachment_id))
    return user
