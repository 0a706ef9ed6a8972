from datetime import timedelta

from apps.chats.unread_emails import get_due_memberships, queue_unread_email
from apps.common.periodic_tasks import periodic_task


@periodic_task(interval=timedelta(minutes=1))
def queue_unread_emails() -> None:
    for user_id in get_due_memberships().values_list("user_id", flat=True).distinct():
        queue_unread_email(user_id=user_id)
