import pytest

from apps.accounts.tests.factories import UserFactory


@pytest.fixture
def user():
    return UserFactory(display_name="Zuleika Quintanar", company="Xochitl Roasters", email__value="zq@xochitl.example")


@pytest.fixture
def peer():
    return UserFactory(display_name="Tom Becker", email__value="tom@example.com")
