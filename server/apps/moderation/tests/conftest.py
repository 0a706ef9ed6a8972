import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def user():
    return UserFactory(display_name="Ana Solís")


@pytest.fixture
def peer():
    return UserFactory(display_name="Tom Becker", company="Becker Packaging")
