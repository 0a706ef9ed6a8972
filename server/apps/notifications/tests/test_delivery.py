from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import transaction
from django.utils import timezone

from apps.accounts.services.sessions import revoke_device_sessions
from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.common.tests.utilities import run_concurrently
from apps.notifications.models import NotificationCategory, PushDelivery, PushToken, QueuedPush
from apps.notifications.push_builders import PUSH_BUILDERS, PushContent
from apps.notifications.services import queue_push, update_notification_settings
from apps.notifications.tasks import send_pushes
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import MemoryPushSender, SentPush, send_due_pushes

FIRST_RETRY_DELAY = timedelta(seconds=2)


def build_test_push(request):
    context = {"message": {"sender": request.actor or request.recipient}}
    return PushContent(template_name="hidden_message_push", context=context, path=f"orders/{request.event}")


@pytest.fixture(autouse=True)
def _use_test_builder(monkeypatch):
    for category in NotificationCategory:
        monkeypatch.setitem(PUSH_BUILDERS, category, build_test_push)


@pytest.fixture
def sent_pushes(settings):
    """The pushes of tasks that run without `send_due_pushes`."""
    settings.PUSH_SENDER_CLASS = "apps.notifications.tests.utilities.MemoryPushSender"
    MemoryPushSender.reset()
    return MemoryPushSender.sent_pushes


@pytest.fixture
def token(user):
    return PushTokenFactory(session__user=user).token


def queue_test_push(user, category=NotificationCategory.ORDERS, actor=None):
    queue_push(user_ids=[user.id], category=category, subject_id=uuid4(), event="accepted", actor=actor)


def test_push_carries_text_and_deep_link_path(user, token):
    queue_test_push(user, actor=UserFactory(display_name="Ana Solís"))

    expected_data = {"path": "orders/accepted", "category": "orders"}
    assert send_due_pushes() == [SentPush(token, "Ana Solís", "New message", expected_data)]


def test_push_uses_language_of_recipient():
    queue_test_push(PushTokenFactory(session__user__language="es").session.user)

    assert send_due_pushes()[0].body == "Mensaje nuevo"


def test_push_reaches_every_device_of_recipient(user, token):
    second_token = PushTokenFactory(session__user=user).token
    queue_test_push(user)

    assert {push.token for push in send_due_pushes()} == {token, second_token}


@pytest.mark.usefixtures("token")
def test_push_leaves_after_commit(user, sent_pushes, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        queue_test_push(user)

    assert len(sent_pushes) == 1


@pytest.mark.usefixtures("token")
def test_rolled_back_transaction_sends_no_push(user):
    with transaction.atomic():
        queue_test_push(user)
        transaction.set_rollback(True)

    assert send_due_pushes() == []


@pytest.mark.usefixtures("token", "transactional_db")
def test_concurrent_workers_send_push_once(user, sent_pushes):
    QueuedPush.objects.create(user_ids=[user.id], category=NotificationCategory.ORDERS, subject_id=uuid4())

    run_concurrently(send_pushes, send_pushes, send_pushes)

    assert len(sent_pushes) == 1


def test_server_without_gateway_queues_nothing(user, settings):
    settings.PUSH_SENDER_CLASS = None

    queue_test_push(user)

    assert not QueuedPush.objects.exists()


@pytest.mark.usefixtures("token")
def test_actor_gets_no_push(user):
    queue_test_push(user, actor=user)

    assert send_due_pushes() == []


@pytest.mark.usefixtures("token")
def test_blocked_actor_causes_no_push(user):
    queue_test_push(user, actor=BlockFactory(blocker=user).blocked_user)

    assert send_due_pushes() == []


@pytest.mark.usefixtures("token")
def test_deleted_actor_still_causes_push(user):
    queue_test_push(user, actor=UserFactory(deleted_at=timezone.now()))

    assert len(send_due_pushes()) == 1


def test_suspended_user_gets_no_push():
    queue_test_push(PushTokenFactory(session__user__suspended_at=timezone.now()).session.user)

    assert send_due_pushes() == []


@pytest.mark.usefixtures("token")
@pytest.mark.parametrize("disabled_category", NotificationCategory.values)
def test_setting_disables_only_its_category(user, disabled_category):
    update_notification_settings(user=user, **{disabled_category: False})
    for category in NotificationCategory:
        queue_test_push(user, category)

    sent_categories = {push.data["category"] for push in send_due_pushes()}

    assert sent_categories == set(NotificationCategory.values) - {disabled_category}


def test_retry_goes_only_to_device_that_failed(user, token, time_machine):
    PushTokenFactory(session__user=user)
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    time_machine.shift(FIRST_RETRY_DELAY)

    assert [push.token for push in send_due_pushes()] == [token]


def test_retry_delay_doubles_after_each_failure(user, token, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    time_machine.shift(FIRST_RETRY_DELAY)

    send_due_pushes(failing_tokens=[token])

    assert PushDelivery.objects.get().next_attempt_at == timezone.now() + 2 * FIRST_RETRY_DELAY


def test_retry_checks_settings_again(user, token, time_machine):
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    update_notification_settings(user=user, orders=False)
    time_machine.shift(FIRST_RETRY_DELAY)

    assert send_due_pushes() == []


def test_retry_skips_revoked_session(user, token, time_machine):
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    revoke_device_sessions(sessions=user.device_sessions.all())
    time_machine.shift(FIRST_RETRY_DELAY)

    assert send_due_pushes() == []


def test_retry_skips_token_that_moved_to_another_account(user, token, time_machine, create_api_client):
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    create_api_client(UserFactory()).put("/me/push-token", {"token": token}, format="json")
    time_machine.shift(FIRST_RETRY_DELAY)

    assert send_due_pushes() == []


def test_retries_end_after_one_day(user, token, time_machine):
    queue_test_push(user)
    send_due_pushes(failing_tokens=[token])
    time_machine.shift(timedelta(days=1))

    send_due_pushes(failing_tokens=[token])

    assert not PushDelivery.objects.exists()


def test_expired_token_is_deleted(user, token):
    queue_test_push(user)

    send_due_pushes(expired_tokens=[token])

    assert not PushToken.objects.exists()
