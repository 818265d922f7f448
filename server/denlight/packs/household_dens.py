"""Reads and writes a household's scout count for each den. Writers hold the pack lock."""

from collections import Counter
from uuid import UUID

from denlight.common.limits import MAX_HOUSEHOLD_SCOUTS_PER_DEN
from denlight.packs.models import Den, Household, HouseholdDen
from denlight.packs.realtime import PackTopic, publish_pack_change

# Den id -> scout count. None if the household has not chosen its dens.
ScoutCounts = Counter[UUID] | None


def load_scout_counts(household: Household) -> ScoutCounts:
    if not household.has_chosen_dens:
        return None
    return Counter(dict(household.dens.values_list("den_id", "scout_count")))


def save_scout_counts(household: Household, counts: ScoutCounts) -> None:
    """The household stays admitted to each den that it keeps."""
    household.has_chosen_dens = counts is not None
    household.save(update_fields=["has_chosen_dens"])
    rows = [
        HouseholdDen(
            household=household,
            den_id=den_id,
            scout_count=min(scout_count, MAX_HOUSEHOLD_SCOUTS_PER_DEN),
        )
        for den_id, scout_count in (counts or {}).items()
    ]
    household.dens.exclude(den_id__in=[row.den_id for row in rows]).delete()
    HouseholdDen.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["household", "den"],
        update_fields=["scout_count"],
    )


def merge_scout_counts(household: Household, counts: ScoutCounts) -> None:
    """Each den takes the larger count, because both adults counted the same scouts."""
    if counts:
        save_scout_counts(household, counts | (load_scout_counts(household) or Counter()))


def move_household_dens(*, source: Household, target: Household) -> None:
    """Afterwards `target` is admitted to each den that either household was admitted to."""
    merge_scout_counts(target, load_scout_counts(source))
    admitted_dens = source.dens.filter(is_admitted=True).values("den_id")
    target.dens.filter(den_id__in=admitted_dens).update(is_admitted=True)
    source.dens.all().delete()


def move_den_members(*, source: Den, target: Den) -> None:
    """Moves the households, admissions and leaders of `source` to `target`. Scouts add up."""
    admissions = source.household_dens.filter(is_admitted=True)
    admitted_ids = list(admissions.values_list("household_id", flat=True))
    for household in Household.objects.filter(dens__den=source):
        counts = Counter(load_scout_counts(household))
        counts[target.id] += counts.pop(source.id)
        save_scout_counts(household, counts)
    target.household_dens.filter(household_id__in=admitted_ids).update(is_admitted=True)
    target.leaders.add(*source.leaders.all())
    source.leaders.clear()
    publish_pack_change(source.pack_id, PackTopic.MEMBERS)
