from datetime import UTC, datetime, timedelta

import time_machine

START_TIME = datetime.now(UTC)


def travel_back(*, days: float = 0, hours: float = 0, minutes: float = 0) -> time_machine.travel:
    """Return a context manager in which the services see an earlier time."""
    return time_machine.travel(START_TIME - timedelta(days=days, hours=hours, minutes=minutes))
