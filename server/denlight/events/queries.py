from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import BooleanField, ExpressionWrapper, F, Q, QuerySet
from django.db.models.functions import Coalesce

from denlight.common.rows import Row
from denlight.events.audience import AudienceHousehold, is_event_for_household, load_households
from denlight.events.models import Event, Rsvp
from denlight.events.sheets import CLAIM_ROWS
from denlight.packs.models import Household, HouseholdDen, HouseholdProfile, Member

# The keys are those of the response, since a serializer would cost more than the query.
RSVP_ROWS: QuerySet[Any, Any] = Rsvp.objects.order_by("answered_at", "id").values(
    "answer",
    "adults",
    "scouts",
    siblingCount=F("sibling_count"),
    questionAnswer=F("question_answer"),
    eventId=F("event_id"),
)
HOUSEHOLD_RSVP_ROWS = RSVP_ROWS.annotate(householdId=F("household_id"))
NAMED_CLAIM_ROWS = CLAIM_ROWS.annotate(
    claim_id=F("id"),
    display_name=Coalesce("user__display_name", "household__profile__name", "helper_name"),
    is_write_in=ExpressionWrapper(Q(user=None), BooleanField()),
)


def load_responses(*, pack_id: UUID, history_start: datetime) -> Row:
    """Returns the pack's active households, with their RSVPs and claims."""
    events = Event.objects.filter(pack_id=pack_id, end__gte=history_start)
    active_households = Household.active.filter(pack_id=pack_id)
    rsvps = HOUSEHOLD_RSVP_ROWS.filter(
        household__in=active_households, event__pack_id=pack_id, event__end__gte=history_start
    )
    claims = NAMED_CLAIM_ROWS.filter(sheet__pack_id=pack_id, sheet__event__end__gte=history_start)
    households = load_households(active_households, rsvps=rsvps, claims=claims)
    return {
        "historyStart": history_start,
        "households": _describe_households(pack_id, households),
        "audiences": _list_audiences(events, households),
        "rsvps": rsvps,
        "claims": claims,
    }


def _describe_households(pack_id: UUID, households: list[AudienceHousehold]) -> list[Row]:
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


def _list_audiences(events: QuerySet[Event], households: list[AudienceHousehold]) -> list[Row]:
    """Groups the events by the households that they are for, since most share them with others."""
    event_ids_by_audience = defaultdict(list)
    for event_id, den_ids in events.order_by("id").values_list("id", "den_ids"):
        household_ids = tuple(
            household.id
            for household in households
            if is_event_for_household(event_id=event_id, den_ids=den_ids, household=household)
        )
        event_ids_by_audience[household_ids].append(event_id)
    return [
        {"eventIds": event_ids, "householdIds": household_ids}
        for household_ids, event_ids in event_ids_by_audience.items()
    ]
