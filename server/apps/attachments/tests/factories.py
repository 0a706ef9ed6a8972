from functools import cache
from io import BytesIO
from uuid import uuid4

import typst
from PIL import Image

from apps.attachments.services import upload_file, upload_photo


@cache
def create_pdf(page_count=1):
    pages = [f"= Supply agreement\nPage {page_number}" for page_number in range(1, page_count + 1)]
    return typst.compile("\n#pagebreak()\n".join(pages).encode(), ignore_system_fonts=True)


def create_image(size=(40, 20), image_format="PNG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def create_attachment(owner, content=None, file_name="agreement.pdf"):
    return upload_file(owner=owner, client_key=uuid4(), file_name=file_name, content=BytesIO(content or create_pdf()))


def create_photo(owner):
    return upload_photo(owner=owner, client_key=uuid4(), file_name="photo.png", content=BytesIO(create_image()))
