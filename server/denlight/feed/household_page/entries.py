"""Builds the page's entries from the family calendar, which holds no private field."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from denlight.common.rows import Row
from denlight.events.audience import is_event_for_household, load_household_with_responses
from denlight.events.models import Event
from denlight.feed.family_calendar import load_family_calendar
from denlight.feed.household_page.wording import Wording
from denlight.packs.models import Household, Pack
from denlight.packs.program_year import get_pack_date

MAX_ENTRY_COUNT = 200
# Covers an event whose stored end has passed, but not its day or its plan.
LOOKBACK = timedelta(days=3)
LOOKAHEAD = timedelta(days=366)


def list_entries(*, household: Household, wording: Wording) -> list[Row]:
    """Returns the household's events that end today or later, in start order."""
    pack, now = household.pack, timezone.now()
    events = Event.objects.filter(pack=pack, end__gte=now - LOOKBACK, start__lte=now + LOOKAHEAD)
    audience_household = load_household_with_responses(household.id, events=events)
    event_rows, plans = load_family_calendar(pack=pack, events=events)
    plans_by_event_id: defaultdict[UUID, list[Row]] = defaultdict(list)
    for plan in plans:
        plans_by_event_id[plan["event_id"]].append(_build_plan(plan, wording))
    entries = [
        {**event, **_build_schedule(event, pack, wording), "plans": plans_by_event_id[event["id"]]}
        for event in event_rows
        if is_event_for_household(
            event_id=event["id"], den_ids=event["den_ids"], household=audience_household
        )
    ]
    today = get_pack_date(pack)
    return [entry for entry in entries if entry["last_date"] >= today][:MAX_ENTRY_COUNT]


def _build_schedule(event: Row, pack: Pack, wording: Wording) -> Row:
    is_all_day = event["is_all_day"]
    # An all-day event stores UTC midnights with an exclusive end.
    zone = UTC if is_all_day else ZoneInfo(pack.time_zone)
    start, end = event["start"].astimezone(zone), event["end"].astimezone(zone)
    if is_all_day:
        end = max(start, end - timedelta(days=1))
    return {
        "month": wording.format_month(start),
        "weekday": wording.format_weekday(start),
        "day": start.day,
        "last_date": end.date(),
        "times": " \N{EN DASH} ".join(_format_bounds(start, end, is_all_day, wording)),
    }


def _format_bounds(start: datetime, end: datetime, is_all_day: bool, wording: Wording) -> list[str]:
    bounds = sorted({start, end})
    if start.date() == end.date():
        times = [wording.format_time(bound.time()) for bound in bounds]
        return [wording.all_day] if is_all_day else times
    if is_all_day:
        return [wording.format_day(bound) for bound in bounds]
    return [f"{wording.format_day(bound)}, {wording.format_time(bound.time())}" for bound in bounds]


def _build_plan(plan: Row, wording: Wording) -> Row:
    block_start = datetime.combine(plan["date"], plan["start_time"])
    blocks = []
    for block in plan["published_blocks"]:
        blocks.append({"time": wording.format_time(block_start.time()), "title": block["title"]})
        block_start += timedelta(minutes=block["minutes"])
    return {"title": plan["title"], "blocks": blocks}
