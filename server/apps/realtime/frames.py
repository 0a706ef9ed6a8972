import json
from dataclasses import dataclass
from typing import Any

from apps.common.errors import ApiError

# 4,000 characters outside the Basic Multilingual Plane, each escaped as 12, with room for the other fields.
MAX_FRAME_LENGTH = 65_536


class MalformedFrameError(ApiError):
    code = "malformed_frame"


@dataclass(frozen=True)
class Frame:
    type: str
    payload: dict[str, Any]

    @property
    def client_key(self) -> str | None:
        """The unvalidated key for a rejection to echo. It must be ASCII, because UTF-8 has no lone surrogates."""
        value = self.payload.get("clientKey")
        return value if isinstance(value, str) and value.isascii() else None


def parse_frame(text: str | None) -> Frame:
    if text is None or len(text) > MAX_FRAME_LENGTH:
        raise MalformedFrameError(f"Expected a text frame of at most {MAX_FRAME_LENGTH} characters.")
    try:
        value = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise MalformedFrameError("The frame is not valid JSON.") from error
    match value:
        case {"type": str(frame_type), "payload": dict(payload)}:
            return Frame(type=frame_type, payload=payload)
        case _:
            raise MalformedFrameError('Expected an object with a string "type" and an object "payload".')
