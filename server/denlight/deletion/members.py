from uuid import UUID

from django.db import transaction
from django.utils import timezone

from denlight.chat.services import remove_member_from_chat
from denlight.events.models import SignupClaim
from denlight.feed.models import CalendarLink
from denlight.households.services import detach_from_household
from denlight.packs.access import get_managed_member, lock_membership
from denlight.packs.members import release_leadership
from denlight.packs.models import Member, Role
from denlight.packs.realtime import publish_membership_change


@transaction.atomic
def remove_member(*, actor: Member, member_id: UUID) -> None:
    member = get_managed_member(actor=lock_membership(actor), member_id=member_id)
    _end_membership(member, has_left=member.id == actor.id)


@transaction.atomic
def leave_pack(*, member: Member) -> None:
    """Ends an active membership. Raises ApiError `last_leader` for the pack's only leader."""
    _end_membership(lock_membership(member), has_left=True)


def _end_membership(member: Member, *, has_left: bool) -> None:
    release_leadership(member)
    member.role = Role.PARENT
    member.removed_at = timezone.now()
    member.has_left = has_left
    member.title = ""
    member.save(update_fields=["role", "removed_at", "has_left", "title"])
    member.led_dens.clear()
    # Published first, so that the member's sockets unsubscribe before the events that follow.
    publish_membership_change(member)
    SignupClaim.objects.filter(user_id=member.user_id, sheet__pack_id=member.pack_id).delete()
    CalendarLink.objects.filter(member=member).delete()
    member.notifications.all().delete()
    remove_member_from_chat(member=member)
    detach_from_household(member)
