"""Runs a test on the disk and against moto's S3 server on loopback."""

import errno
from unittest.mock import patch
from uuid import uuid4

import pytest
from botocore.exceptions import ClientError
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer


@pytest.fixture(scope="session")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def use_bucket(settings, monkeypatch):
    """Return a function that points the default storage at a new bucket name on `endpoint_url`."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")

    def configure_storage(endpoint_url):
        options = {
            "endpoint_url": endpoint_url,
            "bucket_name": uuid4().hex,
            "region_name": "us-east-1",
            "access_key": "test",
            "secret_key": "test",
        }
        storage = {"BACKEND": "apps.attachments.storage_backends.s3.BucketStorage", "OPTIONS": options}
        settings.STORAGES = {**settings.STORAGES, "default": storage}

    return configure_storage


@pytest.fixture(params=["disk", "s3"])
def storage_backend(request, use_bucket):
    if request.param == "s3":
        use_bucket(request.getfixturevalue("s3_endpoint_url"))
        default_storage.bucket.create()
    return request.param


@pytest.fixture
def full_storage(storage_backend):
    """A context manager within which each write fails for lack of space."""
    if storage_backend == "disk":
        return patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device"))
    error = ClientError({"Error": {"Code": "QuotaExceeded"}}, "PutObject")
    return patch.object(default_storage.bucket.meta.client, "put_object", side_effect=error)
