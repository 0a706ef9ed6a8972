from apps.accounts.tests.factories import UserFactory

SETTINGS_PATH = "/me/notification-settings"
DEFAULT_SETTINGS = {
    "messages": True,
    "signing": True,
    "orders": True,
    "tasks": True,
    "unreadEmail": True,
    "hideMessageText": False,
    "hasPushGateway": True,
}


def test_new_account_has_default_settings(create_api_client, user):
    assert create_api_client(user).get(SETTINGS_PATH).json() == DEFAULT_SETTINGS


def test_update_keeps_earlier_changes(create_api_client, user):
    api_client = create_api_client(user)
    api_client.patch(SETTINGS_PATH, {"orders": False}, format="json")

    response = api_client.patch(SETTINGS_PATH, {"hideMessageText": True}, format="json")

    assert response.json() == {**DEFAULT_SETTINGS, "orders": False, "hideMessageText": True}


def test_other_device_sees_change(create_api_client, user):
    create_api_client(user).patch(SETTINGS_PATH, {"tasks": False}, format="json")

    assert create_api_client(user).get(SETTINGS_PATH).json()["tasks"] is False


def test_other_account_is_unaffected_by_change(create_api_client, user):
    create_api_client(user).patch(SETTINGS_PATH, {"tasks": False}, format="json")

    assert create_api_client(UserFactory()).get(SETTINGS_PATH).json() == DEFAULT_SETTINGS


def test_non_boolean_value_is_refused(create_api_client, user):
    response = create_api_client(user).patch(SETTINGS_PATH, {"messages": "sometimes"}, format="json")

    assert "messages" in response.json()["fieldErrors"]


def test_server_without_gateway_reports_it(create_api_client, user, settings):
    settings.PUSH_SENDER_CLASS = None

    assert create_api_client(user).get(SETTINGS_PATH).json()["hasPushGateway"] is False
