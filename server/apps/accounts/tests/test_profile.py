import pytest

from apps.accounts.tests.factories import UserFactory


def test_name_is_stored_on_one_line(create_api_client):
    response = create_api_client(UserFactory()).patch("/me", {"displayName": " Ana\n Solís "}, format="json")

    assert response.json()["displayName"] == "Ana Solís"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("displayName", " ", "blank"),
        ("displayName", "a" * 61, "max_length"),
        ("displayName", "a\x00", "null_characters_not_allowed"),
        ("timeZone", "Mars/Olympus", "invalid"),
    ],
)
def test_invalid_value_gets_field_error(create_api_client, field_name, value, expected_code):
    response = create_api_client(UserFactory()).patch("/me", {field_name: value}, format="json")

    assert response.json()["fieldErrors"][field_name][0]["code"] == expected_code
