from io import BytesIO
from pathlib import Path
from uuid import uuid4

import typst

from apps.accounts.models import User
from apps.attachments.models import Attachment
from apps.attachments.services import upload_file, upload_photo

DIRECTORY = Path(__file__).parent


def upload_picture(*, owner: User, name: str) -> Attachment:
    content = typst.compile(DIRECTORY / "picture.typ", format="png", sys_inputs={"name": name})
    return upload_photo(owner=owner, client_key=uuid4(), file_name=f"{name}.png", content=BytesIO(content))


def upload_contract(*, owner: User, counterparty: User, title: str) -> Attachment:
    inputs = {"title": title, "first_party": owner.company, "second_party": counterparty.company}
    content = typst.compile(DIRECTORY / "contract.typ", sys_inputs=inputs, ignore_system_fonts=True)
    return upload_file(owner=owner, client_key=uuid4(), file_name=f"{title}.pdf", content=BytesIO(content))
