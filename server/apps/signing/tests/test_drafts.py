from pathlib import Path
from unittest.mock import Mock
from uuid import uuid4

import pytest

from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.attachments.errors import PdfProcessingError
from apps.attachments.models import Attachment, PdfProblem
from apps.attachments.tests.factories import create_attachment
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.signing.models import AuditEvent, SignatureDocument, SignatureField, SignatureRequest
from apps.signing.services.drafts import DRAFTS_PER_USER
from apps.signing.tests.factories import create_draft, send_draft
from apps.signing.tests.utilities import get_detail, patch_draft


def post_draft(client, attachment, **body):
    return client.post("/documents", {"clientKey": uuid4(), "attachmentId": attachment.id, **body}, format="json")


def post_copy(client, document):
    return client.post(f"/documents/{document.id}/copy", {"clientKey": uuid4()}, format="json")


def create_field(request):
    return request.signature_fields.create(type="signature", page_number=1, x=0.1, y=0.8, width=0.3, height=0.1)


def get_labels(detail):
    return [(signer["order"], signer["party"]["name"] or signer["party"]["email"]) for signer in detail["signers"]]


def test_title_defaults_to_file_name(owner_client, owner):
    response = post_draft(owner_client, create_attachment(owner, file_name="Lease v2.1.PDF"))

    assert response.json()["title"] == "Lease v2.1"


@pytest.mark.parametrize("problem", PdfProblem.values)
def test_unsignable_file_is_refused_with_its_problem(owner_client, owner, problem):
    attachment = create_attachment(owner)
    Attachment.objects.update(pdf_problem=problem)

    error = post_draft(owner_client, attachment).json()

    assert (error["code"], error["params"]) == ("unsignable_file", {"context": problem})


def test_file_of_another_user_is_not_found(owner_client, first_signer):
    assert post_draft(owner_client, create_attachment(first_signer)).status_code == 404


def test_repeated_client_key_returns_first_draft(owner_client, owner):
    attachment, client_key = create_attachment(owner), uuid4()

    first_id, second_id = (post_draft(owner_client, attachment, clientKey=client_key).json()["id"] for _ in range(2))

    assert first_id == second_id


def test_failed_trial_seal_counts_towards_draft_limit(monkeypatch, owner_client, owner):
    attachment = create_attachment(owner)
    DRAFTS_PER_USER.consume(owner.id, amount=DRAFTS_PER_USER.max_count - 1)
    failing_trial = Mock(side_effect=PdfProcessingError("The trial seal timed out."))
    monkeypatch.setattr("apps.signing.services.drafts.determine_seal_mode", failing_trial)

    codes = [post_draft(owner_client, attachment).json()["code"] for _ in range(2)]

    assert codes == ["pdf_processing_failed", "rate_limited"]


def test_direct_chat_proposes_its_other_member(owner_client, owner, first_signer):
    chat = create_direct_chat(owner, first_signer)

    response = post_draft(owner_client, create_attachment(owner), chatId=chat.id)

    assert get_labels(response.json()) == [(1, "Ana Solís")]


def test_draft_keeps_file_after_its_message_is_deleted(owner_client, owner, first_signer):
    attachment = create_attachment(first_signer)
    message = create_message(create_direct_chat(owner, first_signer), first_signer, attachment_id=attachment.id)
    copy_id = post_draft(owner_client, attachment).json()["attachment"]["id"]

    delete_message(user=first_signer, message_id=message.id)

    assert owner_client.get(f"/attachments/{copy_id}/content").status_code == 200


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_signer_cannot_reach_draft(first_client, draft, method):
    assert getattr(first_client, method)(f"/documents/{draft.id}").status_code == 404


def test_owner_edits_title_note_and_deadline(owner_client, draft):
    changes = {"title": "Lease", "note": "Sign by Friday", "deadline": str(draft.created_at.date())}

    assert patch_draft(owner_client, draft, **changes).json().items() >= changes.items()


def test_deadline_in_distant_future_is_refused(owner_client, draft):
    assert list(patch_draft(owner_client, draft, deadline="9999-12-31").json()["fieldErrors"]) == ["deadline"]


def test_orders_are_renumbered_and_equal_ones_stay_equal(owner_client, owner, draft):
    signers = [
        {"email": "b@x.example", "order": 7},
        {"userId": owner.id, "order": 3},
        {"email": "a@x.example", "order": 7},
    ]

    detail = patch_draft(owner_client, draft, signers=signers).json()

    assert get_labels(detail) == [(1, "Maya Okafor"), (2, "b@x.example"), (2, "a@x.example")]


def test_reordered_signer_keeps_fields(owner_client, draft, first_signer, second_signer):
    field = create_field(draft.requests.first())

    patch_draft(
        owner_client, draft, signers=[{"userId": second_signer.id, "order": 1}, {"userId": first_signer.id, "order": 2}]
    )

    assert SignatureField.objects.get(id=field.id).request.order == 2


@pytest.mark.parametrize(("signer_count", "expected_status_code"), [(20, 200), (21, 400)])
def test_draft_has_at_most_twenty_signers(owner_client, draft, signer_count, expected_status_code):
    signers = [{"email": f"signer{index}@example.com", "order": 1} for index in range(signer_count)]

    assert patch_draft(owner_client, draft, signers=signers).status_code == expected_status_code


@pytest.mark.parametrize(
    "signer", [{"order": 1}, {"email": "a@x.example"}, {"email": "a@x.example", "userId": uuid4(), "order": 1}]
)
def test_malformed_signer_is_refused(owner_client, draft, signer):
    assert patch_draft(owner_client, draft, signers=[signer]).json()["code"] == "invalid_input"


def test_addresses_that_differ_in_case_are_duplicates(owner_client, draft):
    signers = [{"email": "lee@example.com", "order": 1}, {"email": " Lee@Example.com", "order": 2}]

    assert patch_draft(owner_client, draft, signers=signers).json()["code"] == "duplicate_signer"


def test_typed_address_of_picked_account_is_duplicate(owner_client, draft, first_signer):
    signers = [{"userId": first_signer.id, "order": 1}, {"email": "ana@example.com", "order": 2}]

    assert patch_draft(owner_client, draft, signers=signers).json()["code"] == "duplicate_signer"


def test_duplicate_check_does_not_reveal_undiscoverable_address(owner_client, draft, first_signer):
    first_signer.identifiers.update(is_discoverable=False)
    signers = [{"userId": first_signer.id, "order": 1}, {"email": "ana@example.com", "order": 2}]

    assert patch_draft(owner_client, draft, signers=signers).status_code == 200


def test_account_that_blocked_owner_cannot_be_picked(owner_client, owner, draft):
    blocker = BlockFactory(blocked_user=owner).blocker

    response = patch_draft(owner_client, draft, signers=[{"userId": blocker.id, "order": 1}])

    assert response.json()["code"] == "user_unavailable"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_sent_document_cannot_be_edited_or_deleted(owner_client, document, method):
    assert getattr(owner_client, method)(f"/documents/{document.id}").json()["code"] == "document_already_sent"


def test_deleted_draft_leaves_nothing(owner_client, owner, settings, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        draft = create_draft(owner)
        create_field(draft.requests.get())
        owner_client.delete(f"/documents/{draft.id}")

    models = [SignatureDocument, SignatureRequest, SignatureField, AuditEvent, Attachment]
    assert [model for model in models if model.objects.exists()] == []
    assert [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()] == []


def test_copy_is_draft_with_same_file_note_and_signers(owner_client, owner, first_signer):
    document = send_draft(create_draft(owner, [first_signer, "lee@example.com"], note="As agreed"))

    copy = post_copy(owner_client, document).json()

    assert (copy["status"], copy["note"], copy["attachment"]["sha256"]) == ("draft", "As agreed", document.sha256)
    assert get_labels(copy) == get_labels(get_detail(owner_client, document))


def test_copy_keeps_each_signers_fields(owner_client, draft):
    create_field(draft.requests.last())

    copy = post_copy(owner_client, send_draft(draft)).json()

    assert [len(signer["signatureFields"]) for signer in copy["signers"]] == [0, 1]


def test_copy_leaves_out_signer_who_has_since_blocked_owner(owner_client, owner, document, first_signer):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    assert get_labels(post_copy(owner_client, document).json()) == [(1, "Tom Becker")]


def test_only_owner_copies_document(first_client, document):
    assert post_copy(first_client, document).status_code == 404


def test_chat_of_other_people_is_not_found(owner_client, owner):
    chat = create_direct_chat(UserFactory(), UserFactory())

    assert post_draft(owner_client, create_attachment(owner), chatId=chat.id).status_code == 404
