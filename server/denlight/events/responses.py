"""Renders what leaders read about RSVPs and spots. An RSVP rebuilds only what depends on it."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson

from denlight.common.rows import Row, group_rows, select_as_text
from denlight.events.audience import (
    AudienceHousehold,
    add_answers,
    is_event_for_household,
    load_households,
)
from denlight.events.models import Event, Rsvp
from denlight.events.queries import HOUSEHOLD_RSVP_ROWS, NAMED_CLAIM_ROWS, describe_households
from denlight.events.revisions import RESPONSE_ROWS, BodyRevision
from denlight.events.serializers import PackResponsesSerializer
from denlight.events.shared_parts import SharedPart
from denlight.packs.models import Household, Member, Pack

RESPONSE_FIELDS = PackResponsesSerializer().fields


@dataclass(frozen=True)
class ResponseContext:
    """The part of the responses that reads no RSVP."""

    den_ids_by_event_id: dict[str, frozenset[UUID]]
    households_by_id: dict[str, AudienceHousehold]
    rendered_fields: dict[str, orjson.Fragment]


def render_responses(member: Member, revision: BodyRevision) -> bytes:
    """Renders the body that PackResponsesSerializer describes."""
    shared_fields = SHARED_RESPONSES.load_value(member.pack, revision)
    return orjson.dumps({**shared_fields, "ownHouseholdId": member.household_id})


def _build_context(pack: Pack, revision: BodyRevision) -> ResponseContext:
    history_start = revision.history_start
    events = Event.objects.filter(pack=pack, end__gte=history_start).order_by("id")
    claims = NAMED_CLAIM_ROWS.filter(sheet__pack=pack, sheet__event__end__gte=history_start)
    households = load_households(Household.active.filter(pack=pack), rsvps=[], claims=claims)
    return ResponseContext(
        den_ids_by_event_id={
            event_id: frozenset(den_ids)
            for event_id, den_ids in events.values_list(select_as_text("id"), "den_ids")
        },
        households_by_id={str(household.id): household for household in households},
        rendered_fields={
            "historyStart": _render_field("historyStart", history_start),
            "households": _render_field("households", describe_households(pack.id, households)),
            "claims": _render_field("claims", claims),
        },
    )


def _render_shared_fields(pack: Pack, revision: BodyRevision) -> dict[str, orjson.Fragment]:
    context = RESPONSE_CONTEXT.load_value(pack, revision)
    rows = HOUSEHOLD_RSVP_ROWS.filter(event__pack=pack, event__end__gte=revision.history_start)
    rsvps = [row for row in rows if row["householdId"] in context.households_by_id]
    return {
        **context.rendered_fields,
        "audiences": _render_field("audiences", _list_audiences(context, rsvps)),
        "rsvps": _render_field("rsvps", rsvps),
    }


def _list_audiences(context: ResponseContext, rsvps: list[Row]) -> list[Row]:
    """Groups the events by the households that they are for, since most share them with others."""
    rsvps_by_household_id = group_rows(rsvps, "householdId")
    households_by_id = {
        household_id: add_answers(household, rsvps_by_household_id[household_id])
        for household_id, household in context.households_by_id.items()
    }
    event_ids_by_audience = defaultdict(list)
    for event_id, den_ids in context.den_ids_by_event_id.items():
        household_ids = tuple(
            household_id
            for household_id, household in households_by_id.items()
            if is_event_for_household(event_id=event_id, den_ids=den_ids, household=household)
        )
        event_ids_by_audience[household_ids].append(event_id)
    return [
        {"eventIds": event_ids, "householdIds": household_ids}
        for household_ids, event_ids in event_ids_by_audience.items()
    ]


def _render_field(name: str, value: Any) -> orjson.Fragment:
    return orjson.Fragment(orjson.dumps(RESPONSE_FIELDS[name].to_representation(value)))


RESPONSE_CONTEXT = SharedPart(_build_context, tuple(RESPONSE_ROWS.keys() - {Rsvp}))
SHARED_RESPONSES = SharedPart(_render_shared_fields, tuple(RESPONSE_ROWS))
