import pytest

from apps.chats.pushes import ACKNOWLEDGEMENT_TIMEOUT
from apps.chats.tests.factories import create_group_chat
from apps.notifications.tests.factories import PushTokenFactory
from apps.notifications.tests.utilities import send_due_pushes
from apps.signing.tests.factories import create_pending_document, decline_request, sign_request


@pytest.fixture(autouse=True)
def _register_push_tokens(owner, first_signer, second_signer):
    for token, user in {"owner": owner, "first": first_signer, "second": second_signer}.items():
        PushTokenFactory(session__user=user, token=token)


def send_push_bodies():
    return {push.token: push.body for push in send_due_pushes()}


def test_request_push_opens_document(document):
    [push] = send_due_pushes()

    assert (push.token, push.title, push.data["path"]) == ("first", "Supply agreement", f"documents/{document.id}")


def test_signature_pushes_to_owner_and_next_signer(first_request):
    sign_request(first_request)

    assert send_push_bodies() == {"owner": "Ana Solís signed.", "second": "Maya Okafor asks you to sign."}


def test_completion_pushes_to_other_parties(first_request, second_request):
    sign_request(first_request)
    send_due_pushes()

    sign_request(second_request)

    assert send_push_bodies() == dict.fromkeys(["owner", "first"], "Everyone has signed.")


def test_decline_pushes_to_other_parties(first_request):
    decline_request(first_request)

    assert send_push_bodies() == dict.fromkeys(["owner", "second"], "Ana Solís declined to sign.")


def test_cancelled_request_is_not_pushed(owner_client, document):
    owner_client.post(f"/documents/{document.id}/cancel")

    assert send_due_pushes() == []


def test_document_in_a_chat_pushes_each_member_once(owner, first_signer, second_signer, time_machine):
    group = create_group_chat(owner, first_signer, second_signer)

    create_pending_document(owner, [first_signer, second_signer], chat=group)
    time_machine.shift(ACKNOWLEDGEMENT_TIMEOUT)

    pushes = sorted((push.token, push.data["category"]) for push in send_due_pushes())
    assert pushes == [("first", "signing"), ("second", "messages")]
