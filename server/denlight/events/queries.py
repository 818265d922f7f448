from collections import defaultdict
from uuid import UUID

from django.db.models import BooleanField, ExpressionWrapper, F, Q
from django.db.models.functions import Coalesce

from denlight.common.rows import Row
from denlight.events.audience import AudienceHousehold
from denlight.events.sheets import CLAIM_ROWS
from denlight.packs.models import HouseholdDen, HouseholdProfile, Member

NAMED_CLAIM_ROWS = CLAIM_ROWS.annotate(
    claim_id=F("id"),
    display_name=Coalesce("user__display_name", "household__profile__name", "helper_name"),
    is_write_in=ExpressionWrapper(Q(user=None), BooleanField()),
)


def describe_households(pack_id: UUID, households: list[AudienceHousehold]) -> list[Row]:
    """Lists them in the order in which they joined, followed by the unregistered ones."""
    members = Member.active.filter(pack_id=pack_id).order_by("joined_at", "id")
    member_names = defaultdict(list)
    for household_id, name in members.values_list("household_id", "user__display_name"):
        member_names[household_id].append(name)
    scout_counts = HouseholdDen.objects.filter(household__pack_id=pack_id)
    dens = defaultdict(list)
    for row in scout_counts.values("household_id", "den_id", "scout_count"):
        dens[row["household_id"]].append(row)
    profiles = HouseholdProfile.objects.filter(household__pack_id=pack_id)
    profiles_by_id = {row.household_id: row for row in profiles.select_related("household")}
    join_indexes = {household_id: index for index, household_id in enumerate(member_names)}
    return [
        {
            "id": household.id,
            "member_names": member_names[household.id],
            "profile": profiles_by_id.get(household.id),
            "dens": dens[household.id] if household.has_chosen_dens else None,
            "merged_ids": sorted(household.merged_ids),
        }
        for household in sorted(
            households, key=lambda household: join_indexes.get(household.id, len(join_indexes))
        )
    ]
