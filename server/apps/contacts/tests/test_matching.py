import logging
from datetime import UTC, datetime, timedelta
from hashlib import sha256

import pytest
from django.apps import apps

from apps.accounts.tests.factories import BlockFactory, IdentifierFactory, UserFactory
from apps.common.tests.utilities import run_concurrently
from apps.contacts.services import MATCHED_HASHES_PER_USER

EMAIL = "maya@example.com"
PAST_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def hash_value(value):
    return sha256(value.encode()).hexdigest()


def post_values(api_client, *values):
    return api_client.post("/contacts/match", {"hashes": [hash_value(value) for value in values]}, format="json")


def get_matches(api_client, *values):
    return post_values(api_client, *values).json()["matches"]


def use_quota(user, *, remaining_count):
    MATCHED_HASHES_PER_USER.consume(user.id, amount=20_000 - remaining_count)


def test_match_has_the_hash_and_the_public_profile_only(api_client):
    maya = UserFactory(email__value=EMAIL, display_name="Maya", company="Northwind")

    profile = {"id": str(maya.id), "displayName": "Maya", "company": "Northwind", "avatarUrl": None, "isDeleted": False}
    assert get_matches(api_client, EMAIL, "nobody@example.com") == [{"hash": hash_value(EMAIL), "user": profile}]


def test_phone_number_matches(api_client):
    identifier = IdentifierFactory(user=UserFactory(), type="phone", value="+12025550143")

    assert get_matches(api_client, "+12025550143")[0]["user"]["id"] == str(identifier.user_id)


@pytest.mark.parametrize("fields", [{"verified_at": None}, {"is_discoverable": False}])
def test_unverified_or_undiscoverable_identifier_matches_nothing(api_client, fields):
    IdentifierFactory(user=UserFactory(), value=EMAIL, **fields)

    assert get_matches(api_client, EMAIL) == []


@pytest.mark.parametrize("fields", [{"suspended_at": PAST_TIME}, {"deleted_at": PAST_TIME}, {"display_name": ""}])
def test_inactive_account_matches_nothing(api_client, fields):
    UserFactory(email__value=EMAIL, **fields)

    assert get_matches(api_client, EMAIL) == []


def test_blocked_user_cannot_match_the_blocker(user, api_client):
    BlockFactory(blocker=UserFactory(email__value=EMAIL), blocked_user=user)

    assert get_matches(api_client, EMAIL) == []


def test_own_identifier_matches_nothing(user, api_client):
    assert get_matches(api_client, user.identifiers.get().value) == []


def test_query_count_does_not_grow_with_matches(api_client, django_assert_num_queries):
    emails = [user.identifiers.get().value for user in UserFactory.create_batch(10)]

    with django_assert_num_queries(5):
        post_values(api_client, *emails)


def test_submitted_hash_is_not_stored(api_client):
    post_values(api_client, EMAIL)

    stored_rows = [row for model in apps.get_models() for row in model._base_manager.values_list()]
    assert hash_value(EMAIL) not in str(stored_rows)


def test_submitted_hash_is_not_logged(api_client, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="django")
    caplog.set_level(logging.DEBUG, logger="django.request")

    post_values(api_client, EMAIL)
    post_values(api_client, *[EMAIL] * 1001)

    assert "/contacts/match" in caplog.text
    assert hash_value(EMAIL) not in caplog.text


def test_raw_value_is_refused(api_client):
    assert api_client.post("/contacts/match", {"hashes": [EMAIL]}, format="json").json()["code"] == "invalid_input"


def test_oversized_request_is_refused_before_its_items_are_validated(api_client):
    response = api_client.post("/contacts/match", {"hashes": ["x"] * 1001}, format="json")

    assert list(response.json()["fieldErrors"]) == ["hashes"]


def test_request_that_fills_the_quota_is_accepted(user, api_client):
    use_quota(user, remaining_count=2)

    assert post_values(api_client, "a", "b").status_code == 200


def test_request_past_the_quota_is_refused(user, api_client):
    use_quota(user, remaining_count=1)

    assert post_values(api_client, "a", "b").json()["code"] == "rate_limited"


def test_quota_renews_the_next_day(user, create_api_client, time_machine):
    use_quota(user, remaining_count=0)
    time_machine.shift(timedelta(days=1))

    assert post_values(create_api_client(user), EMAIL).status_code == 200


def test_email_lookup_works_after_the_quota_is_used_up(user, api_client):
    use_quota(user, remaining_count=0)

    assert api_client.post("/contacts/lookup", {"email": EMAIL}, format="json").status_code == 200


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_requests_share_one_quota(user, create_api_client):
    use_quota(user, remaining_count=2)
    api_clients = [create_api_client(user) for _ in range(4)]

    responses = run_concurrently(*(lambda client=client: post_values(client, EMAIL) for client in api_clients))

    assert sorted(response.status_code for response in responses) == [200, 200, 429, 429]
