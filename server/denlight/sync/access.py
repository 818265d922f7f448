from uuid import UUID

from django.http import Http404

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.packs.access import get_leading_member
from denlight.packs.models import Member
from denlight.sync.models import DeletedPackMember


def get_syncing_member(*, user: User, pack_id: UUID) -> Member:
    """Like get_leading_member, but raises `membership_ended` for a former member.

    A phone erases a pack's records on that code. It keeps them on `not_found`, which a database
    restored from an older backup causes too.
    """
    try:
        return get_leading_member(user=user, pack_id=pack_id)
    except Http404:
        was_removed = Member.objects.filter(user=user, pack_id=pack_id).exists()
        if was_removed or DeletedPackMember.objects.filter(user=user, pack_id=pack_id).exists():
            raise ApiError(404, "membership_ended", "The membership or pack has ended.") from None
        raise
