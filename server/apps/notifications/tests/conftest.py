import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def user():
    return UserFactory()
