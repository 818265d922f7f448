from uuid import UUID

from django.db import transaction
from django.utils import timezone

from denlight.chat.services import remove_member_from_chat
from denlight.events.claims import release_former_member_claims
from denlight.feed.models import CalendarLink
from denlight.households.services import detach_from_household
from denlight.packs.access import get_managed_member, lock_membership, require_leader_or_coleader
from denlight.packs.members import release_leadership
from denlight.packs.models import Member, Role
from denlight.packs.realtime import (
    PackTopic,
    publish_leader_change,
    publish_membership_change,
    publish_pack_change,
)


@transaction.atomic
def remove_member(*, actor: Member, member_id: UUID) -> None:
    """Ends a membership and bans the member. One who has already left is only banned."""
    actor = lock_membership(actor)
    require_leader_or_coleader(actor)
    former_members = Member.objects.filter(pack_id=actor.pack_id, removed_at__isnull=False)
    if former_members.filter(id=member_id).update(is_banned=True):
        publish_leader_change(actor.pack_id, PackTopic.MEMBERS)
    else:
        member = get_managed_member(actor=actor, member_id=member_id)
        has_left = member.id == actor.id
        end_membership(member, has_left=has_left, is_banned=not has_left)


@transaction.atomic
def leave_pack(*, member: Member) -> None:
    """Ends an active membership. Raises ApiError `last_leader` for the pack's only leader."""
    end_membership(lock_membership(member), has_left=True, is_banned=False)


def end_membership(member: Member, *, has_left: bool, is_banned: bool) -> None:
    """The caller holds the pack lock."""
    release_leadership(member)
    was_leading = member.is_leading
    member.role = Role.PARENT
    member.removed_at = timezone.now()
    member.has_left = has_left
    member.is_banned = is_banned
    member.title = ""
    member.phone_number = ""
    member.save()
    member.led_dens.clear()
    # Published first, so that the member's sockets unsubscribe before the events that follow.
    publish_membership_change(member)
    if was_leading:
        publish_pack_change(member.pack_id, PackTopic.CHANNELS)
    release_former_member_claims(member=member)
    CalendarLink.objects.filter(member=member).delete()
    member.notifications.all().delete()
    remove_member_from_chat(member=member)
    detach_from_household(member)
