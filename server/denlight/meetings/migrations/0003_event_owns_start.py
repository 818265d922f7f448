"""Makes each event the owner of its meetings' and its tour plan's values.

Meetings and events keep what they showed. src/domain/migrations/migrateMeetings.ts and
migrateTourPlans.ts convert a phone's copy in the same way.
"""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.db import migrations

from denlight.common.derived_ids import derive_id

MAX_START_OFFSET_MINUTES = 366 * 24 * 60
COPIED_EVENT_FIELDS = ["type", "location", "dens", "family_details", "canceled_at", "cancel_reason"]


def convert_records(apps: Any, schema_editor: Any) -> None:
    event_model = apps.get_model("events", "Event")
    campouts = apps.get_model("events", "Campout").objects.select_related("event")
    meetings = apps.get_model("meetings", "Meeting").objects.select_related("event")
    for pack in apps.get_model("packs", "Pack").objects.all():
        zone = ZoneInfo(pack.time_zone)
        for campout in campouts.filter(pack=pack):
            convert_campout(campout, zone)
        for meeting in meetings.filter(pack=pack):
            if not meeting.event or not can_keep_event(meeting, zone):
                meeting.event = meeting.published_at and create_event(event_model, pack, meeting)
            convert_meeting(meeting, zone)
        pack.save(update_fields=["revision"])


def convert_to_local(event: Any, instant: datetime, zone: ZoneInfo) -> datetime:
    local_time = instant.astimezone(UTC if event.is_all_day else zone)
    return local_time.replace(second=0, microsecond=0, tzinfo=None)


def calculate_offset_minutes(meeting: Any, zone: ZoneInfo) -> int:
    event_start = convert_to_local(meeting.event, meeting.event.start, zone)
    start = datetime.combine(meeting.date, meeting.start_time)
    return (start - event_start) // timedelta(minutes=1)


def can_keep_event(meeting: Any, zone: ZoneInfo) -> bool:
    """A published plan on a later day would extend the event to that day."""
    event = meeting.event
    last_instant = max(event.start, event.end - timedelta(minutes=1))
    is_on_later_day = meeting.date > convert_to_local(event, last_instant, zone).date()
    is_in_range = abs(calculate_offset_minutes(meeting, zone)) <= MAX_START_OFFSET_MINUTES
    return is_in_range and not (meeting.published_at and is_on_later_day)


def create_event(event_model: Any, pack: Any, meeting: Any) -> Any:
    start = datetime.combine(meeting.date, meeting.start_time, ZoneInfo(pack.time_zone))
    start = start.astimezone(UTC)
    values = {"type": "pack_night"}
    if meeting.event:
        values = {field: getattr(meeting.event, field) for field in COPIED_EVENT_FIELDS}
    pack.revision += 1
    return event_model.objects.create(
        id=derive_id(pack.id, "meetingEvent", str(meeting.id)),
        pack=pack,
        revision=pack.revision,
        title=meeting.title,
        start=start,
        end=start,
        **values,
    )


def convert_meeting(meeting: Any, zone: ZoneInfo) -> None:
    if meeting.event:
        meeting.start_offset_minutes = calculate_offset_minutes(meeting, zone)
        meeting.date = meeting.start_time = None
        if meeting.title == meeting.event.title:
            meeting.title = ""
    meeting.save()


def convert_campout(campout: Any, zone: ZoneInfo) -> None:
    event = campout.event
    departs_at, returns_at = event.start, event.end
    if event.is_all_day:
        departs_at = datetime.combine(event.start, time(9), zone)
        returns_at = datetime.combine(event.end - timedelta(days=1), time(17), zone)
    if campout.destination == event.location:
        campout.destination = ""
    if campout.departs_at == departs_at:
        campout.departs_at = None
    if campout.returns_at == returns_at:
        campout.returns_at = None
    campout.save()


class Migration(migrations.Migration):
    dependencies = [("meetings", "0002_start_offset")]

    operations = [migrations.RunPython(convert_records)]
