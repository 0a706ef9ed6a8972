from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.chats.errors import TooManyQuickRepliesError
from apps.chats.models import QuickReply

MAX_QUICK_REPLY_COUNT = 50


@transaction.atomic
def save_quick_reply(*, owner: User, client_key: UUID, text: str) -> QuickReply:
    """Create the quick reply, or replace the text of the one with `client_key`."""
    quick_reply, _ = owner.quick_replies.update_or_create(client_key=client_key, defaults={"text": text})
    if owner.quick_replies.count() > MAX_QUICK_REPLY_COUNT:
        raise TooManyQuickRepliesError(f"user_id={owner.id} already has {MAX_QUICK_REPLY_COUNT} quick replies.")
    return quick_reply
