"""What deleting an account does to each kind of record."""

import pytest
from django.core.files.storage import default_storage

from apps.accounts.models import Block, Identifier, VerificationChallenge
from apps.accounts.tests.factories import BlockFactory, IdentifierFactory, UserFactory
from apps.attachments.avatars import set_avatar
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.common.errors import ApiError
from apps.common.models import OutgoingEmail
from apps.crm.models import Client, Deal, Task
from apps.crm.tests.factories import ClientFactory, DealFactory, TaskFactory
from apps.market.models import Listing
from apps.market.tests.factories import ListingFactory
from apps.moderation.tests.factories import file_report
from apps.orders.tests.factories import OrderFactory
from apps.privacy.models import DataExport
from apps.privacy.tasks import build_exports
from apps.privacy.tests.factories import use_every_feature
from apps.privacy.tests.utilities import list_stored_files, run_deletion, sign_in
from apps.signing.models import SignatureDocument
from apps.signing.tests.factories import create_draft, create_pending_document, sign_request
from apps.signing.tests.sealing.utilities import create_sealed_document, has_valid_seal, read_content


@pytest.fixture
def chat(user, peer):
    return create_direct_chat(user, peer)


def get_messages(client, chat):
    return client.get(f"/chats/{chat.id}/messages").json()["results"]


def describe_deleted_user(user):
    return {"id": str(user.id), "displayName": "", "company": "", "avatarUrl": None, "isDeleted": True}


def test_message_stays_with_a_deleted_sender(peer_client, chat, user):
    create_message(chat, user, "Invoice 42")

    run_deletion(user)

    [message] = get_messages(peer_client, chat)
    assert (message["text"], message["sender"]) == ("Invoice 42", describe_deleted_user(user))


def test_quote_has_a_deleted_sender(peer_client, chat, user, peer):
    create_message(chat, peer, reply_to_id=create_message(chat, user).id)

    run_deletion(user)

    assert get_messages(peer_client, chat)[-1]["replyTo"]["sender"] == describe_deleted_user(user)


def test_search_result_has_a_deleted_sender(peer_client, chat, user):
    create_message(chat, user, "Invoice 42")

    run_deletion(user)

    [result] = peer_client.get("/search/messages", {"query": "invoice"}).json()["results"]
    assert result["sender"] == describe_deleted_user(user)


def test_option_erases_the_text_and_files_of_messages(peer_client, chat, user):
    create_message(chat, user, "Invoice 42", attachment_id=create_attachment(user).id)

    run_deletion(user, erases_messages=True)

    [message] = get_messages(peer_client, chat)
    assert (message["text"], message["attachment"], message["deleted"]) == ("", None, True)
    assert list_stored_files() == []


def test_file_of_a_kept_message_stays_readable(peer_client, chat, user):
    attachment = create_attachment(user)
    create_message(chat, user, attachment_id=attachment.id)

    run_deletion(user)

    assert peer_client.get(f"/attachments/{attachment.id}/content").status_code == 200


def test_listings_crm_records_and_drafts_are_removed_with_their_files(transactional_db, user):
    ListingFactory(seller=user, photo_count=2)
    TaskFactory(owner=user, deal=DealFactory(owner=user))
    create_draft(user)

    run_deletion(user)

    assert [model for model in (Listing, Client, Deal, Task, SignatureDocument) if model.objects.exists()] == []
    assert list_stored_files() == []


def test_profile_is_erased_with_its_photo(user):
    set_avatar(user=user, attachment_id=create_photo(user).id)

    run_deletion(user)

    user.refresh_from_db()
    assert (user.display_name, user.company, user.avatar_attachment_id) == ("", "", None)
    assert list_stored_files() == []


def test_identifiers_and_codes_are_erased(api_client, anonymous_client, user):
    api_client.post(f"/identifiers/{IdentifierFactory(user=user, verified_at=None).id}/code")
    api_client.post("/me/deletion/code")
    anonymous_client.post("/auth/code", {"email": "zq@xochitl.example"}, format="json")
    sign_request_id = create_pending_document(signers=[user]).requests.get().id
    api_client.post(f"/signature-requests/{sign_request_id}/code")
    assert VerificationChallenge.objects.count() == 4

    run_deletion(user)

    assert not Identifier.objects.filter(user=user).exists()
    assert not VerificationChallenge.objects.exists()


def test_export_is_erased_with_its_file(api_client, user):
    api_client.post("/me/export")
    build_exports()

    run_deletion(user)

    assert not DataExport.objects.exists()
    assert list_stored_files() == []


def test_every_session_ends(create_api_client, user):
    clients = [create_api_client(user), create_api_client(user)]

    run_deletion(user)

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_address_registers_again_and_inherits_nothing(anonymous_client, user, peer):
    use_every_feature(user, peer)
    create_pending_document(peer, ["zq@xochitl.example"])
    run_deletion(user)

    new_user_id = sign_in(anonymous_client, "zq@xochitl.example")

    assert new_user_id != str(user.id)
    assert set(anonymous_client.get("/me/deletion").json().values()) == {0}


def test_direct_chat_becomes_read_only(chat, user, peer):
    run_deletion(user)

    with pytest.raises(ApiError, match="cannot reach"):
        create_message(chat, peer)


def test_user_leaves_each_group(user, peer):
    groups = [create_group_chat(user, peer), create_group_chat(peer, user)]

    run_deletion(user)

    assert [[member.user for member in group.members.all()] for group in groups] == [[peer], [peer]]


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("pending", "cancelled"), ("accepted", "cancelled"), ("fulfilled", "fulfilled"), ("received", "received")],
)
@pytest.mark.parametrize("is_seller", [True, False])
def test_only_open_orders_are_cancelled(peer_client, user, peer, is_seller, status, expected_status):
    seller, buyer = (user, peer) if is_seller else (peer, user)
    order = OrderFactory(buyer=buyer, listing__seller=seller, status=status)

    run_deletion(user)

    assert peer_client.get(f"/orders/{order.id}").json()["status"] == expected_status


def test_other_party_is_notified_of_a_cancelled_order(user, peer):
    order = OrderFactory(buyer=peer, listing__seller=user)

    run_deletion(user)

    assert str(order.number) in OutgoingEmail.objects.get(recipient="tom@example.com").subject


def test_order_keeps_its_cover(user, peer):
    order = OrderFactory(buyer=peer, listing__seller=user, listing__photo_count=1, status="received")

    run_deletion(user)

    assert default_storage.exists(order.cover.storage_key)


@pytest.mark.parametrize("is_owner", [True, False])
def test_pending_document_is_cancelled_with_the_reason(user, peer, is_owner):
    document = create_pending_document(user, [peer]) if is_owner else create_pending_document(peer, [user])

    run_deletion(user)

    document.refresh_from_db()
    assert document.status == "cancelled"
    assert document.events.get(action="cancelled").reason == "account_deleted"


def test_pending_document_that_the_user_has_signed_can_complete(user, peer):
    document = create_pending_document(UserFactory(), [user, peer])
    sign_request(document.requests.first())

    run_deletion(user)

    assert sign_request(document.requests.last()).status == "completed"


def test_signed_document_keeps_the_name_and_address_at_signing(peer_client, user, peer):
    document = create_sealed_document(owner=peer, signers=[user])

    run_deletion(user)

    events = peer_client.get(f"/documents/{document.id}").json()["events"]
    actor = next(event["actor"] for event in events if event["action"] == "signed")
    assert (actor["name"], actor["email"]) == ("Zuleika Quintanar", "zq@xochitl.example")


def test_certificate_still_verifies(anonymous_client, user, peer):
    certificate = create_sealed_document(owner=user, signers=[user, peer]).certificate_file

    run_deletion(user)

    response = anonymous_client.post("/verify/lookup", {"sha256": certificate.sha256}, format="json")
    assert response.json()["match"]["status"] == "completed"
    assert has_valid_seal(read_content(certificate))


def test_client_of_another_user_is_kept_and_unlinked(user, peer):
    client = ClientFactory(owner=peer, linked_user=user, name="Zuleika")

    run_deletion(user)

    client.refresh_from_db()
    assert (client.name, client.linked_user) == ("Zuleika", None)


def test_open_report_keeps_its_copy(user):
    report = file_report("listing", ListingFactory(seller=user, photo_count=1))

    run_deletion(user)

    report.refresh_from_db()
    assert dict(report.snapshot)["Name"] == "Zuleika Quintanar"
    assert default_storage.exists(report.files.get().attachment.storage_key)


def test_blocks_are_removed_in_both_directions(user):
    BlockFactory(blocker=user)
    BlockFactory(blocked_user=user)

    run_deletion(user)

    assert not Block.objects.exists()
