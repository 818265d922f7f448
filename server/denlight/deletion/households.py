from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from denlight.deletion.members import end_membership
from denlight.households.unregistered import delete_household
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import Household, Member, Role
from denlight.packs.queries import list_den_leader_ids


def remove_households(*, actor: Member, household_ids: Collection[UUID]) -> None:
    """Removes each household in its own transaction, so that the pack lock is held briefly."""
    for household_id in household_ids:
        _remove_household(actor, household_id)


@transaction.atomic
def _remove_household(actor: Member, household_id: UUID) -> None:
    """Skips an id that is not an active household of the pack, and a household with a volunteer.

    The members are not banned, so the family can rejoin with a younger child.
    """
    require_leader_or_coleader(lock_membership(actor))
    if not Household.active.filter(pack_id=actor.pack_id, id=household_id).exists():
        return
    members = Member.active.filter(household_id=household_id)
    is_volunteer = ~Q(role=Role.PARENT) | ~Q(title="") | Q(id__in=list_den_leader_ids(actor.pack))
    if not members.exists():
        delete_household(actor=actor, household_id=household_id)
    elif not members.filter(is_volunteer).exists():
        for member in members.select_related("household", "pack", "user"):
            end_membership(member, has_left=False, is_banned=False)
