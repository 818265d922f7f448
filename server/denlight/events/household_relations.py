from dataclasses import dataclass
from uuid import UUID

from django.http import Http404

from denlight.common.prepared_query import PreparedQuery

FROM_ACTIVE_MEMBERS = "FROM packs_member WHERE household_id = household.id AND removed_at IS NULL"
# The columns are the fields of HouseholdRelations.
RELATIONS_QUERY = PreparedQuery(f"""
    SELECT
        id,
        has_chosen_dens,
        ARRAY(SELECT den_id FROM packs_householdden WHERE household_id = household.id),
        ARRAY(
            SELECT den_id FROM packs_member_led_dens
            WHERE member_id IN (SELECT id {FROM_ACTIVE_MEMBERS})
        ),
        ARRAY(SELECT id {FROM_ACTIVE_MEMBERS}),
        ARRAY(SELECT user_id {FROM_ACTIVE_MEMBERS}),
        ARRAY(SELECT id FROM packs_household WHERE merged_into_id = household.id)
    FROM packs_household household WHERE id = ANY(%(household_ids)s) ORDER BY id
""")


@dataclass(frozen=True)
class HouseholdRelations:
    """The ids from which a household's audience is derived."""

    id: UUID
    has_chosen_dens: bool
    scout_den_ids: list[UUID]
    led_den_ids: list[UUID]
    member_ids: list[UUID]
    user_ids: list[UUID]
    # The households that were merged into it.
    merged_ids: list[UUID]


def list_household_relations(household_ids: list[UUID]) -> list[HouseholdRelations]:
    rows = RELATIONS_QUERY.fetch_rows(household_ids=household_ids)
    return [HouseholdRelations(*row) for row in rows]


def get_household_relations(household_id: UUID | None) -> HouseholdRelations:
    rows = RELATIONS_QUERY.fetch_rows(household_ids=[household_id])
    if not rows:
        raise Http404
    return HouseholdRelations(*rows[0])
