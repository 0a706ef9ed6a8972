from pathlib import Path

from django.core.files.storage import default_storage


def post_signature(client, request, code):
    return client.post(f"/signature-requests/{request.id}/sign", {"code": code, "consentVersion": "1"}, format="json")


def post_decline(client, request, reason="Wrong delivery terms"):
    return client.post(f"/signature-requests/{request.id}/decline", {"reason": reason}, format="json")


def patch_draft(client, draft, **body):
    return client.patch(f"/documents/{draft.id}", body, format="json")


def get_detail(client, document):
    return client.get(f"/documents/{document.id}").json()


def list_titles(client, **query):
    return [document["title"] for document in client.get("/documents", query).json()["results"]]


def get_status(document):
    document.refresh_from_db()
    return document.status


def get_actions(document):
    return list(document.events.values_list("action", flat=True))


def alter_stored_file(document):
    """Append to the stored file, and return its previous content."""
    path = Path(default_storage.path(document.attachment.storage_key))
    content = path.read_bytes()
    path.write_bytes(content + b"\n% altered")
    return content
