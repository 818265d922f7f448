from datetime import UTC, datetime

import pytest

from denlight.feed.services import ensure_calendar_link
from tests.clients import create_client
from tests.factories import BlockFactory, EventFactory, MeetingFactory

# 6:30 PM on January 19 in Chicago.
START = datetime(2100, 1, 20, 0, 30, tzinfo=UTC)


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack, start=START, end=START)


def publish_plan(event, minutes=55, **values):
    meeting = MeetingFactory(pack=event.pack, event=event, published_at=START, **values)
    BlockFactory(meeting=meeting, minutes=minutes)


def create_all_day_event(pack):
    start, end = datetime(2100, 1, 19, tzinfo=UTC), datetime(2100, 1, 20, tzinfo=UTC)
    return EventFactory(pack=pack, is_all_day=True, start=start, end=end)


def fetch_feed(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/feed").json()


def fetch_plan_starts(member):
    return [(plan["date"], plan["startTime"]) for plan in fetch_feed(member)["meetings"]]


def fetch_event_end(member):
    return fetch_feed(member)["events"][0]["end"]


def test_event_ends_with_its_last_published_plan(parent, event):
    publish_plan(event, minutes=10, start_offset_minutes=60)
    publish_plan(event, minutes=55)

    assert fetch_event_end(parent) == "2100-01-20T01:40:00.000Z"


def test_shorter_plan_leaves_the_stored_end(parent, pack):
    publish_plan(EventFactory(pack=pack, start=START), minutes=20)

    assert fetch_event_end(parent) == "2100-01-20T01:30:00.000Z"


def test_draft_does_not_extend_its_event(parent, pack, event):
    BlockFactory(meeting=MeetingFactory(pack=pack, event=event))

    assert fetch_event_end(parent) == "2100-01-20T00:30:00.000Z"


def test_feed_lists_every_published_plan_of_an_event_in_order(parent, event):
    publish_plan(event, start_offset_minutes=60)
    publish_plan(event)

    assert fetch_plan_starts(parent) == [("2100-01-19", "18:30"), ("2100-01-19", "19:30")]


def test_offset_is_wall_clock_time_across_a_daylight_saving_change(parent, pack):
    # Noon on Saturday. Clocks advance in the night that follows.
    event = EventFactory(pack=pack, start=datetime(2100, 3, 13, 18, tzinfo=UTC))
    publish_plan(event, start_offset_minutes=24 * 60)

    assert fetch_plan_starts(parent) == [("2100-03-14", "12:00")]


def test_offset_of_an_all_day_event_counts_from_midnight(parent, pack):
    publish_plan(create_all_day_event(pack), start_offset_minutes=19 * 60)

    assert fetch_plan_starts(parent) == [("2100-01-19", "19:00")]


def test_plan_that_ends_at_midnight_adds_no_day_to_an_all_day_event(parent, pack):
    publish_plan(create_all_day_event(pack), minutes=60, start_offset_minutes=23 * 60)

    assert fetch_event_end(parent) == "2100-01-20T00:00:00.000Z"


def test_offset_past_the_last_representable_date_is_clamped(parent, pack):
    event = EventFactory(pack=pack, start=datetime(9999, 12, 1, tzinfo=UTC))
    publish_plan(event, start_offset_minutes=100 * 24 * 60)

    assert fetch_plan_starts(parent) == [("9999-12-29", "23:59")]


def test_subscription_has_the_end_of_the_published_plan(client, parent, event):
    publish_plan(event)
    token = ensure_calendar_link(member=parent).token

    assert "DTEND:21000120T012500Z" in client.get(f"/calendars/{token}/pack.ics").text
