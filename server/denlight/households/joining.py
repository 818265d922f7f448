from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from denlight.accounts.models import User
from denlight.households.merging import register_household
from denlight.packs.access import lock_pack
from denlight.packs.household_dens import (
    HouseholdDenInput,
    merge_scout_counts,
    resolve_scout_counts,
    save_scout_counts,
)
from denlight.packs.invites import get_invited_pack
from denlight.packs.members import require_member_capacity
from denlight.packs.models import Household, Member
from denlight.packs.queries import get_household_by_code
from denlight.packs.realtime import PackTopic, publish_household_change, publish_membership_change
from denlight.packs.services import find_joining_member, require_pack_capacity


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
        publish_household_change(pack.id, member.household_id, PackTopic.FEED)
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
    return member
