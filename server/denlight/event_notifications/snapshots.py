from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q

from denlight.common.lookups import match_ids
from denlight.events.models import Event
from denlight.meetings.models import Meeting
from denlight.meetings.queries import PublishedPlan, list_published_plans
from denlight.meetings.schedule import resolve_events
from denlight.packs.models import Pack


@dataclass(frozen=True)
class Snapshot:
    """What families see of some events. One from before a push is compared with one from after."""

    # With the end that their published plans give them.
    events: dict[UUID, Event]
    stored_ends: dict[UUID, datetime]
    plans: dict[UUID, PublishedPlan]


def load_snapshot(
    *, pack: Pack, event_ids: Collection[UUID], meeting_ids: Collection[UUID]
) -> Snapshot:
    """Loads the events of `event_ids` and those of `meeting_ids`, in order of their start."""
    if not (event_ids or meeting_ids):
        return Snapshot(events={}, stored_ends={}, plans={})
    meeting_event_ids = Meeting.objects.filter(match_ids("id", meeting_ids)).values("event_id")
    matches_id = Q(match_ids("id", event_ids)) | Q(id__in=meeting_event_ids)
    stored_events = list(Event.objects.filter(matches_id, pack=pack).order_by("start"))
    events = resolve_events(pack=pack, events=stored_events)
    return Snapshot(
        events={event.id: event for event in events},
        stored_ends={event.id: event.end for event in stored_events},
        plans={plan.id: plan for plan in list_published_plans(pack=pack, events=events)},
    )
