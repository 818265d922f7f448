"""Loads dictionaries, which cost less than model instances and hold no private field."""

from collections import defaultdict
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.db.models.functions import JSONObject

from denlight.events.models import Event
from denlight.events.schedule import EventTimes, calculate_plan_time
from denlight.meetings.models import Block, Meeting
from denlight.meetings.schedule import calculate_event_end
from denlight.packs.models import Pack

Row = dict[str, Any]

FAMILY_EVENT_FIELDS = [
    "id",
    "type",
    "title",
    "start",
    "end",
    "is_all_day",
    "location",
    "den_ids",
    "family_details",
    "reply_by_days",
    "question",
    "packing_list",
    "canceled_at",
    "cancel_reason",
]


def load_family_calendar(*, pack: Pack, events: QuerySet[Event]) -> tuple[list[Row], list[Row]]:
    """Returns `events` with their derived ends, and their published meetings, in start order."""
    plans_by_event_id = _load_plans(events)
    event_rows: list[Row] = list(events.order_by("start", "id").values(*FAMILY_EVENT_FIELDS))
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


def _load_plans(events: QuerySet[Event]) -> defaultdict[UUID | None, list[Row]]:
    blocks = (
        Block.objects.filter(meeting=OuterRef("id"))
        .order_by("order", "id")
        .values(json=JSONObject(type="type", title="title", minutes="minutes"))
    )
    plans = Meeting.objects.filter(event__in=events, published_at__isnull=False).values(
        "id", "event_id", "title", "start_offset_minutes", published_blocks=ArraySubquery(blocks)
    )
    plans_by_event_id: defaultdict[UUID | None, list[Row]] = defaultdict(list)
    for plan in plans:
        plans_by_event_id[plan["event_id"]].append(dict(plan))
    return plans_by_event_id


def _get_end_offset(plan: Row) -> int:
    total_minutes = sum(block["minutes"] for block in plan["published_blocks"])
    return int(plan["start_offset_minutes"] + total_minutes)
