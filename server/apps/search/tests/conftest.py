import pytest

from apps.chats.tests.conftest import chat

__all__ = ["chat"]


@pytest.fixture
def search(api_client):
    """Return a function that requests a message search and returns the response body."""
    return lambda query, **parameters: api_client.get("/search/messages", {"query": query, **parameters}).json()
