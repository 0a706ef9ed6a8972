import pytest

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.identifier_client import IdentifierClient


@pytest.fixture
def create_identifier_client(create_api_client):
    return lambda user: IdentifierClient(user, create_api_client(user))


@pytest.fixture
def ana(create_identifier_client):
    return create_identifier_client(UserFactory(email__value="ana@example.com"))


@pytest.fixture
def tom(create_identifier_client):
    return create_identifier_client(UserFactory(email__value="tom@example.com"))
