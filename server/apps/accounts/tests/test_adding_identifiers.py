from datetime import timedelta

import pytest

from apps.accounts.services.identifiers import CODES_PER_USER, CODES_PER_VALUE
from apps.accounts.tasks import delete_expired_credentials
from apps.accounts.tests.factories import IdentifierFactory
from apps.common.tests.utilities import create_wrong_code, get_recipients, run_concurrently

EMAIL = "sales@example.com"
PHONE_NUMBER = "+12025550143"


def create_phone_numbers(user, count):
    return [IdentifierFactory(user=user, type="phone", value=f"+1202555011{index}") for index in range(count)]


def test_added_address_starts_unverified(ana):
    identifier = ana.add_email(EMAIL).json()

    assert (identifier["value"], identifier["verifiedAt"]) == (EMAIL, None)


def test_address_can_be_added_as_undiscoverable(ana):
    assert ana.add_email(EMAIL, isDiscoverable=False).json()["isDiscoverable"] is False


def test_repeated_add_returns_the_first_result(ana):
    authorization = ana.authorize("add", EMAIL)

    first, second = (ana.post("emails", email=EMAIL, authorization=authorization) for _ in range(2))

    assert second.json() == first.json()


def test_own_verified_address_cannot_be_added_again(ana):
    assert ana.request_authorization("add", "Ana@Example.com").json()["code"] == "identifier_already_added"


def test_sixth_address_is_refused_before_a_code_is_sent(ana):
    IdentifierFactory.create_batch(4, user=ana.user)

    assert ana.request_authorization("add", EMAIL).json()["code"] == "too_many_emails"


def test_sixth_address_is_refused_despite_an_earlier_code(ana):
    authorization = ana.authorize("add", EMAIL)
    IdentifierFactory.create_batch(4, user=ana.user)

    assert ana.post("emails", email=EMAIL, authorization=authorization).json()["code"] == "too_many_emails"


def test_phone_number_is_stored_in_e164(ana):
    assert ana.post("phone-numbers", phoneNumber="(202) 555-0143", region="US").json()["value"] == PHONE_NUMBER


def test_incomplete_phone_number_gets_field_error(ana):
    response = ana.post("phone-numbers", phoneNumber="555-0143", region="US")

    assert response.json()["fieldErrors"]["phoneNumber"][0]["code"] == "invalid"


def test_fourth_phone_number_is_refused(ana):
    create_phone_numbers(ana.user, 3)

    assert ana.post("phone-numbers", phoneNumber=PHONE_NUMBER).json()["code"] == "too_many_phone_numbers"


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_adds_cannot_exceed_the_limit(ana, create_identifier_client):
    create_phone_numbers(ana.user, 2)
    second_device = create_identifier_client(ana.user)

    run_concurrently(
        lambda: ana.post("phone-numbers", phoneNumber="+12025550143"),
        lambda: second_device.post("phone-numbers", phoneNumber="+12025550144"),
    )

    assert ana.user.identifiers.filter(type="phone").count() == 3


@pytest.mark.parametrize("fields", [{"value": EMAIL}, {"type": "phone", "value": PHONE_NUMBER}])
def test_code_verifies_identifier(ana, fields):
    identifier = IdentifierFactory(user=ana.user, verified_at=None, **fields)

    assert ana.verify(identifier).json()["verifiedAt"] is not None


def test_verification_notifies_the_other_addresses(ana):
    IdentifierFactory(user=ana.user, value="work@example.com")

    ana.verify(IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None))

    assert get_recipients("was added") == ["ana@example.com", "work@example.com"]


def test_repeated_verification_succeeds(ana):
    identifier = IdentifierFactory(user=ana.user, verified_at=None)
    code = ana.request_code(identifier)
    ana.submit_code(identifier, code)

    assert ana.submit_code(identifier, code).status_code == 200


def test_code_of_another_account_does_not_verify(ana, tom):
    ana_code = ana.request_code(IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None))

    response = tom.submit_code(IdentifierFactory(user=tom.user, value=EMAIL, verified_at=None), ana_code)

    assert response.json()["code"] == "code_expired"


def test_lockout_survives_adding_the_value_again(ana):
    identifier = IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None)
    wrong_code = create_wrong_code(ana.request_code(identifier))
    for _ in range(5):
        ana.submit_code(identifier, wrong_code)
    ana.post(f"{identifier.id}/remove")

    new_identifier = IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None)

    assert ana.post(f"{new_identifier.id}/code").json()["code"] == "code_locked"


def test_codes_are_limited_per_account(ana):
    identifier = IdentifierFactory(user=ana.user, verified_at=None)
    CODES_PER_USER.consume(ana.user.id, amount=CODES_PER_USER.max_count)

    assert ana.post(f"{identifier.id}/code").json()["code"] == "rate_limited"


def test_codes_are_limited_per_value(ana):
    identifier = IdentifierFactory(user=ana.user, verified_at=None)
    CODES_PER_VALUE.consume(identifier.value, amount=CODES_PER_VALUE.max_count)

    assert ana.post(f"{identifier.id}/code").json()["code"] == "rate_limited"


def test_one_account_cannot_exhaust_the_codes_of_a_value(ana, tom, time_machine, create_identifier_client):
    other_identifier = IdentifierFactory(user=tom.user, value=EMAIL, verified_at=None)
    for _ in range(CODES_PER_VALUE.max_count):
        tom.post(f"{other_identifier.id}/code")
        time_machine.shift(timedelta(seconds=60))
    identifier = IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None)

    # The access token of the `ana` fixture has expired by now.
    response = create_identifier_client(ana.user).post(f"{identifier.id}/code")

    assert response.status_code == 204


def test_unverified_identifier_is_deleted_after_seven_days(ana, time_machine):
    IdentifierFactory(user=ana.user, verified_at=None)
    time_machine.shift(timedelta(days=7, minutes=1))

    delete_expired_credentials()

    assert list(ana.user.identifiers.all()) == [ana.primary]


def test_phone_code_leaves_through_the_gateway(ana, mailoutbox, settings):
    settings.SMS_GATEWAY_ADDRESS = "text-{number}@gateway.example"
    identifier = IdentifierFactory(user=ana.user, type="phone", value=PHONE_NUMBER, verified_at=None)

    ana.post(f"{identifier.id}/code")

    assert mailoutbox[0].to == ["text-12025550143@gateway.example"]


def test_phone_number_is_refused_without_a_gateway(ana, settings):
    settings.SMS_GATEWAY_ADDRESS = ""

    assert ana.post("phone-numbers", phoneNumber=PHONE_NUMBER).json()["code"] == "sms_not_configured"


def test_list_reports_a_missing_gateway(ana, settings):
    settings.SMS_GATEWAY_ADDRESS = ""

    assert ana.api_client.get("/identifiers").json()["isSmsConfigured"] is False


def test_gateway_failure_is_a_coded_error(ana, settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port
    identifier = IdentifierFactory(user=ana.user, type="phone", value=PHONE_NUMBER, verified_at=None)

    assert ana.post(f"{identifier.id}/code").json()["code"] == "sms_unavailable"
