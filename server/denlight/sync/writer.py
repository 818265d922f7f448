import json
from collections.abc import Iterator
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.changes import Change, Operation, get_record_text
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.models import Tombstone
from denlight.sync.record_types import RECORD_TYPES, REFERENCES


class RecordWriter:
    """Applies changes to one pack. The caller holds the pack's lock and saves pack.revision."""

    def __init__(self, pack: Pack, changes: list[Change]) -> None:
        self.pack = pack
        self.unused_ids = _find_unused_ids(pack, changes)
        self.reference_cache: dict[tuple[str, str], PlanningRecord] = {}
        context = {"pack": pack, "reference_cache": self.reference_cache}
        # Building a serializer's fields costs more than validating a record, so each is reused.
        self.serializers = {
            name: record_type.serializer_class(context=context)
            for name, record_type in RECORD_TYPES.items()
        }

    def apply_change(self, change: Change) -> None:
        if change.operation == Operation.CREATE and change.record_id in self.unused_ids:
            self._save_values(change, None, change.values)
            self.unused_ids.remove(change.record_id)
            return
        record = RECORD_TYPES[change.record_type].objects.filter(id=change.record_id).first()
        if record and record.pack_id != self.pack.id:
            raise ChangeRejectedError(RejectionReason.INVALID, "recordId is unavailable.")
        if change.operation == Operation.CREATE:
            if record is None:
                self._create_record(change)
        elif change.operation == Operation.UPDATE:
            if record is None:
                raise ChangeRejectedError(RejectionReason.RECORD_DELETED, "recordId has no row.")
            self._update_record(record, change)
        elif record:
            self._delete_record(record, change)

    def save_record(self, record: PlanningRecord) -> None:
        record.revision = self._allocate_revision()
        record.save()

    def _create_record(self, change: Change) -> None:
        tombstones = Tombstone.objects.filter(
            pack=self.pack, record_type=change.record_type, record_id=change.record_id
        )
        if change.restores_deleted:
            tombstones.delete()
        elif tombstones.exists():
            raise ChangeRejectedError(RejectionReason.RECORD_DELETED, "recordId was deleted.")
        self._save_values(change, None, change.values)

    def _update_record(self, record: PlanningRecord, change: Change) -> None:
        for name, stored_text in get_record_text(record).items():
            accepted_texts = (change.base_text.get(name), change.values.get(name))
            if name in change.values and stored_text not in accepted_texts:
                message = f"Stored {name} differs from baseText."
                raise ChangeRejectedError(RejectionReason.TEXT_CONFLICT, message)
        # The whole row is validated, because partial validation skips required nested fields.
        stored_values = self.serializers[change.record_type].to_representation(record)
        self._save_values(change, record, {**stored_values, **change.values})

    def _save_values(
        self, change: Change, record: PlanningRecord | None, values: dict[str, Any]
    ) -> None:
        serializer = self.serializers[change.record_type]
        serializer.instance = record
        try:
            attributes = serializer.run_validation(values)
        except ValidationError as error:
            message = f"Invalid values: {json.dumps(error.detail)}"
            raise ChangeRejectedError(RejectionReason.INVALID, message) from error
        self._check_count_limit(change, attributes)
        if record and (before_update := RECORD_TYPES[change.record_type].before_update):
            before_update(self, record, attributes)
        attributes["revision"] = self._allocate_revision()
        if record:
            serializer.update(record, attributes)
        else:
            serializer.create({**attributes, "id": change.record_id, "pack": self.pack})

    def _delete_record(self, record: PlanningRecord, change: Change) -> None:
        self.reference_cache.clear()
        expected_texts = {
            (child["record_type"], child["record_id"]): child["base_text"]
            for child in change.children
        }
        expected_texts[change.record_type, change.record_id] = change.base_text
        for type_name, row in _walk_children_first(change.record_type, record):
            if expected_texts.get((type_name, row.id)) != get_record_text(row):
                message = f"{type_name} {row.id} is unlisted or differs from baseText."
                raise ChangeRejectedError(RejectionReason.DELETE_CONFLICT, message)
            if before_delete := RECORD_TYPES[type_name].before_delete:
                before_delete(self, row)
            self._clear_references(type_name, row)
            Tombstone.objects.create(
                pack=self.pack,
                record_type=type_name,
                record_id=row.id,
                revision=self._allocate_revision(),
            )
            row.delete()

    def _clear_references(self, type_name: str, record: PlanningRecord) -> None:
        for reference in REFERENCES:
            if reference.to_type != type_name or reference.on_delete == "cascade":
                continue
            column, is_set = reference.column, reference.on_delete == "remove"
            lookup = {f"{column}__contains": [record.id]} if is_set else {column: record.id}
            for referrer in RECORD_TYPES[reference.from_type].objects.filter(
                pack=self.pack, **lookup
            ):
                ids = (
                    [id_ for id_ in getattr(referrer, column) if id_ != record.id]
                    if is_set
                    else None
                )
                setattr(referrer, column, ids)
                referrer.revision = self._allocate_revision()
                referrer.save(update_fields=[column, "revision"])

    def _check_count_limit(self, change: Change, attributes: dict[str, Any]) -> None:
        record_type = RECORD_TYPES[change.record_type]
        limit = record_type.count_limit
        siblings = record_type.objects.filter(pack=self.pack).exclude(id=change.record_id)
        if limit.per:
            source = record_type.fields[limit.per].source
            siblings = siblings.filter(**{source: attributes[source]})
        if siblings.count() >= limit.max_count:
            message = f"{change.record_type} count would exceed the limit of {limit.max_count}."
            raise ChangeRejectedError(RejectionReason.LIMIT_EXCEEDED, message)

    def _allocate_revision(self) -> int:
        self.pack.revision += 1
        return self.pack.revision


def _find_unused_ids(pack: Pack, changes: list[Change]) -> set[UUID]:
    """Returns the ids of the creates that have neither a row nor a tombstone."""
    creates = [change for change in changes if change.operation == Operation.CREATE]
    ids = {change.record_id for change in creates}
    for type_name in {change.record_type for change in creates}:
        records = RECORD_TYPES[type_name].objects.filter(id__in=ids)
        tombstones = Tombstone.objects.filter(pack=pack, record_type=type_name, record_id__in=ids)
        ids = ids.difference(
            records.values_list("id", flat=True), tombstones.values_list("record_id", flat=True)
        )
    return ids


def _walk_children_first(
    type_name: str, record: PlanningRecord
) -> Iterator[tuple[str, PlanningRecord]]:
    for reference in REFERENCES:
        if reference.to_type == type_name and reference.on_delete == "cascade":
            children = RECORD_TYPES[reference.from_type].objects
            for child in children.filter(**{reference.column: record.id}):
                yield from _walk_children_first(reference.from_type, child)
    yield type_name, record
