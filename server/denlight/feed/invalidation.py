from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from denlight.checklists.models import ChecklistColumn
from denlight.common.lookups import match_ids
from denlight.common.rows import Row
from denlight.feed.family_records import FAMILY_RECORDS
from denlight.packs.models import Member, Pack, PlanningRecord
from denlight.packs.realtime import (
    PackTopic,
    publish_leader_change,
    publish_pack_change,
    publish_to_members,
)

RecordIds = Mapping[type[PlanningRecord], Collection[UUID]]


@dataclass(frozen=True)
class FamilyView:
    """What families see of some planning records."""

    rows: dict[type[PlanningRecord], list[Row]]
    # Pairs of a checklist column's id and a checked household's id.
    checks: set[tuple[UUID, UUID]]


@contextmanager
def invalidate_changed_records(*, pack: Pack, record_ids: RecordIds) -> Iterator[None]:
    """Invalidates the phones that see what the enclosed block changes in these records.

    Enclose `save_allocated_revisions` with it, which always replaces the pack's `feed_revision`.
    """
    previous_feed_revision = pack.feed_revision
    previous = _load_family_view(pack, record_ids)
    yield
    current = _load_family_view(pack, record_ids)
    if current.rows != previous.rows:
        publish_pack_change(pack.id, PackTopic.RECORDS, PackTopic.FEED)
        return
    publish_leader_change(pack.id, PackTopic.RECORDS)
    if ids := {household_id for _, household_id in current.checks ^ previous.checks}:
        is_affected = Q(household__in=ids) | Q(household__merged_households__in=ids)
        publish_to_members(pack.id, Member.active.filter(is_affected).distinct(), PackTopic.FEED)
    else:
        pack.feed_revision = previous_feed_revision
        pack.save(update_fields=["feed_revision"])


def _load_family_view(pack: Pack, record_ids: RecordIds) -> FamilyView:
    rows = {
        model: list(records.filter(match_ids("id", record_ids[model]), pack=pack).order_by("id"))
        for model, records in FAMILY_RECORDS.items()
        if record_ids.get(model)
    }
    checks = {
        (column["id"], household_id)
        for column in rows.get(ChecklistColumn, [])
        for household_id in column.pop("checked_household_ids")
    }
    return FamilyView(rows, checks)
