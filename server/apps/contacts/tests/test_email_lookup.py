import pytest

from apps.accounts.tests.factories import IdentifierFactory, UserFactory
from apps.contacts.services import EMAIL_LOOKUPS_PER_USER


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


def test_secondary_address_finds_user(find_user):
    identifier = IdentifierFactory(user=UserFactory())

    assert find_user(identifier.value)["id"] == str(identifier.user_id)


def test_unverified_address_finds_nobody(find_user):
    identifier = IdentifierFactory(user=UserFactory(), verified_at=None)

    assert find_user(identifier.value) is None


def test_lookups_have_a_daily_quota(create_api_client):
    user = UserFactory()
    EMAIL_LOOKUPS_PER_USER.consume(user.id, amount=EMAIL_LOOKUPS_PER_USER.max_count)

    response = create_api_client(user).post("/contacts/lookup", {"email": "maya@example.com"}, format="json")

    assert response.json()["code"] == "rate_limited"
