import json
from collections.abc import Iterable, Iterator
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db.models import Count
from rest_framework.exceptions import ValidationError

from denlight.common.lookups import match_ids
from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.changes import Values
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.record_types import RECORD_TYPES, REFERENCES


class RecordValidator:
    """Validates a pack's records of one type. Each check raises ChangeRejectedError."""

    def __init__(self, pack: Pack, type_name: str) -> None:
        self.pack = pack
        self.type_name = type_name
        self.record_type = RECORD_TYPES[type_name]
        self.references = [entry for entry in REFERENCES if entry.from_type == type_name]
        self.referenced_records: dict[str, dict[UUID, PlanningRecord]] = {}
        # Building a serializer's fields costs more than validating a record, so it is reused.
        self.serializer = self.record_type.serializer_class(
            context={"pack": pack, "referenced_records": self.referenced_records}
        )

    def serialize_record(self, record: PlanningRecord) -> Values:
        return self.serializer.to_representation(record)

    def load_references(self, value_list: list[Values]) -> None:
        """Loads what the next calls of `validate_values` may reference, in one query per field."""
        for reference in self.references:
            name = reference.field_name
            ids = {id_ for values in value_list for id_ in _parse_ids(values.get(name))}
            self.referenced_records[name] = (
                self._load_records(reference.to_type, ids) if ids else {}
            )

    def validate_values(self, record_id: UUID, values: Values) -> dict[str, Any]:
        """Returns the model attributes for all the `values` of a record."""
        try:
            attributes: dict[str, Any] = self.serializer.run_validation(values)
        except ValidationError as error:
            message = f"Invalid values: {json.dumps(error.detail)}"
            fields = [name for name in self.record_type.fields if name in error.detail]
            raise ChangeRejectedError(RejectionReason.INVALID, message, fields) from error
        for reference in self.references:
            if reference.shares_id and values[reference.field_name] != str(record_id):
                message = f"{reference.field_name} differs from recordId."
                raise ChangeRejectedError(RejectionReason.INVALID, message)
        return attributes

    def check_count_limit(self, saved_records: Iterable[PlanningRecord]) -> None:
        limit = self.record_type.count_limit
        columns = (entry.column for entry in self.references if entry.field_name == limit.per)
        column = next(columns, "pack_id")
        parent_ids = {getattr(record, column) for record in saved_records}
        siblings = self.record_type.objects.filter(match_ids(column, parent_ids - {None}))
        counts = siblings.values(column).annotate(row_count=Count("id"))
        if counts.filter(row_count__gt=limit.max_count).exists():
            message = f"{self.type_name} count would exceed the limit of {limit.max_count}."
            raise ChangeRejectedError(RejectionReason.LIMIT_EXCEEDED, message)

    def _load_records(self, type_name: str, ids: set[UUID]) -> dict[UUID, PlanningRecord]:
        records = RECORD_TYPES[type_name].objects.filter(match_ids("id", ids), pack=self.pack)
        return {record.id: record for record in records}


def _parse_ids(value: Any) -> Iterator[UUID]:
    """Yields the ids in an unvalidated reference field. The serializer rejects anything else."""
    for item in value if isinstance(value, list) else [value]:
        with suppress(ValueError):
            yield UUID(str(item))
