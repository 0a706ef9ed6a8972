import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.models import OutboxEntry

logger = logging.getLogger(__name__)

Entry = TypeVar("Entry", bound=OutboxEntry)
MAX_RETRY_DELAY_SECONDS = 15 * 60


def schedule_retry(entry: OutboxEntry) -> None:
    entry.attempt_count += 1
    delay_seconds = min(2**entry.attempt_count, MAX_RETRY_DELAY_SECONDS)
    entry.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
    entry.save(update_fields=["attempt_count", "next_attempt_at"])


def process_outbox(*, entries: QuerySet[Entry], process_entry: Callable[[Entry], None]) -> None:
    """Process each due entry under its row lock. Success deletes it, and an exception schedules a retry."""
    while True:
        due_entries = entries.filter(next_attempt_at__lte=timezone.now()).order_by("next_attempt_at")
        with transaction.atomic():
            entry = due_entries.select_for_update(skip_locked=True, of=["self"]).first()
            if entry is None:
                return
            try:
                with transaction.atomic():
                    process_entry(entry)
            except Exception as error:
                # The exception's message may quote an address or a token, so only its type is logged.
                logger.warning("%s id=%s failed with %s.", type(entry).__name__, entry.id, type(error).__name__)
                schedule_retry(entry)
            else:
                entry.delete()
