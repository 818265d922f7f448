"""Derives an event's end. src/domain/calendar/planTimes.ts does the same."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from copy import copy
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import F, Sum

from denlight.common.lookups import match_ids
from denlight.events.models import Event
from denlight.events.schedule import EventTimes, calculate_plan_time
from denlight.meetings.models import Meeting
from denlight.packs.models import Pack


def calculate_event_end(
    event: Event | EventTimes, plan_end_offsets: Iterable[int], pack: Pack
) -> datetime:
    """Returns the latest of the stored end and the plans' ends, which are offsets in minutes."""
    return max([event.end, *(_calculate_plan_end(event, end, pack) for end in plan_end_offsets)])


def resolve_events(*, pack: Pack, events: Collection[Event]) -> list[Event]:
    """Returns copies, which must not be saved, with the `end` that families see."""
    plans = Meeting.objects.filter(match_ids("event", (event.id for event in events))).exclude(
        published_at=None
    )
    end_offset = F("start_offset_minutes") + Sum("blocks__minutes", default=0)
    end_offsets: dict[UUID | None, list[int]] = defaultdict(list)
    for event_id, minutes in plans.annotate(end=end_offset).values_list("event_id", "end"):
        end_offsets[event_id].append(minutes)
    copies = [copy(event) for event in events]
    for event in copies:
        event.end = calculate_event_end(event, end_offsets[event.id], pack)
    return copies


def _calculate_plan_end(event: Event | EventTimes, offset_minutes: int, pack: Pack) -> datetime:
    """For an all-day event, the end is rounded up to a UTC midnight, like the event's own."""
    end = calculate_plan_time(event, offset_minutes, pack)
    if event.is_all_day:
        return datetime.combine(end + timedelta(days=1, minutes=-1), time(), UTC)
    return end.replace(tzinfo=ZoneInfo(pack.time_zone)).astimezone(UTC)
