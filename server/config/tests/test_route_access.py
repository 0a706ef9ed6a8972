import json
from string import Template

import pytest
import yaml
from django.conf import settings
from django.db import transaction

from apps.accounts.tests.factories import UserFactory
from apps.common.tests.utilities import read_response_content
from config.tests.private_records import MARKER, create_private_records
from config.tests.route_access import MEMBER_OPERATIONS, PRIVATE_OPERATIONS, PUBLIC_OPERATIONS

PATHS = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)["paths"]
ROUTES = {item["operationId"]: (method, path) for path, items in PATHS.items() for method, item in items.items()}
SIGNED_IN_OPERATIONS = PRIVATE_OPERATIONS | MEMBER_OPERATIONS


@pytest.fixture
def records():
    return create_private_records()


@pytest.fixture(params=["outsider", "former member"])
def excluded_client(request, records, create_api_client):
    return create_api_client(UserFactory() if request.param == "outsider" else records.former_member)


def call_operations(client, operations, records):
    """Return each operation's response. Each call sees the records as they were created."""
    responses = {}
    for operation_id, request in operations.items():
        method, path = ROUTES[operation_id]
        data = json.loads(Template(json.dumps(request)).substitute(records.ids))
        savepoint = transaction.savepoint()
        responses[operation_id] = getattr(client, method)(path.format(**records.ids), data, format="json")
        transaction.savepoint_rollback(savepoint)
    return responses


def read_body(response):
    return read_response_content(response) if response.streaming else response.content


def find_unexpected_statuses(responses, expected_status):
    return {
        name: response.status_code for name, response in responses.items() if response.status_code != expected_status
    }


def test_every_operation_has_one_entry():
    assert sorted([*PUBLIC_OPERATIONS, *PRIVATE_OPERATIONS, *MEMBER_OPERATIONS]) == sorted(ROUTES)


def test_anonymous_caller_is_refused(anonymous_client, records):
    assert find_unexpected_statuses(call_operations(anonymous_client, SIGNED_IN_OPERATIONS, records), 401) == {}


def test_revoked_session_is_refused(create_api_client, records):
    client = create_api_client(records.owner)
    records.owner.device_sessions.all().delete()

    assert find_unexpected_statuses(call_operations(client, SIGNED_IN_OPERATIONS, records), 401) == {}


def test_owner_finds_each_private_record(create_api_client, records):
    responses = call_operations(create_api_client(records.owner), PRIVATE_OPERATIONS, records)

    assert [name for name, response in responses.items() if response.status_code == 404] == []


def test_private_record_does_not_exist_for_others(excluded_client, records):
    assert find_unexpected_statuses(call_operations(excluded_client, PRIVATE_OPERATIONS, records), 404) == {}


def test_member_operation_reveals_no_private_record(excluded_client, records):
    responses = call_operations(excluded_client, MEMBER_OPERATIONS, records)

    assert [name for name, response in responses.items() if MARKER.encode() in read_body(response)] == []
