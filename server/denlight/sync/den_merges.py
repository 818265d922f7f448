"""Keeps every reference pointing at a den that is not merged."""

from uuid import UUID

from denlight.packs.household_dens import move_den_members
from denlight.packs.models import Den, Pack
from denlight.sync.changes import Change
from denlight.sync.record_types import RECORD_TYPES, REFERENCES

DEN_REFERENCES = [reference for reference in REFERENCES if reference.to_type == "den"]


def apply_den_merges(*, pack: Pack, changes: list[Change]) -> None:
    """Empties each den that `changes` merged, or refer to although it was merged earlier.

    Call it inside the pack's lock and `save_allocated_revisions`.
    """
    mentioned_ids = {den_id for change in changes for den_id in _list_den_ids(change)}
    if not mentioned_ids:
        return
    for source in Den.objects.filter(pack=pack, merged_into__isnull=False):
        if str(source.id) in mentioned_ids:
            target = source.get_current_den()
            _move_records(pack, source, target)
            move_den_members(source=source, target=target)


def _list_den_ids(change: Change) -> list[str]:
    den_ids = [change.record_id] if change.record_type == "den" else []
    for reference in DEN_REFERENCES:
        value = change.values.get(reference.field_name)
        if value and reference.from_type == change.record_type:
            den_ids += value if isinstance(value, list) else [value]
    return [str(den_id) for den_id in den_ids]


def _move_records(pack: Pack, source: Den, target: Den) -> None:
    for reference in DEN_REFERENCES:
        record_type, column = RECORD_TYPES[reference.from_type], reference.column
        is_set = reference.field_name in record_type.set_fields
        lookup = {f"{column}__contains": [source.id]} if is_set else {column: source.id}
        for record in record_type.objects.filter(pack=pack, **lookup):
            value = _replace_id(getattr(record, column), source, target) if is_set else target.id
            setattr(record, column, value)
            record.revision = pack.allocate_revision()
            record.save(update_fields=[column, "revision"])


def _replace_id(den_ids: list[UUID], source: Den, target: Den) -> list[UUID]:
    return list(dict.fromkeys(target.id if den_id == source.id else den_id for den_id in den_ids))
