"""Decides whom an event is for. The app has no copy of the rule: responses carry its result."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.http import Http404

from denlight.events.models import Event, Rsvp, RsvpAnswer, SignupClaim
from denlight.packs.models import Household, HouseholdDen, Member


@dataclass(frozen=True)
class AudienceHousehold:
    id: UUID
    # Empty for an unregistered household.
    member_ids: list[UUID]
    has_chosen_dens: bool
    # The dens of its scouts, and those that its adults lead.
    den_ids: frozenset[UUID]
    # The events that it answered with yes or maybe, or at which it holds a spot.
    responded_event_ids: frozenset[UUID]


def is_event_for_household(
    *, event_id: UUID, den_ids: Collection[UUID], household: AudienceHousehold
) -> bool:
    """`den_ids` holds the event's dens, and is empty for a whole-pack event."""
    return (
        not den_ids
        or not household.has_chosen_dens
        or not household.den_ids.isdisjoint(den_ids)
        or event_id in household.responded_event_ids
    )


def list_audience_member_ids(*, events: Sequence[Event]) -> dict[UUID, list[UUID]]:
    """Maps the id of each of `events`, which share a pack, to the members whom it is for."""
    if not events:
        return {}
    households = load_pack_households(
        pack_id=events[0].pack_id,
        events=Event.objects.filter(id__in=[event.id for event in events]),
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


def load_pack_households(*, pack_id: UUID, events: QuerySet[Event]) -> list[AudienceHousehold]:
    """Loads the pack's active households, with their responses to `events`."""
    return _load_households(Household.active.filter(pack_id=pack_id), events)


def load_household(*, household_id: UUID, events: QuerySet[Event]) -> AudienceHousehold:
    """Loads one household, with its responses to `events`."""
    households = _load_households(Household.objects.filter(id=household_id), events)
    if not households:
        raise Http404
    return households[0]


def _load_households(
    households: QuerySet[Household], events: QuerySet[Event]
) -> list[AudienceHousehold]:
    members = Member.active.filter(household=OuterRef("id"))
    scout_dens = HouseholdDen.objects.filter(household=OuterRef("id"))
    rsvps = Rsvp.objects.filter(household=OuterRef("id"), event__in=events)
    claims = SignupClaim.objects.filter(
        user__memberships__household=OuterRef("id"), sheet__event__in=events
    )
    write_ins = SignupClaim.objects.filter(household=OuterRef("id"), sheet__event__in=events)
    rows = households.order_by("id").values(
        "id",
        "has_chosen_dens",
        member_ids=ArraySubquery(members.values("id")),
        scout_den_ids=ArraySubquery(scout_dens.values("den_id")),
        led_den_ids=ArraySubquery(members.filter(led_dens__isnull=False).values("led_dens")),
        answered_event_ids=ArraySubquery(rsvps.exclude(answer=RsvpAnswer.NO).values("event_id")),
        claimed_event_ids=ArraySubquery(claims.values("sheet__event_id")),
        write_in_event_ids=ArraySubquery(write_ins.values("sheet__event_id")),
    )
    return [
        AudienceHousehold(
            id=row["id"],
            member_ids=row["member_ids"],
            has_chosen_dens=row["has_chosen_dens"],
            den_ids=frozenset(row["scout_den_ids"] + row["led_den_ids"]),
            responded_event_ids=frozenset(
                row["answered_event_ids"] + row["claimed_event_ids"] + row["write_in_event_ids"]
            ),
        )
        for row in rows
    ]
