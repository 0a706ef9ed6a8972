from datetime import timedelta

from apps.accounts.models import User
from apps.accounts.selectors import get_reachable_users
from apps.common.rate_limits import RateLimit

EMAIL_LOOKUPS_PER_USER = RateLimit("email_lookups_per_user", max_count=1000, window=timedelta(days=1))


def find_user_by_email(*, user: User, email: str) -> User | None:
    EMAIL_LOOKUPS_PER_USER.consume(user.id)
    return (
        get_reachable_users(user=user)
        .filter(identifiers__value=email, identifiers__verified_at__isnull=False, identifiers__is_discoverable=True)
        .first()
    )
