from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.factories import UserFactory
from apps.crm.tests.factories import DealFactory, TaskFactory
from apps.crm.tests.utilities import list_values, patch_json, post_json, upload_csv

LIST_PATHS = ["/clients", "/deals", "/tasks"]


@pytest.fixture
def foreign_task(owner):
    """Another user's task, deal and client, the client linked to `owner`."""
    deal = DealFactory(client__linked_user=owner)
    return TaskFactory(owner=deal.owner, deal=deal)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_linked_user_lists_nothing(api_client, foreign_task, path):
    assert list_values(api_client, path, "id") == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        *[(method, path) for method in ["get", "patch", "delete"] for path in ["/clients/{client}", "/deals/{deal}"]],
        *[(method, "/tasks/{task}") for method in ["get", "patch", "delete"]],
        ("get", "/clients/{client}/deletion-counts"),
        ("get", "/clients/{client}/related"),
        ("post", "/clients/{client}/link"),
        ("get", "/deals/{deal}/attachments"),
    ],
)
def test_linked_user_cannot_reach_row(api_client, foreign_task, method, path):
    ids = {"client": foreign_task.deal.client_id, "deal": foreign_task.deal_id, "task": foreign_task.id}

    assert getattr(api_client, method)(path.format(**ids), format="json").status_code == 404


def test_deal_cannot_move_to_foreign_client(api_client, owner, foreign_task):
    deal = DealFactory(owner=owner)

    assert patch_json(api_client, f"/deals/{deal.id}", clientId=foreign_task.deal.client_id).status_code == 404


def test_task_cannot_link_foreign_deal(api_client, foreign_task):
    body = {"clientKey": uuid4(), "title": "Call", "dueAt": "2030-01-01T09:00Z", "dealId": foreign_task.deal_id}

    assert post_json(api_client, "/tasks", **body).status_code == 404


def test_foreign_upload_cannot_be_imported(api_client):
    attachment_id = upload_csv(UserFactory(), "Name\nMaya")

    assert post_json(api_client, "/clients/import/preview", attachmentId=attachment_id).status_code == 404


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_query_count_is_constant(api_client, owner, path):
    def count_queries_after_adding(row_count):
        for user in UserFactory.create_batch(row_count):
            TaskFactory(owner=owner, deal=DealFactory(owner=owner, client__linked_user=user))
        with CaptureQueriesContext(connection) as queries:
            api_client.get(path)
        return len(queries)

    assert count_queries_after_adding(1) == count_queries_after_adding(5)
