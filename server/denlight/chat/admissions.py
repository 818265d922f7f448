"""Admits households to their dens' channels. Anyone with the invite code can claim any den."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Prefetch

from denlight.chat.limits import MAX_ADMISSIONS_PER_REQUEST
from denlight.common.text import fold_text
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import LEADING_ROLES, HouseholdDen, Member
from denlight.packs.ranks import has_den_ended
from denlight.packs.realtime import PackTopic, publish_to_members


@dataclass
class PendingAdmission:
    # The id of the HouseholdDen.
    id: UUID
    den_id: UUID
    household_id: UUID
    member_names: list[str]


def list_pending_admissions(*, leader: Member) -> list[PendingAdmission]:
    """Leaves out ended dens, and a household whose adults all lead the channel already."""
    adults = Member.active.select_related("user").order_by("joined_at")
    rows = (
        HouseholdDen.objects.filter(den__pack_id=leader.pack_id, is_admitted=False)
        .select_related("den", "household")
        .prefetch_related(Prefetch("household__members", adults))
    )
    pack_leaders = Member.active.filter(pack_id=leader.pack_id, role__in=LEADING_ROLES)
    assignments = list(pack_leaders.values_list("id", "led_dens"))

    def has_waiting_adult(row: HouseholdDen) -> bool:
        assigned_ids = {member_id for member_id, den_id in assignments if den_id == row.den_id}
        leader_ids = assigned_ids or {member_id for member_id, _ in assignments}
        return any(adult.id not in leader_ids for adult in row.household.members.all())

    admissions = [
        PendingAdmission(
            id=row.id,
            den_id=row.den_id,
            household_id=row.household_id,
            member_names=[adult.user.display_name for adult in row.household.members.all()],
        )
        for row in rows
        if has_waiting_adult(row) and not has_den_ended(row.den, leader.pack)
    ]
    admissions.sort(key=lambda admission: list(map(fold_text, admission.member_names)))
    return admissions[:MAX_ADMISSIONS_PER_REQUEST]


@transaction.atomic
def admit_households(*, actor: Member, admission_ids: Sequence[UUID]) -> None:
    """Ignores an id whose household has since left the den."""
    require_leader_or_coleader(lock_membership(actor))
    rows = HouseholdDen.objects.filter(id__in=admission_ids, den__pack_id=actor.pack_id)
    rows.update(is_admitted=True)
    members = Member.active.filter(pack_id=actor.pack_id)
    admitted_members = members.filter(household_id__in=rows.values("household_id"))
    leaders = members.filter(role__in=LEADING_ROLES)
    publish_to_members(actor.pack_id, admitted_members | leaders, PackTopic.CHANNELS)
