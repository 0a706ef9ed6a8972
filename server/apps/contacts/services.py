from datetime import timedelta

from django.db.models import QuerySet

from apps.accounts.models import Identifier, User
from apps.accounts.selectors import get_reachable_users
from apps.common.rate_limits import RateLimit

EMAIL_LOOKUPS_PER_USER = RateLimit("email_lookups_per_user", max_count=1000, window=timedelta(days=1))
MATCHED_HASHES_PER_USER = RateLimit("matched_hashes_per_user", max_count=20_000, window=timedelta(days=1))


def get_discoverable_identifiers(*, user: User) -> QuerySet[Identifier]:
    return Identifier.objects.select_related("user").filter(
        verified_at__isnull=False, is_discoverable=True, user__in=get_reachable_users(user=user)
    )


def find_user_by_email(*, user: User, email: str) -> User | None:
    EMAIL_LOOKUPS_PER_USER.consume(user.id)
    identifier = get_discoverable_identifiers(user=user).filter(value=email).first()
    return identifier.user if identifier else None


def match_contacts(*, user: User, hashes: list[str]) -> list[Identifier]:
    """Return the other accounts' discoverable identifiers whose SHA-256 is in `hashes`."""
    MATCHED_HASHES_PER_USER.consume(user.id, amount=len(hashes))
    return list(get_discoverable_identifiers(user=user).filter(value_hash__in=hashes).exclude(user=user))
