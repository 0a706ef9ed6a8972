from collections.abc import Mapping

import requests

from apps.accounts.selectors import get_primary_email
from apps.notifications.models import PushToken
from dev.environment import INBOX_PORT

INBOX_TIMEOUT_SECONDS = 5


class FakePushSender:
    """Records each push in the development inbox, under the primary address of the token's account."""

    def send(self, token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        recipient = get_primary_email(PushToken.objects.get(token=token).session.user)
        push = {"recipient": recipient, "token": token, "title": title, "body": body, "data": dict(data)}
        response = requests.post(f"http://127.0.0.1:{INBOX_PORT}/pushes", json=push, timeout=INBOX_TIMEOUT_SECONDS)
        response.raise_for_status()
