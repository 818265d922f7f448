from datetime import datetime
from uuid import UUID

from django.shortcuts import get_object_or_404

from denlight.events.audience import is_event_for_household, load_household_with_responses
from denlight.events.models import Event
from denlight.packs.models import Member


def get_subscriber(*, token: str) -> Member:
    members = Member.active.select_related("pack", "user")
    return get_object_or_404(members, calendar_link__token=token)


def list_subscribed_events(
    *, pack_id: UUID, household_id: UUID | None, history_start: datetime
) -> list[Event]:
    """Returns the events that are for the household, or all events if `household_id` is None."""
    events = Event.objects.filter(pack_id=pack_id, end__gte=history_start)
    sorted_events = list(events.order_by("start", "id"))
    if household_id is None:
        return sorted_events
    household = load_household_with_responses(household_id, events=events)
    return [
        event
        for event in sorted_events
        if is_event_for_household(event_id=event.id, den_ids=event.den_ids, household=household)
    ]
