"""OpenAPI conventions shared by all operations."""

from typing import Any, Literal, TypeVar

from drf_spectacular.openapi import AutoSchema
from rest_framework.serializers import Serializer

from denlight.common.serializers import ErrorSerializer

Direction = Literal["request", "response"]
SerializerClassT = TypeVar("SerializerClassT", bound=type[Serializer[Any]])

SOCKET_PAYLOAD_SERIALIZERS: list[tuple[type[Serializer[Any]], Direction]] = []


def register_socket_payload(serializer_class: SerializerClassT) -> SerializerClassT:
    """Class decorator that lists a socket event's payload in the OpenAPI components."""
    is_request = serializer_class.__name__.endswith("InputSerializer")
    SOCKET_PAYLOAD_SERIALIZERS.append((serializer_class, "request" if is_request else "response"))
    return serializer_class


class ApiSchema(AutoSchema):
    """Documents the error body on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "Rejected",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Marks response properties as required, because serializers always write them."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and name != "Error" and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result
