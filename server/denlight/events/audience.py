from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from denlight.packs.models import Member


def filter_members_by_dens(*, members: Sequence[Member], dens: Sequence[str]) -> list[Member]:
    """Keeps the members whose household has one of `dens`. An empty list stands for every den."""
    household_dens: dict[UUID, set[str]] = defaultdict(set)
    for member in members:
        household_dens[member.household_id].update(member.dens)
    household_ids = {
        household_id
        for household_id, own_dens in household_dens.items()
        if not dens or not own_dens or own_dens.intersection(dens)
    }
    return [member for member in members if member.household_id in household_ids]
