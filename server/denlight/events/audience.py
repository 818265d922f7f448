"""Decides whom an event is for. The app has no copy of the rule: responses carry its result."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from denlight.common.rows import Row, group_rows, select_as_text
from denlight.events.household_relations import (
    HouseholdRelations,
    get_household_relations,
    list_household_relations,
)
from denlight.events.models import Event, Rsvp
from denlight.events.sheets import CLAIM_ROWS
from denlight.packs.models import Household

ANSWER_ROWS: QuerySet[Any, Any] = Rsvp.objects.values(
    "answer", eventId=select_as_text("event_id"), householdId=select_as_text("household_id")
)


@dataclass(frozen=True)
class AudienceHousehold:
    id: UUID
    # Empty for an unregistered household.
    member_ids: frozenset[UUID]
    # The households that were merged into it.
    merged_ids: frozenset[UUID]
    has_chosen_dens: bool
    # The dens of its scouts, and those that its adults lead.
    den_ids: frozenset[UUID]
    # The events that it answered with yes or maybe, or at which it holds a spot.
    responded_event_ids: frozenset[str]


def is_event_for_household(
    *, event_id: UUID | str, den_ids: Collection[UUID], household: AudienceHousehold
) -> bool:
    """`den_ids` holds the event's dens, and is empty for a whole-pack event."""
    return _is_in_dens(household, den_ids) or str(event_id) in household.responded_event_ids


def group_events_by_audience(
    den_ids_by_event_id: Mapping[str, frozenset[UUID]], households: Mapping[str, AudienceHousehold]
) -> dict[frozenset[str], list[str]]:
    """Applies `is_event_for_household` to all pairs. Each key holds keys of `households`."""
    den_audiences = {
        den_ids: frozenset(key for key in households if _is_in_dens(households[key], den_ids))
        for den_ids in set(den_ids_by_event_id.values())
    }
    responders = defaultdict(list)
    for key, household in households.items():
        for event_id in household.responded_event_ids:
            responders[event_id].append(key)
    event_ids_by_audience = defaultdict(list)
    for event_id, den_ids in den_ids_by_event_id.items():
        event_ids_by_audience[den_audiences[den_ids].union(responders[event_id])].append(event_id)
    return event_ids_by_audience


def _is_in_dens(household: AudienceHousehold, den_ids: Collection[UUID]) -> bool:
    return not den_ids or not household.has_chosen_dens or not household.den_ids.isdisjoint(den_ids)


def list_audience_member_ids(*, events: Sequence[Event]) -> dict[UUID, list[UUID]]:
    """Maps the id of each of `events`, which share a pack, to the members whom it is for."""
    if not events:
        return {}
    households = load_households(
        Household.active.filter(pack_id=events[0].pack_id),
        rsvps=ANSWER_ROWS.filter(event__in=events),
        claims=CLAIM_ROWS.filter(sheet__event__in=events),
    )
    return {
        event.id: [
            member_id
            for household in households
            if is_event_for_household(event_id=event.id, den_ids=event.den_ids, household=household)
            for member_id in household.member_ids
        ]
        for event in events
    }


def load_households(
    households: QuerySet[Household], *, rsvps: Iterable[Row], claims: Iterable[Row]
) -> list[AudienceHousehold]:
    """`rsvps` have the keys of ANSWER_ROWS, and `claims` those of CLAIM_ROWS."""
    rsvps_by_household_id = group_rows(rsvps, "householdId")
    claimed_event_ids = index_claims(claims)
    return [
        add_answers(
            build_household(relations, claimed_event_ids),
            _list_answers(rsvps_by_household_id[str(relations.id)]),
        )
        for relations in list_household_relations(list(households.values_list("id", flat=True)))
    ]


def load_household_with_responses(
    household_id: UUID, *, events: QuerySet[Event]
) -> AudienceHousehold:
    claimed_event_ids = index_claims(CLAIM_ROWS.filter(sheet__event__in=events))
    return add_answers(
        build_household(get_household_relations(household_id), claimed_event_ids),
        _list_answers(ANSWER_ROWS.filter(household_id=household_id, event__in=events)),
    )


def add_answers(
    household: AudienceHousehold, answers: Iterable[tuple[str, str]]
) -> AudienceHousehold:
    """Returns a copy of `household` that also counts its `answers`, each with its event's id."""
    event_ids = {event_id for event_id, answer in answers if answer != "no"}
    return replace(household, responded_event_ids=household.responded_event_ids | event_ids)


def _list_answers(rsvps: Iterable[Row]) -> list[tuple[str, str]]:
    return [(rsvp["eventId"], rsvp["answer"]) for rsvp in rsvps]


def index_claims(claims: Iterable[Row]) -> dict[UUID, list[str]]:
    """Maps the id of each user or unregistered household to the events at which it has a spot."""
    event_ids = defaultdict(list)
    for claim in claims:
        event_ids[claim["user_id"] or claim["household_id"]].append(str(claim["event_id"]))
    return dict(event_ids)


def build_household(
    relations: HouseholdRelations, claimed_event_ids: dict[UUID, list[str]]
) -> AudienceHousehold:
    """`claimed_event_ids` is a result of `index_claims`."""
    return AudienceHousehold(
        id=relations.id,
        member_ids=frozenset(relations.member_ids),
        merged_ids=frozenset(relations.merged_ids),
        has_chosen_dens=relations.has_chosen_dens,
        den_ids=frozenset([*relations.scout_den_ids, *relations.led_den_ids]),
        responded_event_ids=frozenset(
            event_id
            for helper_id in [relations.id, *relations.user_ids]
            for event_id in claimed_event_ids.get(helper_id, [])
        ),
    )
