from datetime import datetime
from uuid import uuid4

import pytest

from tests.clients import build_change, push_changes
from tests.factories import EventFactory, MeetingFactory, SignupSheetFactory

# 6:30 PM on January 19 in Chicago.
TIMED = {"isAllDay": False, "start": "2100-01-20T00:30:00Z", "end": "2100-01-20T02:00:00Z"}
ALL_DAY = {"isAllDay": True, "start": "2100-01-19T00:00:00Z", "end": "2100-01-20T00:00:00Z"}
START_MINUTE = 18 * 60 + 30


def create_event(pack, times):
    start, end = (datetime.fromisoformat(times[name]) for name in ("start", "end"))
    return EventFactory(pack=pack, start=start, end=end, is_all_day=times["isAllDay"])


def add_base_event(change, event, times):
    return {**change, "baseEvent": {"id": str(event.id), **times}}


def build_meeting_create(event, offset):
    values = {"eventId": str(event.id), "startOffsetMinutes": offset}
    return build_change("create", "meeting", uuid4(), values=values)


def build_sheet_update(sheet, *, base_offset, offset):
    change = build_change("update", "signupSheet", sheet.id, values={"startOffsetMinutes": offset})
    return {**change, "baseValues": {"startOffsetMinutes": base_offset}}


@pytest.mark.parametrize(
    ("shown_times", "stored_times", "offsets"),
    [(TIMED, ALL_DAY, (15, START_MINUTE + 15)), (ALL_DAY, TIMED, (START_MINUTE + 15, 15))],
)
def test_a_new_meeting_keeps_its_clock_time(leader, pack, shown_times, stored_times, offsets):
    offset, expected_offset = offsets
    event = create_event(pack, stored_times)

    push_changes(leader, add_base_event(build_meeting_create(event, offset), event, shown_times))

    assert event.meetings.get().start_offset_minutes == expected_offset


def test_a_new_meeting_follows_an_event_that_moved(leader, pack):
    event = create_event(pack, {**TIMED, "start": "2100-01-20T01:00:00Z"})

    push_changes(leader, add_base_event(build_meeting_create(event, 15), event, TIMED))

    assert event.meetings.get().start_offset_minutes == 15


def test_a_retimed_shift_keeps_its_clock_time(leader, pack):
    event = create_event(pack, ALL_DAY)
    sheet = SignupSheetFactory(pack=pack, event=event, start_offset_minutes=START_MINUTE)
    update = build_sheet_update(sheet, base_offset=0, offset=-30)

    push_changes(leader, add_base_event(update, event, TIMED))

    assert event.sheets.get().start_offset_minutes == START_MINUTE - 30


def test_a_shift_that_both_leaders_retimed_conflicts(leader, pack):
    event = create_event(pack, ALL_DAY)
    sheet = SignupSheetFactory(pack=pack, event=event, start_offset_minutes=0)
    update = build_sheet_update(sheet, base_offset=0, offset=-30)

    assert push_changes(leader, add_base_event(update, event, TIMED)) == {0: "field_conflict"}


def test_a_meeting_from_another_event_keeps_its_clock_time(leader, pack):
    event = create_event(pack, ALL_DAY)
    meeting = MeetingFactory(pack=pack, event=create_event(pack, TIMED))
    values = {"eventId": str(event.id), "startOffsetMinutes": 15}
    update = {
        **build_change("update", "meeting", meeting.id, values=values),
        "baseValues": {"eventId": str(meeting.event_id), "startOffsetMinutes": 0},
    }

    push_changes(leader, add_base_event(update, event, TIMED))

    assert event.meetings.get().start_offset_minutes == START_MINUTE + 15


def test_an_offset_that_is_not_a_number_is_invalid(leader, pack):
    event = create_event(pack, ALL_DAY)
    create = add_base_event(build_meeting_create(event, "soon"), event, TIMED)

    assert push_changes(leader, create) == {0: "invalid"}
