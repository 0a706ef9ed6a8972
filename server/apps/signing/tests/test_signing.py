from datetime import timedelta
from hashlib import sha256
from pathlib import Path

import pytest
from django.core import mail
from django.core.files.storage import default_storage

from apps.accounts.tests.factories import IdentifierFactory
from apps.attachments.models import Attachment
from apps.common.tests.utilities import create_wrong_code, get_recipients
from apps.signing.tests.factories import create_pending_document, request_code, sign_request
from apps.signing.tests.utilities import (
    alter_stored_file,
    get_actions,
    get_detail,
    get_status,
    post_decline,
    post_signature,
)


def post_code_request(client, request):
    return client.post(f"/signature-requests/{request.id}/code")


def post_wrong_codes(client, request, code, count):
    return [post_signature(client, request, create_wrong_code(code)) for _ in range(count)]


def test_signer_signs_with_emailed_code(first_client, first_request):
    response = post_signature(first_client, first_request, request_code(first_request))

    assert [signer["status"] for signer in response.json()["signers"]] == ["signed", "waiting"]


def test_last_signature_completes_document(second_client, first_request, second_request):
    sign_request(first_request)

    detail = post_signature(second_client, second_request, request_code(second_request)).json()

    assert detail["status"] == "completed"
    assert detail["completedAt"] is not None


def test_later_signer_gets_no_code(second_client, second_request):
    assert post_code_request(second_client, second_request).json()["code"] == "signer_out_of_turn"


def test_later_signer_cannot_sign(second_client, second_request):
    assert post_signature(second_client, second_request, "123456").json()["code"] == "signer_out_of_turn"


def test_equal_orders_sign_in_any_sequence(owner, first_signer, second_signer):
    document = create_pending_document(owner, [first_signer, second_signer], orders=[1, 1])

    for request in reversed(document.requests.all()):
        sign_request(request)

    assert get_status(document) == "completed"


def test_next_order_waits_for_every_parallel_signer(owner_client, owner, first_signer, second_signer):
    document = create_pending_document(owner, [first_signer, second_signer, owner], orders=[1, 1, 2])

    sign_request(document.requests.first())

    assert post_code_request(owner_client, document.requests.last()).json()["code"] == "signer_out_of_turn"


def test_nobody_signs_for_another_signer(owner_client, first_request):
    assert post_signature(owner_client, first_request, request_code(first_request)).status_code == 404


def test_draft_cannot_be_signed(first_client, draft):
    assert post_code_request(first_client, draft.requests.first()).status_code == 404


def test_repeated_request_signs_once(first_client, document, first_request):
    code = request_code(first_request)

    responses = [post_signature(first_client, first_request, code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_actions(document).count("signed") == 1


def test_signing_requires_known_consent_version(first_client, first_request):
    body = {"code": request_code(first_request), "consentVersion": "0"}

    response = first_client.post(f"/signature-requests/{first_request.id}/sign", body, format="json")

    assert list(response.json()["fieldErrors"]) == ["consentVersion"]


def test_code_email_names_document(first_request):
    request_code(first_request)

    assert "Supply agreement" in mail.outbox[-1].subject


def test_code_goes_to_address_frozen_at_sending(first_client, first_signer, first_request):
    first_signer.identifiers.update(is_primary=False)
    IdentifierFactory(user=first_signer, value="new@example.com", is_primary=True)

    post_code_request(first_client, first_request)

    assert mail.outbox[-1].to == ["ana@example.com"]


def test_code_does_not_sign_another_document(first_client, owner, first_signer, first_request):
    other_request = create_pending_document(owner, [first_signer]).requests.get()

    response = post_signature(first_client, other_request, request_code(first_request))

    assert response.json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(first_client, first_request, time_machine):
    code = request_code(first_request)
    time_machine.shift(timedelta(minutes=10))

    assert post_signature(first_client, first_request, code).json()["code"] == "code_expired"


def test_detail_reports_outstanding_code(first_client, document, first_request):
    request_code(first_request)

    assert get_detail(first_client, document)["turn"]["codeSentAt"] is not None


def test_five_wrong_codes_refuse_correct_code(first_client, first_request):
    code = request_code(first_request)
    post_wrong_codes(first_client, first_request, code, 5)

    assert post_signature(first_client, first_request, code).json()["code"] == "code_locked"


def test_detail_reports_end_of_lockout(first_client, document, first_request):
    responses = post_wrong_codes(first_client, first_request, request_code(first_request), 5)

    locked_until = get_detail(first_client, document)["turn"]["lockedUntil"]

    assert locked_until.replace("Z", "+00:00") == responses[-1].json()["params"]["retryAt"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status_code"), [(59, 429), (61, 200)])
def test_lockout_lasts_one_hour(
    create_api_client, first_client, first_request, time_machine, elapsed_minutes, expected_status_code
):
    post_wrong_codes(first_client, first_request, request_code(first_request), 5)
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    response = post_code_request(create_api_client(first_request.signer), first_request)

    assert response.status_code == expected_status_code


def test_new_code_keeps_count_of_wrong_codes(first_client, first_request, time_machine):
    post_wrong_codes(first_client, first_request, request_code(first_request), 4)
    time_machine.shift(timedelta(seconds=61))

    [response] = post_wrong_codes(first_client, first_request, request_code(first_request), 1)

    assert response.json()["code"] == "code_locked"


def test_lockout_is_recorded_once(first_client, document, first_request):
    post_wrong_codes(first_client, first_request, request_code(first_request), 7)

    assert get_actions(document).count("locked_out") == 1


def test_changed_file_is_refused_and_status_stays(first_client, document, first_request):
    code = request_code(first_request)
    alter_stored_file(document)

    response = post_signature(first_client, first_request, code)

    assert response.json()["code"] == "document_changed"
    assert get_status(document) == "pending"


def test_file_changed_together_with_its_stored_hash_is_refused(first_client, document, first_request):
    code = request_code(first_request)
    Path(default_storage.path(document.attachment.storage_key)).write_bytes(b"replaced")
    Attachment.objects.update(sha256=sha256(b"replaced").hexdigest())

    assert post_signature(first_client, first_request, code).json()["code"] == "document_changed"


def test_changed_file_costs_no_attempt(first_client, document, first_request):
    code = request_code(first_request)
    original_content = alter_stored_file(document)
    post_wrong_codes(first_client, first_request, code, 6)
    Path(default_storage.path(document.attachment.storage_key)).write_bytes(original_content)

    assert post_signature(first_client, first_request, code).status_code == 200


@pytest.mark.parametrize("action", ["view", "code"])
def test_changed_file_is_recorded_and_reported_to_owner_once(first_client, document, first_request, action):
    alter_stored_file(document)

    for _ in range(2):
        first_client.post(f"/signature-requests/{first_request.id}/{action}")

    assert get_actions(document).count("hash_check_failed") == 1
    assert get_recipients("Document changed") == ["maya@example.com"]


def test_changed_file_is_not_downloadable(first_client, document):
    alter_stored_file(document)

    assert first_client.get(f"/attachments/{document.attachment_id}/content").json()["code"] == "document_changed"


def test_one_decline_ends_document(first_client, first_request):
    detail = post_decline(first_client, first_request, "Wrong price").json()

    assert (detail["status"], detail["signers"][0]["declineReason"]) == ("declined", "Wrong price")


@pytest.mark.parametrize("reason", ["", "   ", "x" * 501])
def test_decline_needs_reason_of_1_to_500_characters(first_client, first_request, reason):
    assert list(post_decline(first_client, first_request, reason).json()["fieldErrors"]) == ["reason"]


def test_later_signer_cannot_decline(second_client, second_request):
    assert post_decline(second_client, second_request).json()["code"] == "signer_out_of_turn"


def test_signer_cannot_decline_after_signing(first_client, first_request):
    sign_request(first_request)

    assert post_decline(first_client, first_request).status_code == 409


def test_declined_document_cannot_be_signed(first_client, first_request):
    code = request_code(first_request)
    post_decline(first_client, first_request)

    assert post_signature(first_client, first_request, code).json()["code"] == "document_not_pending"
