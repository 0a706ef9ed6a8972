from collections import Counter
from functools import partial
from uuid import uuid4

import pytest
from django.db import connection

from apps.attachments.tests.factories import create_attachment
from apps.common.tests.utilities import create_wrong_code, get_recipients, run_concurrently, run_during_transaction
from apps.signing.audit import find_broken_event
from apps.signing.models import SealMode, SignatureDocument
from apps.signing.services.accounts import close_account_documents
from apps.signing.tests.factories import create_draft, create_pending_document, request_code, send_draft
from apps.signing.tests.utilities import get_actions, get_status, post_decline, post_signature

pytestmark = pytest.mark.usefixtures("transactional_db")

OUTCOMES = [
    ("completed", "signed", ["signed", "completed"]),
    ("declined", "declined", ["declined"]),
    ("cancelled", "waiting", ["cancelled"]),
]


@pytest.fixture(autouse=True)
def _leave_outbox_unprocessed(monkeypatch):
    """An eager task would take a second connection while the test's threads hold the whole pool."""
    monkeypatch.setattr("celery.Task.apply_async", lambda *args, **kwargs: None)


@pytest.mark.parametrize("repetition", range(3))
def test_simultaneous_sign_decline_and_cancel_end_in_one_state(create_api_client, owner, first_signer, repetition):
    document = create_pending_document(owner, [first_signer])
    request = document.requests.get()

    responses = run_concurrently(
        partial(post_signature, create_api_client(first_signer), request, request_code(request)),
        partial(post_decline, create_api_client(first_signer), request),
        partial(create_api_client(owner).post, f"/documents/{document.id}/cancel"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert (get_status(document), document.requests.get().status, get_actions(document)[2:]) in OUTCOMES


def test_simultaneous_repeats_sign_once(create_api_client, first_signer, document, first_request):
    code = request_code(first_request)

    responses = run_concurrently(
        *(partial(post_signature, create_api_client(first_signer), first_request, code) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert get_actions(document).count("signed") == 1


def test_simultaneous_last_signatures_complete_once(create_api_client, owner, first_signer, second_signer):
    document = create_pending_document(owner, [first_signer, second_signer], orders=[1, 1])

    run_concurrently(
        *(
            partial(post_signature, create_api_client(request.signer), request, request_code(request))
            for request in document.requests.all()
        )
    )

    assert get_actions(document)[2:] == ["signed", "signed", "completed"]
    assert find_broken_event(document.events.all()) is None


def test_fifty_parallel_guesses_get_five_attempts(create_api_client, first_signer, document, first_request):
    wrong_code = create_wrong_code(request_code(first_request))

    responses = run_concurrently(
        *(partial(post_signature, create_api_client(first_signer), first_request, wrong_code) for _ in range(50))
    )

    # The fifth attempt starts the lockout.
    assert Counter(response.json()["code"] for response in responses) == {"wrong_code": 4, "code_locked": 46}
    assert get_actions(document).count("locked_out") == 1


def test_simultaneous_views_are_recorded_once(create_api_client, first_signer, document, first_request):
    path = f"/signature-requests/{first_request.id}/view"

    run_concurrently(*(partial(create_api_client(first_signer).post, path) for _ in range(4)))

    assert get_actions(document).count("viewed") == 1


def test_simultaneous_sends_invite_once(create_api_client, owner, draft):
    run_concurrently(*(partial(create_api_client(owner).post, f"/documents/{draft.id}/send") for _ in range(4)))

    assert get_recipients("asks you to sign") == ["ana@example.com"]


def test_simultaneous_creations_make_one_draft(create_api_client, owner):
    body = {"clientKey": uuid4(), "attachmentId": create_attachment(owner).id}

    responses = run_concurrently(
        *(partial(create_api_client(owner).post, "/documents", body, format="json") for _ in range(3))
    )

    assert {response.json()["id"] for response in responses} == {str(SignatureDocument.objects.get().id)}


def test_trial_seal_runs_outside_transaction(monkeypatch, owner):
    transaction_states = []

    def record_transaction_state(attachment):
        transaction_states.append(connection.in_atomic_block)
        return SealMode.STAMP

    monkeypatch.setattr("apps.signing.services.drafts.determine_seal_mode", record_transaction_state)

    create_draft(owner)

    assert transaction_states == [False]


def test_document_sent_during_signers_account_deletion_is_cancelled(first_signer, draft):
    run_during_transaction(
        transaction_body=lambda: send_draft(draft), function=lambda: close_account_documents(user=first_signer)
    )

    assert get_status(draft) == "cancelled"
