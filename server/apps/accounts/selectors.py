from dataclasses import dataclass

from django.db.models import Exists, OuterRef, Q, QuerySet

from apps.accounts.errors import UserUnavailableError
from apps.accounts.models import Block, DeviceSession, Identifier, IdentifierType, User


def get_active_users() -> QuerySet[User]:
    """Return the accounts that finished signing up and are neither deleted nor suspended."""
    return User.objects.filter(deleted_at=None, suspended_at=None).exclude(display_name="")


def get_reachable_users(*, user: User) -> QuerySet[User]:
    """Return the active accounts that have no block with `user` in either direction."""
    blocks = Block.objects.filter(
        Q(blocker=user, blocked_user=OuterRef("id")) | Q(blocker=OuterRef("id"), blocked_user=user)
    )
    return get_active_users().exclude(Exists(blocks))


def ensure_user_is_reachable(*, user: User, recipient: User) -> None:
    """Apply the rule of `get_reachable_users` to a freshly loaded `recipient`, at a fraction of that query's cost."""
    user_ids = [user.id, recipient.id]
    if not recipient.is_active or Block.objects.filter(blocker_id__in=user_ids, blocked_user_id__in=user_ids).exists():
        raise UserUnavailableError(f"user_id={user.id} cannot reach user_id={recipient.id}.")


def get_primary_email(user: User) -> str:
    return user.identifiers.get(is_primary=True).value


def get_identifiers(*, user: User) -> QuerySet[Identifier]:
    return user.identifiers.order_by("type", "-is_primary", "created_at")


def get_verified_emails(*, user: User) -> QuerySet[Identifier]:
    return get_identifiers(user=user).filter(type=IdentifierType.EMAIL, verified_at__isnull=False)


def get_device_sessions(*, current_session: DeviceSession) -> QuerySet[DeviceSession]:
    """Return the sessions of `current_session`'s user: that session first, then the most recently used."""
    return current_session.user.device_sessions.annotate(is_current=Q(id=current_session.id)).order_by(
        "-is_current", "-last_used_at", "-id"
    )


@dataclass(frozen=True)
class AccountSummary:
    email_count: int
    phone_count: int
    device_count: int


def get_account_summary(*, user: User) -> AccountSummary:
    identifier_types = list(user.identifiers.values_list("type", flat=True))
    return AccountSummary(
        email_count=identifier_types.count(IdentifierType.EMAIL),
        phone_count=identifier_types.count(IdentifierType.PHONE),
        device_count=user.device_sessions.count(),
    )
