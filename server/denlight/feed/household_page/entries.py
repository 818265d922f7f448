"""Builds the page's entries from the family calendar, which holds no private field."""

from collections import defaultdict
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.text import capfirst

from denlight.common.rows import Row
from denlight.common.translations.catalogs import format_text
from denlight.common.translations.dates import format_date, format_time
from denlight.events.audience import is_event_for_household, load_household_with_responses
from denlight.events.models import Event
from denlight.events.schedule import EventTimes, calculate_reply_by_date
from denlight.feed.family_calendar import load_family_calendar
from denlight.packs.models import Household, Pack
from denlight.packs.program_year import get_pack_date

MAX_ENTRY_COUNT = 200
# Covers an event whose stored end has passed, but not its day or its plan.
LOOKBACK = timedelta(days=3)
LOOKAHEAD = timedelta(days=366)


def list_entries(*, household: Household, language: str) -> list[Row]:
    """Returns the household's events that end today or later, in start order."""
    pack, now = household.pack, timezone.now()
    events = Event.objects.filter(pack=pack, end__gte=now - LOOKBACK, start__lte=now + LOOKAHEAD)
    audience_household = load_household_with_responses(household.id, events=events)
    event_rows, plans = load_family_calendar(pack=pack, events=events)
    plans_by_event_id: defaultdict[UUID, list[Row]] = defaultdict(list)
    for plan in plans:
        plans_by_event_id[plan["event_id"]].append(_build_plan(plan, language))
    entries = [
        {**event, **_build_schedule(event, pack, language), "plans": plans_by_event_id[event["id"]]}
        for event in event_rows
        if is_event_for_household(
            event_id=event["id"], den_ids=event["den_ids"], household=audience_household
        )
    ]
    today = get_pack_date(pack)
    return [entry for entry in entries if entry["last_date"] >= today][:MAX_ENTRY_COUNT]


def _build_schedule(event: Row, pack: Pack, language: str) -> Row:
    is_all_day = event["is_all_day"]
    # An all-day event stores UTC midnights with an exclusive end.
    zone = UTC if is_all_day else ZoneInfo(pack.time_zone)
    start, end = event["start"].astimezone(zone), event["end"].astimezone(zone)
    if is_all_day:
        end = max(start, end - timedelta(days=1))
    return {
        "month": capfirst(format_date(start, "month_year", language)),
        "weekday": format_date(start, "weekday", language),
        "day": start.day,
        "last_date": end.date(),
        "times": " \N{EN DASH} ".join(_format_bounds(start, end, is_all_day, language)),
        "reply_by": _format_reply_by(event, pack, language),
    }


def _format_reply_by(event: Row, pack: Pack, language: str) -> str:
    if event["reply_by_days"] is None:
        return ""
    times = EventTimes(event["start"], event["end"], event["is_all_day"])
    reply_by_date = calculate_reply_by_date(times, event["reply_by_days"], pack)
    is_overdue = reply_by_date < get_pack_date(pack)
    key = "household_page.reply_overdue" if is_overdue else "household_page.reply_by"
    return format_text(key, language, date=_format_unbroken_date(reply_by_date, language))


def _format_bounds(start: datetime, end: datetime, is_all_day: bool, language: str) -> list[str]:
    bounds = sorted({start, end})
    times = [_format_unbroken_time(bound, language) for bound in bounds]
    if start.date() == end.date():
        return [format_text("household_page.all_day", language)] if is_all_day else times
    dates = [capfirst(_format_unbroken_date(bound, language)) for bound in bounds]
    return dates if is_all_day else [", ".join(pair) for pair in zip(dates, times, strict=True)]


def _format_unbroken_date(value: date, language: str) -> str:
    return format_date(value, "short", language).replace(" ", "\N{NO-BREAK SPACE}")


def _format_unbroken_time(value: datetime, language: str) -> str:
    return format_time(value.time(), language).replace(" ", "\N{NO-BREAK SPACE}")


def _build_plan(plan: Row, language: str) -> Row:
    block_start = datetime.combine(plan["date"], plan["start_time"])
    blocks = []
    for block in plan["published_blocks"]:
        time_text = _format_unbroken_time(block_start, language)
        blocks.append({"time": time_text, "title": block["title"]})
        block_start += timedelta(minutes=block["minutes"])
    return {"title": plan["title"], "blocks": blocks}
