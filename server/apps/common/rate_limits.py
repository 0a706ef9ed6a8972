import ipaddress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.common.errors import RateLimitedError
from apps.common.hashing import compute_keyed_hash
from apps.common.models import RateLimitCounter

EPOCH = datetime.fromtimestamp(0, UTC)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 56


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` uses for each key in each fixed window, counted atomically in the database."""

    name: str
    max_count: int
    window: timedelta

    def consume(self, key: object, amount: int = 1) -> None:
        """Count `amount` uses, or raise `RateLimitedError`. A rollback of the caller's transaction undoes the count."""
        counter_with_capacity = self._get_counter(key).filter(usage_count__lte=self.max_count - amount)
        if not counter_with_capacity.update(usage_count=F("usage_count") + amount):
            raise RateLimitedError(
                f"The limit {self.name} allows {self.max_count} uses per {self.window}.",
                {"retryAt": self._get_window_end().isoformat()},
            )

    def _get_window_end(self) -> datetime:
        now = timezone.now()
        return now - (now - EPOCH) % self.window + self.window

    def _get_counter(self, key: object) -> QuerySet[RateLimitCounter]:
        key_hash = compute_keyed_hash(purpose=self.name, value=str(key))
        window_end = self._get_window_end()
        counter = RateLimitCounter(key_hash=key_hash, window_end=window_end)
        RateLimitCounter.objects.bulk_create([counter], ignore_conflicts=True)
        return RateLimitCounter.objects.filter(key_hash=key_hash, window_end=window_end)


def get_client_ip_address(request: HttpRequest | Request) -> str:
    """Return the caller's address, trusting the last PROXY_COUNT entries of X-Forwarded-For."""
    return str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]


def get_subscriber_network(ip_address: str) -> str:
    """Return the prefix of an IPv6 address, which one subscriber controls in full, and any other value unchanged."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
