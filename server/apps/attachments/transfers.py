"""Streams file bodies into and out of the API."""

from collections.abc import AsyncIterator
from contextlib import AbstractContextManager, ExitStack
from io import SEEK_END
from typing import IO, cast

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request

from apps.attachments.errors import FileEmptyError, FileTooLargeError
from apps.attachments.models import MAX_FILE_SIZE_BYTES

CHUNK_SIZE_BYTES = 256 * 1024
# For `extend_schema`.
BINARY_REQUEST = {"application/octet-stream": OpenApiTypes.BINARY}
BINARY_RESPONSE = {(200, "*/*"): OpenApiTypes.BINARY}


def get_request_content(request: Request) -> IO[bytes]:
    size_bytes = int(request.headers.get("Content-Length") or 0)
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError(f"Expected at most {MAX_FILE_SIZE_BYTES} bytes, got {size_bytes}.")
    if size_bytes == 0:
        raise FileEmptyError("Expected a request body and its Content-Length.")
    return cast(IO[bytes], request.stream)


def create_file_response(
    file_context: AbstractContextManager[IO[bytes]], *, mime_type: str, file_name: str
) -> StreamingHttpResponse:
    """Stream a file as a download that no browser renders. An error in opening it precedes the response."""
    exit_stack = ExitStack()
    file = exit_stack.enter_context(file_context)
    size_bytes = file.seek(0, SEEK_END)
    file.seek(0)

    # Under ASGI, Django buffers a synchronous iterator in full.
    async def read_chunks() -> AsyncIterator[bytes]:
        with exit_stack:
            while chunk := await sync_to_async(file.read, thread_sensitive=False)(CHUNK_SIZE_BYTES):
                yield chunk

    headers = {
        "Cache-Control": "private, no-cache",
        "Content-Disposition": content_disposition_header(True, file_name),
        "Content-Length": size_bytes,
        "Content-Security-Policy": "sandbox",
    }
    served_mime_type = mime_type if mime_type.startswith("image/") or mime_type == "application/pdf" else None
    return StreamingHttpResponse(
        read_chunks(), content_type=served_mime_type or "application/octet-stream", headers=headers
    )
