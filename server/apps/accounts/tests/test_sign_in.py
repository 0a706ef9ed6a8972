from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from apps.accounts.models import User, VerificationChallenge
from apps.accounts.services.sign_in import CODE_ATTEMPTS_PER_EMAIL
from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.sign_in_requests import EMAIL, post_code, post_code_request, request_code
from apps.common.tests.utilities import create_wrong_code, run_concurrently


def test_first_sign_in_keeps_phone_language_and_time_zone():
    post_code(*request_code(), language="es", timeZone="America/Lima")

    assert User.objects.values_list("language", "time_zone").get() == ("es", "America/Lima")


def test_unknown_time_zone_is_stored_as_utc():
    post_code(*request_code(), timeZone="GMT+05:30")

    assert User.objects.get().time_zone == "UTC"


def test_address_is_trimmed_and_compared_without_case():
    user = UserFactory(email__value=EMAIL)

    response = post_code(*request_code(), email="  Ana@Example.COM ")

    assert response.json()["userId"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_response():
    UserFactory(email__value=EMAIL)

    known, unknown = post_code_request(), post_code_request("nobody@example.com")

    assert (known.status_code, known.json().keys()) == (unknown.status_code, unknown.json().keys())


def test_code_email_uses_requested_language(mailoutbox):
    post_code_request(language="es")

    assert mailoutbox[0].subject == "Tu código para entrar en Handsel"


def test_code_is_stored_only_as_hash():
    _, code = request_code()

    assert code not in VerificationChallenge.objects.values_list().get()


def test_code_works_once():
    challenge_id, code = request_code()
    post_code(challenge_id, code)

    assert post_code(challenge_id, code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(time_machine):
    challenge_id, code = request_code()
    time_machine.shift(timedelta(minutes=10))

    assert post_code(challenge_id, code).json()["code"] == "code_expired"


def test_code_is_refused_for_another_address():
    response = post_code(*request_code(), email="other@example.com")

    assert response.json()["code"] == "code_expired"


def test_wrong_code_reports_remaining_attempts():
    challenge_id, code = request_code()

    error = post_code(challenge_id, create_wrong_code(code)).json()

    assert (error["code"], error["params"]) == ("wrong_code", {"count": 4})


def test_right_code_is_refused_after_five_wrong_ones():
    challenge_id, code = request_code()
    for _ in range(5):
        post_code(challenge_id, create_wrong_code(code))

    assert post_code(challenge_id, code).status_code == 429


def test_resend_is_refused_within_sixty_seconds():
    challenge_id, _ = request_code()

    assert post_code_request(previousChallengeId=challenge_id).json()["code"] == "resend_too_early"


def test_resend_voids_previous_code(time_machine):
    challenge_id, code = request_code()
    time_machine.shift(timedelta(seconds=60))

    post_code_request(previousChallengeId=challenge_id)

    assert post_code(challenge_id, code).json()["code"] == "code_expired"


def test_request_by_another_caller_keeps_outstanding_code_valid():
    challenge_id, code = request_code()

    post_code_request()

    assert post_code(challenge_id, code).status_code == 200


def test_attempts_with_unknown_challenges_keep_outstanding_code_valid():
    challenge_id, code = request_code()

    for _ in range(CODE_ATTEMPTS_PER_EMAIL.max_count):
        post_code(uuid4(), code)

    assert post_code(challenge_id, code).status_code == 200


def test_smtp_failure_is_a_coded_error(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port

    assert post_code_request().json()["code"] == "email_unavailable"


def test_suspended_account_cannot_sign_in():
    UserFactory(email__value=EMAIL, suspended_at=datetime.now(UTC))

    assert post_code(*request_code()).json()["code"] == "account_suspended"


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_first_sign_ins_create_one_account():
    first_code, second_code = request_code(), request_code()

    responses = run_concurrently(lambda: post_code(*first_code), lambda: post_code(*second_code))

    assert {response.json()["userId"] for response in responses} == {str(User.objects.get().id)}
