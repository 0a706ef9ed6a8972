"""The one mechanism behind every 6-digit code: sign-in, identifiers, signing and account deletion."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from apps.accounts.errors import (
    CodeExpiredError,
    CodeLockedError,
    CodeRejectedError,
    LockoutStartedError,
    ResendTooEarlyError,
    WrongCodeError,
)
from apps.accounts.models import User, VerificationChallenge
from apps.common.hashing import compute_keyed_hash

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class CodeScope:
    """What a code authorizes. A code issued for one scope is wrong in every other."""

    purpose: str
    subject: str

    @property
    def subject_hash(self) -> str:
        return compute_keyed_hash(purpose=self.purpose, value=self.subject)

    def hash_code(self, code: str) -> str:
        return compute_keyed_hash(purpose=self.purpose, value=f"{self.subject}:{code}")

    def get_challenges(self) -> QuerySet[VerificationChallenge]:
        return VerificationChallenge.objects.filter(purpose=self.purpose, subject_hash=self.subject_hash)


@contextmanager
def verification_transaction() -> Iterator[None]:
    """Like `transaction.atomic`, but a `CodeRejectedError` commits before it propagates, so the attempt counts."""
    rejection = None
    with transaction.atomic(durable=True):
        try:
            yield
        except CodeRejectedError as error:
            rejection = error
    if rejection:
        raise rejection


def get_lockout_end(challenge: VerificationChallenge) -> datetime | None:
    is_locked = challenge.locked_until is not None and challenge.locked_until > timezone.now()
    return challenge.locked_until if is_locked else None


def ensure_not_locked(challenge: VerificationChallenge) -> None:
    if lockout_end := get_lockout_end(challenge):
        raise CodeLockedError(f"challenge_id={challenge.id} is locked.", {"retryAt": lockout_end.isoformat()})


def ensure_resend_is_due(challenge: VerificationChallenge) -> None:
    resend_at = challenge.sent_at + RESEND_INTERVAL
    if challenge.code_hash and timezone.now() < resend_at:
        raise ResendTooEarlyError(
            f"challenge_id={challenge.id} had a code less than {RESEND_INTERVAL} ago.",
            {"retryAt": resend_at.isoformat()},
        )


def issue_code(*, scope: CodeScope, user: User | None = None) -> str:
    """Replace the scope's code and keep its attempt count. Deliver the code in the same transaction."""
    challenge, _ = VerificationChallenge.objects.select_for_update().get_or_create(
        purpose=scope.purpose, subject_hash=scope.subject_hash
    )
    ensure_not_locked(challenge)
    ensure_resend_is_due(challenge)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge.user = user
    challenge.code_hash = scope.hash_code(code)
    challenge.sent_at = timezone.now()
    challenge.save()
    return code


def record_wrong_attempt(challenge: VerificationChallenge) -> CodeRejectedError:
    challenge.failed_attempt_count += 1
    remaining_attempt_count = MAX_ATTEMPT_COUNT - challenge.failed_attempt_count
    if remaining_attempt_count > 0:
        challenge.save()
        return WrongCodeError(f"Wrong code for challenge_id={challenge.id}.", {"count": remaining_attempt_count})

    challenge.failed_attempt_count = 0
    challenge.code_hash = ""
    challenge.locked_until = timezone.now() + LOCKOUT_DURATION
    challenge.save()
    return LockoutStartedError(
        f"challenge_id={challenge.id} reached {MAX_ATTEMPT_COUNT} wrong codes.",
        {"retryAt": challenge.locked_until.isoformat()},
    )


def consume_code(*, scope: CodeScope, code: str) -> None:
    """Accept the scope's code once, or raise `CodeRejectedError`. Call it inside `verification_transaction`."""
    challenge = scope.get_challenges().select_for_update().first()
    if challenge is None:
        raise CodeExpiredError(f"No code is outstanding for purpose={scope.purpose}.")
    ensure_not_locked(challenge)
    if not challenge.code_hash or timezone.now() >= challenge.sent_at + CODE_LIFETIME:
        raise CodeExpiredError(f"The code of challenge_id={challenge.id} has expired.")
    if not constant_time_compare(challenge.code_hash, scope.hash_code(code)):
        raise record_wrong_attempt(challenge)
    challenge.delete()
