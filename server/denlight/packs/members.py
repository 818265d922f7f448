"""Changes to one member. Each locks the pack and then authorizes `actor` by its current role."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.common.errors import ApiError
from denlight.common.limits import MAX_MEMBERS_PER_PACK
from denlight.packs.access import (
    get_managed_member,
    lock_membership,
    require_leader_or_coleader,
    require_leader_role,
)
from denlight.packs.models import Member, Pack, Role
from denlight.packs.realtime import (
    PackTopic,
    publish_household_change,
    publish_membership_change,
    publish_pack_change,
)


@transaction.atomic
def change_role(*, actor: Member, member_id: UUID, role: str) -> Member:
    """A coleader may only demote a coleader to parent. Every promotion requires a leader."""
    actor = lock_membership(actor)
    member = get_managed_member(actor=actor, member_id=member_id)
    if role != Role.PARENT:
        require_leader_role(actor)
    if role != Role.LEADER:
        release_leadership(member)
    member.role = role
    member.save(update_fields=["role"])
    publish_membership_change(member)
    # Every member's chat shows who leads.
    publish_pack_change(member.pack_id, PackTopic.MEMBERS)
    return member


@transaction.atomic
def set_muted(*, actor: Member, member_id: UUID, is_muted: bool) -> Member:
    """Rejects the actor's own membership, so that a muted coleader cannot lift the mute."""
    member = get_managed_member(actor=lock_membership(actor), member_id=member_id)
    if member.id == actor.id:
        raise ApiError(403, "own_membership", "A member cannot mute or unmute itself.")
    member.muted_at = timezone.now() if is_muted else None
    member.save(update_fields=["muted_at"])
    publish_household_change(member.pack_id, member.household_id)
    return member


@transaction.atomic
def readmit_member(*, actor: Member, member_id: UUID) -> Member:
    """Lifts a ban, and restores the member as a parent. One who left must rejoin with the code."""
    require_leader_or_coleader(lock_membership(actor))
    member = get_object_or_404(Member, pack_id=actor.pack_id, id=member_id)
    if member.removed_at and not member.has_left:
        require_member_capacity(member.pack_id)
        member.removed_at = None
        member.rejoined_at = timezone.now()
    member.is_banned = False
    member.save(update_fields=["is_banned", "rejoined_at", "removed_at"])
    publish_membership_change(member)
    publish_household_change(member.pack_id, member.household_id)
    return member


@transaction.atomic
def update_phone_number(*, member: Member, phone_number: str) -> Member:
    member = lock_membership(member)
    member.phone_number = phone_number
    member.save(update_fields=["phone_number"])
    publish_household_change(member.pack_id, member.household_id)
    return member


def release_leadership(member: Member) -> None:
    """Enforces the last-leader rule and transfers `Pack.owner`. The caller holds the pack lock."""
    if member.role != Role.LEADER:
        return
    leaders = Member.active.filter(pack_id=member.pack_id, role=Role.LEADER)
    successor = leaders.exclude(id=member.id).order_by("joined_at").first()
    if successor is None:
        raise ApiError(409, "last_leader", "The pack has no other member with role leader.")
    Pack.objects.filter(id=member.pack_id, owner_id=member.user_id).update(
        owner_id=successor.user_id
    )


def require_member_capacity(pack_id: UUID) -> None:
    if Member.active.filter(pack_id=pack_id).count() >= MAX_MEMBERS_PER_PACK:
        raise ApiError(409, "member_limit", f"A pack has at most {MAX_MEMBERS_PER_PACK} members.")
