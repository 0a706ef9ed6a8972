from django.db.models import Exists, OuterRef, Q, QuerySet

from apps.accounts.errors import UserUnavailableError
from apps.accounts.models import Block, User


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
    if not get_reachable_users(user=user).filter(id=recipient.id).exists():
        raise UserUnavailableError(f"user_id={user.id} cannot reach user_id={recipient.id}.")


def get_primary_email(user: User) -> str:
    return user.identifiers.get(is_primary=True).value
