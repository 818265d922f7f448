"""What sync knows about a record type. Field names are the serializer's."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Literal, Protocol

from django.db.models import Manager, TextField

from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.records.base_serializers import (
    OptionalParentField,
    RecordIdSetField,
    RecordReferenceField,
    RecordSerializer,
    SetField,
)


class RecordSaver(Protocol):
    """What a record type's hooks may use of the writer."""

    pack: Pack

    def save_record(self, record: PlanningRecord) -> None: ...


@dataclass(frozen=True)
class CountLimit:
    max_count: int
    # The reference field whose value the counted rows share. None counts the pack's rows.
    per: str | None = None


@dataclass(frozen=True)
class RecordType:
    serializer_class: type[RecordSerializer]
    count_limit: CountLimit
    # Fields that form one value, and are compared and applied together.
    field_groups: Sequence[Sequence[str]] = ()
    # Fields that never conflict: the later update takes precedence.
    last_write_fields: Sequence[str] = ()
    # Hooks that may raise ChangeRejectedError or save records of other types. They receive the
    # stored row, and for an update all of its new attributes, which they may change.
    before_update: Callable[[RecordSaver, Any, dict[str, Any]], None] | None = None
    before_delete: Callable[[RecordSaver, Any], None] | None = None

    @property
    def model(self) -> Any:
        return self.serializer_class.Meta.model

    @property
    def objects(self) -> Manager[Any]:
        manager: Manager[Any] = self.model._default_manager
        return manager

    @cached_property
    def fields(self) -> dict[str, Any]:
        return dict(self.serializer_class().fields)

    @cached_property
    def set_fields(self) -> list[str]:
        return [name for name, field in self.fields.items() if isinstance(field, SetField)]

    @cached_property
    def foreign_key_fields(self) -> list[str]:
        return [
            name for name, field in self.fields.items() if isinstance(field, RecordReferenceField)
        ]

    @cached_property
    def long_text_limits(self) -> dict[str, int]:
        """The maximum length of each multi-line text, whose conflicting versions can be joined."""
        sources = {field.name for field in self.model._meta.fields if isinstance(field, TextField)}
        return {
            name: field.max_length for name, field in self.fields.items() if field.source in sources
        }


@dataclass(frozen=True)
class Reference:
    from_type: str
    field_name: str
    to_type: str
    # The model attribute that holds the id or ids.
    column: str
    # Deleting the target deletes the referrer, sets its field to null, or removes the id from it.
    on_delete: Literal["cascade", "clear", "remove"]
    # A record with a required one-to-one reference has the id of its target.
    shares_id: bool = False


def list_references(record_types: dict[str, RecordType]) -> list[Reference]:
    """Derives the references from the models' foreign keys and the serializers' id sets."""
    type_names = {record_type.model: name for name, record_type in record_types.items()}
    references = []
    for from_type, record_type in record_types.items():
        for name, field in record_type.fields.items():
            if isinstance(field, RecordIdSetField):
                to_type = type_names[field.model]
                references.append(Reference(from_type, name, to_type, str(field.source), "remove"))
            elif isinstance(field, RecordReferenceField):
                foreign_key = record_type.model._meta.get_field(field.source)
                is_parent = isinstance(field, OptionalParentField) or not foreign_key.null
                references.append(
                    Reference(
                        from_type,
                        name,
                        type_names[foreign_key.related_model],
                        foreign_key.attname,
                        on_delete="cascade" if is_parent else "clear",
                        shares_id=foreign_key.one_to_one and not foreign_key.null,
                    )
                )
    return references
