from dataclasses import dataclass

from django.test import override_settings

from apps.notifications.push_sender import PushFailedError, PushTokenExpiredError
from apps.notifications.tasks import send_pushes


@dataclass(frozen=True)
class SentPush:
    token: str
    title: str
    body: str
    data: dict


class MemoryPushSender:
    sent_pushes = []
    failing_tokens = ()
    expired_tokens = ()

    @classmethod
    def reset(cls, *, failing_tokens=(), expired_tokens=()):
        cls.sent_pushes = []
        cls.failing_tokens = failing_tokens
        cls.expired_tokens = expired_tokens

    def send(self, token, title, body, data):
        if token in self.failing_tokens:
            raise PushFailedError("The token is in failing_tokens.")
        if token in self.expired_tokens:
            raise PushTokenExpiredError("The token is in expired_tokens.")
        self.sent_pushes.append(SentPush(token, title, body, data))


@override_settings(PUSH_SENDER_CLASS=f"{__name__}.MemoryPushSender")
def send_due_pushes(*, failing_tokens=(), expired_tokens=()):
    """Run the push task once and return the pushes that it sent."""
    MemoryPushSender.reset(failing_tokens=failing_tokens, expired_tokens=expired_tokens)
    send_pushes()
    return MemoryPushSender.sent_pushes
