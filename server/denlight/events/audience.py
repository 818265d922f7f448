"""Decides whom an event is for. The app has no copy of the rule: responses carry its result."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404

from denlight.common.rows import Row, group_rows, select_as_text
from denlight.events.models import Event, Rsvp
from denlight.events.sheets import CLAIM_ROWS
from denlight.packs.models import Household

ANSWER_ROWS: QuerySet[Any, Any] = Rsvp.objects.values(
    "answer", eventId=select_as_text("event_id"), householdId=select_as_text("household_id")
)
# One row for each combination of a household's few dens, members and merged households.
RELATION_ROWS: QuerySet[Any, Any] = Household.objects.order_by("id").values(
    "id",
    "has_chosen_dens",
    "dens__den_id",
    "members__id",
    "members__led_dens",
    "members__removed_at",
    "members__user_id",
    "merged_households__id",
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
    return (
        not den_ids
        or not household.has_chosen_dens
        or not household.den_ids.isdisjoint(den_ids)
        or str(event_id) in household.responded_event_ids
    )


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
    claimed_event_ids = _index_claims(claims)
    return [
        add_answers(
            _build_household(rows, claimed_event_ids), rsvps_by_household_id[str(household_id)]
        )
        for household_id, rows in group_rows(RELATION_ROWS.filter(id__in=households), "id").items()
    ]


def load_household(
    household_id: UUID, *, rsvps: Iterable[Row], claims: Iterable[Row]
) -> AudienceHousehold:
    """Like `load_households`, but `rsvps` holds only the household's own."""
    rows = list(RELATION_ROWS.filter(id=household_id))
    if not rows:
        raise Http404
    return add_answers(_build_household(rows, _index_claims(claims)), rsvps)


def load_household_with_responses(
    household_id: UUID, *, events: QuerySet[Event]
) -> AudienceHousehold:
    return load_household(
        household_id,
        rsvps=ANSWER_ROWS.filter(household_id=household_id, event__in=events),
        claims=CLAIM_ROWS.filter(sheet__event__in=events),
    )


def add_answers(household: AudienceHousehold, rsvps: Iterable[Row]) -> AudienceHousehold:
    """Returns a copy of `household` that also counts `rsvps`, which are its own."""
    event_ids = {rsvp["eventId"] for rsvp in rsvps if rsvp["answer"] != "no"}
    return replace(household, responded_event_ids=household.responded_event_ids | event_ids)


def _index_claims(claims: Iterable[Row]) -> defaultdict[UUID, list[str]]:
    """Maps the id of each user or unregistered household to the events at which it has a spot."""
    event_ids = defaultdict(list)
    for claim in claims:
        event_ids[claim["user_id"] or claim["household_id"]].append(str(claim["event_id"]))
    return event_ids


def _build_household(
    rows: list[Row], claimed_event_ids: defaultdict[UUID, list[str]]
) -> AudienceHousehold:
    member_rows = [row for row in rows if row["members__removed_at"] is None]
    helper_ids = [rows[0]["id"], *_collect_ids(member_rows, "members__user_id")]
    return AudienceHousehold(
        id=rows[0]["id"],
        member_ids=_collect_ids(member_rows, "members__id"),
        merged_ids=_collect_ids(rows, "merged_households__id"),
        has_chosen_dens=rows[0]["has_chosen_dens"],
        den_ids=_collect_ids(rows, "dens__den_id") | _collect_ids(member_rows, "members__led_dens"),
        responded_event_ids=frozenset(
            event_id for helper_id in helper_ids for event_id in claimed_event_ids[helper_id]
        ),
    )


def _collect_ids(rows: list[Row], key: str) -> frozenset[UUID]:
    return frozenset(row[key] for row in rows if row[key])
