import pytest


@pytest.fixture(autouse=True)
def _skip_trial_seal():
    """Replaces the parent directory's fixture, so that these tests run the real trial seal."""


@pytest.fixture(autouse=True)
def _silence_certificate_validator(caplog):
    caplog.set_level("CRITICAL", logger="pyhanko")
