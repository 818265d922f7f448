"""Fetches and authorizes in one call. A pack is indistinguishable from missing to non-members."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.packs.models import Member, Pack


def get_member(*, user: User, pack_id: UUID) -> Member:
    return get_object_or_404(Member.active.select_related("pack"), user=user, pack_id=pack_id)


def get_leading_member(*, user: User, pack_id: UUID) -> Member:
    member = get_member(user=user, pack_id=pack_id)
    if not member.is_leading:
        raise ApiError(403, "leader_required", "The role must be leader or coleader.")
    return member


def lock_pack(pack_id: UUID) -> Pack:
    """Serializes a pack's writers. no_key lets other transactions insert referencing rows."""
    return get_object_or_404(Pack.objects.select_for_update(no_key=True), id=pack_id)
