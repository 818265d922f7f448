from collections import defaultdict
from collections.abc import Iterable
from itertools import chain
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from denlight.common.bulk_insert import insert_instances
from denlight.common.lookups import match_ids
from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.changes import Change, Operation
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.merge import Merge, merge_change
from denlight.sync.models import Tombstone
from denlight.sync.offsets import rebase_offsets
from denlight.sync.record_types import RECORD_TYPES
from denlight.sync.referrers import detach_referrers, load_with_descendants
from denlight.sync.runs import Run, is_draft_publish, split_into_runs
from denlight.sync.validation import RecordValidator

Rejections = dict[int, ChangeRejectedError]
RecordKey = tuple[type[PlanningRecord], UUID]


class RecordWriter:
    """Applies one batch to a pack, inside the pack's lock and `save_allocated_revisions`."""

    def __init__(self, pack: Pack) -> None:
        self.pack = pack
        self.initial_revision = pack.revision
        self.validators: dict[str, RecordValidator] = {}
        # The revisions that rows had before this batch first wrote them.
        self.prior_revisions: dict[RecordKey, int] = {}
        # The rows that a conflicting change hid on the phone, even if the phone had pulled them.
        self.hidden_keys: set[RecordKey] = set()
        self.redundant_delete_ids: set[UUID] = set()

    def apply_changes(self, changes: list[Change]) -> Rejections:
        """Applies `changes` in order, and returns the rejections by index."""
        rejections: Rejections = {}
        for run in split_into_runs(changes):
            rejections |= (
                self._publish_draft(run) if is_draft_publish(run) else self._apply_run(run)
            )
        return rejections

    def save_record(self, record: PlanningRecord) -> None:
        """Saves a changed row under a new revision."""
        self._save_records(type(record), [record])

    def _save_records(self, model: type[PlanningRecord], records: list[PlanningRecord]) -> None:
        for record in records:
            self.prior_revisions[_get_key(record)] = self._get_prior_revision(record)
            record.revision = self.pack.allocate_revision()
        # Every row exists, so this only updates. `bulk_update` would compile a CASE for each value.
        model._default_manager.bulk_create(
            records,
            unique_fields=["id"],
            update_conflicts=True,
            update_fields=[field.name for field in model._meta.fields if not field.primary_key],
        )

    def _publish_draft(self, run: Run) -> Rejections:
        """Rolls the new event back if the meeting's update fails, as its details may be stale."""
        create_entry, (index, update) = run
        with transaction.atomic():
            rejections = self._apply_run([create_entry]) | self._apply_run([(index, update)])
            if index not in rejections:
                return rejections
            transaction.set_rollback(True)
        if (RECORD_TYPES["meeting"].model, update.record_id) in self.hidden_keys:
            message = "The stored draft differs from baseValues."
            rejections[index] = ChangeRejectedError(RejectionReason.FIELD_CONFLICT, message)
        return rejections

    def _apply_run(self, run: Run) -> Rejections:
        """Writes a run with shared queries. If a change fails, rolls back and retries each half."""
        try:
            with transaction.atomic():
                return self._write_run(run)
        except ChangeRejectedError as error:
            rejection = error
        except IntegrityError:
            message = "The values violate a database constraint."
            rejection = ChangeRejectedError(RejectionReason.INVALID, message)
        if len(run) == 1:
            return {run[0][0]: rejection}
        middle = len(run) // 2
        return self._apply_run(run[:middle]) | self._apply_run(run[middle:])

    def _write_run(self, run: Run) -> Rejections:
        """Returns the field conflicts, and raises any other rejection."""
        changes = rebase_offsets([change for _, change in run], self.pack)
        records = self._load_records(changes)
        if changes[0].operation == Operation.DELETE:
            for change in changes:
                self._delete_record(records.pop(change.record_id, None), change)
            return {}
        validator = self._get_validator(changes[0].record_type)
        stored_values = [validator.serialize_record(record) for record in records.values()]
        validator.load_references([*stored_values, *(change.values for change in changes)])
        updates = [
            (index, change)
            for (index, _), change in zip(run, changes, strict=True)
            if change.record_id in records
        ]
        conflicts = self._update_records(validator, records, updates)
        if creates := [change for change in changes if change.record_id not in records]:
            self._create_records(validator, creates)
        return conflicts

    def _load_records(self, changes: list[Change]) -> dict[UUID, Any]:
        ids = {change.record_id for change in changes}
        rows = RECORD_TYPES[changes[0].record_type].objects.filter(match_ids("id", ids))
        records = {record.id: record for record in rows}
        if any(record.pack_id != self.pack.id for record in records.values()):
            raise ChangeRejectedError(RejectionReason.INVALID, "recordId is unavailable.")
        if changes[0].operation == Operation.UPDATE and len(records) < len(ids):
            raise ChangeRejectedError(RejectionReason.RECORD_DELETED, "recordId has no row.")
        return records

    def _create_records(self, validator: RecordValidator, changes: list[Change]) -> None:
        self._remove_tombstones(changes)
        record_type = validator.record_type
        records = [
            record_type.model(
                **validator.validate_values(change.record_id, change.values),
                id=change.record_id,
                pack_id=self.pack.id,
                revision=self.pack.allocate_revision(),
            )
            for change in changes
        ]
        insert_instances(record_type.model, records)
        validator.check_count_limit(records)

    def _remove_tombstones(self, creates: list[Change]) -> None:
        """Frees each deleted id whose delete the phone had pulled, or made itself."""
        creates_by_id = {change.record_id: change for change in creates}
        tombstones = Tombstone.objects.filter(
            match_ids("record_id", creates_by_id),
            pack=self.pack,
            record_type=creates[0].record_type,
        )
        for tombstone in tombstones:
            is_own_delete = (
                tombstone.revision > self.initial_revision
                or tombstone.record_id in self.redundant_delete_ids
            )
            if not (
                is_own_delete or creates_by_id[tombstone.record_id].has_seen(tombstone.revision)
            ):
                message = "recordId was deleted after baseRevision."
                raise ChangeRejectedError(RejectionReason.RECORD_DELETED, message)
        if tombstones:
            tombstones.delete()

    def _update_records(
        self, validator: RecordValidator, records: dict[UUID, PlanningRecord], updates: Run
    ) -> Rejections:
        """Saves the fields of `updates` that do not conflict, and returns the conflicts."""
        conflicts: Rejections = {}
        changed_fields: dict[PlanningRecord, set[str]] = defaultdict(set)
        for index, change in updates:
            record = records[change.record_id]
            merge = self._merge_record(validator, record, change)
            if merge.values:
                changed_fields[record].update(merge.values)
            if merge.conflicting_fields:
                message = "The stored values of fields differ from both values and baseValues."
                conflicts[index] = ChangeRejectedError(
                    RejectionReason.FIELD_CONFLICT, message, merge.conflicting_fields
                )
        self._save_records(validator.record_type.model, list(changed_fields))
        parent_field = validator.record_type.count_limit.per
        if moved_records := [row for row, names in changed_fields.items() if parent_field in names]:
            validator.check_count_limit(moved_records)
        return conflicts

    def _merge_record(
        self, validator: RecordValidator, record: PlanningRecord, change: Change
    ) -> Merge:
        """Sets the fields of `change` that do not conflict, without saving `record`."""
        record_type = validator.record_type
        stored_values = validator.serialize_record(record)
        merge = merge_change(record_type, stored_values, change)
        if merge.conflicting_fields:
            self.hidden_keys.add(_get_key(record))
        if merge.values:
            # The whole row is validated, because partial validation skips required nested fields.
            attributes = validator.validate_values(record.id, stored_values | merge.values)
            if record_type.before_update:
                record_type.before_update(self, record, attributes)
            for name, value in attributes.items():
                setattr(record, name, value)
        return merge

    def _delete_record(self, record: PlanningRecord | None, change: Change) -> None:
        if record is None:
            self.redundant_delete_ids.add(change.record_id)
            return
        rows_by_type = load_with_descendants(change.record_type, record)
        self._check_seen(chain(*rows_by_type.values()), change)
        for type_name, rows in reversed(rows_by_type.items()):
            record_type = RECORD_TYPES[type_name]
            if record_type.before_delete:
                for row in rows:
                    record_type.before_delete(self, row)
            ids = [row.id for row in rows]
            for referrer in detach_referrers(self.pack, type_name, ids):
                self.save_record(referrer)
            record_type.objects.filter(id__in=ids).delete()
            Tombstone.objects.bulk_create(
                Tombstone(
                    pack=self.pack,
                    record_type=type_name,
                    record_id=record_id,
                    revision=self.pack.allocate_revision(),
                )
                for record_id in ids
            )

    def _check_seen(self, rows: Iterable[PlanningRecord], delete: Change) -> None:
        unseen_keys = {
            _get_key(row)
            for row in rows
            if _get_key(row) in self.hidden_keys
            or not delete.has_seen(self._get_prior_revision(row))
        }
        if unseen_keys:
            self.hidden_keys |= unseen_keys
            message = "The record or a descendant changed after baseRevision."
            raise ChangeRejectedError(RejectionReason.DELETE_CONFLICT, message)

    def _get_prior_revision(self, record: PlanningRecord) -> int:
        """Returns the row's revision before this batch, or 0 if this batch created it."""
        if record.revision <= self.initial_revision:
            return record.revision
        return self.prior_revisions.get(_get_key(record), 0)

    def _get_validator(self, type_name: str) -> RecordValidator:
        if type_name not in self.validators:
            self.validators[type_name] = RecordValidator(self.pack, type_name)
        return self.validators[type_name]


def _get_key(record: PlanningRecord) -> RecordKey:
    return type(record), record.id
