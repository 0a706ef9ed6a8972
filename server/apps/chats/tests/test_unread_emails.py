from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.chats.services.chats import mark_chat_read
from apps.chats.services.message_changes import delete_message
from apps.chats.tasks import queue_unread_emails
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.common.models import OutgoingEmail
from apps.common.tasks import send_outgoing_emails
from apps.common.tests.utilities import run_concurrently
from apps.notifications.services import record_app_opening, update_notification_settings
from apps.notifications.tests.factories import PushTokenFactory


@pytest.fixture
def message(chat, peer):
    return create_message(chat, peer, "The price is confidential")


@pytest.fixture
def collect_emails(time_machine):
    """Return a function that advances the clock, runs the task and returns the e-mails that this run queued."""

    def run_task(after=timedelta(minutes=15)):
        OutgoingEmail.objects.all().delete()
        time_machine.shift(after)
        queue_unread_emails()
        return list(OutgoingEmail.objects.all())

    return run_task


@pytest.mark.usefixtures("message")
def test_only_recipient_of_unread_message_is_emailed(user, collect_emails):
    assert [email.recipient for email in collect_emails()] == [user.identifiers.get().value]


@pytest.mark.usefixtures("message")
def test_email_names_and_links_chat(chat, peer, settings, collect_emails):
    assert f"{peer.display_name}\n{settings.PUBLIC_URL}/app/chats/{chat.id}" in collect_emails()[0].body


@pytest.mark.usefixtures("message")
def test_email_omits_message_text(collect_emails):
    assert "confidential" not in collect_emails()[0].body


def test_email_names_group_by_title(user, peer, collect_emails):
    create_message(create_group_chat(peer, user, title="Spring fair"), peer)

    assert "Spring fair" in collect_emails()[0].body


def test_history_from_before_joining_causes_no_email(user, peer, collect_emails):
    group = create_group_chat(peer, PushTokenFactory().session.user)
    create_message(group, peer)

    group.members.create(user=user)

    assert collect_emails() == []


def test_group_event_causes_no_email(user, peer, collect_emails):
    create_group_chat(peer, user)

    assert collect_emails() == []


def test_email_uses_language_of_recipient(peer, collect_emails):
    create_message(create_direct_chat(UserFactory(language="es"), peer), peer)

    assert collect_emails()[0].subject == "Tienes 1 chat sin leer en Handsel"


def test_email_names_at_most_ten_chats(user, collect_emails):
    for sender in UserFactory.create_batch(12):
        create_message(create_direct_chat(user, sender), sender)

    [email] = collect_emails()

    assert email.body.count("/app/chats/") == 10
    assert "And 2 more." in email.body


@pytest.mark.usefixtures("message")
def test_email_omits_muted_chat(user, collect_emails):
    muted_sender = UserFactory(display_name="Tom Becker")
    muted_chat = create_direct_chat(user, muted_sender)
    muted_chat.members.filter(user=user).update(is_muted=True)
    create_message(muted_chat, muted_sender)

    assert "Tom Becker" not in collect_emails()[0].body


@pytest.mark.usefixtures("message")
@pytest.mark.parametrize("age", [timedelta(minutes=14), timedelta(days=1)])
def test_message_outside_age_range_causes_no_email(collect_emails, age):
    assert collect_emails(after=age) == []


def test_read_message_causes_no_email(user, message, collect_emails):
    mark_chat_read(user=user, chat_id=message.chat_id, sequence=message.sequence)

    assert collect_emails() == []


def test_deleted_message_causes_no_email(peer, message, collect_emails):
    delete_message(user=peer, message_id=message.id)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_muted_chat_causes_no_email(user, collect_emails):
    user.chat_memberships.update(is_muted=True)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_blocked_sender_causes_no_email(user, peer, collect_emails):
    BlockFactory(blocker=user, blocked_user=peer)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_setting_disables_email(user, collect_emails):
    update_notification_settings(user=user, unread_email=False)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_suspended_user_gets_no_email(user, collect_emails):
    user.suspended_at = timezone.now()
    user.save()

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_user_with_push_token_gets_no_email(user, collect_emails):
    PushTokenFactory(session__user=user)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_user_with_push_token_is_emailed_if_server_has_no_gateway(user, settings, collect_emails):
    PushTokenFactory(session__user=user)
    settings.PUSH_SENDER_CLASS = None

    assert len(collect_emails()) == 1


@pytest.mark.usefixtures("message")
def test_no_second_email_before_app_is_opened(chat, peer, collect_emails):
    collect_emails()
    create_message(chat, peer)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_opening_app_does_not_repeat_email_for_same_message(user, collect_emails):
    collect_emails()
    record_app_opening(user_id=user.id)

    assert collect_emails() == []


@pytest.mark.usefixtures("message")
def test_new_message_after_opening_app_causes_email(user, chat, peer, collect_emails):
    collect_emails()
    record_app_opening(user_id=user.id)
    create_message(chat, peer)

    assert len(collect_emails()) == 1


@pytest.mark.usefixtures("transactional_db", "message")
def test_concurrent_runs_send_one_email(time_machine, mailoutbox):
    time_machine.shift(timedelta(minutes=15))

    run_concurrently(queue_unread_emails, queue_unread_emails)

    send_outgoing_emails()
    assert len(mailoutbox) == 1
