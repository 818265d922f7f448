from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, QuerySet, When
from django.db.models.functions import JSONObject

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.packs.codes import normalize_code
from denlight.packs.limits import MAX_LISTED_MEMBERS
from denlight.packs.models import Household, HouseholdDen, Member, Pack
from denlight.packs.ranks import has_den_ended

OWN_DENS = HouseholdDen.objects.filter(household=OuterRef("household_id"))
LED_DENS = Member.led_dens.through.objects.filter(member=OuterRef("id")).order_by("id")
RELATIVES = Member.objects.filter(household=OuterRef("household_id")).exclude(id=OuterRef("id"))
MEMBERS_WITH_DENS: QuerySet[Member] = Member.objects.annotate(
    household_dens=Case(
        When(
            household__has_chosen_dens=True,
            then=ArraySubquery(
                OWN_DENS.values(row=JSONObject(den_id="den_id", scout_count="scout_count"))
            ),
        )
    ),
    led_den_ids=ArraySubquery(LED_DENS.values("den_id")),
)
# What MemberSerializer and ContactSerializer read.
NAMED_MEMBERS: QuerySet[Any] = MEMBERS_WITH_DENS.annotate(display_name=F("user__display_name"))
# What MembershipSerializer reads. It is one query, because every background fetch runs it.
MEMBERSHIPS: QuerySet[Member] = (
    MEMBERS_WITH_DENS.select_related("pack")
    .annotate(
        family_code=F("household__join_code"),
        relative_names=ArraySubquery(RELATIVES.values("user__display_name")),
    )
    .order_by("joined_at")
)


def list_memberships(*, user: User) -> QuerySet[Member]:
    return MEMBERSHIPS.filter(user=user, removed_at=None)


def list_members(*, pack_id: UUID) -> QuerySet[Member]:
    """Returns the active members, followed by those who left or were removed."""
    members = NAMED_MEMBERS.filter(pack_id=pack_id).order_by(
        F("removed_at").desc(nulls_first=True), "joined_at"
    )
    return members[:MAX_LISTED_MEMBERS]


def list_den_leader_ids(pack: Pack) -> set[UUID]:
    """The members of any role who lead a den that has not ended. A merged den has no leaders."""
    links = Member.led_dens.through.objects.filter(den__pack=pack).select_related("den")
    return {link.member_id for link in links if not has_den_ended(link.den, pack)}


def get_household_by_code(*, pack_id: UUID, family_code: str) -> Household:
    households = Household.active.filter(pack_id=pack_id, join_code=normalize_code(family_code))
    if household := households.first():
        return household
    raise ApiError(404, "family_code_unknown", "No household of the pack has this familyCode.")
