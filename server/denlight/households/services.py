"""Moves members between households. A household is deleted with its last member."""

from uuid import UUID

from django.db import transaction

from denlight.chat.polls import delete_ballots
from denlight.common.errors import ApiError
from denlight.households.merging import merge_household
from denlight.packs.access import (
    get_active_member,
    get_editable_member,
    lock_membership,
    require_leader_or_coleader,
)
from denlight.packs.codes import generate_code
from denlight.packs.household_dens import load_scout_counts, save_scout_counts
from denlight.packs.models import Household, Member
from denlight.packs.queries import get_household_by_code
from denlight.packs.realtime import publish_household_change


@transaction.atomic
def link_by_family_code(*, member: Member, family_code: str) -> Member:
    member = lock_membership(member)
    target = get_household_by_code(pack_id=member.pack_id, family_code=family_code)
    if target.id == member.household_id:
        raise ApiError(409, "own_family_code", "familyCode belongs to the caller's household.")
    merge_household(member, target)
    return member


@transaction.atomic
def link_households(*, actor: Member, member_id: UUID, relative_id: UUID) -> Member:
    """A coleader may link any two members, including leaders: a household grants no role."""
    require_leader_or_coleader(lock_membership(actor))
    member = get_active_member(pack_id=actor.pack_id, member_id=member_id)
    relative = get_active_member(pack_id=actor.pack_id, member_id=relative_id)
    if relative.household_id != member.household_id:
        merge_household(member, relative.household)
    return member


@transaction.atomic
def unlink_household(*, actor: Member, member_id: UUID) -> Member:
    """Any member may unlink itself. The RSVPs stay with the remaining adults."""
    member = get_editable_member(actor=lock_membership(actor), member_id=member_id)
    if member.household.members.count() > 1:
        detach_from_household(member)
    return member


def detach_from_household(member: Member) -> None:
    """Moves `member` to a new household with the same dens. The caller holds the pack lock."""
    previous_household = member.household
    member.household = Household.objects.create(pack_id=member.pack_id)
    member.save(update_fields=["household"])
    save_scout_counts(member.household, load_scout_counts(previous_household))
    if previous_household.members.exists():
        # The detached member knows the previous code and could use it to link again.
        previous_household.join_code = generate_code()
        previous_household.save(update_fields=["join_code"])
        publish_household_change(member.pack_id, previous_household.id)
    else:
        delete_ballots(household=previous_household)
        previous_household.delete()
    publish_household_change(member.pack_id, member.household_id)
