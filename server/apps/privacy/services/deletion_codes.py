"""The e-mailed code that authorizes a deletion, in the app or on the public page."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction

from apps.accounts.errors import CodeExpiredError
from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email
from apps.accounts.services.ownership import find_account
from apps.accounts.services.verification import CodeScope, consume_code, issue_code, verification_transaction
from apps.common.emails import send_email_now
from apps.common.rate_limits import RateLimit
from apps.privacy.services.deletion import delete_account

CODES_PER_USER = RateLimit("deletion_codes_per_user", max_count=10, window=timedelta(hours=1))
PAGE_CODES_PER_EMAIL = RateLimit("deletion_codes_per_email", max_count=3, window=timedelta(hours=1))
PAGE_CODES_PER_IP_ADDRESS = RateLimit("deletion_codes_per_ip_address", max_count=30, window=timedelta(hours=1))


def get_app_scope(user: User) -> CodeScope:
    return CodeScope(purpose="account_deletion", subject=f"{user.id}:{get_primary_email(user)}")


def get_page_scope(*, email: str, challenge_id: UUID) -> CodeScope:
    # Only the requester knows challenge_id, so another visitor can neither guess at this code nor lock it.
    return CodeScope(purpose="account_deletion_page", subject=f"{email}:{challenge_id}")


@transaction.atomic
def send_app_deletion_code(*, user: User) -> None:
    CODES_PER_USER.consume(user.id)
    context = {"code": issue_code(scope=get_app_scope(user), user=user)}
    send_email_now(
        recipient=get_primary_email(user), language=user.language, template_name="deletion_code", context=context
    )


@verification_transaction()
def confirm_app_deletion(*, user: User, code: str, erases_messages: bool) -> None:
    consume_code(scope=get_app_scope(user), code=code)
    delete_account(user=user, erases_messages=erases_messages)


def send_page_deletion_code(*, email: str, language: str, ip_address: str) -> UUID:
    """Return a challenge ID. An unknown address gets one and an e-mail too, so the page reveals no account."""
    # Many users can share this counter, so its row must not stay locked during SMTP.
    PAGE_CODES_PER_IP_ADDRESS.consume(ip_address)
    user = find_account(email)
    challenge_id = uuid4()
    with transaction.atomic():
        PAGE_CODES_PER_EMAIL.consume(email)
        send_email_now(
            recipient=email,
            language=user.language if user else language,
            template_name="deletion_code" if user else "deletion_without_account",
            context={"code": issue_code(scope=get_page_scope(email=email, challenge_id=challenge_id), user=user)},
        )
    return challenge_id


@verification_transaction()
def confirm_page_deletion(*, email: str, challenge_id: UUID, code: str, erases_messages: bool) -> None:
    consume_code(scope=get_page_scope(email=email, challenge_id=challenge_id), code=code)
    user = find_account(email)
    if user is None:
        raise CodeExpiredError(f"The address of challenge_id={challenge_id} is no longer a primary address.")
    delete_account(user=user, erases_messages=erases_messages)
