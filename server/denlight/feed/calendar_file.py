"""Writes a subscription's iCalendar file. It reads only the fields of FamilyEventSerializer."""

from collections.abc import Collection
from datetime import datetime, timedelta
from threading import Lock
from typing import NamedTuple
from uuid import UUID

import icalendar
from cachetools import LRUCache, cached
from django.utils import timezone

from denlight.common.translations.catalogs import format_text
from denlight.events.models import Event
from denlight.meetings.schedule import resolve_events
from denlight.packs.models import Pack

REFRESH_HOURS = 1
REFRESH_INTERVAL = timedelta(hours=REFRESH_HOURS)
MAX_CACHE_BYTES = 10 * 1024 * 1024
LAST_LINE = b"END:VCALENDAR\r\n"


class CalendarEntry(NamedTuple):
    """The attributes of an event that the file states."""

    id: UUID
    revision: int
    title: str
    start: datetime
    end: datetime
    is_all_day: bool
    location: str
    family_details: str
    canceled_at: datetime | None
    cancel_reason: str


def build_calendar_file(*, pack: Pack, events: Collection[Event], language: str) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Denlight//Pack calendar//EN")
    calendar.add("version", "2.0")
    calendar_name = format_text("calendar.name", language, number=pack.number)
    calendar.add("x-wr-calname", icalendar.vText(calendar_name))
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    calendar.add("x-published-ttl", f"PT{REFRESH_HOURS}H")
    if not events:
        # RFC 5545 requires at least one component.
        calendar.add_component(_build_utc_component())
    components = (
        _render_event(
            CalendarEntry(*(getattr(event, name) for name in CalendarEntry._fields)), language
        )
        for event in resolve_events(pack=pack, events=events)
    )
    return b"".join([calendar.to_ical().removesuffix(LAST_LINE), *components, LAST_LINE])


# Rendering is most of a request's time, and few events change between two polls.
@cached(LRUCache(MAX_CACHE_BYTES, getsizeof=len), lock=Lock())
def _render_event(event: CalendarEntry, language: str) -> bytes:
    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("dtstamp", timezone.now())
    component.add("sequence", event.revision)
    canceled_title = format_text("calendar.canceled", language, title=event.title)
    component.add("summary", canceled_title if event.canceled_at else event.title)
    # Google Calendar is reported to hide a subscribed event that has STATUS:CANCELLED.
    component.add("status", "CONFIRMED")
    component.add("transp", "TRANSPARENT" if event.canceled_at else "OPAQUE")
    component.add("dtstart", event.start.date() if event.is_all_day else event.start)
    # RFC 5545 requires DTEND to be later than DTSTART.
    if event.end > event.start:
        component.add("dtend", event.end.date() if event.is_all_day else event.end)
    component.add("location", event.location)
    paragraphs = [event.cancel_reason, event.family_details]
    component.add("description", "\n\n".join(filter(None, paragraphs)))
    return bytes(component.to_ical())


def _build_utc_component() -> icalendar.Timezone:
    observance = icalendar.TimezoneStandard()
    observance.add("dtstart", datetime(1970, 1, 1))  # noqa: DTZ001
    observance.add("tzoffsetfrom", timedelta())
    observance.add("tzoffsetto", timedelta())
    component = icalendar.Timezone()
    component.add("tzid", "UTC")
    component.add_component(observance)
    return component
