import pytest
from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Permission

from apps.accounts.selectors import get_primary_email
from apps.attachments.tests.factories import create_attachment
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.models import OutgoingEmail
from apps.common.tests.utilities import read_response_content
from apps.market.tests.factories import ListingFactory
from apps.moderation.admin_login import LOGINS_PER_IP_ADDRESS
from apps.moderation.tests.factories import file_report

REPORTS_PATH = "/admin/moderation/report/"


def get_review_page(client, report):
    return client.get(f"{REPORTS_PATH}{report.id}/change/").text


def post_resolution(client, report, resolution):
    return client.post(f"{REPORTS_PATH}{report.id}/close/", {"resolution": resolution})


def run_action(client, report, action):
    return client.post(REPORTS_PATH, {"action": action, "_selected_action": [str(report.id)]})


@pytest.fixture
def listing(peer):
    return ListingFactory(seller=peer)


@pytest.fixture
def file_path(user, peer):
    attachment = create_attachment(peer, b"<script></script>", "page.html")
    message = create_message(create_direct_chat(user, peer), peer, attachment_id=attachment.id)
    return f"{REPORTS_PATH}files/{file_report('message', message, user).files.get().id}/"


@pytest.fixture
def staff_user(client, django_user_model):
    """An operator without permissions, signed in on `client`."""
    staff_user = django_user_model.objects.create_user("intern", is_staff=True)
    client.force_login(staff_user)
    return staff_user


def test_admin_registers_only_reports_and_operators():
    assert {model._meta.label for model in admin.site._registry} == {"auth.Group", "auth.User", "moderation.Report"}


def test_review_page_shows_only_the_reported_message(admin_client, user, peer):
    chat = create_direct_chat(user, peer)
    quoted_message = create_message(chat, user, "My bank details")
    report = file_report("message", create_message(chat, peer, "Pay or else", reply_to_id=quoted_message.id), user)

    page = get_review_page(admin_client, report)

    assert "Pay or else" in page
    assert "My bank details" not in page


def test_review_page_escapes_reported_text(admin_client, peer):
    report = file_report("listing", ListingFactory(seller=peer, title="<b>Gold</b>"))

    assert "&lt;b&gt;Gold&lt;/b&gt;" in get_review_page(admin_client, report)


def test_list_shows_open_reports_first(admin_client, peer):
    closed_report, open_report = file_report("user", peer), file_report("user", peer)
    post_resolution(admin_client, closed_report, "dismissed")

    response = admin_client.get(REPORTS_PATH)

    assert list(response.context["cl"].result_list) == [open_report, closed_report]


def test_list_finds_reports_by_the_full_address(admin_client, user, peer):
    report = file_report("user", peer)
    file_report("user", user)

    response = admin_client.get(REPORTS_PATH, {"q": get_primary_email(peer)})

    assert list(response.context["cl"].result_list) == [report]


def test_report_cannot_be_edited(admin_client, peer):
    report = file_report("user", peer)

    assert admin_client.post(f"{REPORTS_PATH}{report.id}/change/", {"reason": "spam"}).status_code == 403


def test_reported_file_is_served_as_a_download(admin_client, file_path):
    response = admin_client.get(file_path)

    assert response["Content-Type"] == "application/octet-stream"
    assert read_response_content(response) == b"<script></script>"


def test_reported_file_needs_the_view_permission(client, staff_user, file_path):
    assert client.get(file_path).status_code == 403


def test_member_token_does_not_open_the_admin(api_client):
    assert api_client.get(REPORTS_PATH)["Location"].startswith("/admin/login/")


def test_view_permission_does_not_allow_closing(client, staff_user, peer):
    staff_user.user_permissions.add(Permission.objects.get(codename="view_report"))

    assert post_resolution(client, file_report("user", peer), "dismissed").status_code == 403


def test_hidden_listing_leaves_the_market(admin_client, api_client, listing):
    post_resolution(admin_client, file_report("listing", listing), "listing_hidden")

    assert api_client.get("/listings").json()["results"] == []


def test_seller_is_notified_of_a_hidden_listing(admin_client, listing, peer):
    post_resolution(admin_client, file_report("listing", listing), "listing_hidden")

    assert listing.title in OutgoingEmail.objects.get(recipient=get_primary_email(peer)).subject


def test_restored_listing_returns_to_the_market(admin_client, api_client, listing):
    report = file_report("listing", listing)
    post_resolution(admin_client, report, "listing_hidden")

    run_action(admin_client, report, "restore_listings")

    assert len(api_client.get("/listings").json()["results"]) == 1


def test_suspension_ends_the_sessions(admin_client, create_api_client, peer):
    peer_client = create_api_client(peer)

    post_resolution(admin_client, file_report("user", peer), "account_suspended")

    assert peer_client.get("/me").status_code == 401


def test_suspension_hides_the_listings(admin_client, api_client, listing):
    post_resolution(admin_client, file_report("listing", listing), "account_suspended")

    assert api_client.get("/listings").json()["results"] == []


def test_suspension_can_be_lifted(admin_client, peer):
    report = file_report("user", peer)
    post_resolution(admin_client, report, "account_suspended")

    run_action(admin_client, report, "lift_suspensions")

    peer.refresh_from_db()
    assert peer.suspended_at is None


def test_decision_is_logged_with_its_operator(admin_client, admin_user, peer):
    run_action(admin_client, file_report("user", peer), "dismiss_reports")

    assert LogEntry.objects.values_list("user", "change_message").get() == (admin_user.id, "Dismissed")


def test_login_is_rate_limited(client, admin_user):
    LOGINS_PER_IP_ADDRESS.consume("127.0.0.1", LOGINS_PER_IP_ADDRESS.max_count)

    response = client.post("/admin/login/", {"username": "admin", "password": "password"})

    assert "Too many attempts" in response.text
