from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.models import MAX_DISPLAY_NAME_LENGTH
from apps.common.serializers import CamelCaseSerializer, SingleLineField
from apps.signing.models import DocumentStatus, FieldType
from apps.signing.sealing.verification import SealedFileType

MAX_FIELD_COUNT = 200
MIN_FIELD_FRACTION = 0.005
ROUNDING_TOLERANCE = 1e-6

CANVAS_WIDTH = 600
CANVAS_HEIGHT = 300
MAX_POINT_COUNT = 3000
MIN_DRAWING_EXTENT = 30

POINT_SCHEMA = {"type": "array", "items": {"type": "integer"}}


def _is_canvas_point(point: object) -> bool:
    match point:
        case [int(x), int(y)] if type(x) is int and type(y) is int:
            return 0 <= x <= CANVAS_WIDTH and 0 <= y <= CANVAS_HEIGHT
    return False


@extend_schema_field({"type": "array", "items": {"type": "array", "items": POINT_SCHEMA}})
class StrokesField(serializers.JSONField):
    """A drawn signature: strokes of [x, y] points on a canvas whose origin is its top left corner."""

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, list) or not all(isinstance(stroke, list) and stroke for stroke in data):
            raise serializers.ValidationError("Expected a list of non-empty strokes.", code="invalid")
        points = [point for stroke in data for point in stroke]
        if len(points) > MAX_POINT_COUNT:
            raise serializers.ValidationError(f"Expected at most {MAX_POINT_COUNT} points.", code="max_length")
        if not all(map(_is_canvas_point, points)):
            raise serializers.ValidationError(
                f"Expected [x, y] integers within {CANVAS_WIDTH} x {CANVAS_HEIGHT}.", code="invalid"
            )
        if not any(max(values) - min(values) >= MIN_DRAWING_EXTENT for values in zip(*points, strict=True)):
            raise serializers.ValidationError(f"Expected an extent of at least {MIN_DRAWING_EXTENT}.", code="invalid")
        return data


class FieldPlacementSerializer(CamelCaseSerializer):
    request_id = serializers.UUIDField()
    type = serializers.ChoiceField(FieldType.choices)
    page_number = serializers.IntegerField(min_value=1)
    x = serializers.FloatField(min_value=0)
    y = serializers.FloatField(min_value=0)
    width = serializers.FloatField(min_value=MIN_FIELD_FRACTION)
    height = serializers.FloatField(min_value=MIN_FIELD_FRACTION)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        edges = (attrs["x"] + attrs["width"], attrs["y"] + attrs["height"])
        if not all(edge <= 1 + ROUNDING_TOLERANCE for edge in edges):
            raise serializers.ValidationError("Expected x + width and y + height of at most 1.", code="invalid")
        return attrs


class ReplaceFieldsSerializer(CamelCaseSerializer):
    placements = FieldPlacementSerializer(many=True, max_length=MAX_FIELD_COUNT)  # type: ignore[call-arg]


class NameCheckSerializer(CamelCaseSerializer):
    name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH, write_only=True)
    is_printable = serializers.BooleanField(read_only=True)


class SealedFileMatchSerializer(CamelCaseSerializer):
    file_type = serializers.ChoiceField(SealedFileType.choices)
    status = serializers.ChoiceField(DocumentStatus.choices)
    ended_at = serializers.DateTimeField()


class FileVerificationSerializer(CamelCaseSerializer):
    sha256 = serializers.RegexField(r"^[0-9a-f]{64}$", write_only=True)
    match = SealedFileMatchSerializer(read_only=True, allow_null=True)
