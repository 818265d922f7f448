"""Updates what depends on an event, including rows that the sending phone has not seen."""

from typing import Any

from denlight.events.models import Event
from denlight.events.schedule import EventTimes
from denlight.meetings.plan_effects import detach_meetings, preserve_clock_times
from denlight.sync.records.definition import RecordSaver


def prepare_event_delete(writer: RecordSaver, event: Event) -> None:
    for meeting in detach_meetings(event=event, pack=writer.pack):
        writer.save_record(meeting)


def prepare_event_update(writer: RecordSaver, event: Event, attributes: dict[str, Any]) -> None:
    new_times = EventTimes(attributes["start"], attributes["end"], attributes["is_all_day"])
    if new_times.is_all_day != event.is_all_day:
        for record in preserve_clock_times(event=event, new_times=new_times, pack=writer.pack):
            writer.save_record(record)
    if event.question and attributes.get("question") == "":
        # The lock waits for an RSVP that is being saved, so that the update includes its answer.
        Event.objects.select_for_update(no_key=True).get(id=event.id)
        event.rsvps.update(question_answer="")
