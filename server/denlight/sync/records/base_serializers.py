import re
from typing import Any

from rest_framework import serializers
from rest_framework.validators import ProhibitSurrogateCharactersValidator

from denlight.common.serializers import CamelCaseModelSerializer
from denlight.packs.models import PlanningRecord
from denlight.sync.errors import ChangeRejectedError, RejectionReason

SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")
SURROGATE_VALIDATOR = ProhibitSurrogateCharactersValidator()


class RecordReferenceField(serializers.PrimaryKeyRelatedField[Any]):
    """The id of another planning record of the same pack."""

    pk_field: serializers.UUIDField

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        record_id = self.pk_field.to_internal_value(data)
        if record := self.context["referenced_records"][self.field_name].get(record_id):
            return record
        raise ChangeRejectedError(RejectionReason.PARENT_DELETED, f"{self.field_name} has no row.")


class OptionalParentField(RecordReferenceField):
    """A reference that may be null. If it is set, the record is deleted with its target."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, required=False, **kwargs)


class SetField(serializers.ListField):
    """A list of strings whose concurrent additions and removals merge instead of conflicting."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, required=False, **kwargs)


class RecordIdSetField(SetField):
    """The ids of planning records of `model`. The id of a deleted record is removed."""

    child = serializers.UUIDField()

    def __init__(self, model: type[PlanningRecord], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.model = model

    def to_internal_value(self, data: Any) -> list[Any]:
        records = self.context["referenced_records"][self.field_name]
        return [id_ for id_ in dict.fromkeys(super().to_internal_value(data)) if id_ in records]


class RecordSerializer(CamelCaseModelSerializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            _configure_text_fields(field)
        return fields


def _configure_text_fields(field: Any) -> None:
    if isinstance(field, serializers.CharField):
        # Conflict detection compares the stored text with the phone's, so none may be altered.
        field.trim_whitespace = False
        field.validators = [
            _prohibit_surrogates if validator == SURROGATE_VALIDATOR else validator
            for validator in field.validators
        ]
    elif isinstance(field, serializers.ListField):
        _configure_text_fields(field.child)
    elif isinstance(field, serializers.Serializer):
        for nested_field in field.fields.values():
            _configure_text_fields(nested_field)


def _prohibit_surrogates(text: str) -> None:
    """SURROGATE_VALIDATOR alone loops over each character in Python, and plans have long notes."""
    if SURROGATE_PATTERN.search(text):
        SURROGATE_VALIDATOR(text)
