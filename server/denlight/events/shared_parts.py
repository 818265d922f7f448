"""Builds a part that several bodies share once per revision, in each process.

A write changes the cache key, so no writer touches the cache, and a restart loses only time.
"""

from collections.abc import Callable, Hashable
from dataclasses import dataclass
from threading import Condition
from typing import Any, Generic, TypeVar

import orjson
from cachetools import LRUCache, cached
from django.db.models import Model

from denlight.common.transactions import require_read_snapshot
from denlight.events.revisions import BodyRevision
from denlight.packs.models import Pack

PartT = TypeVar("PartT")

# Counted as JSON. The parts of a pack with 150 events and 2,250 RSVPs have about 850 kB.
MAX_CACHE_BYTES = 160 * 1024 * 1024


def _count_json_bytes(part: Any) -> int:
    return len(orjson.dumps(part, default=list, option=orjson.OPT_NON_STR_KEYS))


PART_CACHE: LRUCache[Hashable, Any] = LRUCache(MAX_CACHE_BYTES, getsizeof=_count_json_bytes)
# Guards PART_CACHE, and makes the phones that one change invalidates wait for a single build.
CACHE_CONDITION = Condition()


@dataclass(frozen=True)
class SharedPart(Generic[PartT]):
    build_value: Callable[[Pack, BodyRevision], PartT]
    # The models that `build_value` reads, other than planning records.
    models: tuple[type[Model], ...]
    # The other fields of BodyRevision on which the value depends.
    revision_fields: tuple[str, ...] = ("feed_revision", "history_start", "time_zone")

    def load_value(self, pack: Pack, revision: BodyRevision) -> PartT:
        """Several threads read the result, so nothing in it may be mutated."""
        value: PartT = _build_once(self, pack, revision)
        return value


def render_fragment(value: Any) -> orjson.Fragment:
    """Copies the JSON, because orjson's result keeps its whole buffer, which has at least 4 kB."""
    return orjson.Fragment(bytes(memoryview(orjson.dumps(value))))


def _get_cache_key(part: SharedPart[Any], pack: Pack, revision: BodyRevision) -> Hashable:
    return (
        part,
        pack.id,
        *(getattr(revision, name) for name in part.revision_fields),
        *(revision.row_versions[model] for model in part.models),
    )


@cached(PART_CACHE, key=_get_cache_key, condition=CACHE_CONDITION)
def _build_once(part: SharedPart[Any], pack: Pack, revision: BodyRevision) -> Any:
    require_read_snapshot()
    return part.build_value(pack, revision)
