from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from apps.accounts.errors import AccountSuspendedError, CodeLockedError, SecondaryEmailError, SignInCodeVoidedError
from apps.accounts.models import Identifier, IdentifierType, User
from apps.accounts.services.notices import notify_account
from apps.accounts.services.ownership import find_account, lock_verified_identifier, release_identifier
from apps.accounts.services.sessions import DeviceDescription, SessionTokens, create_device_session, issue_tokens
from apps.accounts.services.verification import (
    CodeScope,
    consume_code,
    ensure_resend_is_due,
    issue_code,
    verification_transaction,
)
from apps.accounts.signals import identifier_verified
from apps.common.emails import send_email_now
from apps.common.rate_limits import RateLimit, get_subscriber_network

CODE_REQUESTS_PER_IP_ADDRESS = RateLimit("code_requests_per_ip_address", max_count=600, window=timedelta(hours=1))
CODE_ATTEMPTS_PER_IP_ADDRESS = RateLimit("code_attempts_per_ip_address", max_count=1000, window=timedelta(hours=1))
CODE_REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", max_count=15, window=timedelta(hours=1))
CODE_ATTEMPTS_PER_EMAIL = RateLimit("code_attempts_per_email", max_count=30, window=timedelta(hours=1))
# Lower than the limits per e-mail address, so that a caller on another network cannot exhaust those.
CODE_REQUESTS_PER_EMAIL_AND_NETWORK = RateLimit(
    "code_requests_per_email_and_network", max_count=5, window=timedelta(hours=1)
)
CODE_ATTEMPTS_PER_EMAIL_AND_NETWORK = RateLimit(
    "code_attempts_per_email_and_network", max_count=10, window=timedelta(hours=1)
)


def get_sign_in_scope(*, email: str, challenge_id: UUID) -> CodeScope:
    # Only the requester knows challenge_id, so another caller can neither replace nor guess at this code.
    return CodeScope(purpose="sign_in", subject=f"{email}:{challenge_id}")


def void_previous_code(*, email: str, challenge_id: UUID) -> None:
    for challenge in get_sign_in_scope(email=email, challenge_id=challenge_id).get_challenges():
        ensure_resend_is_due(challenge)
        challenge.delete()


def request_sign_in_code(*, email: str, language: str, ip_address: str, previous_challenge_id: UUID | None) -> UUID:
    """E-mail a code and return its challenge ID. The code of `previous_challenge_id` stops working."""
    # Many users can share this counter, so its row must not stay locked during SMTP.
    CODE_REQUESTS_PER_IP_ADDRESS.consume(ip_address)
    challenge_id = uuid4()
    with transaction.atomic():
        CODE_REQUESTS_PER_EMAIL_AND_NETWORK.consume(f"{email}:{get_subscriber_network(ip_address)}")
        CODE_REQUESTS_PER_EMAIL.consume(email)
        if previous_challenge_id:
            void_previous_code(email=email, challenge_id=previous_challenge_id)
        code = issue_code(scope=get_sign_in_scope(email=email, challenge_id=challenge_id), user=find_account(email))
        send_email_now(recipient=email, language=language, template_name="sign_in_code", context={"code": code})
    return challenge_id


def create_account(*, email: str, language: str, time_zone: str) -> User:
    user = User.objects.create(language=language, time_zone=time_zone)
    identifier = user.identifiers.create(
        type=IdentifierType.EMAIL, value=email, is_primary=True, verified_at=timezone.now()
    )
    identifier_verified.send(sender=Identifier, identifier=identifier)
    return user


def sign_in_to_account(*, user: User, device: DeviceDescription) -> SessionTokens:
    if user.suspended_at:
        raise AccountSuspendedError(f"user_id={user.id} is suspended.")
    if not user.device_sessions.filter(device_id=device["device_id"]).exists():
        notify_account(user=user, template_name="new_device", context={"device_name": device["device_name"]})
    return issue_tokens(create_device_session(user=user, device=device))


@verification_transaction()
def sign_in(
    *,
    email: str,
    challenge_id: UUID,
    code: str,
    device: DeviceDescription,
    language: str,
    time_zone: str,
    ip_address: str,
    starts_new_account: bool = False,
) -> SessionTokens:
    scope = get_sign_in_scope(email=email, challenge_id=challenge_id)
    # An unknown challenge_id tests no code. Counting it would let any caller lock the address out.
    if scope.get_challenges().exists():
        CODE_ATTEMPTS_PER_EMAIL_AND_NETWORK.consume(f"{email}:{get_subscriber_network(ip_address)}")
        # This counter's row lock also serializes concurrent first sign-ins of one address.
        CODE_ATTEMPTS_PER_EMAIL.consume(email)
    CODE_ATTEMPTS_PER_IP_ADDRESS.consume(ip_address)
    try:
        consume_code(scope=scope, code=code)
    except CodeLockedError as error:
        # A new sign-in code has a new scope, so the user need not wait for the lockout to end.
        raise SignInCodeVoidedError(error.detail) from error

    identifier = lock_verified_identifier(value=email)
    if identifier and identifier.is_primary:
        return sign_in_to_account(user=identifier.user, device=device)
    if identifier:
        if not starts_new_account:
            raise SecondaryEmailError("The address is a secondary one, and only a primary address signs in.")
        release_identifier(identifier=identifier, template_name="identifier_moved")
    user = create_account(email=email, language=language, time_zone=time_zone)
    return issue_tokens(create_device_session(user=user, device=device))
