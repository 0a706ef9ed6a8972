from io import BytesIO

import pytest
from PIL import ExifTags, Image

from apps.attachments.errors import ImageTooLargeError, NotAnImageError
from apps.attachments.photos import process_photo
from apps.attachments.tests.factories import create_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_supported_format_becomes_jpeg(image_format):
    photo = process_photo(BytesIO(create_image(image_format=image_format)))

    assert Image.open(BytesIO(photo.content)).format == "JPEG"


def test_large_photo_is_scaled_down():
    photo = process_photo(BytesIO(create_image(size=(4096, 2048))))

    assert (photo.width, photo.height) == (2048, 1024)


def test_rotated_photo_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = process_photo(BytesIO(create_image(size=(40, 20), image_format="JPEG", exif=exif)))

    assert (photo.width, photo.height) == (20, 40)


def test_location_data_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    photo = process_photo(BytesIO(create_image(image_format="JPEG", exif=exif)))

    assert not Image.open(BytesIO(photo.content)).getexif()


def test_file_that_is_not_an_image_is_refused():
    with pytest.raises(NotAnImageError):
        process_photo(BytesIO(b"plain text"))


def test_image_with_too_many_pixels_is_refused():
    content = BytesIO()
    Image.new("1", (9000, 9000)).save(content, "PNG")

    with pytest.raises(ImageTooLargeError):
        process_photo(content)
