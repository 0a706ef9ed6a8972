from datetime import UTC, datetime

import pytest

from apps.accounts.errors import UserUnavailableError
from apps.accounts.selectors import ensure_user_is_reachable, get_reachable_users
from apps.accounts.tests.factories import BlockFactory, UserFactory

PAST_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def assert_is_unreachable(*, user, recipient):
    assert recipient not in get_reachable_users(user=user)
    with pytest.raises(UserUnavailableError):
        ensure_user_is_reachable(user=user, recipient=recipient)


@pytest.mark.parametrize("fields", [{"deleted_at": PAST_TIME}, {"suspended_at": PAST_TIME}, {"display_name": ""}])
def test_inactive_account_is_unreachable(fields):
    assert_is_unreachable(user=UserFactory(), recipient=UserFactory(**fields))


def test_blocker_cannot_reach_the_blocked_user():
    block = BlockFactory()

    assert_is_unreachable(user=block.blocker, recipient=block.blocked_user)


def test_blocked_user_cannot_reach_the_blocker():
    block = BlockFactory()

    assert_is_unreachable(user=block.blocked_user, recipient=block.blocker)
