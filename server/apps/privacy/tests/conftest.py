import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def user():
    return UserFactory(display_name="Zuleika Quintanar", company="Xochitl Roasters", email__value="zq@xochitl.example")


@pytest.fixture
def peer():
    return UserFactory(display_name="Tom Becker", email__value="tom@example.com")


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


@pytest.fixture
def peer_client(create_api_client, peer):
    return create_api_client(peer)
