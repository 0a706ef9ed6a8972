import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from dev.environment import DEFAULT_VARIABLES

PRODUCTION_VARIABLES = {
    **DEFAULT_VARIABLES,
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://handsel.example",
}


def run_deployment_check(variables):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    environment = {"PATH": os.environ["PATH"], **variables}
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)


def test_deployment_check_is_clean():
    assert "no issues (0 silenced)" in run_deployment_check(PRODUCTION_VARIABLES).stdout


@pytest.mark.parametrize("missing_name", ["SECRET_KEY", "DATABASE_URL", "SEAL_KEY_PASSWORD"])
def test_server_refuses_to_start_without_secret(missing_name):
    variables = {name: value for name, value in PRODUCTION_VARIABLES.items() if name != missing_name}

    assert f"Set the {missing_name} environment variable" in run_deployment_check(variables).stderr
