from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from apps.attachments.errors import ImageTooLargeError, NotAnImageError

register_heif_opener()

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 80_000_000
PHOTO_BOUNDS = (2048, 2048)
THUMBNAIL_BOUNDS = (720, 720)
JPEG_QUALITY = 82


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def decode_photo(file: IO[bytes]) -> Image.Image:
    """Return the image upright, scaled down, on white and without its metadata."""
    try:
        image = Image.open(file, formats=PHOTO_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(f"Expected at most {MAX_PIXEL_COUNT} pixels, got {image.width}x{image.height}.")
        image.draft("RGB", PHOTO_BOUNDS)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"Expected at most {MAX_PIXEL_COUNT} pixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise NotAnImageError(f"Expected an intact image in one of {PHOTO_FORMATS}.") from error

    upright_image.thumbnail(PHOTO_BOUNDS)
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    return photo


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def process_photo(file: IO[bytes]) -> ProcessedPhoto:
    photo = decode_photo(file)
    thumbnail = photo.copy()
    thumbnail.thumbnail(THUMBNAIL_BOUNDS)
    return ProcessedPhoto(encode_jpeg(photo), encode_jpeg(thumbnail), photo.width, photo.height)
