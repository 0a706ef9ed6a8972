"""Each app registers the builder of its category in a `pushes` module, which is imported at start-up."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.notifications.models import NotificationCategory


@dataclass(frozen=True)
class PushRequest:
    """The arguments of `queue_push`, for one recipient."""

    recipient: User
    subject_id: UUID
    event: str
    actor: User | None


@dataclass(frozen=True)
class PushContent:
    # A text template, whose subject line is the title.
    template_name: str
    context: Mapping[str, object]
    # The deep link path that a tap opens, such as "documents/<id>".
    path: str


# Runs on every attempt. Returns None if the recipient has lost access or the push is obsolete.
PushBuilder = Callable[[PushRequest], PushContent | None]

PUSH_BUILDERS: dict[str, PushBuilder] = {}


def register_push_builder(category: NotificationCategory) -> Callable[[PushBuilder], PushBuilder]:
    def register_builder(builder: PushBuilder) -> PushBuilder:
        PUSH_BUILDERS[category] = builder
        return builder

    return register_builder
