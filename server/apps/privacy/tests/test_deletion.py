from unittest.mock import patch

import pytest
from django.core import mail

from apps.accounts.models import User
from apps.common.tests.utilities import create_wrong_code, get_emailed_code, run_concurrently
from apps.market.tests.factories import ListingFactory
from apps.privacy.models import ErasureJob
from apps.privacy.services.deletion import SECOND_ERASURE_DELAY, delete_account
from apps.privacy.tasks import delete_queued_directories, erase_deleted_accounts
from apps.privacy.tests.factories import use_every_feature
from apps.privacy.tests.residue import dump_tables
from apps.privacy.tests.utilities import (
    is_deleted,
    list_stored_files,
    post_deletion,
    request_deletion_code,
    run_deletion,
)
from apps.signing.errors import DocumentNotPendingError
from apps.signing.tests.factories import create_pending_document, sign_request


def test_summary_counts_what_will_happen(api_client, user, peer):
    use_every_feature(user, peer)

    summary = api_client.get("/me/deletion").json()

    assert summary == {
        "listingCount": 1,
        "clientCount": 1,
        "dealCount": 1,
        "taskCount": 1,
        "draftCount": 1,
        "openOrderCount": 2,
        "pendingDocumentCount": 2,
        "directChatCount": 1,
        "groupCount": 1,
        # Two texts, a document's card and an order's card.
        "messageCount": 4,
        "keptDocumentCount": 1,
        "keptOrderCount": 1,
    }


def test_open_work_does_not_block_the_deletion(api_client, user, peer):
    use_every_feature(user, peer)

    response = post_deletion(api_client, request_deletion_code(api_client, user))

    assert response.status_code == 204
    assert is_deleted(user)


def test_wrong_code_deletes_nothing(api_client, user):
    response = post_deletion(api_client, create_wrong_code(request_deletion_code(api_client, user)))

    assert response.json()["code"] == "wrong_code"
    assert not is_deleted(user)


def test_sign_in_code_does_not_authorize_a_deletion(api_client, anonymous_client, user):
    anonymous_client.post("/auth/code", {"email": "zq@xochitl.example"}, format="json")

    post_deletion(api_client, get_emailed_code("zq@xochitl.example"))

    assert not is_deleted(user)


def test_five_wrong_codes_lock_the_deletion(api_client, user):
    code = request_deletion_code(api_client, user)
    for _attempt in range(5):
        post_deletion(api_client, create_wrong_code(code))

    assert post_deletion(api_client, code).json()["code"] == "code_locked"


def test_code_email_follows_the_language_of_the_account(api_client):
    api_client.patch("/me", {"language": "es"}, format="json")

    api_client.post("/me/deletion/code")

    assert mail.outbox[-1].subject == "Tu código para eliminar tu cuenta de Handsel"


def test_deletion_is_confirmed_by_email(user, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        run_deletion(user)

    assert (mail.outbox[-1].to, mail.outbox[-1].subject) == (["zq@xochitl.example"], "Your Handsel account was deleted")


def test_failure_in_the_last_step_changes_no_row_or_file(transactional_db, user, peer):
    use_every_feature(user, peer)
    expected_state = (dump_tables(), list_stored_files())

    with patch.object(ErasureJob.objects, "create", side_effect=RuntimeError), pytest.raises(RuntimeError):
        delete_account(user=user, erases_messages=True)

    assert (dump_tables(), list_stored_files()) == expected_state


def test_concurrent_deletions_delete_once(transactional_db, user):
    run_concurrently(lambda: run_deletion(user), lambda: run_deletion(user))

    assert [email.subject for email in mail.outbox] == ["Your Handsel account was deleted"]


def test_listing_leaves_the_market_before_the_erasure(create_api_client, user, peer):
    ListingFactory(seller=user)

    delete_account(user=user, erases_messages=False)

    assert create_api_client(peer).get("/listings").json()["results"] == []


def test_document_of_a_deleted_owner_cannot_be_signed_before_the_erasure(user, peer):
    document = create_pending_document(user, [peer])

    delete_account(user=user, erases_messages=False)

    with pytest.raises(DocumentNotPendingError):
        sign_request(document.requests.get())


def test_failed_erasure_is_retried(user, time_machine):
    ListingFactory(seller=user)
    with patch("apps.privacy.services.erasure.delete_crm_data", side_effect=RuntimeError):
        run_deletion(user)
    time_machine.shift(60)

    erase_deleted_accounts()

    assert not user.listings.exists()


def test_files_are_deleted_once_the_storage_recovers(user, time_machine):
    ListingFactory(seller=user, photo_count=1)
    with patch("django.core.files.storage.FileSystemStorage.delete", side_effect=OSError):
        run_deletion(user)
    time_machine.shift(60)

    delete_queued_directories()

    assert list_stored_files() == []


def test_second_erasure_removes_what_a_concurrent_request_wrote(user, time_machine):
    run_deletion(user)
    ListingFactory(seller=user)
    User.objects.filter(id=user.id).update(display_name="Zuleika")
    time_machine.shift(SECOND_ERASURE_DELAY)

    erase_deleted_accounts()

    user.refresh_from_db()
    assert (user.display_name, user.listings.count()) == ("", 0)


def test_second_erasure_succeeds_for_an_account_that_used_every_feature(user, peer, time_machine):
    use_every_feature(user, peer)
    run_deletion(user, erases_messages=True)
    time_machine.shift(SECOND_ERASURE_DELAY)

    erase_deleted_accounts()

    assert not ErasureJob.objects.exists()
