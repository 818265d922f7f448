from uuid import UUID

from django.db import transaction

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_PACKS_PER_USER
from denlight.packs.access import lock_pack
from denlight.packs.models import Member, Pack
from denlight.packs.realtime import (
    PackTopic,
    publish_pack_change,
)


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
