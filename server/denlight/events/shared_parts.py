"""Builds the part of a body that a pack's members share once per revision, in each process.

A write changes the cache key, so no writer touches the cache, and a restart loses only time.
"""

from collections.abc import Callable, Hashable
from dataclasses import dataclass
from threading import Condition
from typing import Any, Generic, TypeVar

import orjson
from cachetools import LRUCache, cached
from django.db.models import Model

from denlight.events.revisions import BodyRevision
from denlight.packs.models import Pack

PartT = TypeVar("PartT")

# Counted as JSON. A year's feed has about 100 kB, and its responses 400 kB.
MAX_CACHE_BYTES = 30 * 1024 * 1024

PART_CACHE: LRUCache[Hashable, Any] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=lambda part: len(orjson.dumps(part, default=list))
)


@dataclass(frozen=True)
class SharedPart(Generic[PartT]):
    build_value: Callable[[Pack, BodyRevision], PartT]
    # The models that `build_value` reads, other than planning records.
    models: tuple[type[Model], ...]

    def load_value(self, pack: Pack, revision: BodyRevision) -> PartT:
        """Several threads read the result, so nothing in it may be mutated."""
        value: PartT = _build_once(self, pack, revision)
        return value


def _get_cache_key(part: SharedPart[Any], pack: Pack, revision: BodyRevision) -> Hashable:
    return (
        part,
        pack.id,
        revision.feed_revision,
        revision.time_zone,
        revision.history_start,
        *(revision.row_versions[model] for model in part.models),
    )


# The condition makes the phones that one change invalidates wait for a single build.
@cached(PART_CACHE, key=_get_cache_key, condition=Condition())
def _build_once(part: SharedPart[Any], pack: Pack, revision: BodyRevision) -> Any:
    return part.build_value(pack, revision)
