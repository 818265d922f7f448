from datetime import UTC, date, datetime, time
from uuid import uuid4

import pytest

from denlight.events.models import Event
from denlight.meetings.models import Meeting
from tests.clients import build_change, push_changes
from tests.factories import EventFactory, MeetingFactory, SignupSheetFactory

# 6:30 PM on January 19 in Chicago.
START = datetime(2100, 1, 20, 0, 30, tzinfo=UTC)
ALL_DAY = {"isAllDay": True, "start": "2100-01-19T00:00:00Z", "end": "2100-01-20T00:00:00Z"}


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack, title="Derby", start=START)


@pytest.fixture
def meeting(pack, event):
    return MeetingFactory(
        pack=pack, event=event, title="", start_offset_minutes=15, published_at=START
    )


def delete_event(leader, event):
    assert push_changes(leader, build_change("delete", "event", event.id)) == {}


def test_deleting_an_event_copies_its_title_and_start_into_its_meeting(leader, event, meeting):
    delete_event(leader, event)

    values = Meeting.objects.values_list("title", "date", "start_time").get(id=meeting.id)
    assert values == ("Derby", date(2100, 1, 19), time(18, 45))


def test_deleting_an_event_unpublishes_its_meeting(leader, event, meeting):
    delete_event(leader, event)

    assert Meeting.objects.get(id=meeting.id).published_at is None


def test_deleting_an_event_keeps_the_own_title_of_its_meeting(leader, pack, event):
    MeetingFactory(pack=pack, event=event, title="Finals")

    delete_event(leader, event)

    assert Meeting.objects.get().title == "Finals"


def test_turning_on_all_day_keeps_the_clock_time_of_a_meeting(leader, event, meeting):
    push_changes(leader, build_change("update", "event", event.id, values=ALL_DAY))

    assert Meeting.objects.get(id=meeting.id).start_offset_minutes == 18 * 60 + 45


@pytest.mark.parametrize(("offset", "expected_offset"), [(15, 18 * 60 + 45), (None, None)])
def test_turning_on_all_day_keeps_the_clock_time_of_a_sheet(leader, event, offset, expected_offset):
    SignupSheetFactory(pack=event.pack, event=event, start_offset_minutes=offset)

    push_changes(leader, build_change("update", "event", event.id, values=ALL_DAY))

    assert event.sheets.get().start_offset_minutes == expected_offset


def test_moving_an_event_does_not_write_its_meeting(leader, event, meeting):
    values = {"start": "2100-01-20T00:00:00Z"}

    assert push_changes(leader, build_change("update", "event", event.id, values=values)) == {}
    assert Meeting.objects.get().revision == meeting.revision


def test_publishing_after_the_event_was_deleted_leaves_a_draft(leader, event, meeting):
    delete_event(leader, event)

    push_changes(
        leader, build_change("update", "meeting", meeting.id, values={"publishedAt": START})
    )

    assert Meeting.objects.get().published_at is None


def test_rejects_a_meeting_with_neither_an_event_nor_a_date(leader):
    change = build_change("create", "meeting", values={"title": "Pack night"})

    assert push_changes(leader, change) == {0: "invalid"}


def publish_draft(leader, draft, shown_date):
    event_id = uuid4()
    start = START.isoformat()
    event_values = {"type": "derby", "title": draft.title, "start": start, "end": start}
    values = {"eventId": event_id, "title": "", "date": None, "publishedAt": start}
    base_values = {"eventId": None, "title": draft.title, "date": shown_date, "publishedAt": None}
    return push_changes(
        leader,
        build_change("create", "event", event_id, values=event_values),
        build_change("update", "meeting", draft.id, values=values, baseValues=base_values),
    )


def test_publishing_a_draft_creates_its_event(leader, pack):
    draft = MeetingFactory(pack=pack, date=date(2100, 1, 19))

    assert publish_draft(leader, draft, shown_date="2100-01-19") == {}
    assert Event.objects.get(pack=pack).meetings.get() == draft


def test_publishing_a_moved_draft_creates_no_event(leader, pack):
    draft = MeetingFactory(pack=pack, date=date(2100, 1, 26))

    assert publish_draft(leader, draft, shown_date="2100-01-19") == {1: "field_conflict"}
    assert not Event.objects.filter(pack=pack).exists()
