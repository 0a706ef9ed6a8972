"""What deleting an account does to the e-mails that have not left yet."""

from apps.accounts.tests.factories import IdentifierFactory
from apps.chats.tasks import queue_unread_emails
from apps.chats.tests.factories import create_direct_chat, create_message
from apps.chats.unread_emails import UNREAD_DELAY
from apps.common.emails import queue_email
from apps.common.models import OutgoingEmail
from apps.common.tests.utilities import get_recipients
from apps.market.tests.factories import ListingFactory
from apps.privacy.tests.factories import order_listing
from apps.privacy.tests.utilities import run_deletion
from apps.signing.tests.factories import create_pending_document
from apps.signing.tests.sealing.utilities import create_sealed_document


def has_email_with_name(user):
    return OutgoingEmail.objects.filter(body__contains=user.display_name).exists()


def queue_notice(recipient):
    queue_email(recipient=recipient, language="en", template_name="account_suspended", context={})


def test_queued_emails_to_the_account_are_dropped(user):
    queue_notice("zq@xochitl.example")

    run_deletion(user)

    assert not OutgoingEmail.objects.exists()


def test_queued_email_to_an_address_that_the_account_never_verified_stays(user, peer):
    IdentifierFactory(user=user, value="tom@example.com", verified_at=None)
    queue_notice("tom@example.com")

    run_deletion(user)

    assert OutgoingEmail.objects.filter(recipient="tom@example.com").exists()


def test_new_order_email_that_names_the_account_is_dropped(user, peer):
    order_listing(user, ListingFactory(seller=peer))
    assert has_email_with_name(user)

    run_deletion(user)

    assert not has_email_with_name(user)


def test_unread_email_that_names_the_account_is_dropped(user, peer, time_machine):
    create_message(create_direct_chat(user, peer), user)
    time_machine.shift(UNREAD_DELAY)
    queue_unread_emails()
    assert has_email_with_name(user)

    run_deletion(user)

    assert not has_email_with_name(user)


def test_no_email_about_a_pending_document_names_its_deleted_sender(user, peer):
    create_pending_document(user, [peer])
    assert has_email_with_name(user)

    run_deletion(user)

    assert not has_email_with_name(user)


def test_signer_is_notified_that_the_document_of_a_deleted_sender_is_cancelled(user, peer):
    create_pending_document(user, [peer])

    run_deletion(user)

    assert get_recipients("was cancelled") == ["tom@example.com"]


def test_signed_copy_still_reaches_the_other_party(user, peer):
    create_sealed_document(owner=peer, signers=[user])

    run_deletion(user)

    assert get_recipients("Everyone has signed") == ["tom@example.com"]
