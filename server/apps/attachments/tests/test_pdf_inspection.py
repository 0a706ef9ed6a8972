import pytest

from apps.accounts.tests.factories import UserFactory
from apps.attachments import pdf_subprocess
from apps.attachments.tests.factories import create_attachment, create_image, create_pdf
from apps.attachments.tests.pdf_samples import create_form_pdf, create_sample_pdf, encrypt_pdf, format_stream


def get_pdf_problem(content):
    return create_attachment(UserFactory(), content).pdf_problem


@pytest.mark.parametrize(
    "create_content",
    [
        pytest.param(create_form_pdf, id="form"),
        pytest.param(lambda: create_sample_pdf(page_count=1000), id="1000 pages"),
        pytest.param(lambda: encrypt_pdf(create_sample_pdf(), user_password=""), id="owner password"),
        pytest.param(lambda: b"\n" * 600 + create_pdf(), id="bytes before the header"),
    ],
)
def test_readable_pdf_is_accepted(create_content):
    assert get_pdf_problem(create_content()) == ""


def test_image_named_pdf_is_not_a_pdf():
    assert get_pdf_problem(create_image()) == "not_pdf"


def test_truncated_pdf_is_damaged():
    assert get_pdf_problem(create_pdf()[:900]) == "damaged"


def test_page_without_area_is_damaged():
    assert get_pdf_problem(create_sample_pdf(page_entries="/CropBox [900 900 1000 1000]")) == "damaged"


def test_pdf_with_user_password_requires_password():
    assert get_pdf_problem(encrypt_pdf(create_sample_pdf(), user_password="secret")) == "password_required"


def test_dynamic_xfa_form_is_refused():
    catalog_entries = "/NeedsRendering true /AcroForm << /Fields [] /XFA 5 0 R >>"
    content = create_sample_pdf(catalog_entries=catalog_entries, objects=[format_stream("<xdp/>")])

    assert get_pdf_problem(content) == "dynamic_form"


def test_pdf_with_1001_pages_has_too_many():
    assert get_pdf_problem(create_sample_pdf(page_count=1001)) == "too_many_pages"


def test_pdf_that_exceeds_timeout_is_damaged(monkeypatch):
    monkeypatch.setattr(pdf_subprocess, "SCRIPT_TIMEOUT_SECONDS", 0.001)
    uncached_content = create_pdf() + b"% timeout"

    assert get_pdf_problem(uncached_content) == "damaged"


def test_page_sizes_follow_rotation_and_crop():
    content = create_sample_pdf(page_entries="/Rotate 90 /CropBox [100 100 400 600]")

    assert create_attachment(UserFactory(), content).page_sizes == [[500, 300]]
