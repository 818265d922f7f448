from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from denlight.common.lookups import match_ids
from denlight.events.models import Event
from denlight.events.schedule import calculate_plan_time
from denlight.meetings.models import Meeting
from denlight.packs.models import Pack


class PublishedPlan(NamedTuple):
    id: UUID
    event: Event
    title: str
    # Naive, in the pack's zone.
    start: datetime


def list_published_plans(*, pack: Pack, events: Collection[Event]) -> list[PublishedPlan]:
    """Returns the published meetings of `events`, with the title and start that families see."""
    events_by_id = {event.id: event for event in events}
    rows = (
        Meeting.objects.filter(match_ids("event", events_by_id), published_at__isnull=False)
        .order_by("start_offset_minutes", "id")
        .values_list("id", "event__id", "title", "start_offset_minutes")
    )
    plans = []
    for meeting_id, event_id, title, offset_minutes in rows:
        event = events_by_id[event_id]
        start = calculate_plan_time(event, offset_minutes, pack)
        plans.append(PublishedPlan(meeting_id, event, title or event.title, start))
    return plans
