from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from apps.common.tests.utilities import run_concurrently
from apps.crm.services.reminders import CLAIM_BATCH_SIZE
from apps.crm.services.tasks import create_task, update_task
from apps.crm.tasks import send_task_reminders
from apps.crm.tests.factories import ClientFactory, TaskFactory
from apps.notifications.models import QueuedPush
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import send_due_pushes

HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def _register_push_token(owner):
    PushTokenFactory(session__user=owner)


def create_task_due_at(owner, due_at, client_id=None):
    return create_task(owner=owner, client_key=uuid4(), title="Call", due_at=due_at, client_id=client_id, deal_id=None)


@pytest.fixture
def task(owner, time_machine):
    """Due in one hour."""
    return create_task_due_at(owner, timezone.now() + HOUR, ClientFactory(owner=owner, name="Maya").id)


def run_beat():
    send_task_reminders()
    return send_due_pushes()


def test_nothing_is_sent_before_due_time(task, time_machine):
    time_machine.shift(timedelta(minutes=59))

    assert run_beat() == []


def test_reminder_names_and_opens_task(task, time_machine):
    time_machine.shift(HOUR)

    [push] = run_beat()

    assert (push.title, push.body, push.data["path"]) == ("Call", "Task due · Maya", f"tasks/{task.id}")


def test_reminder_missed_during_downtime_is_sent_once(task, time_machine):
    time_machine.shift(5 * HOUR)

    assert [len(run_beat()), len(run_beat())] == [1, 0]


def test_two_workers_queue_each_reminder_once(transactional_db, owner, monkeypatch):
    monkeypatch.setattr("apps.notifications.services.run_after_commit", lambda task: None)
    TaskFactory.create_batch(50, owner=owner, due_at=timezone.now(), is_reminder_pending=True)

    run_concurrently(send_task_reminders, send_task_reminders)

    assert QueuedPush.objects.count() == 50


def test_one_run_queues_more_than_one_batch(owner):
    TaskFactory.create_batch(CLAIM_BATCH_SIZE + 1, owner=owner, due_at=timezone.now(), is_reminder_pending=True)

    send_task_reminders()

    assert QueuedPush.objects.count() == CLAIM_BATCH_SIZE + 1


def test_rescheduling_arms_sent_reminder_again(owner, task, time_machine):
    time_machine.shift(HOUR)
    run_beat()

    update_task(owner=owner, task_id=task.id, due_at=task.due_at + HOUR)
    time_machine.shift(HOUR)

    assert len(run_beat()) == 1


def test_renaming_does_not_repeat_reminder(owner, task, time_machine):
    time_machine.shift(HOUR)
    run_beat()

    update_task(owner=owner, task_id=task.id, title="Call again", due_at=task.due_at)

    assert run_beat() == []


def test_completing_cancels_reminder(owner, task, time_machine):
    update_task(owner=owner, task_id=task.id, done=True)
    time_machine.shift(HOUR)

    assert run_beat() == []


def test_completing_cancels_queued_push(owner, task, time_machine):
    time_machine.shift(HOUR)
    send_task_reminders()

    update_task(owner=owner, task_id=task.id, done=True)

    assert send_due_pushes() == []


def test_undoing_completion_restores_reminder(owner, task, time_machine):
    update_task(owner=owner, task_id=task.id, done=True)

    update_task(owner=owner, task_id=task.id, done=False)
    time_machine.shift(HOUR)

    assert len(run_beat()) == 1


def test_task_created_overdue_has_no_reminder(owner):
    create_task_due_at(owner, timezone.now() - HOUR)

    assert run_beat() == []


@pytest.mark.parametrize(("month", "day", "elapsed_hour_count"), [(3, 14, 23), (11, 7, 25)])
def test_reminder_follows_local_time_across_daylight_saving_change(owner, time_machine, month, day, elapsed_hour_count):
    due_at = datetime(2027, month, day, 9, tzinfo=ZoneInfo("America/New_York"))
    time_machine.move_to(due_at.replace(day=day - 1).timestamp())
    create_task_due_at(owner, due_at)

    time_machine.shift(timedelta(hours=elapsed_hour_count, minutes=-1))
    early_pushes = run_beat()
    time_machine.shift(timedelta(minutes=1))

    assert (len(early_pushes), len(run_beat())) == (0, 1)
