from uuid import UUID

from django.db.models import Prefetch, QuerySet

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.packs.codes import normalize_code
from denlight.packs.models import Household, Member


def list_memberships(*, user: User) -> QuerySet[Member]:
    household_members = Prefetch("household__members", Member.objects.select_related("user"))
    memberships = Member.active.filter(user=user).select_related("household", "pack")
    return memberships.prefetch_related(household_members, "household__dens", "led_dens").order_by(
        "joined_at"
    )


def list_members(*, pack_id: UUID) -> QuerySet[Member]:
    """Returns active and removed members, without those who left."""
    members = Member.objects.filter(pack_id=pack_id, has_left=False)
    return (
        members.select_related("household", "user")
        .prefetch_related("household__dens", "led_dens")
        .order_by("joined_at")
    )


def get_household_by_code(*, pack_id: UUID, family_code: str) -> Household:
    member = Member.active.filter(
        pack_id=pack_id, household__join_code=normalize_code(family_code)
    ).first()
    if member is None:
        raise ApiError(404, "family_code_unknown", "No household of the pack has this familyCode.")
    return member.household
