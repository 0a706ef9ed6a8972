from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services.notices import notify_account
from apps.accounts.services.sessions import revoke_device_sessions
from apps.market.models import Listing


@transaction.atomic
def suspend_account(*, user: User) -> None:
    """End the account's sessions and refuse its sign-ins. A deleted or suspended account stays as it is."""
    if User.objects.filter(id=user.id, suspended_at=None, deleted_at=None).update(suspended_at=timezone.now()):
        revoke_device_sessions(sessions=user.device_sessions.all())
        notify_account(user=user, template_name="account_suspended", context={})


def lift_suspension(*, user: User) -> None:
    User.objects.filter(id=user.id).update(suspended_at=None)


@transaction.atomic
def hide_listing(*, listing_id: UUID) -> None:
    """Take the listing off the market, unless its seller has deleted it."""
    if Listing.objects.filter(id=listing_id, hidden_at=None).update(hidden_at=timezone.now()):
        listing = Listing.objects.get(id=listing_id)
        notify_account(user=listing.seller, template_name="listing_hidden", context={"title": listing.title})


def restore_listing(*, listing_id: UUID) -> None:
    Listing.objects.filter(id=listing_id).update(hidden_at=None)
