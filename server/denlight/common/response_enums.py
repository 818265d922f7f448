"""Locates the enums in responses, so that the app can replace values that it does not know."""

import json
from typing import Any

Schema = dict[str, Any]


def format_response_enums(document: Schema) -> str:
    """Returns a TypeScript module for the OpenAPI `document`."""
    schemas = document["components"]["schemas"]
    enum_fields = {
        name: fields
        for name in schemas
        if not name.endswith("Request") and (fields := _find_enum_fields(schemas, name))
    }
    field_schemas = {name for fields in enum_fields.values() for name in fields.values()}
    enum_values = {
        name: schemas[name]["enum"] for name in sorted(field_schemas) if "enum" in schemas[name]
    }
    response_schemas = {
        f"{method} {path}": name
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        if (name := _get_response_schema_name(operation)) in enum_fields
    }
    return "\n".join(
        [
            _format_constant("ENUM_VALUES", enum_values),
            _format_constant("ENUM_FIELDS", enum_fields),
            _format_constant("RESPONSE_SCHEMAS", response_schemas),
        ]
    )


def _find_enum_fields(schemas: dict[str, Schema], schema_name: str) -> dict[str, str]:
    """Returns the schema name of each property that is an enum or contains one."""
    return {
        field: name
        for field, schema in schemas[schema_name].get("properties", {}).items()
        if (name := _get_schema_name(schema))
        and ("enum" in schemas[name] or _find_enum_fields(schemas, name))
    }


def _get_response_schema_name(operation: Schema) -> str | None:
    response = operation["responses"].get("200") or operation["responses"].get("201", {})
    content = response.get("content", {}).get("application/json", {})
    return _get_schema_name(content.get("schema", {}))


def _get_schema_name(schema: Schema) -> str | None:
    """Returns the component that `schema` references, also as a list item or a nullable value."""
    if "$ref" in schema:
        return str(schema["$ref"]).rpartition("/")[2]
    if "items" in schema:
        return _get_schema_name(schema["items"])
    if members := schema.get("allOf") or schema.get("oneOf"):
        return _get_schema_name(members[0])
    return None


def _format_constant(name: str, values: dict[str, Any]) -> str:
    lines = "".join(f"  {json.dumps(key)}: {json.dumps(value)},\n" for key, value in values.items())
    return f"export const {name} = {{\n{lines}}} as const\n"
