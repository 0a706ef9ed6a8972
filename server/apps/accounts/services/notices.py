from collections.abc import Mapping
from zoneinfo import ZoneInfo

from django.utils import dateformat, timezone, translation

from apps.accounts.models import User
from apps.accounts.selectors import get_verified_emails
from apps.common.emails import queue_email

TIME_FORMATS_BY_LANGUAGE = {"en": r"j F Y \a\t H:i T", "es": r"j \d\e F \d\e Y, H:i T"}


def format_current_time(user: User) -> str:
    local_time = timezone.localtime(timezone=ZoneInfo(user.time_zone))
    with translation.override(user.language):
        return dateformat.format(local_time, TIME_FORMATS_BY_LANGUAGE[user.language])


def notify_account(*, user: User, template_name: str, context: Mapping[str, object]) -> None:
    """Queue a security notice to each address that the account has verified at this moment."""
    local_time = format_current_time(user)
    for identifier in get_verified_emails(user=user):
        queue_email(
            recipient=identifier.value,
            language=user.language,
            template_name=template_name,
            context={"local_time": local_time, **context},
        )
