from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from denlight.common.serializers import CamelCaseModelSerializer
from denlight.packs.models import PlanningRecord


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


class SetField(serializers.ListField):
    """A list whose concurrent additions and removals merge instead of conflicting."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, required=False, **kwargs)


class RecordIdSetField(SetField):
    """The ids of planning records of `model`. The id of a deleted record is removed."""

    child = serializers.UUIDField()

    def __init__(self, model: type[PlanningRecord], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.model = model


class RecordSerializer(CamelCaseModelSerializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            if isinstance(field, serializers.CharField):
                # Conflict detection compares the stored text with the phone's, so none is altered.
                field.trim_whitespace = False
        return fields
