from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory, IdentifierFactory, UserFactory
from apps.accounts.tests.sign_in_requests import post_code, request_code
from apps.common.models import OutgoingEmail
from apps.common.pagination import PAGE_SIZE
from apps.common.tests.utilities import get_recipients


@pytest.fixture
def other_session(ana):
    return DeviceSessionFactory(user=ana.user, device_name="Pixel 9", platform="android")


def get_profile(session_tokens):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {session_tokens.access_token}"})


def list_sessions(client, **query):
    return client.api_client.get("/device-sessions", query).json()


def test_list_starts_with_the_current_session(ana, other_session):
    sessions = list_sessions(ana)["results"]

    assert [(session["deviceName"], session["platform"], session["isCurrent"]) for session in sessions] == [
        ("iPhone 16", "ios", True),
        ("Pixel 9", "android", False),
    ]


def test_list_continues_on_a_second_page(ana):
    DeviceSessionFactory.create_batch(PAGE_SIZE, user=ana.user)

    assert len(list_sessions(ana, cursor=list_sessions(ana)["nextCursor"])["results"]) == 1


def test_request_records_last_use(other_session, time_machine):
    time_machine.shift(timedelta(minutes=5))

    get_profile(issue_tokens(other_session))

    other_session.refresh_from_db()
    assert timezone.now() - other_session.last_used_at < timedelta(minutes=1)


def test_revoked_session_loses_api_access_at_once(ana, other_session):
    tokens = issue_tokens(other_session)

    ana.api_client.delete(f"/device-sessions/{other_session.id}")

    assert get_profile(tokens).status_code == 401


def test_session_of_another_account_is_not_found(tom, other_session):
    assert tom.api_client.delete(f"/device-sessions/{other_session.id}").status_code == 404


def test_revoking_others_keeps_only_the_current_session(ana, other_session):
    ana.api_client.delete("/device-sessions/others")

    assert [session["isCurrent"] for session in list_sessions(ana)["results"]] == [True]


def test_revoking_others_keeps_the_sessions_of_other_accounts(ana, tom):
    ana.api_client.delete("/device-sessions/others")

    assert tom.api_client.get("/me").status_code == 200


def test_new_device_is_reported_to_every_verified_address(ana):
    IdentifierFactory(user=ana.user, value="sales@example.com")
    IdentifierFactory(user=ana.user, value="unverified@example.com", verified_at=None)

    post_code(*request_code())

    assert get_recipients("New sign-in") == ["ana@example.com", "sales@example.com"]


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "10 January 2027 at 10:30 CET"), ("es", "10 de enero de 2027, 10:30 CET")]
)
def test_notice_states_the_local_time(time_machine, language, expected_text):
    time_machine.move_to(datetime(2027, 1, 10, 9, 30, tzinfo=UTC), tick=False)
    UserFactory(email__value="ana@example.com", language=language, time_zone="Europe/Madrid")

    post_code(*request_code())

    assert expected_text in OutgoingEmail.objects.get().body


def test_signing_up_reports_no_new_device():
    post_code(*request_code())

    assert get_recipients("New sign-in") == []


def test_device_with_a_session_is_not_new(other_session):
    device = {"deviceId": other_session.device_id, "deviceName": "Pixel 9", "platform": "android"}

    post_code(*request_code(), device=device)

    assert get_recipients("New sign-in") == []


def test_summary_counts_identifiers_and_sessions(ana, other_session):
    IdentifierFactory(user=ana.user, type="phone", value="+12025550143")

    assert ana.api_client.get("/me/summary").json() == {"emailCount": 1, "phoneCount": 1, "deviceCount": 2}
