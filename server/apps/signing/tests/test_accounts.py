import pytest
from django.utils import timezone

from apps.accounts.models import Identifier, User
from apps.accounts.services.sign_in import create_account
from apps.accounts.signals import identifier_removed, identifier_verified, profile_updated
from apps.accounts.tests.factories import BlockFactory, IdentifierFactory, UserFactory
from apps.common.tests.utilities import get_recipients
from apps.signing.models import SignatureDocument
from apps.signing.services.accounts import close_account_documents
from apps.signing.services.invitations import DECLINED_CLAIM_PERIOD
from apps.signing.tasks import reconcile_invitations
from apps.signing.tests.factories import create_draft, create_pending_document, decline_request, sign_request
from apps.signing.tests.utilities import get_detail, get_status, list_titles

INVITED_ADDRESS = "lee@example.com"


def verify_address(user):
    identifier = IdentifierFactory(user=user, value=INVITED_ADDRESS)
    identifier_verified.send(sender=Identifier, identifier=identifier)
    return identifier


def remove_address(identifier):
    identifier_removed.send(sender=Identifier, identifier=identifier)
    identifier.delete()


def delete_account(user):
    user.deleted_at, user.display_name = timezone.now(), ""
    user.save()
    close_account_documents(user=user)


@pytest.fixture
def invitation(owner):
    return create_pending_document(owner, [INVITED_ADDRESS])


def test_new_account_finds_its_invitation(create_api_client, invitation):
    user = create_account(email=INVITED_ADDRESS, language="en", time_zone="UTC")

    assert list_titles(create_api_client(user), filter="to_sign") == ["Supply agreement"]


def test_new_account_opens_document_that_another_signer_declined(create_api_client, owner, first_signer):
    document = create_pending_document(owner, [first_signer, INVITED_ADDRESS])
    decline_request(document.requests.first())

    user = create_account(email=INVITED_ADDRESS, language="en", time_zone="UTC")

    assert list_titles(create_api_client(user), filter="declined") == ["Supply agreement"]


def test_declined_document_is_not_claimed_after_the_claim_period(create_api_client, owner, first_signer, time_machine):
    document = create_pending_document(owner, [first_signer, INVITED_ADDRESS])
    decline_request(document.requests.first())
    time_machine.shift(DECLINED_CLAIM_PERIOD)

    user = create_account(email=INVITED_ADDRESS, language="en", time_zone="UTC")

    assert list_titles(create_api_client(user), filter="declined") == []


def test_confirmed_secondary_address_brings_its_invitation(first_client, first_signer, invitation):
    verify_address(first_signer)

    assert get_detail(first_client, invitation)["turn"]["email"] == INVITED_ADDRESS


def test_claiming_invitation_changes_nothing_that_owner_sees(owner_client, first_signer, invitation):
    detail_before = get_detail(owner_client, invitation)

    verify_address(first_signer)

    assert get_detail(owner_client, invitation) == detail_before


def test_unconfirmed_address_gets_no_access(first_client, owner, first_signer):
    IdentifierFactory(user=first_signer, value=INVITED_ADDRESS, verified_at=None)

    create_pending_document(owner, [INVITED_ADDRESS])

    assert list_titles(first_client) == []


def test_task_claims_invitation_that_signal_missed(first_client, first_signer, invitation):
    IdentifierFactory(user=first_signer, value=INVITED_ADDRESS)

    reconcile_invitations()

    assert list_titles(first_client) == ["Supply agreement"]


def test_typed_address_of_blocker_gets_no_email_and_no_access(first_client, owner, first_signer):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    create_pending_document(owner, ["ana@example.com"])

    assert (get_recipients("asks you to sign"), list_titles(first_client)) == ([], [])


def test_invitation_does_not_join_account_that_blocked_owner(first_client, owner, first_signer, invitation):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    verify_address(first_signer)

    assert list_titles(first_client) == []


def test_pending_document_can_be_signed_after_block(owner, first_signer, first_request):
    BlockFactory(blocker=first_signer, blocked_user=owner)

    assert sign_request(first_request).current_order == 2


def test_removed_address_cancels_document_with_reason(first_signer, invitation):
    remove_address(verify_address(first_signer))

    assert (get_status(invitation), invitation.events.last().reason) == ("cancelled", "address_removed")


def test_owner_is_notified_of_removed_address(first_signer, invitation):
    remove_address(verify_address(first_signer))

    assert "maya@example.com" in get_recipients("was cancelled")


def test_removed_address_leaves_document_that_it_signed(owner, first_signer, second_signer):
    identifier = verify_address(first_signer)
    document = create_pending_document(owner, [INVITED_ADDRESS, second_signer])
    sign_request(document.requests.first())

    remove_address(identifier)

    assert get_status(document) == "pending"


def test_notice_goes_to_primary_address_once_the_signing_address_is_removed(owner, first_signer, second_signer):
    identifier = verify_address(first_signer)
    document = create_pending_document(owner, [INVITED_ADDRESS, second_signer])
    sign_request(document.requests.first())
    remove_address(identifier)

    decline_request(document.requests.last())

    assert get_recipients("declined to sign") == ["ana@example.com", "maya@example.com", "tom@example.com"]


def test_search_follows_new_name_of_waiting_signer(owner_client, first_signer, document):
    User.objects.filter(id=first_signer.id).update(display_name="Ana Ferri")

    profile_updated.send(sender=User, user=first_signer)

    assert list_titles(owner_client, search="ferri") == ["Supply agreement"]


def test_account_deletion_removes_drafts(owner, draft):
    delete_account(owner)

    assert not SignatureDocument.objects.exists()


@pytest.mark.parametrize("party", ["owner", "first_signer", "second_signer"])
def test_account_deletion_cancels_pending_document_with_reason(request, document, party):
    delete_account(request.getfixturevalue(party))

    assert (get_status(document), document.events.last().reason) == ("cancelled", "account_deleted")


def test_account_deletion_keeps_signature_and_pending_document(owner_client, first_signer, document, first_request):
    sign_request(first_request)

    delete_account(first_signer)

    detail = get_detail(owner_client, document)
    assert (detail["status"], detail["signers"][0]["party"]["name"]) == ("pending", "Ana Solís")


def test_account_deletion_erases_name_and_address_of_waiting_signer(first_signer, document):
    delete_account(first_signer)

    document.refresh_from_db()
    assert (document.requests.first().email, "solis" in document.search_text) == ("", False)


def test_account_deletion_removes_signer_from_drafts_of_others(first_signer):
    draft = create_draft(UserFactory(), [first_signer])

    delete_account(first_signer)

    assert not draft.requests.exists()
