from dataclasses import dataclass

from apps.accounts.models import DeviceSession, User


@dataclass(frozen=True)
class Actor:
    """Who makes a request, on which device and from where."""

    user: User
    device_session: DeviceSession
    ip_address: str
