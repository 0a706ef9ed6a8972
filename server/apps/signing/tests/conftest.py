import pytest

from apps.accounts.tests.factories import UserFactory
from apps.signing.tests.factories import create_draft, create_pending_document


@pytest.fixture
def owner():
    return UserFactory(display_name="Maya Okafor", email__value="maya@example.com")


@pytest.fixture
def first_signer():
    return UserFactory(display_name="Ana Solís", email__value="ana@example.com")


@pytest.fixture
def second_signer():
    return UserFactory(display_name="Tom Becker", email__value="tom@example.com")


@pytest.fixture
def owner_client(create_api_client, owner):
    return create_api_client(owner)


@pytest.fixture
def first_client(create_api_client, first_signer):
    return create_api_client(first_signer)


@pytest.fixture
def second_client(create_api_client, second_signer):
    return create_api_client(second_signer)


@pytest.fixture
def draft(owner, first_signer, second_signer):
    return create_draft(owner, [first_signer, second_signer])


@pytest.fixture
def document(owner, first_signer, second_signer):
    """A pending document that `first_signer` signs before `second_signer`."""
    return create_pending_document(owner, [first_signer, second_signer])


@pytest.fixture
def first_request(document):
    return document.requests.first()


@pytest.fixture
def second_request(document):
    return document.requests.last()
