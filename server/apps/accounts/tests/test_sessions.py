from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory


@pytest.fixture
def tokens():
    return issue_tokens(DeviceSessionFactory())


def get_profile(access_token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def post_refresh_token(path, refresh_token):
    return APIClient().post(path, {"refreshToken": refresh_token}, format="json")


def test_access_token_expires_after_fifteen_minutes(tokens, time_machine):
    time_machine.shift(timedelta(minutes=16))

    assert get_profile(tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_profile(tokens.refresh_token).status_code == 401


def test_refresh_issues_working_access_token(tokens, time_machine):
    time_machine.shift(timedelta(days=30))

    response = post_refresh_token("/auth/refresh", tokens.refresh_token)

    assert get_profile(response.json()["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(tokens):
    post_refresh_token("/auth/refresh", tokens.refresh_token)

    assert post_refresh_token("/auth/refresh", tokens.refresh_token).status_code == 200


def test_sign_out_revokes_access_token(tokens):
    post_refresh_token("/auth/sign-out", tokens.refresh_token)

    assert get_profile(tokens.access_token).status_code == 401


def test_sign_out_revokes_refresh_token(tokens):
    post_refresh_token("/auth/sign-out", tokens.refresh_token)

    assert post_refresh_token("/auth/refresh", tokens.refresh_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in():
    session = DeviceSessionFactory()
    other_session = DeviceSessionFactory(user=session.user)

    post_refresh_token("/auth/sign-out", issue_tokens(session).refresh_token)

    assert get_profile(issue_tokens(other_session).access_token).status_code == 200
