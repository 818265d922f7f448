from uuid import UUID

from django.db import transaction

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_PACKS_PER_USER
from denlight.packs.access import lock_pack
from denlight.packs.invites import generate_invite_code
from denlight.packs.models import Household, Member, Pack, Role, YearStartMonth
from denlight.packs.realtime import (
    PackTopic,
    publish_membership_change,
    publish_pack_change,
)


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
    household = Household.objects.create(pack=pack)
    member = Member.objects.create(pack=pack, user=user, household=household, role=Role.LEADER)
    publish_membership_change(member)
    return member


@transaction.atomic
def update_pack(
    *,
    pack_id: UUID,
    number: str,
    time_zone: str,
    name: str = "",
    year_start_month: int | None = None,
) -> Pack:
    pack = lock_pack(pack_id)
    pack.name = name
    pack.number = number
    pack.time_zone = time_zone
    pack.year_start_month = year_start_month or pack.year_start_month
    pack.save(update_fields=["name", "number", "time_zone", "year_start_month"])
    publish_pack_change(pack.id, PackTopic.MEMBERS)
    return pack


def find_joining_member(*, user: User, pack: Pack) -> Member | None:
    """Returns the current or former membership of `user`. Rejects one that a leader removed."""
    member = Member.objects.filter(pack=pack, user=user).first()
    if member and member.is_banned:
        raise ApiError(403, "member_removed", "The account was removed from this pack.")
    return member


def require_pack_capacity(user: User) -> None:
    if Member.active.filter(user=user).count() >= MAX_PACKS_PER_USER:
        raise ApiError(409, "pack_limit", f"An account is in at most {MAX_PACKS_PER_USER} packs.")


def _are_names_matching(first_name: str, second_name: str) -> bool:
    """Two councils can share a pack number. An omitted or shortened name is no difference."""
    shorter_name, longer_name = sorted([first_name.casefold(), second_name.casefold()], key=len)
    return shorter_name in longer_name
