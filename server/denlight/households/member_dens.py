"""Sets the dens that a member's scouts are in, or that the member leads."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from denlight.households.den_ids import HouseholdDenInput, resolve_den_ids, resolve_scout_counts
from denlight.packs.access import (
    get_active_member,
    get_editable_member,
    lock_membership,
    require_leader_or_coleader,
)
from denlight.packs.household_dens import save_scout_counts
from denlight.packs.models import Den, Member
from denlight.packs.realtime import PackTopic, publish_household_change, publish_pack_change


@transaction.atomic
def update_household_dens(
    *, actor: Member, member_id: UUID, dens: Sequence[HouseholdDenInput]
) -> Member:
    """Replaces the dens of the member's household. A parent may change only its own."""
    member = get_editable_member(actor=lock_membership(actor), member_id=member_id)
    save_scout_counts(member.household, resolve_scout_counts(pack=member.pack, dens=dens))
    publish_household_change(member.pack_id, member.household_id)
    return member


@transaction.atomic
def update_position(
    *, actor: Member, member_id: UUID, title: str, led_den_ids: Sequence[UUID]
) -> Member:
    require_leader_or_coleader(lock_membership(actor))
    member = get_active_member(pack_id=actor.pack_id, member_id=member_id)
    current_ids = resolve_den_ids(pack=member.pack, den_ids=led_den_ids)
    member.led_dens.set(Den.objects.filter(id__in=[current_ids[den_id] for den_id in led_den_ids]))
    if member.is_leading:
        # Every member's chat shows the positions of those who lead.
        publish_pack_change(member.pack_id, PackTopic.CHANNELS)
    member.title = title
    member.save(update_fields=["title"])
    publish_household_change(member.pack_id, member.household_id)
    return member
