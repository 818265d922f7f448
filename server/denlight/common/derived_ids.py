"""Derives the same ids as src/domain/records/deriveId.ts."""

import json
from collections.abc import Callable, Sequence
from itertools import count
from uuid import UUID, uuid5

NAMESPACE = UUID("5b0c1f0e-8a47-4d3b-9c55-2f6d7e41a9b3")

IdPart = str | int | None


def derive_id(pack_id: UUID, *parts: IdPart) -> UUID:
    """Returns the id of the record that `parts` identify in the pack."""
    return derive_available_id(pack_id, parts, is_taken=lambda _id: False)


def derive_available_id(
    pack_id: UUID, parts: Sequence[IdPart], *, is_taken: Callable[[UUID], bool]
) -> UUID:
    """Increments a counter until `is_taken` is false for the derived id."""
    names = (
        json.dumps([str(pack_id), *parts, counter], ensure_ascii=False, separators=(",", ":"))
        for counter in count()
    )
    ids = (uuid5(NAMESPACE, name) for name in names)
    return next(record_id for record_id in ids if not is_taken(record_id))
