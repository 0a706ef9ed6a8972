from datetime import timedelta
from io import BytesIO
from pathlib import Path

import pytest
from django.core.files.storage import default_storage
from PIL import Image

from apps.accounts.tests.factories import UserFactory
from apps.attachments import pdf_subprocess
from apps.attachments.tests.factories import create_attachment, create_pdf
from apps.attachments.tests.pdf_samples import create_form_pdf, create_sample_pdf
from apps.common.tests.utilities import read_response_content

UNEMBEDDED_JAPANESE_FONT = """<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiKakuGo-W5 /Encoding /UniJIS-UCS2-H
/DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiKakuGo-W5
/CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
/FontDescriptor << /Type /FontDescriptor /FontName /HeiseiKakuGo-W5 /Flags 4 >> >>] >>"""


@pytest.fixture
def attachment(user):
    return create_attachment(user, create_pdf(page_count=2))


def get_pages_path(api_client, attachment):
    return api_client.get(f"/attachments/{attachment.id}/preview").json()["pagesPath"]


def change_stored_file(attachment):
    Path(default_storage.path(attachment.storage_key)).write_bytes(create_pdf(page_count=3))


def test_page_image_needs_only_the_token(api_client, anonymous_client, attachment):
    response = anonymous_client.get(f"{get_pages_path(api_client, attachment)}/2/image")

    assert Image.open(BytesIO(response.content)).width == pytest.approx(1600, abs=1)


def test_page_text_is_that_of_the_requested_page(api_client, attachment):
    assert "Page 2" in api_client.get(f"{get_pages_path(api_client, attachment)}/2/text").text


def test_page_text_includes_form_values(api_client, user):
    pages_path = get_pages_path(api_client, create_attachment(user, create_form_pdf()))

    assert api_client.get(f"{pages_path}/1/text").text == "Northwind"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_form_pdf(), id="form value"),
        pytest.param(create_form_pdf(has_form_dictionary=False), id="field without AcroForm"),
        pytest.param(
            create_sample_pdf(page_entries="/Annots [<< /Subtype /Square /Rect [50 50 200 200] /IC [0 0 0] >>]"),
            id="annotation",
        ),
        pytest.param(
            create_sample_pdf(font=UNEMBEDDED_JAPANESE_FONT, content="BT /F1 60 Tf 50 400 Td <59517D04> Tj ET"),
            id="CJK text without an embedded font",
        ),
    ],
)
def test_page_image_shows_content(api_client, user, content):
    response = api_client.get(f"{get_pages_path(api_client, create_attachment(user, content))}/1/image")

    darkest_value, _lightest_value = Image.open(BytesIO(response.content)).convert("L").getextrema()
    assert darkest_value < 50


def test_very_tall_page_has_bounded_image(api_client, user):
    attachment = create_attachment(user, create_sample_pdf(page_entries="/MediaBox [0 0 10 14400]"))

    response = api_client.get(f"{get_pages_path(api_client, attachment)}/1/image")

    assert Image.open(BytesIO(response.content)).height == 6400


@pytest.mark.parametrize("page_number", [0, 3])
def test_page_outside_document_is_not_found(api_client, attachment, page_number):
    assert api_client.get(f"{get_pages_path(api_client, attachment)}/{page_number}/image").status_code == 404


def test_rendered_page_is_served_without_a_subprocess(api_client, attachment, monkeypatch):
    image_path = f"{get_pages_path(api_client, attachment)}/1/image"
    api_client.get(image_path)
    monkeypatch.setattr(pdf_subprocess, "SCRIPT_TIMEOUT_SECONDS", 0.001)

    assert api_client.get(image_path).status_code == 200


def test_page_that_exceeds_timeout_gets_coded_error(api_client, attachment, monkeypatch):
    monkeypatch.setattr(pdf_subprocess, "SCRIPT_TIMEOUT_SECONDS", 0.001)

    assert api_client.get(f"{get_pages_path(api_client, attachment)}/1/image").json()["code"] == "pdf_processing_failed"


def test_outsider_gets_no_preview(create_api_client, attachment):
    assert create_api_client(UserFactory()).get(f"/attachments/{attachment.id}/preview").status_code == 404


def test_file_that_is_no_pdf_gets_no_preview(api_client, user):
    attachment = create_attachment(user, b"text")

    assert api_client.get(f"/attachments/{attachment.id}/preview").json()["code"] == "not_previewable"


def test_changed_file_gets_no_preview(api_client, attachment):
    change_stored_file(attachment)

    assert api_client.get(f"/attachments/{attachment.id}/preview").json()["code"] == "document_changed"


def test_changed_file_is_not_rendered(api_client, attachment):
    pages_path = get_pages_path(api_client, attachment)
    change_stored_file(attachment)

    assert api_client.get(f"{pages_path}/1/image").json()["code"] == "document_changed"


def test_token_expires_after_15_minutes(api_client, attachment, time_machine):
    pages_path = get_pages_path(api_client, attachment)
    time_machine.shift(timedelta(minutes=16))

    assert api_client.get(f"{pages_path}/1/image").status_code == 404


def test_token_ends_with_its_session(api_client, attachment, user):
    pages_path = get_pages_path(api_client, attachment)
    user.device_sessions.all().delete()

    assert api_client.get(f"{pages_path}/1/image").json()["code"] == "not_authenticated"


def test_token_ends_with_access_to_the_file(api_client, attachment):
    pages_path = get_pages_path(api_client, attachment)
    attachment.owner = UserFactory()
    attachment.save()

    assert api_client.get(f"{pages_path}/1/image").status_code == 404


def test_thumbnail_is_a_small_image(api_client, attachment):
    content = read_response_content(api_client.get(f"/attachments/{attachment.id}/thumbnail"))

    assert Image.open(BytesIO(content)).width == pytest.approx(360, abs=1)


def test_signature_font_is_public(anonymous_client):
    assert anonymous_client.get("/previews/signature-font")["Content-Type"] == "font/ttf"
