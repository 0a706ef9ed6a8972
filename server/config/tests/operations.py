"""The operations and the socket events of openapi.yaml."""

import json
from string import Template

import yaml
from django.conf import settings

SCHEMA = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
ROUTES = {
    item["operationId"]: (method, path) for path, items in SCHEMA["paths"].items() for method, item in items.items()
}


def get_event_types(schema_name):
    variants = SCHEMA["components"]["schemas"][schema_name]["oneOf"]
    return [variant["properties"]["type"]["enum"][0] for variant in variants]


def substitute_ids(request_data, ids):
    """Replace each "$name" in `request_data` with `ids[name]`."""
    return json.loads(Template(json.dumps(request_data)).substitute(ids))
