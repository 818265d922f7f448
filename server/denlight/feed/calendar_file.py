"""Writes a subscription's iCalendar file. It reads only the fields of FamilyEventSerializer."""

from collections.abc import Collection
from datetime import datetime, timedelta

import icalendar
from django.utils import timezone

from denlight.events.models import Event
from denlight.meetings.schedule import resolve_events
from denlight.packs.models import Pack

REFRESH_HOURS = 1
REFRESH_INTERVAL = timedelta(hours=REFRESH_HOURS)


def build_calendar_file(*, pack: Pack, events: Collection[Event]) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Denlight//Pack calendar//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", icalendar.vText(f"Pack {pack.number}"))
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    calendar.add("x-published-ttl", f"PT{REFRESH_HOURS}H")
    for event in resolve_events(pack=pack, events=events):
        calendar.add_component(build_event_component(event))
    if not events:
        # RFC 5545 requires at least one component.
        calendar.add_component(_build_utc_component())
    return bytes(calendar.to_ical())


def build_event_component(event: Event) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("dtstamp", timezone.now())
    component.add("sequence", event.revision)
    title = f"Canceled: {event.title}" if event.canceled_at else event.title
    component.add("summary", title)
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
    return component


def _build_utc_component() -> icalendar.Timezone:
    observance = icalendar.TimezoneStandard()
    observance.add("dtstart", datetime(1970, 1, 1))  # noqa: DTZ001
    observance.add("tzoffsetfrom", timedelta())
    observance.add("tzoffsetto", timedelta())
    component = icalendar.Timezone()
    component.add("tzid", "UTC")
    component.add_component(observance)
    return component
