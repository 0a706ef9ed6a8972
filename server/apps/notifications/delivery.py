from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import DeviceSession, User
from apps.accounts.selectors import get_active_users
from apps.common.text_templates import render_text_template
from apps.notifications.acknowledgements import is_acknowledged
from apps.notifications.models import NotificationCategory, PushDelivery, PushToken, QueuedPush
from apps.notifications.push_builders import PUSH_BUILDERS, PushContent, PushRequest
from apps.notifications.push_sender import PushTokenExpiredError, get_push_sender
from apps.notifications.selectors import get_notification_settings

PUSH_LIFETIME = timedelta(days=1)
# APNs and FCM refuse a payload over 4 KB.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 240


def create_deliveries(push: QueuedPush) -> None:
    sessions = DeviceSession.objects.filter(user_id__in=push.user_ids, push_token__isnull=False)
    PushDelivery.objects.bulk_create(
        PushDelivery(
            session_id=session_id,
            category=push.category,
            event=push.event,
            subject_id=push.subject_id,
            actor_id=push.actor_id,
            created_at=push.created_at,
            next_attempt_at=push.next_attempt_at,
        )
        for session_id in sessions.values_list("id", flat=True)
    )


def is_obsolete(delivery: PushDelivery) -> bool:
    if timezone.now() - delivery.created_at > PUSH_LIFETIME:
        return True
    is_message = delivery.category == NotificationCategory.MESSAGES
    return is_message and is_acknowledged(session_id=delivery.session_id, message_id=delivery.subject_id)


def build_content(*, delivery: PushDelivery, recipient: User) -> PushContent | None:
    if not get_notification_settings(user=recipient).is_category_enabled(delivery.category):
        return None
    actor = User.objects.get(id=delivery.actor_id) if delivery.actor_id else None
    if actor and recipient.blocks.filter(blocked_user=actor).exists():
        return None
    request = PushRequest(recipient=recipient, subject_id=delivery.subject_id, event=delivery.event, actor=actor)
    return PUSH_BUILDERS[delivery.category](request)


def truncate_text(text: str, max_length: int) -> str:
    # Django's Truncator does not count combining marks, so it cannot bound the payload.
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def attempt_delivery(delivery: PushDelivery) -> None:
    """Send the push unless it no longer applies. An exception makes the outbox retry it."""
    push_tokens = PushToken.objects.filter(session_id=delivery.session_id, session__user__in=get_active_users())
    push_token = push_tokens.select_related("session__user").first()
    if push_token is None or is_obsolete(delivery):
        return
    recipient = push_token.session.user
    content = build_content(delivery=delivery, recipient=recipient)
    if content is None:
        return

    text = render_text_template(
        template_name=content.template_name, language=recipient.language, context=content.context
    )
    try:
        get_push_sender().send(
            push_token.token,
            truncate_text(text.subject, MAX_TITLE_LENGTH),
            truncate_text(text.body, MAX_BODY_LENGTH),
            {"path": content.path, "category": delivery.category},
        )
    except PushTokenExpiredError:
        PushToken.objects.filter(token=push_token.token).delete()
