"""Reads the routes, and every position at which they take input, from the OpenAPI document."""

import re
from dataclasses import dataclass

from dealerlane.main import app

DOCUMENT = app.openapi()


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    is_public: bool
    permissions: frozenset[str]
    # A position, such as ("body", "lines", 0, "qty") or ("query", "dealerId"), and its schema.
    schemas: dict[tuple, dict]
    required_query_names: frozenset[str]

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_id_positions(self):
        return [position for position, schema in self.schemas.items() if is_id(position, schema)]


def is_id(position, schema):
    is_named_as_id = re.search(r"(_id|(?<!tax)Id|Path)$", str(position[-1]))
    return schema.get("format") == "uuid" or bool(is_named_as_id)


def resolve_schema(schema):
    """Follow a reference, and take the non-null branch of an optional value."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def flatten_schema(position, schema):
    schema = resolve_schema(schema)
    schemas = {position: schema}
    for name, child in schema.get("properties", {}).items():
        schemas |= flatten_schema((*position, name), child)
    if "items" in schema and position[0] == "body":
        schemas |= flatten_schema((*position, 0), schema["items"])
    return schemas


def read_route(method, path, operation):
    parameters = operation.get("parameters", [])
    schemas = {}
    for parameter in parameters:
        schemas |= flatten_schema((parameter["in"], parameter["name"]), parameter["schema"])
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        schemas |= flatten_schema(("body",), content["schema"])
    security = operation.get("security", [])
    return Route(
        method=method.upper(),
        path=path,
        is_public=not security,
        permissions=frozenset(scope for item in security for scope in item["session"]),
        schemas=schemas,
        required_query_names=frozenset(
            item["name"] for item in parameters if item["in"] == "query" and item["required"]
        ),
    )


ROUTES = [
    read_route(method, path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
