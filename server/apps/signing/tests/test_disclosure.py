import pytest

from apps.common.models import OutgoingEmail
from apps.signing.tests.factories import create_pending_document, decline_request, sign_request
from apps.signing.tests.utilities import get_detail, list_titles


def view_document(client, document):
    client.post(f"/signature-requests/{document.requests.first().id}/view", REMOTE_ADDR="198.51.100.9")


@pytest.fixture
def typed_document(owner, first_signer):
    """A document for the typed address of `first_signer`."""
    return create_pending_document(owner, ["ana@example.com"])


def test_picked_account_keeps_address_hidden_before_signing(owner_client, first_client, document):
    view_document(first_client, document)

    assert "ana@example.com" not in owner_client.get(f"/documents/{document.id}").text


@pytest.mark.parametrize("query", [{"search": "ana@example.com"}, {"partyEmail": "ana@example.com"}])
def test_list_does_not_match_hidden_address(owner_client, document, query):
    assert list_titles(owner_client, **query) == []


def test_typed_address_shows_no_account_before_signing(owner_client, typed_document):
    party = get_detail(owner_client, typed_document)["signers"][0]["party"]

    assert party == {"name": "", "email": "ana@example.com", "user": None}


def test_list_does_not_match_account_behind_typed_address(owner_client, first_signer, typed_document):
    assert list_titles(owner_client, search="Solís") == []
    assert list_titles(owner_client, partyUserId=first_signer.id) == []


def test_view_shows_others_only_its_time(owner_client, first_client, typed_document):
    view_document(first_client, typed_document)

    event = get_detail(owner_client, typed_document)["events"][-1]

    assert event["action"] == "viewed"
    assert {key: value for key, value in event["actor"].items() if value} == {"email": "ana@example.com"}


def test_signer_sees_own_evidence(first_client, typed_document):
    view_document(first_client, typed_document)

    assert get_detail(first_client, typed_document)["events"][-1]["actor"]["ipAddress"] == "198.51.100.9"


@pytest.mark.parametrize("respond", [sign_request, decline_request])
def test_response_discloses_earlier_evidence(owner_client, first_client, typed_document, respond):
    view_document(first_client, typed_document)

    respond(typed_document.requests.get())

    actor = get_detail(owner_client, typed_document)["events"][2]["actor"]
    assert (actor["name"], actor["ipAddress"]) == ("Ana Solís", "198.51.100.9")


def test_address_gets_same_email_with_or_without_account(owner, first_signer):
    create_pending_document(owner, ["ana@example.com", "lee@example.com"], orders=[1, 1])

    bodies = {email.body.replace(email.recipient, "") for email in OutgoingEmail.objects.all()}

    assert (OutgoingEmail.objects.count(), len(bodies)) == (2, 1)
