from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.events.models import Event, Rsvp
from denlight.events.queries import list_counted_sheets
from denlight.meetings.models import Block, Meeting
from denlight.packs.models import Member, Pack

FEED_HISTORY = timedelta(days=366)
FAMILY_EVENT_FIELDS = [
    "id",
    "type",
    "title",
    "start",
    "end",
    "is_all_day",
    "location",
    "dens",
    "family_details",
    "canceled_at",
    "cancel_reason",
]


def load_feed(*, member: Member) -> dict[str, Any]:
    """Loads dictionaries, which cost less than model instances and hold no private field."""
    history_start = timezone.now() - FEED_HISTORY
    meetings = _load_published_meetings(member.pack_id, history_start.date())
    # Reversed, so that an event with several published meetings gets the earliest.
    meeting_ids = {meeting["event_id"]: meeting["id"] for meeting in reversed(meetings)}
    events = Event.objects.filter(pack_id=member.pack_id, end__gte=history_start)
    sheets = list_counted_sheets(user_id=member.user_id).filter(
        pack_id=member.pack_id, event__end__gte=history_start
    )
    rsvps = Rsvp.objects.filter(household_id=member.household_id, event__end__gte=history_start)
    return {
        "events": [
            {**event, "published_meeting_id": meeting_ids.get(event["id"])}
            for event in events.order_by("start", "id").values(*FAMILY_EVENT_FIELDS)
        ],
        "meetings": meetings,
        "sheets": sheets.order_by("id"),
        "rsvps": rsvps.order_by("answered_at", "id").values(
            "event_id", "answer", "adults", "scouts", "sibling_count"
        ),
    }


def get_subscriber(*, token: str) -> Member:
    return get_object_or_404(Member.active.select_related("pack"), calendar_link__token=token)


def list_subscribed_events(*, pack: Pack, dens: list[str]) -> QuerySet[Event]:
    """Returns whole-pack events and those of `dens`, or every event if `dens` is empty."""
    events = Event.objects.filter(pack=pack, end__gte=timezone.now() - FEED_HISTORY)
    if dens:
        events = events.filter(Q(dens=[]) | Q(dens__overlap=dens))
    return events.order_by("start", "id")


def _load_published_meetings(pack_id: UUID, first_date: date) -> list[Mapping[str, Any]]:
    blocks = (
        Block.objects.filter(meeting=OuterRef("id"))
        .order_by("order", "id")
        .values(json=JSONObject(type="type", title="title", minutes="minutes"))
    )
    return list(
        Meeting.objects.filter(pack_id=pack_id, published_at__isnull=False, date__gte=first_date)
        .order_by("date", "start_time", "id")
        .values(
            "id", "event_id", "title", "date", "start_time", published_blocks=ArraySubquery(blocks)
        )
    )
