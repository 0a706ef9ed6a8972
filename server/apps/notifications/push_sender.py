from collections.abc import Mapping
from datetime import timedelta
from functools import cache
from http import HTTPStatus
from typing import Protocol

import requests
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT_SECONDS = 5
CIRCUIT_COOLDOWN = timedelta(seconds=30)


class PushFailedError(Exception):
    """The push was not accepted, and a later attempt may succeed."""


class PushTokenExpiredError(Exception):
    """The token no longer reaches a device."""


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        """Raise `PushFailedError` or `PushTokenExpiredError` unless the push was accepted."""


class GatewayPushSender:
    """Posts each push as JSON to the operator's gateway, which relays it to APNs or FCM."""

    def __init__(self) -> None:
        # A circuit breaker. Without it, a gateway that hangs would occupy every worker.
        self.circuit_open_until = timezone.now()

    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        if timezone.now() < self.circuit_open_until:
            raise PushFailedError(f"The circuit is open until {self.circuit_open_until} after a network error.")

        headers = {"Authorization": f"Bearer {settings.PUSH_GATEWAY_TOKEN}"} if settings.PUSH_GATEWAY_TOKEN else {}
        try:
            response = requests.post(
                settings.PUSH_GATEWAY_URL,
                json={"token": token, "title": title, "body": body, "data": dict(data)},
                headers=headers,
                timeout=GATEWAY_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            self.circuit_open_until = timezone.now() + CIRCUIT_COOLDOWN
            raise PushFailedError(f"The request to PUSH_GATEWAY_URL failed with {type(error).__name__}.") from error

        if response.status_code == HTTPStatus.GONE:
            raise PushTokenExpiredError("The gateway returned status=410.")
        if not HTTPStatus.OK <= response.status_code < HTTPStatus.MULTIPLE_CHOICES:
            raise PushFailedError(f"Expected a 2xx status from the gateway, got {response.status_code}.")


def has_push_sender() -> bool:
    return settings.PUSH_SENDER_CLASS is not None


@cache
def load_push_sender(class_path: str) -> PushSender:
    sender: PushSender = import_string(class_path)()
    return sender


def get_push_sender() -> PushSender:
    if settings.PUSH_SENDER_CLASS is None:
        raise PushFailedError("PUSH_GATEWAY_URL is not set.")
    return load_push_sender(settings.PUSH_SENDER_CLASS)
