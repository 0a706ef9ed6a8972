from datetime import UTC, date, datetime, timedelta

import pytest

from apps.accounts.models import User
from apps.accounts.selectors import get_primary_email
from apps.accounts.tests.factories import BlockFactory
from apps.common.models import OutgoingEmail
from apps.common.tests.utilities import get_recipients
from apps.signing.services.sending import INVITATIONS_PER_USER
from apps.signing.tasks import expire_documents
from apps.signing.tests.factories import create_draft, create_pending_document, request_code, sign_request
from apps.signing.tests.utilities import alter_stored_file, get_actions, get_status, post_decline, post_signature

ALL_PARTIES = ["ana@example.com", "maya@example.com", "tom@example.com"]
# The end of 15 March 2030 in Tokyo.
DEADLINE_END = datetime(2030, 3, 15, 15, tzinfo=UTC)


def post_action(client, document, action):
    return client.post(f"/documents/{document.id}/{action}")


@pytest.fixture
def expiring_document(owner, first_signer, second_signer, time_machine):
    """A pending document, five minutes before its deadline."""
    time_machine.move_to(DEADLINE_END - timedelta(minutes=5))
    owner.time_zone = "Asia/Tokyo"
    owner.save()
    return create_pending_document(owner, [first_signer, second_signer], deadline=date(2030, 3, 15))


def test_sending_freezes_hash(owner_client, draft):
    detail = post_action(owner_client, draft, "send").json()

    assert (detail["status"], detail["sha256"]) == ("pending", draft.attachment.sha256)


def test_repeated_request_sends_once(owner_client, document):
    post_action(owner_client, document, "send")

    assert get_actions(document) == ["created", "sent"]


def test_draft_without_signers_is_not_sent(owner_client, owner):
    assert post_action(owner_client, create_draft(owner, []), "send").json()["code"] == "no_signers"


def test_changed_file_is_not_sent(owner_client, draft):
    alter_stored_file(draft)

    assert post_action(owner_client, draft, "send").json()["code"] == "document_changed"


def test_draft_is_not_sent_to_account_that_has_since_blocked_owner(owner_client, owner, first_signer, draft):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    assert post_action(owner_client, draft, "send").json()["code"] == "user_unavailable"


def test_invitations_have_daily_limit(owner_client, owner, draft):
    INVITATIONS_PER_USER.consume(owner.id, amount=INVITATIONS_PER_USER.max_count - 1)

    assert post_action(owner_client, draft, "send").json()["code"] == "rate_limited"
    assert get_status(draft) == "draft"


def test_owner_who_signs_first_is_notified_that_it_is_their_turn(owner_client, owner):
    post_action(owner_client, create_draft(owner, [owner]), "send")

    assert get_recipients("It’s your turn to sign") == [get_primary_email(owner)]


def test_only_first_signer_is_emailed_at_sending(document):
    assert get_recipients("asks you to sign") == ["ana@example.com"]


def test_next_signer_is_emailed_on_their_turn(first_request):
    sign_request(first_request)

    assert get_recipients("asks you to sign") == ["ana@example.com", "tom@example.com"]


def test_parallel_signer_is_emailed_once(owner, first_signer, second_signer):
    document = create_pending_document(owner, [first_signer, second_signer], orders=[1, 1])

    sign_request(document.requests.first())

    assert get_recipients("asks you to sign") == ["ana@example.com", "tom@example.com"]


def test_request_email_has_sender_title_note_and_link(owner):
    document = create_pending_document(owner, ["lee@example.com"], note="O'Brien & <Co>")

    email = OutgoingEmail.objects.get()

    assert email.subject == "Maya Okafor asks you to sign “Supply agreement”"
    assert "O'Brien & <Co>" in email.body
    assert f"/app/documents/{document.id}" in email.body


def test_email_uses_signers_language(owner, first_signer):
    first_signer.language = "es"
    first_signer.save()

    create_pending_document(owner, [first_signer])

    assert get_recipients("te pide que firmes") == ["ana@example.com"]


def test_all_parties_are_emailed_about_decline(first_client, first_request):
    post_decline(first_client, first_request)

    assert get_recipients("declined to sign") == ALL_PARTIES


def test_all_parties_are_emailed_about_cancellation(owner_client, document):
    post_action(owner_client, document, "cancel")

    assert get_recipients("was cancelled") == ALL_PARTIES


def test_owner_who_is_signer_gets_one_email(owner_client, owner):
    post_action(owner_client, create_pending_document(owner, [owner]), "cancel")

    assert get_recipients("was cancelled") == ["maya@example.com"]


def test_signer_cannot_cancel(first_client, document):
    assert post_action(first_client, document, "cancel").status_code == 404


def test_draft_cannot_be_cancelled(owner_client, draft):
    assert post_action(owner_client, draft, "cancel").json()["code"] == "document_not_pending"


def test_completed_document_cannot_be_cancelled(owner_client, document, first_request, second_request):
    sign_request(first_request)
    sign_request(second_request)

    assert post_action(owner_client, document, "cancel").json()["code"] == "document_not_pending"


def test_reminder_goes_to_current_signers(owner_client, document):
    post_action(owner_client, document, "remind")

    assert get_recipients("Reminder") == ["ana@example.com"]


@pytest.mark.parametrize(("elapsed_hours", "expected_status_code"), [(23, 429), (25, 200)])
def test_owner_reminds_once_a_day(
    create_api_client, owner, document, time_machine, elapsed_hours, expected_status_code
):
    post_action(create_api_client(owner), document, "remind")
    time_machine.shift(timedelta(hours=elapsed_hours))

    assert post_action(create_api_client(owner), document, "remind").status_code == expected_status_code


def test_reminder_skips_signer_who_blocked_owner(owner_client, owner, first_signer, document):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    post_action(owner_client, document, "remind")

    assert get_recipients("Reminder") == []


def test_past_deadline_is_refused_at_sending(owner_client, owner):
    draft = create_draft(owner, deadline=date(2020, 1, 1))

    assert post_action(owner_client, draft, "send").json()["code"] == "deadline_passed"


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "15 March 2030, 14:59 (Europe/London time)"), ("es", "15 de marzo de 2030 a las 14:59")],
)
def test_email_states_frozen_deadline_after_owner_changes_time_zone(
    create_api_client, owner, expiring_document, language, expected_text
):
    User.objects.update(time_zone="Europe/London", language=language)

    post_action(create_api_client(owner), expiring_document, "remind")

    assert OutgoingEmail.objects.filter(body__contains=expected_text).exists()


def test_document_stays_open_until_day_ends_for_owner(expiring_document):
    expire_documents()

    assert get_status(expiring_document) == "pending"


def test_nobody_signs_after_deadline_even_before_expiry_task(create_api_client, expiring_document, time_machine):
    request = expiring_document.requests.first()
    code = request_code(request)
    time_machine.move_to(DEADLINE_END)

    assert post_signature(create_api_client(request.signer), request, code).json()["code"] == "deadline_passed"


def test_overdue_document_is_cancelled_with_expiry_event(expiring_document, time_machine):
    time_machine.move_to(DEADLINE_END)

    expire_documents()

    assert (get_status(expiring_document), get_actions(expiring_document)[-1]) == ("cancelled", "expired")


def test_all_parties_are_emailed_about_expiry(expiring_document, time_machine):
    time_machine.move_to(DEADLINE_END)

    expire_documents()

    assert get_recipients("was cancelled") == ALL_PARTIES
