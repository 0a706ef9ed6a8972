"""A change to an account's e-mail addresses needs a code sent to an address that the account already has."""

from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from apps.accounts.errors import AuthorizationRequiredError
from apps.accounts.models import Identifier, User
from apps.accounts.selectors import get_verified_emails
from apps.accounts.services.verification import CodeScope, consume_code, issue_code
from apps.common.emails import send_email_now


class EmailAction(StrEnum):
    ADD = "add"
    REMOVE = "remove"
    MAKE_PRIMARY = "make_primary"


class Authorization(TypedDict):
    recipient_id: UUID
    code: str


def get_authorization_scope(*, recipient: Identifier, action: EmailAction, email: str) -> CodeScope:
    return CodeScope(purpose="email_change", subject=f"{recipient.id}:{action}:{email}")


def send_authorization_code(*, user: User, recipient_id: UUID, action: EmailAction, email: str) -> None:
    recipient = get_verified_emails(user=user).get(id=recipient_id)
    code = issue_code(scope=get_authorization_scope(recipient=recipient, action=action, email=email), user=user)
    context = {"code": code, "action": action, "email": email}
    send_email_now(
        recipient=recipient.value, language=user.language, template_name="email_change_code", context=context
    )


def consume_authorization(*, user: User, authorization: Authorization | None, action: EmailAction, email: str) -> None:
    if authorization is None:
        raise AuthorizationRequiredError(f"action={action} needs a code sent to one of the account's addresses.")
    recipient = get_verified_emails(user=user).get(id=authorization["recipient_id"])
    scope = get_authorization_scope(recipient=recipient, action=action, email=email)
    consume_code(scope=scope, code=authorization["code"])
