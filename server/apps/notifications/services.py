from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import DeviceSession, User
from apps.common.periodic_tasks import run_after_commit
from apps.notifications.models import (
    NotificationCategory,
    NotificationSettings,
    PushToken,
    QueuedPush,
    UnreadEmailState,
)
from apps.notifications.push_sender import has_push_sender
from apps.notifications.tasks import send_pushes


def queue_push(
    *,
    user_ids: Iterable[UUID],
    category: NotificationCategory,
    subject_id: UUID,
    event: str = "",
    actor: User | None = None,
    delay: timedelta | None = None,
) -> None:
    """Write one outbox row in the current transaction. The builder of `category` renders it for each recipient.

    `actor`, who caused the push, receives none, and neither does a user who has blocked `actor`.
    A push with a `delay` enqueues no task: beat claims it once it is due.
    """
    actor_id = actor.id if actor else None
    recipient_ids = [user_id for user_id in user_ids if user_id != actor_id]
    if not recipient_ids or not has_push_sender():
        return

    QueuedPush.objects.create(
        user_ids=recipient_ids,
        category=category,
        subject_id=subject_id,
        event=event,
        actor_id=actor_id,
        next_attempt_at=timezone.now() + (delay or timedelta()),
    )
    if delay is None:
        run_after_commit(send_pushes)


def remove_push_recipients(*, subject_id: UUID, user_ids: Collection[UUID]) -> None:
    """Take `user_ids` out of a push that the current transaction has queued."""
    for push in QueuedPush.objects.filter(subject_id=subject_id):
        push.user_ids = [user_id for user_id in push.user_ids if user_id not in user_ids]
        push.save(update_fields=["user_ids"])


@transaction.atomic
def register_push_token(*, session: DeviceSession, token: str) -> None:
    """Bind `token` to `session`, taking it from whichever session held it."""
    DeviceSession.objects.select_for_update(no_key=True).get(id=session.id)
    PushToken.objects.filter(session=session).exclude(token=token).delete()
    PushToken.objects.update_or_create(token=token, defaults={"session": session})


def remove_push_token(*, session: DeviceSession) -> None:
    PushToken.objects.filter(session=session).delete()


def update_notification_settings(*, user: User, **changes: bool) -> NotificationSettings:
    notification_settings, _is_created = NotificationSettings.objects.update_or_create(user=user, defaults=changes)
    return notification_settings


def record_app_opening(*, user_id: UUID) -> None:
    """Allow another e-mail about unread chats."""
    UnreadEmailState.objects.filter(user_id=user_id, app_opened_at=None).update(app_opened_at=timezone.now())


def delete_notification_data(*, user: User) -> None:
    """Delete the account's rows. Its push tokens are deleted with its sessions."""
    NotificationSettings.objects.filter(user=user).delete()
    UnreadEmailState.objects.filter(user=user).delete()
