"""What a change to an event does to its meetings and shifts. The returned records are unsaved.

src/domain/calendar/planEffects.ts shows the same results until the server has responded.
"""

from denlight.events.models import Event, SignupSheet
from denlight.events.schedule import EventTimes, calculate_offset_change, calculate_plan_time
from denlight.meetings.models import Meeting
from denlight.packs.models import Pack


def detach_meetings(*, event: Event, pack: Pack) -> list[Meeting]:
    """Makes each meeting a draft with the title, date and time that `event` gave it."""
    meetings = list(event.meetings.all())
    for meeting in meetings:
        start = calculate_plan_time(event, meeting.start_offset_minutes, pack)
        meeting.event = None
        meeting.title = meeting.title or event.title
        meeting.date = start.date()
        meeting.start_time = start.time()
        meeting.start_offset_minutes = 0
        meeting.published_at = None
    return meetings


def preserve_clock_times(
    *, event: Event, new_times: EventTimes, pack: Pack
) -> list[Meeting | SignupSheet]:
    """Adjusts each offset, so that a plan or shift keeps its day of the event and clock time."""
    minutes = calculate_offset_change(event, new_times, pack)
    records: list[Meeting | SignupSheet] = [*event.meetings.all(), *event.sheets.all()]
    adjusted_records = []
    for record in records:
        if record.start_offset_minutes is not None:
            record.start_offset_minutes += minutes
            adjusted_records.append(record)
    return adjusted_records
