import pytest

from apps.accounts.services.sessions import revoke_device_sessions
from apps.accounts.tests.factories import DeviceSessionFactory
from apps.common.tests.utilities import run_concurrently
from apps.notifications.models import PushToken
from apps.notifications.services import register_push_token
from apps.notifications.tests.factories import PushTokenFactory


def put_token(api_client, token="apns:0a1b"):
    return api_client.put("/me/push-token", {"token": token}, format="json")


def get_token_owners():
    return list(PushToken.objects.values_list("token", "session__user"))


def test_repeated_registration_stores_one_token(api_client, user):
    put_token(api_client)

    put_token(api_client)

    assert get_token_owners() == [("apns:0a1b", user.id)]


def test_new_token_replaces_previous_token_of_session(api_client, user):
    put_token(api_client, "fcm:old")

    put_token(api_client, "fcm:new")

    assert get_token_owners() == [("fcm:new", user.id)]


def test_token_belongs_to_last_account_that_registered_it(api_client, user):
    PushTokenFactory(token="apns:0a1b")

    put_token(api_client)

    assert get_token_owners() == [("apns:0a1b", user.id)]


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_registrations_leave_one_owner():
    first_session, second_session = DeviceSessionFactory.create_batch(2)

    run_concurrently(
        lambda: register_push_token(session=first_session, token="apns:0a1b"),
        lambda: register_push_token(session=second_session, token="apns:0a1b"),
    )

    assert PushToken.objects.count() == 1


def test_removal_keeps_token_of_other_device(api_client, user):
    PushTokenFactory(session__user=user, token="fcm:other")
    put_token(api_client)

    api_client.delete("/me/push-token")

    assert get_token_owners() == [("fcm:other", user.id)]


def test_revoking_session_deletes_its_token(api_client, user):
    put_token(api_client)

    revoke_device_sessions(sessions=user.device_sessions.all())

    assert get_token_owners() == []


@pytest.mark.parametrize(
    "token", ["", "two words", "a" * 1025, "null\0byte", None], ids=["empty", "space", "too long", "NUL", "null"]
)
def test_malformed_token_is_refused(api_client, token):
    assert "token" in put_token(api_client, token).json()["fieldErrors"]


def test_registration_requires_session(anonymous_client):
    assert put_token(anonymous_client).status_code == 401
