"""What a change of addresses does to documents, through the signals that the signing app receives."""

import pytest

from apps.accounts.tests import sign_in_requests
from apps.accounts.tests.factories import IdentifierFactory, UserFactory
from apps.accounts.tests.sign_in_requests import post_code, request_code
from apps.common.tests.utilities import get_recipients
from apps.signing.tests.factories import create_completed_document, create_pending_document

EMAIL = "sales@example.com"


@pytest.fixture
def secondary(ana):
    return IdentifierFactory(user=ana.user, value=EMAIL)


def get_document(client, document):
    return client.api_client.get(f"/documents/{document.id}")


def test_invitation_joins_the_account_that_verifies_its_address(ana, tom):
    document = create_pending_document(tom.user, [EMAIL])

    ana.verify(IdentifierFactory(user=ana.user, value=EMAIL, verified_at=None))

    assert get_document(ana, document).status_code == 200


def test_unverified_address_receives_no_invitation(ana, tom):
    ana.add_email(EMAIL)

    assert get_document(ana, create_pending_document(tom.user, [EMAIL])).status_code == 404


def test_removal_cancels_the_documents_that_await_the_address(ana, tom, secondary):
    document = create_pending_document(tom.user, [EMAIL])

    ana.remove_email(secondary)

    assert get_document(tom, document).json()["status"] == "cancelled"


def test_removal_is_recorded_in_the_audit_trail(ana, tom, secondary):
    document = create_pending_document(tom.user, [EMAIL])

    ana.remove_email(secondary)

    assert document.events.filter(action="cancelled").count() == 1


def test_removal_is_reported_to_the_document_owner(ana, tom, secondary):
    create_pending_document(tom.user, [EMAIL])

    ana.remove_email(secondary)

    assert "tom@example.com" in get_recipients("was cancelled")


def test_removal_keeps_the_documents_that_await_another_address(ana, tom, secondary):
    document = create_pending_document(tom.user, [ana.user])

    ana.remove_email(secondary)

    assert get_document(tom, document).json()["status"] == "pending"


def test_signed_document_stays_with_the_account_after_removal(ana, tom, secondary):
    document = create_completed_document(tom.user, [EMAIL])

    ana.remove_email(secondary)

    assert get_document(ana, document).json()["status"] == "completed"


@pytest.mark.parametrize("create_document", [create_pending_document, create_completed_document])
def test_new_holder_of_an_address_inherits_no_document(ana, tom, secondary, create_document):
    document = create_document(signers=[EMAIL])

    tom.verify(IdentifierFactory(user=tom.user, value=EMAIL, verified_at=None))

    assert get_document(tom, document).status_code == 404


def test_new_account_with_a_secondary_address_cancels_its_pending_documents(tom):
    IdentifierFactory(user=UserFactory(), value=sign_in_requests.EMAIL)
    document = create_pending_document(tom.user, [sign_in_requests.EMAIL])

    post_code(*request_code(), startsNewAccount=True)

    assert get_document(tom, document).json()["status"] == "cancelled"
