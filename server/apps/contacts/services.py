from dataclasses import dataclass
from datetime import timedelta

from django.db.models import QuerySet

from apps.accounts.models import Identifier, User
from apps.accounts.selectors import get_reachable_users
from apps.common.rate_limits import RateLimit

EMAIL_LOOKUPS_PER_USER = RateLimit("email_lookups_per_user", max_count=1000, window=timedelta(days=1))
MATCHED_HASHES_PER_USER = RateLimit("matched_hashes_per_user", max_count=20_000, window=timedelta(days=1))


@dataclass(frozen=True)
class ContactMatch:
    hash: str
    user: User


def get_discoverable_identifiers() -> QuerySet[Identifier]:
    return Identifier.objects.filter(verified_at__isnull=False, is_discoverable=True)


def find_user_by_email(*, user: User, email: str) -> User | None:
    EMAIL_LOOKUPS_PER_USER.consume(user.id)
    return (
        get_reachable_users(user=user)
        .filter(identifiers__in=get_discoverable_identifiers().filter(value=email))
        .first()
    )


def match_contacts(*, user: User, hashes: list[str]) -> list[ContactMatch]:
    """Return the other reachable accounts that have a discoverable identifier whose SHA-256 is in `hashes`."""
    MATCHED_HASHES_PER_USER.consume(user.id, amount=len(hashes))
    identifiers = get_discoverable_identifiers().filter(value_hash__in=hashes).exclude(user=user)
    # In a join, PostgreSQL expects every hash to match, and scans all users.
    user_ids_by_hash = dict(identifiers.values_list("value_hash", "user_id"))
    users_by_id = get_reachable_users(user=user).in_bulk(user_ids_by_hash.values())
    return [
        ContactMatch(hash=value_hash, user=users_by_id[user_id])
        for value_hash, user_id in user_ids_by_hash.items()
        if user_id in users_by_id
    ]
