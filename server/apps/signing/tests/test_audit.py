import pgtrigger
import pytest
from django.db import DatabaseError

from apps.signing.audit import find_broken_event
from apps.signing.models import SignatureDocument
from apps.signing.tests.factories import request_code, sign_request
from apps.signing.tests.utilities import get_actions, post_signature


def post_view(client, request, **headers):
    client.post(f"/signature-requests/{request.id}/view", **headers)


def test_completed_document_has_whole_trail(first_client, document, first_request, second_request):
    post_view(first_client, first_request)
    sign_request(first_request)
    sign_request(second_request)

    assert get_actions(document) == ["created", "sent", "viewed", "signed", "signed", "completed"]


def test_view_is_recorded_once_for_each_person(first_client, second_client, document, first_request, second_request):
    for _ in range(2):
        post_view(first_client, first_request)
        post_view(second_client, second_request)

    assert get_actions(document).count("viewed") == 2


def test_signature_event_records_evidence(first_client, document, first_request):
    detail = post_signature(first_client, first_request, request_code(first_request)).json()

    event = detail["events"][-1]
    actor = {"name": "Ana Solís", "email": "ana@example.com", "ipAddress": "127.0.0.1", "deviceName": "iPhone 16"}
    assert event["actor"].items() >= actor.items()
    assert (event["docHash"], event["consentVersion"]) == (document.sha256, "1")


def test_event_keeps_name_at_that_time(first_signer, document, first_request):
    sign_request(first_request)

    first_signer.display_name = "Ana Ferri"
    first_signer.save()

    assert document.events.last().actor_name == "Ana Solís"


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "10.0.0.1"), (1, "198.51.100.9")])
def test_ip_address_trusts_only_configured_proxies(
    first_client, document, first_request, settings, proxy_count, expected_address
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}

    post_view(first_client, first_request, REMOTE_ADDR="10.0.0.1", HTTP_X_FORWARDED_FOR="192.0.2.1, 198.51.100.9")

    assert document.events.last().ip_address == expected_address


def test_each_event_holds_hash_of_previous_event(document):
    created_event, sent_event = document.events.all()

    assert (created_event.previous_hash, sent_event.previous_hash) == ("", created_event.event_hash)


def test_stored_chain_verifies(document, first_request):
    sign_request(first_request)

    assert find_broken_event(document.events.all()) is None


@pytest.mark.parametrize(
    "field_name",
    [
        "action",
        "actor_email",
        "actor_name",
        "consent_version",
        "device_id",
        "device_name",
        "doc_hash",
        "ip_address",
        "reason",
    ],
)
def test_altered_event_breaks_chain(document, field_name):
    with pgtrigger.ignore("signing.AuditEvent:forbid_event_update"):
        document.events.filter(sequence=1).update(**{field_name: "altered"})

    assert find_broken_event(document.events.all()).sequence == 1


def test_missing_event_breaks_chain(document):
    assert find_broken_event(document.events.exclude(sequence=1)).sequence == 2


def test_database_refuses_event_update(document):
    with pytest.raises(DatabaseError, match="Cannot update"):
        document.events.update(ip_address="192.0.2.1")


def test_database_refuses_event_deletion(document):
    with pytest.raises(DatabaseError, match="append-only"):
        document.events.all().delete()


def test_database_refuses_return_to_draft(document):
    with pytest.raises(DatabaseError):
        SignatureDocument.objects.update(status="draft", sha256="", current_order=None)


def test_database_refuses_change_of_frozen_hash(document):
    with pytest.raises(DatabaseError, match="Cannot update"):
        SignatureDocument.objects.update(sha256="0" * 64)


def test_database_refuses_change_of_signed_request(document, first_request):
    sign_request(first_request)

    with pytest.raises(DatabaseError, match="Cannot update"):
        document.requests.update(signer_name="Someone else")


def test_database_refuses_new_field_after_sending(first_request):
    with pytest.raises(DatabaseError, match="frozen"):
        first_request.signature_fields.create(type="date", page_number=1, x=0, y=0, width=0.2, height=0.1)
