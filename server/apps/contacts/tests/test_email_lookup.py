import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def find_user(create_api_client):
    api_client = create_api_client(UserFactory())
    return lambda email: api_client.post("/contacts/lookup", {"email": email}, format="json").json()["user"]


def test_full_address_finds_user_in_any_case(find_user):
    user = UserFactory(email__value="maya@example.com")

    assert find_user(" Maya@Example.com")["id"] == str(user.id)


def test_partial_address_finds_nobody(find_user):
    UserFactory(email__value="maya@example.com")

    assert find_user("aya@example.com") is None


def test_undiscoverable_address_finds_nobody(find_user):
    UserFactory(email__value="maya@example.com", email__is_discoverable=False)

    assert find_user("maya@example.com") is None
