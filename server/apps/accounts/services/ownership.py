"""Which account a verified identifier belongs to. A change locks the acting user first, then the value."""

from uuid import UUID

from apps.accounts.models import Identifier, User
from apps.accounts.services.locks import lock_user
from apps.accounts.services.notices import notify_account
from apps.accounts.signals import identifier_removed


def find_account(email: str) -> User | None:
    """Return the account that signs in with `email`, even if it is suspended."""
    return User.objects.filter(identifiers__value=email, identifiers__is_primary=True).first()


def lock_value(value: str) -> None:
    """Lock every account's row for `value`, verified or not, so that concurrent verifications are serialized."""
    list(Identifier.objects.filter(value=value).order_by("id").select_for_update())


def lock_own_identifier(*, user: User, identifier_id: UUID) -> Identifier:
    lock_user(user.id)
    lock_value(user.identifiers.get(id=identifier_id).value)
    # The row can move to another account while this transaction waits for the lock.
    return user.identifiers.get(id=identifier_id)


def lock_verified_identifier(*, value: str) -> Identifier | None:
    lock_value(value)
    return Identifier.objects.select_related("user").filter(value=value, verified_at__isnull=False).first()


def release_identifier(*, identifier: Identifier, template_name: str) -> None:
    """Take a verified identifier from its account, and tell the addresses that remain."""
    identifier_removed.send(sender=Identifier, identifier=identifier)
    identifier.delete()
    notify_account(user=identifier.user, template_name=template_name, context={"identifier": identifier})
