from apps.accounts.tests.factories import UserFactory
from apps.chats.tests.factories import create_direct_chat
from apps.crm.selectors.related import MAX_RELATED_COUNT
from apps.crm.tests.factories import ClientFactory, DealFactory
from apps.signing.tests.factories import create_draft, create_pending_document


def get_related_ids(api_client, path):
    body = api_client.get(path).json()
    return [record["id"] for record in body["chats"] + body["documents"]]


def test_deal_lists_attached_chat_and_document(api_client, owner):
    deal, chat, document = DealFactory(owner=owner), create_direct_chat(owner), create_draft(owner)

    api_client.put(f"/deals/{deal.id}/chats/{chat.id}")
    api_client.put(f"/deals/{deal.id}/documents/{document.id}")

    assert get_related_ids(api_client, f"/deals/{deal.id}/attachments") == [str(chat.id), str(document.id)]


def test_detaching_keeps_document(api_client, owner):
    deal, document = DealFactory(owner=owner), create_draft(owner)
    deal.documents.add(document)

    api_client.delete(f"/deals/{deal.id}/documents/{document.id}")

    assert (deal.documents.count(), owner.signature_documents.count()) == (0, 1)


def test_foreign_chat_cannot_be_attached(api_client, owner):
    assert api_client.put(f"/deals/{DealFactory(owner=owner).id}/chats/{create_direct_chat().id}").status_code == 404


def test_foreign_document_cannot_be_attached(api_client, owner):
    assert api_client.put(f"/deals/{DealFactory(owner=owner).id}/documents/{create_draft().id}").status_code == 404


def test_link_grants_no_access(api_client, owner):
    deal = DealFactory(owner=owner)
    deal.chats.add(create_direct_chat())
    deal.documents.add(create_pending_document())

    assert get_related_ids(api_client, f"/deals/{deal.id}/attachments") == []


def test_attachment_above_limit_is_refused(api_client, owner):
    deal = DealFactory(owner=owner)
    deal.chats.set(create_direct_chat(owner) for _ in range(MAX_RELATED_COUNT))

    response = api_client.put(f"/deals/{deal.id}/chats/{create_direct_chat(owner).id}")

    assert response.json()["code"] == "too_many_deal_attachments"


def test_linked_client_lists_only_shared_chats_and_documents(api_client, owner):
    user = UserFactory()
    client = ClientFactory(owner=owner, linked_user=user)
    chat, document = create_direct_chat(owner, user), create_pending_document(owner, [user])
    for other_party in [owner, user]:
        create_direct_chat(other_party)
        create_pending_document(other_party)

    assert get_related_ids(api_client, f"/clients/{client.id}/related") == [str(chat.id), str(document.id)]


def test_unlinked_client_lists_documents_sent_to_its_address(api_client, owner):
    client = ClientFactory(owner=owner, email="maya@northwind.example")
    document = create_pending_document(owner, [client.email])

    assert get_related_ids(api_client, f"/clients/{client.id}/related") == [str(document.id)]


def test_client_without_contact_details_lists_only_attachments_of_its_deals(api_client, owner):
    deal, document = DealFactory(owner=owner), create_draft(owner)
    deal.documents.add(document)
    create_draft(owner)

    assert get_related_ids(api_client, f"/clients/{deal.client_id}/related") == [str(document.id)]
