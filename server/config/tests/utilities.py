from django.db import transaction

from config.tests.operations import ROUTES, substitute_ids


def call_operations(client, operations, ids):
    """Return each operation's response. Each call sees the records as they were created."""
    responses = {}
    for operation_id, request_data in operations.items():
        method, path = ROUTES[operation_id]
        data = substitute_ids(request_data, ids)
        savepoint = transaction.savepoint()
        responses[operation_id] = getattr(client, method)(path.format(**ids), data, format="json")
        transaction.savepoint_rollback(savepoint)
    return responses


def find_unexpected_statuses(responses, expected_status):
    return {
        name: response.status_code for name, response in responses.items() if response.status_code != expected_status
    }
