"""An account is picked, and an address that it keeps undiscoverable is typed too."""

import pytest

from apps.accounts.tests.factories import IdentifierFactory
from apps.common.tests.utilities import get_recipients
from apps.signing.tests.factories import create_pending_document, sign_request
from apps.signing.tests.sealing.utilities import extract_text, process_seal_job
from apps.signing.tests.utilities import get_detail


@pytest.fixture(autouse=True)
def _hide_primary_address(first_signer):
    first_signer.identifiers.update(is_discoverable=False)


@pytest.mark.parametrize("orders", [[1, 1], [1, 2], [2, 1]])
def test_one_signature_covers_both_requests(owner, first_signer, orders):
    document = create_pending_document(owner, [first_signer, "ana@example.com"], orders=orders)

    assert sign_request(document.requests.first()).status == "completed"


def test_signer_between_both_requests_still_has_to_sign(owner, first_signer, second_signer):
    document = create_pending_document(owner, [first_signer, second_signer, "ana@example.com"])

    sign_request(document.requests.first())

    assert [request.status for request in document.requests.all()] == ["signed", "waiting", "signed"]


def test_signer_is_emailed_once(owner, first_signer):
    create_pending_document(owner, [first_signer, "ana@example.com"], orders=[1, 1])

    assert get_recipients("asks you to sign") == ["ana@example.com"]


def test_signature_page_has_one_signature(owner, first_signer):
    document = create_pending_document(owner, [first_signer, "ana@example.com"])

    sign_request(document.requests.first())

    assert extract_text(process_seal_job(document).sealed_file).count("ana@example.com") == 1


def test_owner_cannot_link_the_requests_before_the_signature(owner_client, owner, first_signer):
    document = create_pending_document(owner, [first_signer, "ana@example.com"])

    parties = [signer["party"] for signer in get_detail(owner_client, document)["signers"]]

    assert [(party["name"], party["email"]) for party in parties] == [("Ana Solís", ""), ("", "ana@example.com")]


def test_signature_does_not_disclose_a_secondary_address(owner_client, owner, first_signer):
    IdentifierFactory(user=first_signer, value="private@example.com", is_discoverable=False)
    document = create_pending_document(owner, [first_signer, "private@example.com"])

    sign_request(document.requests.first())

    assert get_detail(owner_client, document)["signers"][1]["party"]["user"] is None
