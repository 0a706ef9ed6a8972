from datetime import UTC, datetime
from io import BytesIO

import pytest
from PIL import ImageChops
from pyhanko.pdf_utils.reader import PdfFileReader

from apps.accounts.tests.factories import UserFactory
from apps.attachments.tests.pdf_samples import (
    HELVETICA,
    assemble_pdf,
    create_form_pdf,
    create_sample_pdf,
    format_stream,
    render_pages,
)
from apps.signing.tests.sealing.utilities import FIELD, STROKES, create_sealed_document, extract_text, read_content

TEXT_CONTENT = "BT /F1 24 Tf 150 250 Td (Supply agreement) Tj ET"
# A stroke along the top edge and down the left edge, which differs under every rotation and reflection.
CORNER_STROKES = [[[0, 0], [600, 0]], [[0, 0], [0, 100]]]
# In the page's fractions, this lies inside the text field of `create_form_pdf`.
FIELD_OVER_FORM = {"x": 0.2, "y": 0.2, "width": 0.4, "height": 0.05}


def compute_differences(document):
    """Return an image of the changed pixels for each page of the original."""
    original_pages = render_pages(read_content(document.attachment))
    sealed_pages = render_pages(read_content(document.sealed_file))
    return list(map(ImageChops.difference, original_pages, sealed_pages))


def get_field_bounds(image, field):
    left, top = field["x"] * image.width, field["y"] * image.height
    return left, top, left + field["width"] * image.width, top + field["height"] * image.height


def is_change_within_field(difference, field=FIELD):
    left, top, right, bottom = get_field_bounds(difference, field)
    changed_left, changed_top, changed_right, changed_bottom = difference.getbbox()
    tolerance = 2
    return max(left - changed_left, top - changed_top, changed_right - right, changed_bottom - bottom) <= tolerance


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_stamp_is_upright_and_in_place_on_rotated_and_cropped_page(rotation):
    content = create_sample_pdf(page_entries=f"/Rotate {rotation} /CropBox [100 150 500 750]")
    field = {**FIELD, "height": 0.2}

    (difference,) = compute_differences(create_sealed_document(content=content, fields=[field], strokes=CORNER_STROKES))

    left, top, right, _bottom = get_field_bounds(difference, field)
    assert difference.getbbox()[0::2] == pytest.approx((left, right), abs=3)
    # The long stroke is the first thing below the top edge, and spans the field.
    stroke_row = difference.crop((0, top, difference.width, difference.getbbox()[1] + 2))
    assert stroke_row.getbbox()[0::2] == pytest.approx((left, right), abs=3)
    assert is_change_within_field(difference, field)


def test_stamps_follow_the_size_of_each_page():
    content = assemble_pdf(
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R 4 0 R] /Count 2 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 300 400] >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [-200 -100 1000 700] >>",
    )

    document = create_sealed_document(content=content, fields=[{"page_number": 1}, {"page_number": 2}])

    assert all(map(is_change_within_field, compute_differences(document)))


def test_page_that_shares_content_stream_is_unchanged():
    document = create_sealed_document(content=create_sample_pdf(content=TEXT_CONTENT, page_count=2), fields=[{}])

    assert compute_differences(document)[1].getbbox() is None


def test_stamp_ignores_transformation_left_by_page_content():
    content = create_sample_pdf(content=f"0.5 0 0 0.5 40 40 cm {TEXT_CONTENT}")

    assert is_change_within_field(compute_differences(create_sealed_document(content=content, fields=[{}]))[0])


def test_form_value_stays_visible():
    (difference,) = compute_differences(create_sealed_document(content=create_form_pdf()))

    assert difference.getbbox() is None


def test_value_of_field_without_acroform_stays_visible():
    document = create_sealed_document(content=create_form_pdf(has_form_dictionary=False))

    assert render_pages(read_content(document.sealed_file))[0].getextrema()[0][0] < 50


def test_stamp_shows_over_opaque_form_field():
    content = create_form_pdf(field_entries="/MK << /BG [1 1 0.8] >>")

    (difference,) = compute_differences(create_sealed_document(content=content, fields=[FIELD_OVER_FORM]))

    assert difference.crop(get_field_bounds(difference, FIELD_OVER_FORM)).convert("L").getextrema()[1] > 100


@pytest.mark.parametrize("rotation", [0, 90])
def test_stamp_over_annotation_changes_nothing_else(rotation):
    content = assemble_pdf(
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 600 800] /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Annots [6 0 R] /CropBox [50 50 550 750] /Rotate {rotation} >>",
        format_stream(TEXT_CONTENT),
        HELVETICA.replace("Helvetica", "Courier-Bold"),
        "<< /Type /Annot /Subtype /Square /F 4 /Rect [100 300 400 700] /IC [1 1 0.8] >>",
    )

    (difference,) = compute_differences(create_sealed_document(content=content, fields=[FIELD_OVER_FORM]))

    assert is_change_within_field(difference, FIELD_OVER_FORM)


def test_highlight_without_appearance_covers_its_text_in_other_readers():
    highlight = "/Subtype /Highlight /Rect [0 0 1 1] /QuadPoints [150 270 350 270 150 240 350 240] /C [1 1 0]"
    content = create_sample_pdf(page_entries="/Annots [5 0 R]", objects=[f"<< /Type /Annot {highlight} >>"])

    document = create_sealed_document(content=content, fields=[{"y": 0.1}])

    reader = PdfFileReader(BytesIO(read_content(document.sealed_file)))
    assert reader.root["/Pages"]["/Kids"][0]["/Annots"][0]["/Rect"] == [150, 240, 350, 270]


def test_signature_has_confirmed_address_beside_it(first_signer):
    document = create_sealed_document(signers=[first_signer], fields=[{}], content=create_sample_pdf())

    assert extract_text(document.sealed_file) == "Ana Solís ana@example.com"


def test_drawn_signature_replaces_typed_name(first_signer):
    document = create_sealed_document(signers=[first_signer], fields=[{}], content=create_sample_pdf(), strokes=STROKES)

    assert extract_text(document.sealed_file) == "ana@example.com"


def test_date_is_local_to_signer(time_machine):
    time_machine.move_to(datetime(datetime.now(UTC).year + 1, 3, 1, 22, tzinfo=UTC))
    signer = UserFactory(time_zone="Asia/Tokyo")

    document = create_sealed_document(signers=[signer], fields=[{"type": "date"}], content=create_sample_pdf())

    assert extract_text(document.sealed_file, slice(1)).endswith("-03-02")


def test_only_signers_without_signature_field_are_on_signature_page(first_signer, second_signer):
    document = create_sealed_document(signers=[first_signer, second_signer], fields=[{}])

    signature_page_text = extract_text(document.sealed_file, slice(1, None))
    assert "tom@example.com" in signature_page_text
    assert "ana@example.com" not in signature_page_text


def test_no_page_is_added_when_every_signer_has_a_field():
    assert create_sealed_document(fields=[{}]).sealed_file.page_count == 1
