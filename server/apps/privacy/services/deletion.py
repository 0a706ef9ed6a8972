from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email
from apps.accounts.services.locks import lock_user
from apps.common.emails import send_email_now
from apps.common.events import publish_event
from apps.common.periodic_tasks import run_after_commit
from apps.privacy.events import ACCOUNT_DELETED
from apps.privacy.models import ErasureJob
from apps.privacy.services.erasure import erase_identity
from apps.privacy.tasks import erase_deleted_accounts

# The second erasure removes what requests that ran during the deletion wrote after the first.
SECOND_ERASURE_DELAY = timedelta(minutes=5)


@transaction.atomic
def delete_account(*, user: User, erases_messages: bool) -> None:
    """Erase the user's identity, and queue the erasure of their records, whose duration grows with the account."""
    user = lock_user(user.id)
    if user.is_deleted:
        return
    email, language = get_primary_email(user), user.language

    # This event must precede the closing of the user's sockets.
    publish_event(event_type=ACCOUNT_DELETED, payload=user, user_ids=[user.id])
    erase_identity(user)
    for delay in (timedelta(), SECOND_ERASURE_DELAY):
        ErasureJob.objects.create(user=user, erases_messages=erases_messages, next_attempt_at=timezone.now() + delay)
    run_after_commit(erase_deleted_accounts)
    # Not queued, so that no table holds the address.
    transaction.on_commit(
        lambda: send_email_now(recipient=email, language=language, template_name="account_deleted", context={}),
        robust=True,
    )
