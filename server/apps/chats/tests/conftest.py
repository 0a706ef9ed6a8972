import pytest

from apps.chats.tests.factories import create_direct_chat


@pytest.fixture
def chat(user, peer):
    return create_direct_chat(user, peer)
