import subprocess
import sys

import pytest
from django.conf import settings

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory, UserFactory


def test_generated_requests_cause_no_server_error_or_undocumented_response(live_server, tmp_path):
    access_token = issue_tokens(DeviceSessionFactory()).access_token
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", settings.BASE_DIR / "openapi.yaml"),
        f"--url={live_server.url}",
        f"--header=Authorization: Bearer {access_token}",
        "--checks=not_a_server_error,response_schema_conformance",
        # It could revoke the session of this run.
        "--exclude-operation-id=revokeDeviceSession",
        "--phases=fuzzing",
        "--max-examples=10",
        "--seed=20270110",
        "--suppress-health-check=all",
        "--request-timeout=60",
    ]

    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, timeout=840)

    assert result.returncode == 0, result.stdout + result.stderr


@pytest.mark.parametrize(
    ("escaped_text", "expected_code"),
    [(r"\u0000", "null_characters_not_allowed"), (r"\ud800", "surrogate_characters_not_allowed")],
)
def test_character_that_postgresql_cannot_store_is_refused(create_api_client, escaped_text, expected_code):
    body = f'{{"company": "{escaped_text}"}}'

    response = create_api_client(UserFactory()).patch("/me", body, content_type="application/json")

    assert response.json()["fieldErrors"]["company"][0]["code"] == expected_code
