from datetime import timedelta
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.checklists.queries import list_family_checklists
from denlight.events.audience import is_event_for_household, load_household
from denlight.events.models import Event, Rsvp
from denlight.events.queries import list_counted_sheets
from denlight.feed.family_calendar import load_family_calendar
from denlight.notices.queries import list_event_notices
from denlight.packs.models import Den, Member

FEED_HISTORY = timedelta(days=366)


def load_feed(*, member: Member) -> dict[str, Any]:
    """Loads dictionaries, which cost less than model instances and hold no private field."""
    history_start = timezone.now() - FEED_HISTORY
    events = Event.objects.filter(pack_id=member.pack_id, end__gte=history_start)
    sheets = list_counted_sheets(user_id=member.user_id).filter(
        pack_id=member.pack_id, event__end__gte=history_start
    )
    rsvps = Rsvp.objects.filter(household_id=member.household_id, event__end__gte=history_start)
    # Read before the events, so that a notice is never newer than the event that shows it.
    notices = list(list_event_notices(pack_id=member.pack_id))
    family_events, meetings = load_family_calendar(pack=member.pack, events=events)
    household = load_household(household_id=member.household_id, events=events)
    return {
        "dens": Den.objects.filter(pack_id=member.pack_id).order_by("id"),
        "events": [
            {
                **event,
                "is_for_household": is_event_for_household(
                    event_id=event["id"], den_ids=event["den_ids"], household=household
                ),
            }
            for event in family_events
        ],
        "notices": notices,
        "meetings": meetings,
        "sheets": sheets.order_by("id"),
        "checklists": list_family_checklists(member=member, history_start=history_start),
        "rsvps": rsvps.order_by("answered_at", "id").values(
            "event_id", "answer", "adults", "scouts", "sibling_count", "question_answer"
        ),
    }


def get_subscriber(*, token: str) -> Member:
    return get_object_or_404(Member.active.select_related("pack"), calendar_link__token=token)


def list_subscribed_events(*, pack_id: UUID, household_id: UUID | None) -> list[Event]:
    """Returns the events that are for the household, or all events if `household_id` is None."""
    events = Event.objects.filter(pack_id=pack_id, end__gte=timezone.now() - FEED_HISTORY)
    sorted_events = list(events.order_by("start", "id"))
    if household_id is None:
        return sorted_events
    household = load_household(household_id=household_id, events=events)
    return [
        event
        for event in sorted_events
        if is_event_for_household(event_id=event.id, den_ids=event.den_ids, household=household)
    ]
