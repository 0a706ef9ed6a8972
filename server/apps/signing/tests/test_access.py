import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.factories import UserFactory
from apps.chats.services.message_changes import delete_message
from apps.chats.tests.factories import create_direct_chat
from apps.signing.tests.factories import create_draft, create_pending_document, decline_request, sign_request
from apps.signing.tests.utilities import get_detail, list_titles


def post_cancellation(owner_client, document):
    owner_client.post(f"/documents/{document.id}/cancel")


def get_file_status_code(client, document):
    return client.get(f"/attachments/{document.attachment_id}/content").status_code


def count_list_queries(client):
    with CaptureQueriesContext(connection) as queries:
        client.get("/documents")
    return len(queries)


@pytest.fixture
def chat_document(owner, first_signer, second_signer):
    """A document in the chat with `second_signer`, who is not a party."""
    return create_pending_document(owner, [first_signer], chat=create_direct_chat(owner, second_signer))


@pytest.mark.parametrize(
    "path", ["/documents/{0.id}", "/documents/{0.id}/card", "/attachments/{0.attachment_id}/content"]
)
def test_unrelated_user_gets_not_found(create_api_client, document, path):
    assert create_api_client(UserFactory()).get(path.format(document)).status_code == 404


def test_later_signer_can_read_file(second_client, document):
    assert get_file_status_code(second_client, document) == 200


def test_cancelling_ends_access_for_signer_who_has_not_signed(owner_client, first_client, document):
    post_cancellation(owner_client, document)

    assert get_detail(first_client, document)["code"] == "not_found"
    assert get_file_status_code(first_client, document) == 404


def test_signer_who_signed_keeps_access_after_cancelling(owner_client, first_client, document, first_request):
    sign_request(first_request)

    post_cancellation(owner_client, document)

    assert get_detail(first_client, document)["status"] == "cancelled"


def test_sending_posts_reference_in_chat(chat_document):
    assert chat_document.message.reference == {
        "type": "document",
        "id": str(chat_document.id),
        "title": "Supply agreement",
    }


def test_chat_member_sees_status_and_file(second_client, chat_document):
    assert second_client.get(f"/documents/{chat_document.id}/card").json()["status"] == "pending"
    assert get_file_status_code(second_client, chat_document) == 200


def test_chat_member_sees_no_signers_and_no_audit_trail(second_client, chat_document):
    assert second_client.get(f"/documents/{chat_document.id}/card").json()["document"] is None
    assert get_detail(second_client, chat_document)["code"] == "not_found"


def test_chat_member_cannot_see_draft(second_client, owner, first_signer, second_signer):
    draft = create_draft(owner, [first_signer], chat=create_direct_chat(owner, second_signer))

    assert get_file_status_code(second_client, draft) == 404


def test_chat_member_loses_file_when_reference_is_deleted(second_client, owner, chat_document):
    delete_message(user=owner, message_id=chat_document.message_id)

    assert get_file_status_code(second_client, chat_document) == 404


def test_chat_member_loses_file_when_document_is_cancelled(owner_client, second_client, chat_document):
    post_cancellation(owner_client, chat_document)

    assert get_file_status_code(second_client, chat_document) == 404


def test_signer_outside_chat_gets_no_chat_id(first_client, chat_document):
    assert get_detail(first_client, chat_document)["chatId"] is None


def test_each_filter_lists_its_documents(owner_client, owner, first_signer):
    create_draft(owner, title="draft")
    create_pending_document(first_signer, [owner], title="to_sign")
    create_pending_document(owner, [first_signer, owner], title="waiting")
    sign_request(create_pending_document(owner, title="completed").requests.get())
    decline_request(create_pending_document(owner, title="declined").requests.get())
    post_cancellation(owner_client, create_pending_document(owner, title="cancelled"))
    filters = ["draft", "to_sign", "waiting", "completed", "declined", "cancelled"]

    assert [list_titles(owner_client, filter=name) for name in filters] == [[name] for name in filters]


def test_count_includes_only_documents_on_users_turn(first_client, second_client, document):
    counts = [client.get("/documents/counts").json()["toSignCount"] for client in (first_client, second_client)]

    assert counts == [1, 0]


@pytest.mark.parametrize(("search", "expected_count"), [("SUPPLY", 1), ("solis", 1), ("maya agree", 1), ("%", 0)])
def test_search_matches_title_and_people(second_client, document, search, expected_count):
    assert len(list_titles(second_client, search=search)) == expected_count


def test_list_filters_by_other_party(owner_client, owner, first_signer, second_signer):
    create_pending_document(owner, [first_signer], title="Sent")
    create_pending_document(first_signer, [owner], title="Received")
    create_pending_document(owner, [second_signer], title="Unrelated")

    assert list_titles(owner_client, partyUserId=first_signer.id) == ["Received", "Sent"]


def test_list_filters_by_chat(owner_client, owner, chat_document):
    create_pending_document(owner, title="Unrelated")

    assert list_titles(owner_client, chatId=chat_document.chat_id) == ["Supply agreement"]


def test_list_filters_by_ids(owner_client, owner, document):
    create_draft(owner, title="Unrelated")

    assert list_titles(owner_client, ids=[document.id]) == ["Supply agreement"]


def test_list_has_constant_query_count(owner_client, owner, document):
    initial_count = count_list_queries(owner_client)
    create_pending_document(owner, [UserFactory(), "lee@example.com"])
    create_pending_document(UserFactory(), [owner])

    assert count_list_queries(owner_client) == initial_count
