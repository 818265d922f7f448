from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from denlight.common.serializers import CamelCaseModelSerializer
from denlight.sync.errors import ChangeRejectedError, RejectionReason


class RecordReferenceField(serializers.PrimaryKeyRelatedField[Any]):
    """The id of another planning record of the same pack."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        return cast(QuerySet[Any], super().get_queryset()).filter(pack=self.context["pack"])

    def to_internal_value(self, data: Any) -> Any:
        reference_cache = self.context["reference_cache"]
        key = (self.source, str(data))
        if key not in reference_cache:
            reference_cache[key] = super().to_internal_value(data)
        return reference_cache[key]


class RecordSerializer(CamelCaseModelSerializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            if isinstance(field, serializers.CharField):
                # Conflict detection compares the stored text with the phone's, so none is altered.
                field.trim_whitespace = False
        return fields

    def check_count_limit(self, siblings: QuerySet[Any], limit: int) -> None:
        """Rejects the change if adding this record to `siblings` would exceed `limit`."""
        if siblings.exclude(id=getattr(self.instance, "id", None)).count() >= limit:
            message = f"{siblings.model.__name__} count would exceed the limit of {limit}."
            raise ChangeRejectedError(RejectionReason.LIMIT_EXCEEDED, message)
