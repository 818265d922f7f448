"""Finds the rows that deleting planning records affects."""

from collections.abc import Iterator
from uuid import UUID

from denlight.packs.models import Pack, PlanningRecord
from denlight.sync.record_types import RECORD_TYPES, REFERENCES


def load_with_descendants(
    type_name: str, records: list[PlanningRecord]
) -> Iterator[tuple[str, list[PlanningRecord]]]:
    """Yields `records` and the rows that are deleted with them, by type, children first."""
    ids = [record.id for record in records]
    for reference in REFERENCES:
        if reference.to_type == type_name and reference.on_delete == "cascade":
            rows = RECORD_TYPES[reference.from_type].objects
            if children := list(rows.filter(**{f"{reference.column}__in": ids})):
                yield from load_with_descendants(reference.from_type, children)
    yield type_name, records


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
