import pytest

from apps.accounts.tests.factories import UserFactory
from apps.chats.tests.factories import create_direct_chat


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def peer():
    return UserFactory()


@pytest.fixture
def chat(user, peer):
    return create_direct_chat(user, peer)


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)
