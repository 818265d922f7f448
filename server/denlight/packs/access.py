"""Fetches and authorizes in one call. A pack is indistinguishable from missing to non-members."""

from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.joined_query import JoinedQuery
from denlight.packs.models import Household, Member, Pack, Role

ACTIVE_MEMBER_QUERY = JoinedQuery(
    Member, "pack", "pack_id = %(pack_id)s AND user_id = %(user_id)s AND removed_at IS NULL"
)


def get_member(*, user: User, pack_id: UUID) -> Member:
    member = ACTIVE_MEMBER_QUERY.find_instance(pack_id=pack_id, user_id=user.id)
    if member is None:
        raise Http404
    # Avoids a query when the caller reads it.
    member.user = user
    return member


def get_leading_member(*, user: User, pack_id: UUID) -> Member:
    member = get_member(user=user, pack_id=pack_id)
    require_leader_or_coleader(member)
    return member


def require_leader_or_coleader(member: Member) -> None:
    if not member.is_leading:
        raise ApiError(403, "leader_required", "The role must be leader or coleader.")


def require_leader_role(member: Member) -> None:
    if member.role != Role.LEADER:
        raise ApiError(403, "leader_role_required", "The role must be leader.")


def lock_pack(pack_id: UUID) -> Pack:
    """Serializes a pack's writers. no_key lets other transactions insert referencing rows."""
    return get_object_or_404(Pack.objects.select_for_update(no_key=True), id=pack_id)


def lock_membership(member: Member) -> Member:
    """Locks the pack and reloads `member`, whose role a concurrent request may have changed."""
    lock_pack(member.pack_id)
    return get_member(user=member.user, pack_id=member.pack_id)


def lock_current_household(household_id: UUID) -> UUID:
    """Returns the id of the household, or of the one that a concurrent merge moved it into."""
    household = get_object_or_404(Household.objects.select_for_update(no_key=True), id=household_id)
    return household.merged_into_id or household.id


def get_active_member(*, pack_id: UUID, member_id: UUID) -> Member:
    members = Member.active.select_related("household", "pack", "user")
    return get_object_or_404(members, pack_id=pack_id, id=member_id)


def get_editable_member(*, actor: Member, member_id: UUID) -> Member:
    """Returns a member whose household `actor` may change. A parent may change only its own."""
    if member_id != actor.id:
        require_leader_or_coleader(actor)
    return get_active_member(pack_id=actor.pack_id, member_id=member_id)


def get_managed_member(*, actor: Member, member_id: UUID) -> Member:
    """Returns a member whom `actor` may mute, demote or remove. Only a leader manages a leader."""
    require_leader_or_coleader(actor)
    member = get_active_member(pack_id=actor.pack_id, member_id=member_id)
    if member.role == Role.LEADER:
        require_leader_role(actor)
    return member
