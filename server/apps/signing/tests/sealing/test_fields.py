from uuid import uuid4

import pytest

from apps.attachments.tests.factories import create_pdf
from apps.signing.sealing.serializers import MAX_FIELD_COUNT, MAX_POINT_COUNT
from apps.signing.tests.factories import create_draft, request_code, send_draft
from apps.signing.tests.sealing.utilities import STROKES, add_signature, create_foreign_signer
from apps.signing.tests.utilities import get_detail

PLACEMENT = {"type": "signature", "pageNumber": 1, "x": 0.1, "y": 0.6, "width": 0.4, "height": 0.1}


def put_fields(client, document, *overrides):
    request_id = str(document.requests.first().id)
    placements = [{"requestId": request_id, **PLACEMENT, **override} for override in overrides]
    return client.put(f"/documents/{document.id}/fields", {"placements": placements}, format="json")


def post_drawn_signature(client, request, strokes):
    body = {"code": request_code(request), "consentVersion": "1", "strokes": strokes}
    return client.post(f"/signature-requests/{request.id}/sign", body, format="json")


def test_fields_replace_earlier_ones(owner_client, draft):
    put_fields(owner_client, draft, {}, {})

    response = put_fields(owner_client, draft, {"type": "date"})

    assert [field["type"] for field in response.json()["signers"][0]["signatureFields"]] == ["date"]


def test_signer_sees_own_field(owner_client, first_client, draft):
    put_fields(owner_client, draft, {})
    send_draft(draft)

    (field,) = get_detail(first_client, draft)["signers"][0]["signatureFields"]

    assert field.items() >= PLACEMENT.items()


@pytest.mark.parametrize(
    "override",
    [{"pageNumber": 2}, {"x": 0.7}, {"y": -0.1}, {"height": 0}, {"x": "NaN"}, {"requestId": str(uuid4())}],
    ids=["missing page", "past the edge", "negative", "no area", "not a number", "unknown signer"],
)
def test_invalid_field_is_refused(owner_client, draft, override):
    assert put_fields(owner_client, draft, override).json()["code"] == "invalid_input"


def test_too_many_fields_are_refused(owner_client, draft):
    assert put_fields(owner_client, draft, *[{}] * (MAX_FIELD_COUNT + 1)).json()["code"] == "invalid_input"


def test_only_owner_places_fields(first_client, draft):
    assert put_fields(first_client, draft, {}).status_code == 404


def test_fields_are_frozen_after_sending(owner_client, document):
    assert put_fields(owner_client, document, {}).json()["code"] == "document_already_sent"


def test_signed_file_takes_no_fields(owner, owner_client):
    draft = create_draft(owner, content=add_signature(create_pdf(), create_foreign_signer()))

    assert put_fields(owner_client, draft, {}).json()["code"] == "fields_not_allowed"


def test_copied_draft_keeps_fields(owner_client, draft):
    put_fields(owner_client, draft, {})
    send_draft(draft)

    copy = owner_client.post(f"/documents/{draft.id}/copy", {"clientKey": uuid4()}, format="json").json()

    assert copy["signers"][0]["signatureFields"][0].items() >= PLACEMENT.items()


def test_drawn_signature_is_stored(first_client, first_request):
    assert post_drawn_signature(first_client, first_request, STROKES).json()["signers"][0]["strokes"] == STROKES


@pytest.mark.parametrize(
    "strokes",
    [
        pytest.param([], id="no strokes"),
        pytest.param([[]], id="empty stroke"),
        pytest.param([[[5, 5], [6, 6]]], id="a dot"),
        pytest.param([[[0, 0], [601, 0]]], id="outside the canvas"),
        pytest.param([[[0, 0], ["100", 0]]], id="text"),
        pytest.param([[[0, 0], [100, True]]], id="boolean"),
        pytest.param([[[0, 0]] * MAX_POINT_COUNT, [[100, 100]]], id="too many points"),
    ],
)
def test_invalid_drawing_is_refused(first_client, first_request, strokes):
    assert "strokes" in post_drawn_signature(first_client, first_request, strokes).json()["fieldErrors"]
