"""An event's time in its pack's zone, for notification text."""

from datetime import date, time
from zoneinfo import ZoneInfo

from django.utils import dateformat, timezone

from denlight.events.models import Event
from denlight.packs.models import Pack
from denlight.packs.program_year import get_pack_date


def has_ended(event: Event, pack: Pack) -> bool:
    if event.is_all_day:
        return event.end.date() <= get_pack_date(pack)
    return event.end <= timezone.now()


def format_start(start_date: date, start_time: time | None = None) -> str:
    """Returns "Sat, Jan 30" or "Sat, Jan 30 at 9:00 AM"."""
    date_text = dateformat.format(start_date, "D, M j")
    if start_time is None:
        return date_text
    return f"{date_text} at {dateformat.time_format(start_time, 'g:i A')}"


def format_event_summary(event: Event, pack: Pack) -> str:
    """Returns the start, followed by the location or the reason for canceling."""
    if event.is_all_day:
        start_text = format_start(event.start.date())
    else:
        local_start = event.start.astimezone(ZoneInfo(pack.time_zone))
        start_text = format_start(local_start.date(), local_start.time())
    detail = event.cancel_reason if event.canceled_at else event.location
    return f"{start_text} · {detail}" if detail else start_text
