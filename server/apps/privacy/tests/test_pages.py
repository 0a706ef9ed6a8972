import pytest
from django.core import mail
from django.test import Client
from django.utils import timezone

from apps.accounts.models import User
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.common.tests.utilities import create_wrong_code, get_emailed_code
from apps.privacy.services.deletion_codes import PAGE_CODES_PER_EMAIL
from apps.privacy.tasks import erase_deleted_accounts
from apps.privacy.tests.utilities import is_deleted, post_deletion, request_deletion_code, sign_in

EMAIL = "zq@xochitl.example"


def submit_email(client, email=EMAIL):
    """Return the hidden fields of the code step."""
    return client.post("/delete-account", {"email": email}).context["form"].initial


def submit_code(client, hidden_fields, code, **fields):
    return client.post("/delete-account", {**hidden_fields, "code": code, **fields})


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize("path", ["/terms", "/privacy", "/support"])
def test_page_has_the_support_address(client, settings, path, language):
    settings.SUPPORT_EMAIL = "help@operator.example"

    page = client.get(path, headers={"Accept-Language": language}).text

    assert f'<html lang="{language}">' in page
    assert "mailto:help@operator.example" in page


def test_operator_can_replace_a_page(client, settings, tmp_path):
    (tmp_path / "pages/en").mkdir(parents=True)
    (tmp_path / "pages/en/terms.html").write_text("Our own terms")
    settings.TEMPLATES = [{**settings.TEMPLATES[0], "DIRS": [tmp_path]}]

    assert client.get("/terms").text == "Our own terms"


def test_sign_up_records_the_acceptance_of_the_terms(anonymous_client):
    started_at = timezone.now()

    user_id = sign_in(anonymous_client, "new@example.com")

    assert started_at <= User.objects.get(id=user_id).terms_accepted_at <= timezone.now()


def test_page_deletes_the_account_with_the_emailed_code(client, user):
    hidden_fields = submit_email(client, EMAIL.upper())

    response = submit_code(client, hidden_fields, get_emailed_code(EMAIL))

    assert "Your account was deleted" in response.text
    assert is_deleted(user)


def test_page_can_erase_the_messages_too(client, user):
    create_message(create_direct_chat(user), user)

    submit_code(client, submit_email(client), get_emailed_code(EMAIL), erases_messages="on")
    erase_deleted_accounts()

    assert user.messages.get().deleted


def test_page_deletes_a_suspended_account(client, user):
    User.objects.filter(id=user.id).update(suspended_at=timezone.now())

    submit_code(client, submit_email(client), get_emailed_code(EMAIL))

    assert is_deleted(user)


def test_wrong_code_shows_the_remaining_tries(client, user):
    response = submit_code(client, submit_email(client), create_wrong_code(get_emailed_code(EMAIL)))

    assert "That code is wrong. 4 tries left." in response.text
    assert not is_deleted(user)


def test_code_of_one_address_does_not_delete_another_account(client, user, peer):
    hidden_fields = submit_email(client, "tom@example.com")

    submit_code(client, {**hidden_fields, "email": EMAIL}, get_emailed_code("tom@example.com"))

    assert not is_deleted(user)


def test_unknown_address_gets_the_same_answer_to_a_wrong_code(client):
    response = submit_code(client, submit_email(client, "nobody@example.com"), "000000")

    assert "That code is wrong. 4 tries left." in response.text


def test_unknown_address_is_notified_by_email(client):
    submit_email(client, "nobody@example.com")

    assert mail.outbox[-1].subject == "No Handsel account signs in with this address"


def test_wrong_codes_on_the_page_do_not_lock_the_deletion_in_the_app(client, api_client, user):
    hidden_fields = submit_email(client)
    for _attempt in range(5):
        submit_code(client, hidden_fields, create_wrong_code(get_emailed_code(EMAIL)))

    post_deletion(api_client, request_deletion_code(api_client, user))

    assert is_deleted(user)


def test_malformed_address_is_shown_back_as_text(client):
    response = client.post("/delete-account", {"email": '"><b>'})

    assert "Enter a full e-mail address" in response.text
    assert 'value="&quot;&gt;&lt;b&gt;"' in response.text


def test_code_requests_are_rate_limited(client):
    PAGE_CODES_PER_EMAIL.consume(EMAIL, PAGE_CODES_PER_EMAIL.max_count)

    assert client.post("/delete-account", {"email": EMAIL}).status_code == 429


def test_page_needs_its_csrf_token():
    assert Client(enforce_csrf_checks=True).post("/delete-account", {"email": EMAIL}).status_code == 403
