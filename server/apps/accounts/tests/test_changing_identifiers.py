from datetime import timedelta

import pytest

from apps.accounts.tests.factories import IdentifierFactory
from apps.accounts.tests.sign_in_requests import post_code, request_code
from apps.common.tests.utilities import create_wrong_code, get_recipients

EMAIL = "sales@example.com"


@pytest.fixture
def secondary(ana):
    return IdentifierFactory(user=ana.user, value=EMAIL)


def test_wrong_authorization_code_adds_nothing(ana):
    authorization = ana.authorize("add", EMAIL)

    ana.post("emails", email=EMAIL, authorization={**authorization, "code": create_wrong_code(authorization["code"])})

    assert ana.get_values() == {"ana@example.com"}


def test_authorization_is_bound_to_its_address(ana):
    response = ana.post("emails", email="other@example.com", authorization=ana.authorize("add", EMAIL))

    assert response.json()["code"] == "code_expired"


def test_authorization_is_bound_to_its_action(ana, secondary):
    response = ana.post(f"{secondary.id}/make-primary", authorization=ana.authorize("remove", EMAIL))

    assert response.json()["code"] == "code_expired"


def test_authorization_expires_after_ten_minutes(ana, time_machine):
    authorization = ana.authorize("add", EMAIL)
    time_machine.shift(timedelta(minutes=10))

    assert ana.post("emails", email=EMAIL, authorization=authorization).json()["code"] == "code_expired"


def test_unverified_address_cannot_receive_an_authorization_code(ana):
    recipient = IdentifierFactory(user=ana.user, verified_at=None)

    assert ana.request_authorization("add", EMAIL, recipient).status_code == 404


def test_address_of_another_account_cannot_receive_an_authorization_code(ana, tom):
    assert ana.request_authorization("add", EMAIL, tom.primary).status_code == 404


def test_authorization_ends_when_its_recipient_leaves_the_account(ana, secondary):
    authorization = ana.authorize("add", "other@example.com", secondary)
    ana.remove_email(secondary)

    assert ana.post("emails", email="other@example.com", authorization=authorization).status_code == 404


def test_authorization_email_names_the_change(ana, secondary, mailoutbox):
    ana.request_authorization("remove", EMAIL)

    assert f"remove {EMAIL} from your account" in mailoutbox[0].body


def test_new_primary_becomes_the_profile_address(ana, secondary):
    ana.make_primary(secondary)

    assert ana.api_client.get("/me").json()["email"] == EMAIL


def test_former_primary_no_longer_signs_in(ana, secondary):
    ana.make_primary(secondary)

    assert post_code(*request_code()).json()["code"] == "secondary_email"


def test_primary_can_change_without_access_to_the_former_mailbox(ana, secondary):
    assert ana.make_primary(secondary, recipient=secondary).json()["isPrimary"] is True


def test_primary_change_notifies_every_address(ana, secondary):
    ana.make_primary(secondary)

    assert get_recipients("sign-in address changed") == ["ana@example.com", EMAIL]


@pytest.mark.parametrize("fields", [{"verified_at": None}, {"type": "phone", "value": "+12025550143"}])
def test_only_a_verified_address_can_become_primary(ana, fields):
    identifier = IdentifierFactory(user=ana.user, **fields)

    response = ana.post(f"{identifier.id}/make-primary", authorization=ana.authorize("add", EMAIL))

    assert response.json()["code"] == "invalid_transition"


def test_authorized_removal_deletes_the_address(ana, secondary):
    ana.remove_email(secondary)

    assert ana.get_values() == {"ana@example.com"}


def test_removal_notifies_the_other_addresses(ana, secondary):
    ana.remove_email(secondary)

    assert get_recipients("was removed") == ["ana@example.com"]


def test_verified_address_is_not_removed_without_authorization(ana, secondary):
    assert ana.post(f"{secondary.id}/remove").json()["code"] == "authorization_required"


@pytest.mark.parametrize("fields", [{"verified_at": None}, {"type": "phone", "value": "+12025550143"}])
def test_phone_number_or_unverified_address_is_removed_without_authorization(ana, fields):
    ana.post(f"{IdentifierFactory(user=ana.user, **fields).id}/remove")

    assert ana.get_values() == {"ana@example.com"}


def test_primary_cannot_be_removed(ana):
    assert ana.post(f"{ana.primary.id}/remove").json()["code"] == "primary_not_removable"


def test_discoverability_changes_for_one_identifier_only(ana, secondary):
    ana.api_client.put(f"/identifiers/{secondary.id}", {"isDiscoverable": False}, format="json")

    assert list(ana.user.identifiers.filter(is_discoverable=False)) == [secondary]


@pytest.mark.parametrize("action", ["code", "verify", "make-primary", "remove"])
def test_identifier_of_another_account_is_not_found(tom, secondary, action):
    authorization = {"recipientId": tom.primary.id, "code": "000000"}

    assert tom.post(f"{secondary.id}/{action}", code="000000", authorization=authorization).status_code == 404


def test_another_account_cannot_change_discoverability(tom, secondary):
    response = tom.api_client.put(f"/identifiers/{secondary.id}", {"isDiscoverable": False}, format="json")

    assert response.status_code == 404
