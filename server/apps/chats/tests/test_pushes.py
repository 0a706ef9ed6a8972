from unittest.mock import patch
from uuid import uuid4

import pytest

from apps.accounts.services.sessions import revoke_device_sessions
from apps.accounts.tests.factories import BlockFactory, UserFactory
from apps.attachments.tests.factories import create_attachment, create_photo
from apps.chats.models import ReferenceType
from apps.chats.pushes import ACKNOWLEDGEMENT_TIMEOUT
from apps.chats.services.chats import mark_chat_read
from apps.chats.services.forwarding import forward_message
from apps.chats.services.message_changes import delete_message
from apps.chats.services.messages import post_message_reference
from apps.chats.tests.factories import create_direct_chat, create_group_chat, create_message
from apps.notifications.acknowledgements import record_acknowledgements
from apps.notifications.models import QueuedPush
from apps.notifications.services import update_notification_settings
from apps.notifications.tasks import send_pushes
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import SentPush, send_due_pushes


@pytest.fixture(autouse=True)
def push_token(user):
    return PushTokenFactory(session__user=user)


@pytest.fixture
def collect_pushes(time_machine):
    """Return a function that lets the acknowledgement timeout pass and returns the pushes then sent."""

    def run_task(**sender_options):
        time_machine.shift(ACKNOWLEDGEMENT_TIMEOUT)
        return send_due_pushes(**sender_options)

    return run_task


def test_unacknowledged_message_is_pushed(chat, peer, push_token, collect_pushes):
    create_message(chat, peer, "hello")

    expected_data = {"path": f"chats/{chat.id}", "category": "messages"}
    assert collect_pushes() == [SentPush(push_token.token, peer.display_name, "hello", expected_data)]


def test_push_waits_for_acknowledgement_timeout(chat, peer, time_machine):
    time_machine.move_to(chat.last_message_at, tick=False)

    create_message(chat, peer)

    assert send_due_pushes() == []


def test_acknowledgement_suppresses_push_for_that_device_only(user, chat, peer, push_token, collect_pushes):
    disconnected_token = PushTokenFactory(session__user=user).token
    message = create_message(chat, peer)

    record_acknowledgements(session_id=push_token.session_id, message_ids=[message.id])

    assert [push.token for push in collect_pushes()] == [disconnected_token]


def test_devices_of_sender_get_no_push(user, chat, collect_pushes):
    create_message(chat, user)

    assert collect_pushes() == []


def test_repeated_send_is_pushed_once(chat, peer, collect_pushes):
    message = create_message(chat, peer)

    create_message(chat, peer, client_key=message.client_key)

    assert len(collect_pushes()) == 1


def test_group_message_writes_one_outbox_row(user, peer):
    create_message(create_group_chat(peer, user, *UserFactory.create_batch(5)), peer)

    assert QueuedPush.objects.count() == 1


def test_message_enqueues_no_task(chat, peer, django_capture_on_commit_callbacks):
    with patch.object(send_pushes, "apply_async") as apply_async, django_capture_on_commit_callbacks(execute=True):
        create_message(chat, peer)

    apply_async.assert_not_called()


def test_group_push_names_group_and_sender(user, peer, collect_pushes):
    create_message(create_group_chat(peer, user, title="Spring fair"), peer, "hello")

    assert [(push.title, push.body) for push in collect_pushes()] == [("Spring fair", f"{peer.display_name}: hello")]


def test_group_event_is_not_pushed(user, peer, collect_pushes):
    create_group_chat(peer, user)

    assert collect_pushes() == []


def test_muted_chat_sends_no_push(user, chat, peer, collect_pushes):
    user.chat_memberships.update(is_muted=True)

    create_message(chat, peer)

    assert collect_pushes() == []


def test_revoked_session_gets_no_push(user, chat, peer, collect_pushes):
    create_message(chat, peer)

    revoke_device_sessions(sessions=user.device_sessions.all())

    assert collect_pushes() == []


def test_removed_member_gets_no_push(user, peer, collect_pushes):
    create_message(create_group_chat(peer, user), peer)

    user.chat_memberships.all().delete()

    assert collect_pushes() == []


def test_blocked_group_member_causes_no_push(user, peer, collect_pushes):
    group = create_group_chat(peer, user)
    BlockFactory(blocker=user, blocked_user=peer)

    create_message(group, peer)

    assert collect_pushes() == []


def test_message_read_on_another_device_is_not_pushed(user, chat, peer, collect_pushes):
    message = create_message(chat, peer)

    mark_chat_read(user=user, chat_id=chat.id, sequence=message.sequence)

    assert collect_pushes() == []


def test_message_deleted_before_retry_is_not_pushed(chat, peer, push_token, collect_pushes):
    message = create_message(chat, peer)
    collect_pushes(failing_tokens=[push_token.token])

    delete_message(user=peer, message_id=message.id)

    assert collect_pushes() == []


def test_message_stays_readable_after_failed_push(api_client, chat, peer, push_token, collect_pushes):
    create_message(chat, peer, "hello")

    collect_pushes(failing_tokens=[push_token.token])

    assert api_client.get(f"/chats/{chat.id}/messages").json()["results"][0]["text"] == "hello"


def test_setting_hides_text_and_file_name(user, chat, peer, collect_pushes):
    update_notification_settings(user=user, hide_message_text=True)

    create_message(chat, peer, "The price is confidential", attachment_id=create_attachment(peer).id)

    assert [(push.title, push.body) for push in collect_pushes()] == [(peer.display_name, "New message")]


def test_file_without_caption_shows_file_name(chat, peer, collect_pushes):
    create_message(chat, peer, "", attachment_id=create_attachment(peer, file_name="quote.pdf").id)

    assert collect_pushes()[0].body == "📎 quote.pdf"


def test_photo_without_caption_is_called_photo(chat, peer, collect_pushes):
    create_message(chat, peer, "", attachment_id=create_photo(peer).id)

    assert collect_pushes()[0].body == "📷 Photo"


def test_reference_shows_its_title(chat, peer, collect_pushes):
    post_message_reference(
        sender=peer, chat_id=chat.id, reference_type=ReferenceType.LISTING, reference_id=uuid4(), title="House blend"
    )

    assert collect_pushes()[0].body == "House blend"


def test_forwarded_order_is_pushed(chat, peer, collect_pushes):
    order_chat = create_direct_chat(peer)
    message = post_message_reference(
        sender=peer, chat_id=order_chat.id, reference_type=ReferenceType.ORDER, reference_id=uuid4(), title="Beans"
    )

    forward_message(sender=peer, message_id=message.id, chat_ids=[chat.id], client_key=uuid4())

    assert [push.body for push in collect_pushes()] == ["Beans"]


def test_text_stays_literal(chat, peer, collect_pushes):
    create_message(chat, peer, "O'Brien <b> {{ support_email }}")

    assert collect_pushes()[0].body == "O'Brien <b> {{ support_email }}"


@pytest.mark.parametrize("text", ["😀" * 4000, "e" + "\u0301" * 3999], ids=["emoji", "combining_marks"])
def test_long_text_is_truncated(chat, peer, collect_pushes, text):
    create_message(chat, peer, text)

    assert collect_pushes()[0].body == text[:239] + "…"
