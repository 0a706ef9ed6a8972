from django.db import transaction
from django.db.models import Q

from apps.accounts.models import User
from apps.chats.events import CHAT_RESET
from apps.chats.models import Chat, ChatType
from apps.chats.selectors import get_member_ids, get_visible_chats
from apps.chats.services.groups import remove_group_member
from apps.chats.services.message_changes import erase_messages
from apps.common.events import publish_event


@transaction.atomic
def remove_user_from_chats(*, user: User, erases_messages: bool) -> None:
    """For account deletion: leave every group, and make the other members' phones reload the user's messages."""
    user.quick_replies.all().delete()
    affected_chats = Chat.objects.filter(
        Q(id__in=user.messages.values("chat")) | Q(id__in=user.chat_memberships.values("chat"))
    )
    for chat in affected_chats.select_for_update(no_key=True).order_by("id"):
        chat.change_sequence += 1
        chat.reset_sequence = chat.change_sequence
        chat.save(update_fields=["change_sequence", "reset_sequence"])
        publish_event(event_type=CHAT_RESET, payload={"chat_id": chat.id}, user_ids=get_member_ids(chat))

    if erases_messages:
        erase_messages(user.messages.filter(deleted=False, event_type=""))

    for group in get_visible_chats(user=user).filter(type=ChatType.GROUP):
        remove_group_member(user=user, chat_id=group.id, member_user_id=user.id)
