from datetime import date, datetime, time
from zoneinfo import ZoneInfo


def get_end_of_day(*, day: date, time_zone: ZoneInfo) -> datetime:
    # Where daylight saving time ends at midnight, the day's last hour occurs twice. fold=1 is the second one.
    return datetime.combine(day, time.max.replace(fold=1), time_zone)
