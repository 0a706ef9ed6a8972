"""Walks each type of private file through the routes that serve its content, thumbnail and pages."""

import pytest
from django.core import signing

from apps.accounts.models import User
from apps.accounts.tests.factories import DeviceSessionFactory
from apps.attachments.models import Attachment
from apps.attachments.previews import PREVIEW_TOKEN_SALT
from apps.attachments.services import copy_attachment
from apps.market.tests.factories import ListingFactory
from apps.moderation.tests.factories import file_report
from apps.orders.tests.factories import OrderFactory
from apps.signing.tests.factories import sign_request
from config.tests.private_records import create_preview_token
from config.tests.route_access import PAGE_OPERATIONS
from config.tests.utilities import call_operations, find_unexpected_statuses

FILE_OPERATIONS = {"downloadAttachment": {}, "downloadThumbnail": {}}
PDF_OPERATIONS = FILE_OPERATIONS | {"getPdfPreview": {}}


@pytest.fixture
def files(records):
    """One of the owner's private files for each relation to `Attachment`, by the relation's name."""
    peer = User.objects.get(id=records.ids["userId"])
    message = records.owner.messages.get(id=records.ids["messageId"])
    unpublished_listing = ListingFactory(seller=records.owner, active=False, photo_count=1)
    document = records.owner.signature_documents.get()
    for request in document.requests.all():
        document = sign_request(request)
    # Copies stand in for the sealed files, which take seconds to produce.
    document.sealed_file = copy_attachment(source=document.attachment, owner=records.owner)
    document.certificate_file = copy_attachment(source=document.attachment, owner=records.owner)
    document.save()
    return {
        "certified_documents": document.certificate_file,
        "covered_orders": OrderFactory(listing=unpublished_listing, buyer=peer).cover,
        "listing_photos": unpublished_listing.photos.get().attachment,
        "messages": message.attachment,
        "original_documents": document.attachment,
        "report_file": file_report("message", message, reporter=peer).files.get().attachment,
        "sealed_documents": document.sealed_file,
    }


def download_files(client, files):
    responses = {}
    for relation_name, file in files.items():
        operations = PDF_OPERATIONS if file.page_count else FILE_OPERATIONS
        for operation_id, response in call_operations(client, operations, {"attachmentId": file.id}).items():
            responses[relation_name, operation_id] = response
    return responses


def create_preview_tokens(files, user):
    return {name: create_preview_token(file, user) for name, file in files.items() if file.page_count}


def download_pages(client, tokens):
    return {
        (relation_name, operation_id): response
        for relation_name, token in tokens.items()
        for operation_id, response in call_operations(
            client, PAGE_OPERATIONS, {"token": token, "pageNumber": 1}
        ).items()
    }


def test_every_relation_to_a_file_has_one_entry(files):
    assert sorted(files) == sorted(relation.name for relation in Attachment._meta.related_objects)


def test_owner_downloads_each_file(create_api_client, records, files):
    assert find_unexpected_statuses(download_files(create_api_client(records.owner), files), 200) == {}


def test_anonymous_caller_gets_no_file(anonymous_client, files):
    assert find_unexpected_statuses(download_files(anonymous_client, files), 401) == {}


def test_revoked_session_gets_no_file(revoked_client, files):
    assert find_unexpected_statuses(download_files(revoked_client, files), 401) == {}


def test_private_file_does_not_exist_for_others(excluded_client, files):
    assert find_unexpected_statuses(download_files(excluded_client, files), 404) == {}


def test_token_of_owner_gets_pages(anonymous_client, records):
    assert find_unexpected_statuses(call_operations(anonymous_client, PAGE_OPERATIONS, records.ids), 200) == {}


def test_token_signed_with_another_key_gets_no_page(anonymous_client, records):
    claims = [str(records.ids["attachmentId"]), str(DeviceSessionFactory(user=records.owner).id)]
    token = signing.dumps(claims, key="another key", salt=PREVIEW_TOKEN_SALT)

    assert find_unexpected_statuses(download_pages(anonymous_client, {"messages": token}), 404) == {}


def test_token_of_revoked_session_gets_no_page(anonymous_client, records, files):
    tokens = create_preview_tokens(files, records.owner)
    records.owner.device_sessions.all().delete()

    assert find_unexpected_statuses(download_pages(anonymous_client, tokens), 401) == {}


def test_token_of_excluded_user_gets_no_page(anonymous_client, excluded_user, files):
    tokens = create_preview_tokens(files, excluded_user)

    assert find_unexpected_statuses(download_pages(anonymous_client, tokens), 404) == {}
