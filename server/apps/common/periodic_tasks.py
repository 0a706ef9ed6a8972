from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import shared_task
from django.db import transaction

if TYPE_CHECKING:
    from celery import Task

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def periodic_task(*, interval: timedelta) -> "Callable[[Callable[[], None]], Task[[], None]]":
    """Register a function of a `tasks` module as a Celery task that beat runs every `interval`."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        BEAT_SCHEDULE[name] = {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        return shared_task(name=name)(function)

    return register_task


def run_after_commit(task: "Task[[], None]") -> None:
    """Run a periodic task ahead of its schedule. If Redis is down, its next scheduled run does the work."""
    transaction.on_commit(lambda: task.apply_async(retry=False), robust=True)
