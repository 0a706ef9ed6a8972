import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

Listener = Callable[[], Awaitable[None]]


async def wait_until_redis_disconnects() -> None:
    client = Redis.from_url(settings.REDIS_URL, retry=Retry(NoBackoff(), 0), socket_timeout=None, socket_keepalive=True)
    with suppress(RedisError):
        async with client:
            # Nothing writes to this key, so only a lost connection ends the call.
            await client.blpop([f"{settings.REDIS_KEY_PREFIX}:monitor"])


class RedisMonitor:
    """Reports a lost Redis connection, which the channel layer hides although it loses events meanwhile."""

    def __init__(self) -> None:
        self._listeners: set[Listener] = set()
        self._task: asyncio.Task[None] | None = None

    def add_listener(self, listener: Listener) -> None:
        self._listeners.add(listener)
        self._task = self._task or asyncio.create_task(self._notify_on_disconnect())

    def remove_listener(self, listener: Listener) -> None:
        self._listeners.discard(listener)
        if self._task and not self._listeners:
            self._task.cancel()
            self._task = None

    async def _notify_on_disconnect(self) -> None:
        await wait_until_redis_disconnects()
        listeners, self._listeners, self._task = self._listeners, set(), None
        await asyncio.gather(*(listener() for listener in listeners), return_exceptions=True)


redis_monitor = RedisMonitor()
