"""Renders what leaders read about RSVPs and spots. An RSVP rebuilds only what depends on it."""

from dataclasses import dataclass
from itertools import chain
from operator import attrgetter
from typing import Any
from uuid import UUID

import orjson

from denlight.common.rows import Row, select_as_text
from denlight.events.audience import (
    AudienceHousehold,
    add_answers,
    group_events_by_audience,
    load_households,
)
from denlight.events.models import Event, Rsvp
from denlight.events.queries import NAMED_CLAIM_ROWS, describe_households
from denlight.events.revisions import RESPONSE_ROWS, BodyRevision
from denlight.events.rsvp_lists import RenderedRsvp, load_rsvp_lists
from denlight.events.serializers import PackResponsesSerializer
from denlight.events.shared_parts import SharedPart, render_fragment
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
    context = RESPONSE_CONTEXT.load_value(member.pack, revision)
    stored_lists = load_rsvp_lists(revision, event_ids=context.den_ids_by_event_id)
    rsvp_lists = {id_: stored_lists.get(id_, []) for id_ in context.households_by_id}
    rsvps = sorted(chain(*rsvp_lists.values()), key=attrgetter("answered_at_seconds"))
    return orjson.dumps(
        {
            **context.rendered_fields,
            "audiences": _list_audiences(context, rsvp_lists),
            "ownHouseholdId": member.household_id,
            "rsvps": [orjson.Fragment(rsvp.json_text) for rsvp in rsvps],
        }
    )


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


def _list_audiences(
    context: ResponseContext, rsvp_lists: dict[str, list[RenderedRsvp]]
) -> list[Row]:
    """Groups the events by the households that they are for, since most share them with others."""
    households_by_id = {
        id_: add_answers(household, [(rsvp.event_id, rsvp.answer) for rsvp in rsvp_lists[id_]])
        for id_, household in context.households_by_id.items()
    }
    event_ids_by_audience = group_events_by_audience(context.den_ids_by_event_id, households_by_id)
    return [
        {"eventIds": event_ids, "householdIds": sorted(household_ids)}
        for household_ids, event_ids in event_ids_by_audience.items()
    ]


def _render_field(name: str, value: Any) -> orjson.Fragment:
    return render_fragment(RESPONSE_FIELDS[name].to_representation(value))


RESPONSE_CONTEXT = SharedPart(_build_context, tuple(RESPONSE_ROWS.keys() - {Rsvp}))
