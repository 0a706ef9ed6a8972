import pytest

from apps.chats.tests.conftest import api_client, chat, peer, user

__all__ = ["api_client", "chat", "peer", "user"]


@pytest.fixture
def search(api_client):
    """Return a function that requests a message search and returns the response body."""
    return lambda query, **parameters: api_client.get("/search/messages", {"query": query, **parameters}).json()
