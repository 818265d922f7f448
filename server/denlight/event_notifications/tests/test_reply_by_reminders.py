from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from denlight.event_notifications.reply_by_reminders import send_due_reply_by_reminders
from denlight.event_notifications.rsvp_reminders import remind_households
from denlight.events.models import Event
from denlight.notifications.models import Broadcast
from denlight.notifications.tests.support import fetch_notifications
from tests.factories import EventFactory, MemberFactory, RsvpFactory

EXPECTED_TITLE = "Please reply by Wed, Jan 27: Derby"


def get_local_time(pack, day, hour):
    return datetime(2100, 1, day, hour, tzinfo=ZoneInfo(pack.time_zone))


@pytest.fixture(autouse=True)
def event(pack):
    start = get_local_time(pack, 30, 19)
    return EventFactory(pack=pack, title="Derby", start=start, reply_by_days=3)


def fetch_titles_at(member, day, hour):
    send_due_reply_by_reminders(now=get_local_time(member.pack, day, hour))
    return [notification["title"] for notification in fetch_notifications(member)]


def backdate_broadcasts():
    Broadcast.objects.update(created_at=timezone.now() - timedelta(hours=2))


@pytest.mark.parametrize(("day", "hour"), [(26, 9), (27, 19)])
def test_reminds_from_the_morning_before_the_date(parent, day, hour):
    assert fetch_titles_at(parent, day, hour) == [EXPECTED_TITLE]


@pytest.mark.parametrize(("day", "hour"), [(25, 19), (26, 8), (26, 23), (28, 9)])
def test_does_not_remind_early_late_or_at_night(parent, day, hour):
    assert fetch_titles_at(parent, day, hour) == []


def test_reminds_once(parent):
    fetch_titles_at(parent, 26, 9)
    backdate_broadcasts()

    assert fetch_titles_at(parent, 27, 9) == [EXPECTED_TITLE]


def test_postponed_event_reminds_of_its_new_date(pack, parent):
    fetch_titles_at(parent, 26, 9)
    backdate_broadcasts()

    Event.objects.update(start=get_local_time(pack, 31, 19), end=get_local_time(pack, 31, 20))

    assert fetch_titles_at(parent, 27, 9)[0] == "Please reply by Thu, Jan 28: Derby"


def test_all_day_event_counts_from_its_own_date(parent):
    start = datetime(2100, 1, 30, tzinfo=UTC)
    Event.objects.update(is_all_day=True, start=start, end=start + timedelta(days=1))

    assert fetch_titles_at(parent, 26, 9) == [EXPECTED_TITLE]


def test_skips_a_household_that_answered(event, parent):
    RsvpFactory(event=event, household=parent.household, answer="no")

    assert fetch_titles_at(parent, 26, 9) == []


def test_skips_a_household_of_another_den(pack, wolf_den, bear_den):
    Event.objects.update(den_ids=[wolf_den.id])

    assert fetch_titles_at(MemberFactory(pack=pack, dens=[bear_den]), 26, 9) == []


def test_skips_a_canceled_event(parent):
    Event.objects.update(canceled_at=timezone.now())

    assert fetch_titles_at(parent, 26, 9) == []


def test_waits_after_a_manual_reminder(event, leader, parent):
    remind_households(sender=leader, event=event)

    assert fetch_titles_at(parent, 26, 9) == ["Are you coming? Derby"]
