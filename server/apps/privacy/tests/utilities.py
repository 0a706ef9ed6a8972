from pathlib import Path
from uuid import uuid4

from django.conf import settings

from apps.accounts.selectors import get_primary_email
from apps.common.tests.utilities import get_emailed_code
from apps.privacy.services.deletion import delete_account
from apps.privacy.tasks import delete_queued_directories, erase_deleted_accounts


def request_deletion_code(client, user):
    client.post("/me/deletion/code")
    return get_emailed_code(get_primary_email(user))


def post_deletion(client, code, **body):
    return client.post("/me/deletion", {"code": code, **body}, format="json")


def run_deletion(user, *, erases_messages=False):
    """Delete the account, and then its records and files, as the worker does."""
    delete_account(user=user, erases_messages=erases_messages)
    erase_deleted_accounts()
    delete_queued_directories()


def is_deleted(user):
    user.refresh_from_db()
    return user.is_deleted


def list_stored_files():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]


def sign_in(client, email):
    """Sign `client` in through the API, and return the account's ID."""
    challenge = client.post("/auth/code", {"email": email}, format="json").json()
    device = {"deviceId": str(uuid4()), "deviceName": "Pixel 9", "platform": "android"}
    body = {"email": email, "code": get_emailed_code(email), "device": device, "language": "en", "timeZone": "UTC"}
    tokens = client.post("/auth/verify", {**body, **challenge}, format="json").json()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['accessToken']}")
    return tokens["userId"]
