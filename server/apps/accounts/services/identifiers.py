from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.errors import (
    IdentifierAlreadyAddedError,
    PrimaryNotRemovableError,
    PrimaryOfAnotherAccountError,
    TooManyEmailsError,
    TooManyPhoneNumbersError,
)
from apps.accounts.models import Identifier, IdentifierType, User
from apps.accounts.selectors import get_verified_emails
from apps.accounts.services.authorization import (
    Authorization,
    EmailAction,
    consume_authorization,
    send_authorization_code,
)
from apps.accounts.services.locks import lock_user
from apps.accounts.services.notices import notify_account
from apps.accounts.services.ownership import lock_own_identifier, lock_verified_identifier, release_identifier
from apps.accounts.services.verification import CodeScope, consume_code, issue_code, verification_transaction
from apps.accounts.signals import identifier_verified
from apps.accounts.sms import ensure_sms_is_configured, get_sms_sender
from apps.common.emails import send_email_now
from apps.common.errors import InvalidTransitionError
from apps.common.rate_limits import RateLimit
from apps.common.text_templates import render_text_template

MAX_EMAIL_COUNT = 5
MAX_PHONE_NUMBER_COUNT = 3

CODES_PER_USER = RateLimit("identifier_codes_per_user", max_count=30, window=timedelta(days=1))
CODES_PER_VALUE = RateLimit("identifier_codes_per_value", max_count=15, window=timedelta(hours=1))
# Lower than CODES_PER_VALUE, so that one account cannot use up the codes of someone else's address.
CODES_PER_USER_AND_VALUE = RateLimit("identifier_codes_per_user_and_value", max_count=5, window=timedelta(hours=1))


def ensure_can_add(*, user: User, identifier_type: IdentifierType, value: str) -> None:
    if user.identifiers.filter(value=value).exists():
        raise IdentifierAlreadyAddedError(f"user_id={user.id} already has this {identifier_type}.")
    identifier_count = user.identifiers.filter(type=identifier_type).count()
    if identifier_type == IdentifierType.EMAIL and identifier_count >= MAX_EMAIL_COUNT:
        raise TooManyEmailsError(f"user_id={user.id} has {identifier_count} addresses.", {"limit": MAX_EMAIL_COUNT})
    if identifier_type == IdentifierType.PHONE and identifier_count >= MAX_PHONE_NUMBER_COUNT:
        raise TooManyPhoneNumbersError(
            f"user_id={user.id} has {identifier_count} phone numbers.", {"limit": MAX_PHONE_NUMBER_COUNT}
        )


def ensure_is_removable(identifier: Identifier) -> None:
    if identifier.is_primary:
        raise PrimaryNotRemovableError(f"identifier_id={identifier.id} is the primary address.")


@transaction.atomic
def request_authorization_code(*, user: User, recipient_id: UUID, action: EmailAction, email: str) -> None:
    if action == EmailAction.ADD:
        ensure_can_add(user=user, identifier_type=IdentifierType.EMAIL, value=email)
    else:
        identifier = get_verified_emails(user=user).get(value=email)
        if action == EmailAction.REMOVE:
            ensure_is_removable(identifier)
    CODES_PER_USER.consume(user.id)
    send_authorization_code(user=user, recipient_id=recipient_id, action=action, email=email)


@verification_transaction()
def add_email(*, user: User, email: str, is_discoverable: bool, authorization: Authorization) -> Identifier:
    """Add an unverified address. A repeat returns the same row."""
    lock_user(user.id)
    if pending_identifier := user.identifiers.filter(value=email, verified_at=None).first():
        return pending_identifier
    ensure_can_add(user=user, identifier_type=IdentifierType.EMAIL, value=email)
    consume_authorization(user=user, authorization=authorization, action=EmailAction.ADD, email=email)
    return user.identifiers.create(type=IdentifierType.EMAIL, value=email, is_discoverable=is_discoverable)


@transaction.atomic
def add_phone_number(*, user: User, phone_number: str, is_discoverable: bool) -> Identifier:
    """Add an unverified E.164 number. A repeat returns the same row."""
    ensure_sms_is_configured()
    lock_user(user.id)
    if pending_identifier := user.identifiers.filter(value=phone_number, verified_at=None).first():
        return set_discoverability(user=user, identifier_id=pending_identifier.id, is_discoverable=is_discoverable)
    ensure_can_add(user=user, identifier_type=IdentifierType.PHONE, value=phone_number)
    return user.identifiers.create(type=IdentifierType.PHONE, value=phone_number, is_discoverable=is_discoverable)


def get_verification_scope(identifier: Identifier) -> CodeScope:
    # The subject is not the row's ID, or removing and adding the value again would end a lockout.
    return CodeScope(purpose="identifier", subject=f"{identifier.user_id}:{identifier.value}")


@transaction.atomic
def send_verification_code(*, user: User, identifier_id: UUID) -> None:
    identifier = user.identifiers.get(id=identifier_id)
    if identifier.verified_at:
        raise InvalidTransitionError(f"identifier_id={identifier.id} is already verified.")
    CODES_PER_USER.consume(user.id)
    CODES_PER_USER_AND_VALUE.consume(f"{user.id}:{identifier.value}")
    CODES_PER_VALUE.consume(identifier.value)

    context = {"code": issue_code(scope=get_verification_scope(identifier), user=user)}
    if identifier.type == IdentifierType.EMAIL:
        send_email_now(recipient=identifier.value, language=user.language, template_name="email_code", context=context)
    else:
        text = render_text_template(template_name="phone_code", language=user.language, context=context)
        get_sms_sender().send(identifier.value, f"{text.subject}\n{text.body}")


@verification_transaction()
def verify_identifier(*, user: User, identifier_id: UUID, code: str) -> Identifier:
    identifier = lock_own_identifier(user=user, identifier_id=identifier_id)
    if identifier.verified_at:
        return identifier
    consume_code(scope=get_verification_scope(identifier), code=code)

    if held_identifier := lock_verified_identifier(value=identifier.value):
        if held_identifier.is_primary:
            raise PrimaryOfAnotherAccountError(f"identifier_id={identifier.id} is another account's primary address.")
        release_identifier(identifier=held_identifier, template_name="identifier_moved")

    notify_account(user=user, template_name="identifier_added", context={"identifier": identifier})
    identifier.verified_at = timezone.now()
    identifier.save(update_fields=["verified_at"])
    identifier_verified.send(sender=Identifier, identifier=identifier)
    return identifier


@verification_transaction()
def make_email_primary(*, user: User, identifier_id: UUID, authorization: Authorization) -> Identifier:
    identifier = lock_own_identifier(user=user, identifier_id=identifier_id)
    if identifier.is_primary:
        return identifier
    if identifier.type != IdentifierType.EMAIL or not identifier.verified_at:
        raise InvalidTransitionError(f"identifier_id={identifier.id} is not a verified e-mail address.")
    consume_authorization(
        user=user, authorization=authorization, action=EmailAction.MAKE_PRIMARY, email=identifier.value
    )

    user.identifiers.filter(is_primary=True).update(is_primary=False)
    identifier.is_primary = True
    identifier.save(update_fields=["is_primary"])
    notify_account(user=user, template_name="primary_changed", context={"identifier": identifier})
    return identifier


@verification_transaction()
def remove_identifier(*, user: User, identifier_id: UUID, authorization: Authorization | None) -> None:
    """Remove a phone number or a secondary address. Only a verified address needs `authorization`."""
    identifier = lock_own_identifier(user=user, identifier_id=identifier_id)
    ensure_is_removable(identifier)
    if not identifier.verified_at:
        identifier.delete()
        return
    if identifier.type == IdentifierType.EMAIL:
        consume_authorization(user=user, authorization=authorization, action=EmailAction.REMOVE, email=identifier.value)
    release_identifier(identifier=identifier, template_name="identifier_removed")


def set_discoverability(*, user: User, identifier_id: UUID, is_discoverable: bool) -> Identifier:
    user.identifiers.filter(id=identifier_id).update(is_discoverable=is_discoverable)
    return user.identifiers.get(id=identifier_id)
