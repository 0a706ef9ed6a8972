from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from apps.attachments.avatars import set_avatar
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.errors import InvalidTransitionError
from apps.market.services import delete_listing
from apps.market.tests.factories import ListingFactory
from apps.moderation.models import Report, ReportResolution
from apps.moderation.services.reports import REPORTS_PER_USER, close_report
from apps.moderation.tests.factories import file_report


@pytest.fixture
def post_report(api_client):
    def post_target(target_type, target, **overrides):
        body = {"clientKey": str(uuid4()), "targetType": target_type, "targetId": str(target.id), "reason": "spam"}
        return api_client.post("/reports", {**body, **overrides}, format="json")

    return post_target


def test_message_report_keeps_its_copy_after_the_message_is_deleted(post_report, create_api_client, user, peer):
    attachment = create_attachment(peer, b"invoice", "invoice.txt")
    message = create_message(create_direct_chat(user, peer), peer, "Pay this now", attachment_id=attachment.id)
    post_report("message", message)

    create_api_client(peer).delete(f"/messages/{message.id}")

    report = Report.objects.get()
    assert dict(report.snapshot)["Text"] == "Pay this now"
    assert default_storage.open(report.files.get().attachment.storage_key).read() == b"invoice"


def test_listing_report_keeps_its_copy_after_the_listing_is_deleted(post_report, peer):
    listing = ListingFactory(seller=peer, title="Cheap gold", photo_count=2)
    post_report("listing", listing)

    delete_listing(seller=peer, listing_id=listing.id)

    report = Report.objects.get()
    assert dict(report.snapshot)["Title"] == "Cheap gold"
    assert report.files.count() == 2


def test_user_report_copies_the_profile(post_report, peer):
    set_avatar(user=peer, attachment_id=create_photo(peer).id)

    post_report("user", peer)

    report = Report.objects.get()
    assert report.snapshot == [["Name", "Tom Becker"], ["Company", "Becker Packaging"]]
    assert report.files.count() == 1


def test_message_of_another_chat_cannot_be_reported(post_report, peer):
    message = create_message(create_direct_chat(peer), peer)

    assert post_report("message", message).status_code == 404


def test_own_content_cannot_be_reported(post_report, user):
    assert post_report("listing", ListingFactory(seller=user)).json()["code"] == "self_report"


def test_repeated_client_key_returns_the_first_report(post_report, peer):
    client_key = str(uuid4())
    first_response = post_report("user", peer, clientKey=client_key)

    second_response = post_report("user", peer, clientKey=client_key)

    assert second_response.json()["id"] == first_response.json()["id"]


def test_details_over_the_limit_are_refused(post_report, peer):
    response = post_report("user", peer, details="x" * 1001)

    assert response.json()["fieldErrors"]["details"][0]["code"] == "max_length"


def test_reports_are_rate_limited(post_report, user, peer):
    REPORTS_PER_USER.consume(user.id, REPORTS_PER_USER.max_count)

    assert post_report("user", peer).json()["code"] == "rate_limited"


def test_closing_erases_the_copy(peer, django_capture_on_commit_callbacks):
    report = file_report("listing", ListingFactory(seller=peer, photo_count=1), details="He took my money")
    storage_key = report.files.get().attachment.storage_key

    with django_capture_on_commit_callbacks(execute=True):
        report = close_report(report_id=report.id, resolution=ReportResolution.DISMISSED)

    assert (report.snapshot, report.details, report.files.count()) == ([], "", 0)
    assert not default_storage.exists(storage_key)


def test_closed_report_cannot_be_closed_again(peer):
    report = file_report("user", peer)
    close_report(report_id=report.id, resolution=ReportResolution.DISMISSED)

    with pytest.raises(InvalidTransitionError):
        close_report(report_id=report.id, resolution=ReportResolution.ACCOUNT_SUSPENDED)
