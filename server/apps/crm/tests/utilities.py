from io import BytesIO
from uuid import uuid4

from apps.attachments.services import upload_file


def post_json(api_client, path, **body):
    return api_client.post(path, body, format="json")


def patch_json(api_client, path, **body):
    return api_client.patch(path, body, format="json")


def list_values(api_client, path, field_name, **query):
    """Return one field of every row of a list, across all its pages."""
    page = api_client.get(path, query).json()
    values = [row[field_name] for row in page["results"]]
    if page["nextCursor"] is None:
        return values
    return values + list_values(api_client, path, field_name, **{**query, "cursor": page["nextCursor"]})


def upload_csv(owner, content):
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    return upload_file(owner=owner, client_key=uuid4(), file_name="clients.csv", content=file).id


def get_client_rows(owner):
    return list(owner.clients.order_by("sort_name").values_list("name", "company", "email", "phone", "notes"))
