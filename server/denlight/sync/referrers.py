"""Finds the rows that deleting planning records affects."""

from collections.abc import Iterator
from uuid import UUID

from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.record_types import RECORD_TYPES, REFERENCES


def load_with_descendants(type_name: str, record: PlanningRecord) -> dict[str, set[PlanningRecord]]:
    """Returns `record` and the rows that are deleted with it, by type, parents first."""
    rows_by_type = {type_name: {record}}
    # REFERENCES lists a type's own references before those to it, so one pass is enough.
    for reference in REFERENCES:
        parents = rows_by_type.get(reference.to_type)
        if parents and reference.on_delete == "cascade":
            lookup = {f"{reference.column}__in": [parent.id for parent in parents]}
            if children := RECORD_TYPES[reference.from_type].objects.filter(**lookup):
                rows_by_type.setdefault(reference.from_type, set()).update(children)
    return rows_by_type


def detach_referrers(pack: Pack, type_name: str, ids: list[UUID]) -> Iterator[PlanningRecord]:
    """Yields each row with an optional reference to `ids`, with that reference removed, unsaved."""
    for reference in (entry for entry in REFERENCES if entry.to_type == type_name):
        rows = RECORD_TYPES[reference.from_type].objects.filter(pack=pack)
        column = reference.column
        if reference.on_delete == "clear":
            for row in rows.filter(**{f"{column}__in": ids}):
                setattr(row, column, None)
                yield row
        elif reference.on_delete == "remove":
            for row in rows.filter(**{f"{column}__overlap": ids}):
                setattr(row, column, [id_ for id_ in getattr(row, column) if id_ not in ids])
                yield row
