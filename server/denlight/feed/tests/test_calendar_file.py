import json
from datetime import datetime

import icalendar
import pytest
from django.conf import settings

from denlight.feed.calendar_file import build_calendar_file
from tests.factories import EventFactory

# The app's writer is tested against the same table.
TABLE = json.loads((settings.BASE_DIR.parent / "test/fixtures/calendar-events.json").read_bytes())


def create_event(pack, values):
    return EventFactory(
        pack=pack,
        title=values["title"],
        start=datetime.fromisoformat(values["start"]),
        end=datetime.fromisoformat(values["end"]),
        is_all_day=values["isAllDay"],
        location=values["location"],
        family_details=values["familyDetails"],
        canceled_at=values["canceledAt"],
        cancel_reason=values["cancelReason"],
    )


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_writes_event(pack, case):
    event = create_event(pack, TABLE["defaults"] | case["event"])

    text = build_calendar_file(pack=pack, events=[event], language="en").decode()

    [component] = icalendar.Calendar.from_ical(text).events
    assert set(case["expectedLines"]) <= set(text.split("\r\n"))
    assert set(component) == set(TABLE["properties"]) - {case.get("omittedProperty")}


def test_states_the_refresh_interval_in_both_forms(pack):
    lines = build_calendar_file(pack=pack, events=[], language="en").decode().split("\r\n")

    assert {"REFRESH-INTERVAL;VALUE=DURATION:PT1H", "X-PUBLISHED-TTL:PT1H"} <= set(lines)


def test_calendar_without_events_has_one_component(pack):
    calendar = icalendar.Calendar.from_ical(
        build_calendar_file(pack=pack, events=[], language="en")
    )

    assert [component.name for component in calendar.subcomponents] == ["VTIMEZONE"]
