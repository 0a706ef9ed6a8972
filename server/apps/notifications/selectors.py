from django.db.models import Exists, OuterRef, QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import get_active_users
from apps.notifications.models import NotificationSettings, PushToken
from apps.notifications.push_sender import has_push_sender


def get_notification_settings(*, user: User) -> NotificationSettings:
    return NotificationSettings.objects.filter(user=user).first() or NotificationSettings(user_id=user.id)


def get_unread_email_recipients() -> QuerySet[User]:
    """Return the users whom no push can reach and who accept the e-mail about unread chats."""
    users = get_active_users().exclude(notification_settings__unread_email=False)
    if not has_push_sender():
        return users
    return users.exclude(Exists(PushToken.objects.filter(session__user=OuterRef("id"))))
