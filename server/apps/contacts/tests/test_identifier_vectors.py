"""The app's `contact-hashes.test.ts` runs the same vectors."""

import json
from pathlib import Path

import pytest
from rest_framework.exceptions import ValidationError

from apps.accounts.phone_numbers import normalize_phone_number
from apps.accounts.tests.factories import IdentifierFactory, UserFactory
from apps.common.serializers import EmailAddressField

VECTORS = json.loads(Path(__file__).with_name("identifier_vectors.json").read_text())


def normalize_email(text):
    try:
        return EmailAddressField().run_validation(text)
    except ValidationError:
        return None


def get_stored_hash(identifier_type, value):
    if value is None:
        return None
    identifier = IdentifierFactory(user=UserFactory(), type=identifier_type, value=value)
    identifier.refresh_from_db()
    return identifier.value_hash


@pytest.mark.parametrize("vector", VECTORS["phoneNumbers"], ids=lambda vector: vector["text"])
def test_phone_number_gives_the_expected_value_and_hash(vector):
    value = normalize_phone_number(vector["text"], vector["region"])

    assert (value, get_stored_hash("phone", value)) == (vector["expectedValue"], vector["expectedHash"])


@pytest.mark.parametrize("vector", VECTORS["emails"], ids=lambda vector: vector["text"])
def test_email_gives_the_expected_value_and_hash(vector):
    value = normalize_email(vector["text"])

    assert (value, get_stored_hash("email", value)) == (vector["expectedValue"], vector["expectedHash"])
