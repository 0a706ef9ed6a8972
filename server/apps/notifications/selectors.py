from apps.accounts.models import User
from apps.notifications.models import NotificationSettings


def get_notification_settings(*, user: User) -> NotificationSettings:
    return NotificationSettings.objects.filter(user=user).first() or NotificationSettings(user_id=user.id)
