import pytest


@pytest.fixture(autouse=True)
def _silence_certificate_validator(caplog):
    caplog.set_level("CRITICAL", logger="pyhanko")
