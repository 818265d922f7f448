from uuid import UUID

from django.db.models import F, Prefetch, QuerySet

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.packs.codes import normalize_code
from denlight.packs.limits import MAX_LISTED_MEMBERS
from denlight.packs.models import Household, Member


def list_memberships(*, user: User) -> QuerySet[Member]:
    household_members = Prefetch("household__members", Member.objects.select_related("user"))
    memberships = Member.active.filter(user=user).select_related("household", "pack")
    return memberships.prefetch_related(household_members, "household__dens", "led_dens").order_by(
        "joined_at"
    )


def list_members(*, pack_id: UUID) -> QuerySet[Member]:
    """Returns the active members, followed by those who left or were removed."""
    members = (
        Member.objects.filter(pack_id=pack_id)
        .select_related("household", "user")
        .prefetch_related("household__dens", "led_dens")
        .order_by(F("removed_at").desc(nulls_first=True), "joined_at")
    )
    return members[:MAX_LISTED_MEMBERS]


def get_household_by_code(*, pack_id: UUID, family_code: str) -> Household:
    households = Household.active.filter(pack_id=pack_id, join_code=normalize_code(family_code))
    if household := households.first():
        return household
    raise ApiError(404, "family_code_unknown", "No household of the pack has this familyCode.")
