from collections.abc import Mapping
from zoneinfo import ZoneInfo

from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.selectors import get_verified_emails
from apps.common.emails import queue_email


def notify_account(*, user: User, template_name: str, context: Mapping[str, object]) -> None:
    """Queue a security notice to each address that the account has verified at this moment."""
    local_time = timezone.localtime(timezone=ZoneInfo(user.time_zone)).strftime("%Y-%m-%d %H:%M %Z")
    for identifier in get_verified_emails(user=user):
        queue_email(
            recipient=identifier.value,
            language=user.language,
            template_name=template_name,
            context={"local_time": local_time, **context},
        )
