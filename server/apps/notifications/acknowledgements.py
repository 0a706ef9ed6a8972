"""The messages that each device confirmed over its socket.

They are stored in Redis, because all sockets of a process share one database thread and a message to a large group is
acknowledged by every member. A lost acknowledgement costs one redundant push.
"""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from django.conf import settings
from redis import Redis

ACKNOWLEDGEMENT_RETENTION = timedelta(hours=1)
MAX_ACKNOWLEDGEMENTS_PER_SESSION = 1000


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(settings.REDIS_URL)


def get_acknowledgement_key(session_id: UUID) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:acknowledgements:{session_id}"


def record_acknowledgements(*, session_id: UUID, message_ids: Sequence[UUID]) -> None:
    key = get_acknowledgement_key(session_id)
    with get_redis_client().pipeline() as pipeline:
        pipeline.lpush(key, *(message_id.hex for message_id in message_ids))
        pipeline.ltrim(key, 0, MAX_ACKNOWLEDGEMENTS_PER_SESSION - 1)
        pipeline.expire(key, ACKNOWLEDGEMENT_RETENTION)
        pipeline.execute()


def is_acknowledged(*, session_id: UUID, message_id: UUID) -> bool:
    return get_redis_client().lpos(get_acknowledgement_key(session_id), message_id.hex) is not None
