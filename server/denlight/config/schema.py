from typing import Any

from drf_spectacular.generators import SchemaGenerator
from rest_framework.views import APIView

from denlight.common.schema import SOCKET_PAYLOAD_SERIALIZERS, ApiSchema


class ApiSchemaGenerator(SchemaGenerator):
    """Adds the socket payloads, which no HTTP operation references, to the components."""

    def parse(self, input_request: Any, public: bool) -> Any:
        paths = super().parse(input_request, public)  # type: ignore[no-untyped-call]
        schema = ApiSchema()
        schema.registry = self.registry
        schema.view = APIView(request=None)
        for serializer_class, direction in SOCKET_PAYLOAD_SERIALIZERS:
            schema.resolve_serializer(serializer_class(), direction)
        return paths
