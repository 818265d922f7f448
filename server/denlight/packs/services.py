from django.db import transaction

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_MEMBERS_PER_PACK
from denlight.packs.access import lock_pack
from denlight.packs.invites import generate_invite_code, get_invited_pack
from denlight.packs.models import Household, Member, Pack, Role
from denlight.packs.realtime import publish_membership_change


@transaction.atomic
def create_pack(*, user: User, number: str, time_zone: str, name: str = "") -> Member:
    pack = Pack.objects.create(
        name=name,
        number=number,
        time_zone=time_zone,
        invite_code=generate_invite_code(),
        owner=user,
    )
    return _add_member(pack, user, Role.LEADER)


@transaction.atomic
def join_pack(*, user: User, code: str) -> Member:
    """Adds `user` as a parent. Repeating the call returns the existing membership."""
    pack = lock_pack(get_invited_pack(code).id)
    member = Member.objects.filter(pack=pack, user=user).first()
    if member and member.removed_at:
        raise ApiError(403, "member_removed", "The account was removed from this pack.")
    if member:
        return member
    if Member.active.filter(pack=pack).count() >= MAX_MEMBERS_PER_PACK:
        raise ApiError(409, "member_limit", f"A pack has at most {MAX_MEMBERS_PER_PACK} members.")
    return _add_member(pack, user, Role.PARENT)


def _add_member(pack: Pack, user: User, role: Role) -> Member:
    household = Household.objects.create(pack=pack)
    member = Member.objects.create(pack=pack, user=user, household=household, role=role)
    publish_membership_change(member)
    return member
