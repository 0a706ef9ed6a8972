import pytest


def test_unknown_route_has_coded_error(anonymous_client):
    assert anonymous_client.get("/missing").json()["code"] == "not_found"


def test_request_without_token_has_coded_error(anonymous_client):
    assert anonymous_client.get("/me").json()["code"] == "not_authenticated"


@pytest.mark.parametrize("body", ["{", "[]", "null", pytest.param("[" * 100_000, id="deep_nesting")])
def test_malformed_body_has_coded_error(anonymous_client, body):
    response = anonymous_client.post("/auth/code", body, content_type="application/json")

    assert response.json()["code"] == "invalid_input"


def test_download_page_links_into_app(client):
    assert 'href="handsel://documents/42"' in client.get("/app/documents/42").text


def test_download_page_follows_browser_language(client):
    assert "Abrir en Handsel" in client.get("/app", headers={"Accept-Language": "es-MX"}).text


def test_health_check_passes(client):
    assert client.get("/health").status_code == 204


def test_health_check_fails_without_redis(client, settings, unused_tcp_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unused_tcp_port}"

    assert client.get("/health").status_code == 503
