from collections import defaultdict
from operator import itemgetter
from uuid import UUID

from django.db.models import QuerySet

from denlight.common.rows import Row, group_rows
from denlight.events.models import Event
from denlight.events.schedule import EventTimes, calculate_plan_time
from denlight.feed.family_records import FAMILY_RECORDS
from denlight.meetings.models import Block, Meeting
from denlight.meetings.schedule import calculate_event_end
from denlight.packs.models import Pack


def load_family_calendar(*, pack: Pack, events: QuerySet[Event]) -> tuple[list[Row], list[Row]]:
    """Returns `events` with their derived ends, and their published meetings, in start order."""
    plans_by_event_id = _load_plans(events)
    event_rows = list(FAMILY_RECORDS[Event].filter(id__in=events).order_by("start", "id"))
    meeting_rows = []
    for event in event_rows:
        times = EventTimes(event["start"], event["end"], event["is_all_day"])
        plans = plans_by_event_id[event["id"]]
        event["end"] = calculate_event_end(times, map(_get_end_offset, plans), pack)
        for plan in plans:
            start = calculate_plan_time(times, plan["start_offset_minutes"], pack)
            title = plan["title"] or event["title"]
            meeting_rows.append(
                {**plan, "title": title, "date": start.date(), "start_time": start.time()}
            )
    return event_rows, sorted(meeting_rows, key=itemgetter("date", "start_time", "id"))


def _load_plans(events: QuerySet[Event]) -> defaultdict[UUID, list[Row]]:
    plans = list(FAMILY_RECORDS[Meeting].filter(event__in=events))
    blocks = FAMILY_RECORDS[Block].filter(meeting__event__in=events).order_by("order", "id")
    blocks_by_meeting_id = group_rows(blocks, "meeting_id")
    return group_rows(
        ({**plan, "published_blocks": blocks_by_meeting_id[plan["id"]]} for plan in plans),
        "event_id",
    )


def _get_end_offset(plan: Row) -> int:
    total_minutes = sum(block["minutes"] for block in plan["published_blocks"])
    return int(plan["start_offset_minutes"] + total_minutes)
