from dataclasses import dataclass
from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from apps.accounts.models import DeviceSession, User
from apps.common.errors import NotAuthenticatedError
from apps.common.events import notify_consumers

SESSION_CLAIM = "session_id"
LAST_USE_RESOLUTION = timedelta(minutes=1)


class DeviceDescription(TypedDict):
    device_id: UUID
    device_name: str
    platform: str


@dataclass(frozen=True)
class SessionTokens:
    user_id: UUID
    access_token: str
    refresh_token: str


def create_device_session(*, user: User, device: DeviceDescription) -> DeviceSession:
    revoke_device_sessions(sessions=user.device_sessions.filter(device_id=device["device_id"]))
    return user.device_sessions.create(**device)


def issue_tokens(session: DeviceSession) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_CLAIM] = str(session.id)
    return SessionTokens(
        user_id=session.user_id, access_token=str(refresh_token.access_token), refresh_token=str(refresh_token)
    )


def get_token_session(*, token_class: type[Token], encoded_token: str) -> DeviceSession:
    try:
        session_id = token_class(encoded_token)[SESSION_CLAIM]  # type: ignore[arg-type]
    except TokenError as error:
        raise NotAuthenticatedError(f"The {token_class.token_type} token is invalid or expired.") from error
    return get_active_session(session_id=session_id)


def get_active_session(*, session_id: UUID) -> DeviceSession:
    try:
        return DeviceSession.objects.select_related("user").get(id=session_id)
    except DeviceSession.DoesNotExist as error:
        raise NotAuthenticatedError(f"session_id={session_id} was revoked.") from error


def authenticate_bearer_header(header_value: str) -> DeviceSession:
    session = get_token_session(token_class=AccessToken, encoded_token=header_value.removeprefix("Bearer "))
    now = timezone.now()
    if now - session.last_used_at > LAST_USE_RESOLUTION:
        DeviceSession.objects.filter(id=session.id).update(last_used_at=now)
    return session


def refresh_session(*, refresh_token: str) -> SessionTokens:
    """Issue new tokens. The old refresh token stays valid, so a lost response signs nobody out."""
    return issue_tokens(get_token_session(token_class=RefreshToken, encoded_token=refresh_token))


@transaction.atomic
def revoke_device_sessions(*, sessions: QuerySet[DeviceSession]) -> None:
    for session in sessions:
        notify_consumers(
            user_ids=[session.user_id], layer_message={"type": "close_session", "session_id": str(session.id)}
        )
        session.delete()


def sign_out(*, refresh_token: str) -> None:
    session = get_token_session(token_class=RefreshToken, encoded_token=refresh_token)
    revoke_device_sessions(sessions=DeviceSession.objects.filter(id=session.id))


def revoke_device_session(*, user: User, session_id: UUID) -> None:
    session = user.device_sessions.get(id=session_id)
    revoke_device_sessions(sessions=DeviceSession.objects.filter(id=session.id))


def revoke_other_sessions(*, current_session: DeviceSession) -> None:
    revoke_device_sessions(sessions=current_session.user.device_sessions.exclude(id=current_session.id))
