"""Resolves the den ids of a request. The caller holds the pack lock."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from typing import TypedDict
from uuid import UUID

from denlight.chat.pack_channels import create_den_channels
from denlight.common.derived_ids import derive_available_id
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_DENS_PER_PACK
from denlight.packs.models import Den, Pack
from denlight.packs.program_year import get_program_year
from denlight.packs.ranks import RANK_NAMES
from denlight.packs.realtime import PackTopic, publish_pack_change
from denlight.packs.revisions import save_allocated_revisions


class HouseholdDenInput(TypedDict):
    den_id: UUID
    scout_count: int


def resolve_scout_counts(*, pack: Pack, dens: Sequence[HouseholdDenInput]) -> Counter[UUID]:
    current_ids = resolve_den_ids(pack=pack, den_ids=[den["den_id"] for den in dens])
    counts: Counter[UUID] = Counter()
    for den in dens:
        counts[current_ids[den["den_id"]]] += den["scout_count"]
    return counts


def _load_current_den_ids(pack_id: UUID) -> dict[UUID, UUID]:
    """Maps each den id of the pack to itself, or to the den that it was merged into."""
    rows = Den.objects.filter(pack_id=pack_id).values_list("id", "merged_into_id")
    return {den_id: merged_into_id or den_id for den_id, merged_into_id in rows}


def resolve_den_ids(*, pack: Pack, den_ids: Iterable[UUID]) -> dict[UUID, UUID]:
    """Like `_load_current_den_ids`, after creating each of `den_ids` that identifies a rank's den.

    A picker offers a rank that has no den yet under the id that its den will have.
    """
    current_ids = _load_current_den_ids(pack.id)
    years_by_id = _derive_new_den_ids(pack, used_ids=current_ids)
    for den_id in set(den_ids) - current_ids.keys():
        if den_id not in years_by_id:
            raise ApiError(404, "den_unknown", f"The pack has no den with id {den_id}.")
        current_ids[den_id] = _find_or_create_den(pack, den_id, years_by_id[den_id])
    return current_ids


def _derive_new_den_ids(pack: Pack, *, used_ids: Collection[UUID]) -> dict[UUID, int]:
    """Maps the id that the app's findOrBuildDen gives a den without a label to its year."""
    # One more year at each end covers a form that is open while the program year changes.
    program_year = get_program_year(pack)
    return {
        derive_available_id(
            pack.id, ["den", year, ""], is_taken=lambda den_id: den_id in used_ids
        ): year
        for year in range(program_year - len(RANK_NAMES), program_year + 2)
    }


def _find_or_create_den(pack: Pack, den_id: UUID, kindergarten_year: int) -> UUID:
    dens = Den.objects.filter(pack=pack)
    active_dens = dens.filter(crossed_over_on=None, merged_into=None)
    # The phone derived `den_id` before it had received this den.
    if existing_den := active_dens.filter(kindergarten_year=kindergarten_year, label="").first():
        return existing_den.id
    if dens.count() >= MAX_DENS_PER_PACK:
        raise ApiError(409, "den_limit", f"A pack has at most {MAX_DENS_PER_PACK} dens.")
    with save_allocated_revisions(pack):
        revision = pack.allocate_revision()
    Den.objects.create(id=den_id, pack=pack, revision=revision, kindergarten_year=kindergarten_year)
    create_den_channels(pack_id=pack.id)
    publish_pack_change(pack.id, PackTopic.RECORDS, PackTopic.FEED)
    return den_id
