"""The two ways in which a membership and its household begin."""

from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.pack_channels import create_announcements_channel
from denlight.households.den_ids import HouseholdDenInput, resolve_scout_counts
from denlight.households.merging import register_household
from denlight.packs.access import lock_pack
from denlight.packs.household_dens import merge_scout_counts, save_scout_counts
from denlight.packs.invites import generate_invite_code, get_invited_pack
from denlight.packs.members import require_member_capacity
from denlight.packs.models import Household, Member, Pack, Role, YearStartMonth
from denlight.packs.queries import get_household_by_code
from denlight.packs.realtime import publish_household_change, publish_membership_change
from denlight.packs.services import find_joining_member, require_pack_capacity


@transaction.atomic
def create_pack(
    *,
    user: User,
    number: str,
    time_zone: str,
    name: str = "",
    year_start_month: int = YearStartMonth.JUNE,
) -> Member:
    """Returns the existing membership if `user` leads a pack with `number` and a matching name."""
    # Locking the user serializes a retry with the request that it repeats.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    leaders = Member.active.filter(user=user, role=Role.LEADER, pack__number=number)
    for leader in leaders.select_related("pack"):
        if _are_names_matching(leader.pack.name, name):
            return leader
    require_pack_capacity(user)
    pack = Pack.objects.create(
        name=name,
        number=number,
        time_zone=time_zone,
        year_start_month=year_start_month,
        invite_code=generate_invite_code(),
        owner=user,
    )
    create_announcements_channel(pack_id=pack.id)
    household = Household.objects.create(pack=pack)
    member = Member.objects.create(pack=pack, user=user, household=household, role=Role.LEADER)
    publish_membership_change(member)
    return member


@transaction.atomic
def join_pack(
    *,
    user: User,
    code: str,
    dens: Sequence[HouseholdDenInput] | None = None,
    family_code: str = "",
    phone_number: str = "",
) -> Member:
    """Adds `user` as a parent. Repeating the call returns the existing membership."""
    pack = lock_pack(get_invited_pack(code).id)
    existing_member = find_joining_member(user=user, pack=pack)
    if existing_member and existing_member.removed_at is None:
        return existing_member
    require_member_capacity(pack.id)
    require_pack_capacity(user)
    previous_household = existing_member.household if existing_member else None
    member = existing_member or Member(pack=pack, user=user)
    scout_counts = None if dens is None else resolve_scout_counts(pack=pack, dens=dens)
    if family_code:
        member.household = get_household_by_code(pack_id=pack.id, family_code=family_code)
        merge_scout_counts(member.household, scout_counts)
    else:
        member.household = Household.objects.create(pack=pack)
        save_scout_counts(member.household, scout_counts)
    member.phone_number = phone_number
    member.rejoined_at = timezone.now() if existing_member else None
    member.removed_at = None
    member.has_left = False
    member.save()
    register_household(member)
    if previous_household:
        previous_household.delete()
    publish_membership_change(member)
    publish_household_change(pack.id, member.household_id)
    return member


def _are_names_matching(first_name: str, second_name: str) -> bool:
    """Two councils can share a pack number. An omitted or shortened name is no difference."""
    shorter_name, longer_name = sorted([first_name.casefold(), second_name.casefold()], key=len)
    return shorter_name in longer_name
