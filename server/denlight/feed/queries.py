from datetime import timedelta
from typing import Any

from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.events.audience import is_event_for_household, load_own_household
from denlight.events.models import Event, Rsvp
from denlight.events.queries import list_counted_sheets
from denlight.feed.family_calendar import load_family_calendar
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
    family_events, meetings = load_family_calendar(pack=member.pack, events=events)
    household = load_own_household(member=member, events=events)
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
        "meetings": meetings,
        "sheets": sheets.order_by("id"),
        "rsvps": rsvps.order_by("answered_at", "id").values(
            "event_id", "answer", "adults", "scouts", "sibling_count"
        ),
    }


def get_subscriber(*, token: str) -> Member:
    return get_object_or_404(Member.active.select_related("pack"), calendar_link__token=token)


def list_subscribed_events(*, member: Member, is_filtered_by_household: bool) -> list[Event]:
    events = Event.objects.filter(pack_id=member.pack_id, end__gte=timezone.now() - FEED_HISTORY)
    sorted_events = list(events.order_by("start", "id"))
    if not is_filtered_by_household:
        return sorted_events
    household = load_own_household(member=member, events=events)
    return [
        event
        for event in sorted_events
        if is_event_for_household(event_id=event.id, den_ids=event.den_ids, household=household)
    ]
