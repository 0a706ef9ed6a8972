import pytest
from django.utils import timezone
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from apps.accounts.services.sessions import issue_tokens
from apps.accounts.tests.factories import DeviceSessionFactory, UserFactory
from apps.attachments.tests.utilities import run_cached_pdf_script
from apps.signing.sealing.keys import create_seal_key

SEAL_KEY_PASSWORD = "test password"

hypothesis_settings.register_profile(
    "deterministic", derandomize=True, database=None, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def _use_database(db):
    """Every test runs on PostgreSQL. A test that needs real commits requests `transactional_db`."""


@pytest.fixture(autouse=True)
def _use_temporary_storage(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "storage")


@pytest.fixture(autouse=True)
def _start_rate_limit_windows(monkeypatch):
    """Otherwise a counter would reset in a test that runs across the end of an hour or a day."""
    monkeypatch.setattr("apps.common.rate_limits.EPOCH", timezone.now())


@pytest.fixture(autouse=True)
def _cache_pdf_analysis(monkeypatch):
    """Most tests upload the same PDF, and its inspection and trial seal each cost a subprocess."""
    monkeypatch.setattr("apps.attachments.pdf_inspection.run_pdf_script", run_cached_pdf_script)
    monkeypatch.setattr("apps.signing.sealing.seal_modes.run_pdf_script", run_cached_pdf_script)


@pytest.fixture(scope="session")
def seal_key_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("keys") / "seal.p12"
    create_seal_key(path=path, password=SEAL_KEY_PASSWORD, common_name="Handsel test")
    return path


@pytest.fixture(autouse=True)
def _use_temporary_seal_key(settings, seal_key_path):
    settings.SEAL_KEY_PATH = seal_key_path
    settings.SEAL_KEY_PASSWORD = SEAL_KEY_PASSWORD
    settings.TIMESTAMP_AUTHORITY_URL = ""


@pytest.fixture
def time_machine(time_machine):
    """A running clock that a test can `shift` without calling `move_to` first."""
    time_machine.move_to(timezone.now())
    return time_machine


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def create_api_client():
    """Return a function that signs `user` in on a new device and returns a client for that session."""

    def create_client(user):
        access_token = issue_tokens(DeviceSessionFactory(user=user)).access_token
        return APIClient(headers={"Authorization": f"Bearer {access_token}"})

    return create_client


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


@pytest.fixture
def peer():
    return UserFactory()


@pytest.fixture
def peer_client(create_api_client, peer):
    return create_api_client(peer)
