import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def owner():
    return UserFactory()


@pytest.fixture
def api_client(create_api_client, owner):
    return create_api_client(owner)
