"""What parties may learn of a signer: until that signer signs or declines, only what the owner entered."""

from dataclasses import dataclass

from apps.accounts.models import User
from apps.signing.models import AuditEvent, RequestStatus, SignatureRequest


@dataclass(frozen=True)
class Identity:
    """A field is empty where it is unknown or undisclosed."""

    name: str = ""
    email: str = ""
    user: User | None = None
    ip_address: str = ""
    device_id: str = ""
    device_name: str = ""

    @property
    def label(self) -> str:
        return self.name or self.email


def get_signer_identity(request: SignatureRequest, *, viewer: User | None = None) -> Identity:
    """Return what `viewer` may see of the signer. Without a viewer, return what every party may see."""
    if request.status != RequestStatus.WAITING:
        return Identity(name=request.signer_name, email=request.email, user=request.signer)
    if viewer and request.signer_id == viewer.id:
        return Identity(name=viewer.display_name, email=request.email, user=viewer)
    if request.is_picked_account and request.signer:
        return Identity(name=request.signer.display_name, user=request.signer)
    return Identity(email=request.email)


def get_event_actor(event: AuditEvent, *, viewer: User | None = None) -> Identity:
    """Return what `viewer` may see of the actor. Without a viewer, return what every party may see."""
    if event.actor is None:
        return Identity()
    if event.request and event.request.status == RequestStatus.WAITING and event.actor != viewer:
        return get_signer_identity(event.request)
    return Identity(
        name=event.actor_name,
        email=event.actor_email,
        user=event.actor,
        ip_address=event.ip_address,
        device_id=event.device_id,
        device_name=event.device_name,
    )
