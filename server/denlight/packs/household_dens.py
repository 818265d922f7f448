"""Reads and writes a household's scout count for each den. Writers hold the pack lock."""

from collections import Counter
from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from denlight.common.limits import MAX_HOUSEHOLD_SCOUTS_PER_DEN
from denlight.packs.dens import resolve_den_ids
from denlight.packs.models import Den, Household, HouseholdDen, Pack
from denlight.packs.realtime import PackTopic, publish_pack_change

# Den id -> scout count. None if the household has not chosen its dens.
ScoutCounts = Counter[UUID] | None


class HouseholdDenInput(TypedDict):
    den_id: UUID
    scout_count: int


def resolve_scout_counts(*, pack: Pack, dens: Sequence[HouseholdDenInput]) -> Counter[UUID]:
    current_ids = resolve_den_ids(pack=pack, den_ids=[den["den_id"] for den in dens])
    counts: Counter[UUID] = Counter()
    for den in dens:
        counts[current_ids[den["den_id"]]] += den["scout_count"]
    return counts


def load_scout_counts(household: Household) -> ScoutCounts:
    if not household.has_chosen_dens:
        return None
    return Counter(dict(household.dens.values_list("den_id", "scout_count")))


def save_scout_counts(household: Household, counts: ScoutCounts) -> None:
    household.has_chosen_dens = counts is not None
    household.save(update_fields=["has_chosen_dens"])
    household.dens.all().delete()
    HouseholdDen.objects.bulk_create(
        HouseholdDen(
            household=household,
            den_id=den_id,
            scout_count=min(scout_count, MAX_HOUSEHOLD_SCOUTS_PER_DEN),
        )
        for den_id, scout_count in (counts or {}).items()
    )


def merge_scout_counts(household: Household, counts: ScoutCounts) -> None:
    """Each den takes the larger count, because both adults counted the same scouts."""
    if counts:
        save_scout_counts(household, counts | (load_scout_counts(household) or Counter()))


def move_den_members(*, source: Den, target: Den) -> None:
    """Moves the households and leaders of `source` to `target`. Scouts in both dens add up."""
    for household in Household.objects.filter(dens__den=source):
        counts = Counter(load_scout_counts(household))
        counts[target.id] += counts.pop(source.id)
        save_scout_counts(household, counts)
    target.leaders.add(*source.leaders.all())
    source.leaders.clear()
    publish_pack_change(source.pack_id, PackTopic.MEMBERS)
