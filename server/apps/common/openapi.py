"""drf-spectacular postprocessing hooks for the schemas that no route references."""

from typing import Any

from django.utils.module_loading import autodiscover_modules
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.views import APIView

from apps.common.errors import ApiError
from apps.common.events import CLIENT_EVENT_TYPES, SERVER_EVENT_TYPES, EventType
from apps.common.serializers import CamelCaseSerializer, ErrorResponseSerializer

Schema = dict[str, Any]


def register_serializer(
    result: Schema, generator: SchemaGenerator, serializer: type[CamelCaseSerializer], direction: Direction
) -> Schema:
    """Add the serializer's components to `result`, and return a schema that refers to it."""
    inspector = AutoSchema()
    inspector.view = APIView(request=None)
    inspector.registry = generator.registry
    inspector.method = "POST"
    component = inspector.resolve_serializer(serializer, direction)
    result["components"]["schemas"] = generator.registry.build({})["schemas"] | result["components"]["schemas"]
    return component.ref if component else {"type": "object", "additionalProperties": False}


def build_event_union(
    result: Schema, generator: SchemaGenerator, event_types: list[EventType], direction: Direction
) -> Schema:
    variants = [
        {
            "type": "object",
            "required": ["type", "payload"],
            "properties": {
                "type": {"type": "string", "enum": [event_type.name]},
                "payload": register_serializer(result, generator, event_type.payload_serializer, direction),
            },
        }
        for event_type in sorted(event_types, key=lambda event_type: event_type.name)
    ]
    return {"oneOf": variants}


def add_event_schemas(result: Schema, generator: SchemaGenerator, **kwargs: Any) -> Schema:
    autodiscover_modules("events")
    server_event = build_event_union(result, generator, SERVER_EVENT_TYPES, "response")
    client_event = build_event_union(result, generator, CLIENT_EVENT_TYPES, "request")
    result["components"]["schemas"] |= {"ServerEvent": server_event, "ClientEvent": client_event}
    return result


def collect_error_codes(error_class: type[ApiError]) -> set[str]:
    own_codes = {error_class.code} if hasattr(error_class, "code") else set()
    return own_codes.union(*(collect_error_codes(subclass) for subclass in error_class.__subclasses__()))


def add_error_responses(result: Schema, generator: SchemaGenerator, **kwargs: Any) -> Schema:
    autodiscover_modules("errors")
    error_reference = register_serializer(result, generator, ErrorResponseSerializer, "response")
    schemas = result["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes(ApiError))}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    result["components"]["responses"] = {
        "Error": {"description": "A refusal or failure.", "content": {"application/json": {"schema": error_reference}}}
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
