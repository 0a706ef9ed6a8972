import pytest

from apps.accounts.tests.factories import UserFactory
from apps.realtime.tests.conftest import open_socket  # noqa: F401
from config.tests.private_records import create_private_records


@pytest.fixture
def _use_channel_layer(transactional_db):
    """`open_socket` uses the Redis layer of the settings."""


@pytest.fixture
def records():
    return create_private_records()


@pytest.fixture(params=["outsider", "former member"])
def excluded_user(request, records):
    return UserFactory() if request.param == "outsider" else records.former_member


@pytest.fixture
def excluded_client(excluded_user, create_api_client):
    return create_api_client(excluded_user)


@pytest.fixture
def revoked_client(records, create_api_client):
    client = create_api_client(records.owner)
    records.owner.device_sessions.all().delete()
    return client
