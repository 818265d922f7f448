"""Merges a change into a stored record. src/domain/records/merge.ts has the same rules."""

from dataclasses import dataclass, field
from typing import Any

from denlight.sync.changes import Change, Operation, Values
from denlight.sync.records.definition import RecordType


@dataclass(frozen=True)
class Merge:
    values: Values = field(default_factory=dict)
    conflicting_fields: list[str] = field(default_factory=list)


def merge_change(record_type: RecordType, stored_values: Values, change: Change) -> Merge:
    """Returns the values to write and the fields that conflict."""
    merge = Merge()
    for group in _list_groups(record_type, change.values):
        stored, new = _pick_values(stored_values, group), _pick_values(change.values, group)
        if new == stored:
            continue
        if change.operation == Operation.CREATE:
            values = _merge_created_group(record_type, stored, new)
        else:
            base = _pick_values(change.base_values, group)
            values = _merge_updated_group(record_type, stored, new, base)
        if values is None:
            merge.conflicting_fields.extend(group)
        elif values != stored:
            merge.values.update(values)
    return merge


def _merge_updated_group(
    record_type: RecordType, stored: Values, new: Values, base: Values
) -> Values | None:
    """Returns the group's resulting values, or None for a conflict."""
    [name, *other_names] = new
    if new == base:
        return stored
    if base == _pick_values(stored, list(base)) or set(new) <= set(record_type.last_write_fields):
        return new
    if not other_names and _is_set(record_type, name, new[name], base[name]):
        return {name: _merge_set(stored[name], new[name], base[name])}
    return None


def _merge_created_group(record_type: RecordType, stored: Values, new: Values) -> Values | None:
    """Like _merge_updated_group, for a create whose id exists. An empty value never conflicts."""
    [name, *other_names] = new
    kept_fields = {*record_type.last_write_fields, *record_type.foreign_key_fields}
    if not any(new.values()) or set(new) <= kept_fields:
        return stored
    if not any(stored.values()):
        return new
    if not other_names and _is_set(record_type, name, new[name]):
        return {name: _merge_set(stored[name], new[name], [])}
    return None


def _merge_set(stored: list[str], new: list[str], base: list[str]) -> list[str]:
    removed_items = set(base) - set(new)
    added_items = set(new) - set(base) - set(stored)
    return [
        *(item for item in stored if item not in removed_items),
        *(item for item in new if item in added_items),
    ]


def _is_set(record_type: RecordType, name: str, *unvalidated_values: Any) -> bool:
    return name in record_type.set_fields and all(
        isinstance(value, list) and all(isinstance(item, str) for item in value)
        for value in unvalidated_values
    )


def _list_groups(record_type: RecordType, values: Values) -> list[list[str]]:
    """Splits the names of `values` by field group. Any other field forms a group of one."""
    grouped_names = {name for group in record_type.field_groups for name in group}
    single_names = [name for name in record_type.fields if name not in {"id", *grouped_names}]
    groups = [*record_type.field_groups, *([name] for name in single_names)]
    return [names for group in groups if (names := [name for name in group if name in values])]


def _pick_values(values: Values, names: list[str]) -> Values:
    return {name: values[name] for name in names if name in values}
