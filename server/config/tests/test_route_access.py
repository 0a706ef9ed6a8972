from apps.common.tests.utilities import read_response_content
from config.tests.operations import ROUTES
from config.tests.private_records import MARKER
from config.tests.route_access import MEMBER_OPERATIONS, PAGE_OPERATIONS, PRIVATE_OPERATIONS, PUBLIC_OPERATIONS
from config.tests.utilities import call_operations, find_unexpected_statuses

SIGNED_IN_OPERATIONS = PRIVATE_OPERATIONS | MEMBER_OPERATIONS


def read_body(response):
    return read_response_content(response) if response.streaming else response.content


def test_every_operation_has_one_entry():
    assert sorted([*PUBLIC_OPERATIONS, *PAGE_OPERATIONS, *PRIVATE_OPERATIONS, *MEMBER_OPERATIONS]) == sorted(ROUTES)


def test_anonymous_caller_is_refused(anonymous_client, records):
    assert find_unexpected_statuses(call_operations(anonymous_client, SIGNED_IN_OPERATIONS, records.ids), 401) == {}


def test_revoked_session_is_refused(revoked_client, records):
    assert find_unexpected_statuses(call_operations(revoked_client, SIGNED_IN_OPERATIONS, records.ids), 401) == {}


def test_owner_finds_each_private_record(create_api_client, records):
    responses = call_operations(create_api_client(records.owner), PRIVATE_OPERATIONS, records.ids)

    assert [name for name, response in responses.items() if response.status_code == 404] == []


def test_private_record_does_not_exist_for_others(excluded_client, records):
    assert find_unexpected_statuses(call_operations(excluded_client, PRIVATE_OPERATIONS, records.ids), 404) == {}


def test_member_operation_reveals_no_private_record(excluded_client, records):
    responses = call_operations(excluded_client, MEMBER_OPERATIONS, records.ids)

    assert [name for name, response in responses.items() if MARKER.encode() in read_body(response)] == []
