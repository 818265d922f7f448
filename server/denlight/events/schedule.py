"""An event's times in its pack's zone. src/domain/calendar/planTimes.ts has the same offsets."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.utils import timezone

from denlight.common.translations.dates import localize_start
from denlight.common.translations.localized_text import LocalizedText, capitalize_text, join_texts
from denlight.events.models import Event
from denlight.packs.models import Pack
from denlight.packs.program_year import get_pack_date

# Results are clamped to these, so that a conversion to another zone cannot overflow.
MIN_LOCAL_TIME = datetime.min + timedelta(days=2)  # noqa: DTZ901
MAX_LOCAL_TIME = datetime.max - timedelta(days=2)  # noqa: DTZ901


class EventTimes(NamedTuple):
    start: datetime
    end: datetime
    is_all_day: bool


def calculate_plan_time(event: Event | EventTimes, offset_minutes: int, pack: Pack) -> datetime:
    """Returns the naive local time `offset_minutes` of wall-clock time after the event's start.

    An all-day event starts at midnight.
    """
    zone = UTC if event.is_all_day else ZoneInfo(pack.time_zone)
    start = event.start.astimezone(zone).replace(second=0, microsecond=0, tzinfo=None)
    offset = timedelta(minutes=offset_minutes)
    return start + min(max(offset, MIN_LOCAL_TIME - start), MAX_LOCAL_TIME - start)


def calculate_offset_change(
    times: Event | EventTimes, new_times: Event | EventTimes, pack: Pack
) -> int:
    """Returns what an offset gains to keep its clock time, if only one of the two is all-day."""
    if times.is_all_day == new_times.is_all_day:
        return 0
    start, new_start = calculate_plan_time(times, 0, pack), calculate_plan_time(new_times, 0, pack)
    return (start.hour - new_start.hour) * 60 + start.minute - new_start.minute


def calculate_reply_by_date(event: Event | EventTimes, reply_by_days: int, pack: Pack) -> date:
    return calculate_plan_time(event, -reply_by_days * 24 * 60, pack).date()


def get_pack_time(pack: Pack) -> datetime:
    """Returns the current naive local time, for comparison with `calculate_plan_time`."""
    return timezone.localtime(timezone=ZoneInfo(pack.time_zone)).replace(tzinfo=None)


def has_ended(event: Event, pack: Pack) -> bool:
    if event.is_all_day:
        return event.end.date() <= get_pack_date(pack)
    return event.end <= timezone.now()


def format_start(start_date: date, start_time: time | None = None) -> LocalizedText:
    """Returns a start as standalone text. Within a sentence, use `localize_start`."""
    return capitalize_text(localize_start(start_date, start_time))


def format_event_summary(event: Event, pack: Pack, *, has_time: bool = True) -> LocalizedText:
    """Returns the start, followed by the location or the reason for canceling."""
    if event.is_all_day:
        start_text = format_start(event.start.date())
    else:
        local_start = event.start.astimezone(ZoneInfo(pack.time_zone))
        start_text = format_start(local_start.date(), local_start.time() if has_time else None)
    detail = event.cancel_reason if event.canceled_at else event.location
    return join_texts(" · ", [start_text, detail]) if detail else start_text
