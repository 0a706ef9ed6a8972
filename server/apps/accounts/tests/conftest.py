from datetime import UTC, datetime

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.identifier_client import IdentifierClient
from apps.common.models import OutgoingEmail


@pytest.fixture(autouse=True)
def _start_rate_limit_window(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 9, tzinfo=UTC))


@pytest.fixture
def create_identifier_client(create_api_client):
    return lambda user: IdentifierClient(user, create_api_client(user))


@pytest.fixture
def ana(create_identifier_client):
    return create_identifier_client(UserFactory(email__value="ana@example.com"))


@pytest.fixture
def tom(create_identifier_client):
    return create_identifier_client(UserFactory(email__value="tom@example.com"))


@pytest.fixture
def get_notified_addresses():
    """Return a function that lists the recipients of the queued e-mails whose subject contains the given text."""
    return lambda text: sorted(OutgoingEmail.objects.filter(subject__contains=text).values_list("recipient", flat=True))
