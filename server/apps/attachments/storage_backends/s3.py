from botocore.config import Config  # type: ignore[import-untyped]
from storages.backends.s3 import S3Storage

from apps.attachments.storage_backends.base import ErrorConvertingStorage


class BucketStorage(ErrorConvertingStorage, S3Storage):  # type: ignore[misc]
    # By default, a download of any size stays in memory, and an unresponsive endpoint blocks a request for minutes.
    max_memory_size = 1024 * 1024
    client_config = Config(connect_timeout=5, read_timeout=15, retries={"mode": "standard", "total_max_attempts": 2})
