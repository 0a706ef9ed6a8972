from datetime import timedelta

import pytest

from apps.common.errors import RateLimitedError
from apps.common.rate_limits import RateLimit, get_client_ip_address, get_subscriber_network
from apps.common.tests.utilities import run_concurrently

LIMIT = RateLimit("test", max_count=3, window=timedelta(days=1))


def try_consume(key="key"):
    try:
        LIMIT.consume(key)
    except RateLimitedError:
        return False
    return True


def test_limit_resets_in_next_window(time_machine):
    LIMIT.consume("key", amount=3)
    time_machine.shift(LIMIT.window)

    assert try_consume()


def test_keys_are_counted_separately():
    LIMIT.consume("key", amount=3)

    assert try_consume("other key")


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_uses_never_exceed_limit():
    assert sum(run_concurrently(*[try_consume] * 10)) == 3


def test_forwarded_address_is_ignored_without_proxy(rf):
    assert get_client_ip_address(rf.get("/", headers={"X-Forwarded-For": "203.0.113.7"})) == "127.0.0.1"


def test_address_comes_from_configured_proxy(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert get_client_ip_address(request) == "203.0.113.7"


@pytest.mark.parametrize(
    ("ip_address", "expected_network"),
    [("203.0.113.7", "203.0.113.7"), ("::ffff:203.0.113.7", "203.0.113.7"), ("2001:db8:0:1::7", "2001:db8::/56")],
)
def test_network_is_one_ipv4_address_or_an_ipv6_prefix(ip_address, expected_network):
    assert get_subscriber_network(ip_address) == expected_network
