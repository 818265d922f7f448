from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from denlight.event_notifications.models import EventEdit
from denlight.event_notifications.tasks import notify_event_edits
from denlight.notifications.tests.support import fetch_notifications
from tests.clients import build_change, create_client, push_changes
from tests.factories import BlockFactory, EventFactory, MeetingFactory, MemberFactory, UserFactory

START = datetime(2100, 1, 30, 15, tzinfo=UTC)
TIMESTAMP = "2027-01-01T00:00:00Z"


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack, title="Derby", start=START, location="Gym", notes="Private")


@pytest.fixture
def meeting(pack, event):
    return MeetingFactory(pack=pack, event=event, title="", notes="Private")


def build_update(record, **values):
    return build_change("update", record._meta.model_name, record.id, values=values)


def fetch_texts(member):
    notify_event_edits()
    return [(item["title"], item["body"]) for item in fetch_notifications(member)]


def fetch_titles(member):
    return [title for title, _ in fetch_texts(member)]


def answer_event(member, event):
    values = {"answer": "yes", "adults": 1, "scouts": 1, "siblingCount": 0}
    assert create_client(member.user).put(f"/events/{event.id}/rsvp", values).status_code == 200


def request_reminder(member, event):
    return create_client(member.user).post(f"/events/{event.id}/rsvp-reminders")


def test_publishing_notifies_families(leader, parent, meeting):
    push_changes(leader, build_update(meeting, publishedAt=TIMESTAMP))

    assert fetch_texts(parent) == [("New plan: Derby", "Sat, Jan 30 at 9:00 AM")]


def test_plans_that_are_published_together_notify_once(leader, pack, parent, meeting):
    later_event = EventFactory(pack=pack, start=START + timedelta(days=7))
    meetings = [MeetingFactory(pack=pack, event=later_event), meeting]

    push_changes(leader, *(build_update(draft, publishedAt=TIMESTAMP) for draft in meetings))

    assert fetch_texts(parent) == [("2 new plans", "First is Derby, on Sat, Jan 30 at 9:00 AM")]


def test_editing_a_published_meeting_does_not_notify_again(leader, parent, meeting):
    push_changes(leader, build_update(meeting, publishedAt=TIMESTAMP))

    push_changes(leader, build_update(meeting, title="Blue and Gold"))

    assert fetch_titles(parent) == ["New plan: Derby"]


def test_unpublishing_withdraws_the_notification(leader, parent, meeting):
    push_changes(leader, build_update(meeting, publishedAt=TIMESTAMP))

    push_changes(leader, build_update(meeting, publishedAt=None))

    assert fetch_titles(parent) == []


def test_deleting_an_event_withdraws_the_notification_of_its_plan(leader, parent, event, meeting):
    push_changes(leader, build_update(meeting, publishedAt=TIMESTAMP))

    push_changes(leader, build_change("delete", "event", event.id))

    assert fetch_titles(parent) == []


def test_moving_a_published_plan_within_its_event_notifies(leader, parent, pack, event):
    plan = MeetingFactory(pack=pack, event=event, title="Finals", published_at=START)

    push_changes(leader, build_update(plan, startOffsetMinutes=30))

    assert fetch_texts(parent) == [("New time: Finals", "Sat, Jan 30 at 9:30 AM")]


def test_moving_a_draft_within_its_event_does_not_notify(leader, parent, meeting):
    push_changes(leader, build_update(meeting, startOffsetMinutes=30))

    assert fetch_titles(parent) == []


def test_moving_an_event_with_a_published_plan_notifies_once(leader, parent, pack, event):
    MeetingFactory(pack=pack, event=event, title="Finals", published_at=START)

    push_changes(leader, build_update(event, start="2100-01-30T14:30:00Z"))

    assert fetch_titles(parent) == ["New time: Derby"]


def test_storing_the_end_that_a_plan_showed_does_not_notify(leader, parent, pack, event):
    plan = MeetingFactory(pack=pack, event=event, published_at=START)
    BlockFactory(meeting=plan, minutes=90)

    push_changes(
        leader,
        build_update(event, end="2100-01-30T16:30:00Z"),
        build_update(plan, publishedAt=None),
    )

    assert fetch_titles(parent) == []


def test_reminder_is_allowed_until_the_published_plan_ends(leader, pack):
    start = timezone.now() - timedelta(minutes=5)
    event = EventFactory(pack=pack, start=start, end=start)
    BlockFactory(meeting=MeetingFactory(pack=pack, event=event, published_at=start), minutes=180)

    assert request_reminder(leader, event).status_code == 200


def test_meeting_of_a_den_event_skips_other_dens(leader, pack, wolf_den, bear_den):
    bear_parent = MemberFactory(pack=pack, dens=[bear_den])
    event = EventFactory(pack=pack, den_ids=[wolf_den.id])
    meeting = MeetingFactory(pack=pack, event=event)

    push_changes(leader, build_update(meeting, publishedAt=TIMESTAMP))

    assert fetch_titles(bear_parent) == []


@pytest.mark.parametrize(
    ("values", "expected_text"),
    [
        (
            {"canceledAt": TIMESTAMP, "cancelReason": "Snow"},
            ("Canceled: Derby", "Sat, Jan 30 at 9:00 AM · Snow"),
        ),
        ({"start": "2100-01-30T14:30:00Z"}, ("New time: Derby", "Sat, Jan 30 at 8:30 AM · Gym")),
        ({"location": "Park"}, ("New location: Derby", "Sat, Jan 30 at 9:00 AM · Park")),
        (
            {"isAllDay": True, "start": "2100-01-31T00:00:00Z", "end": "2100-02-01T00:00:00Z"},
            ("New time: Derby", "Sun, Jan 31 · Gym"),
        ),
    ],
)
def test_event_change_is_described_in_the_pack_zone(leader, parent, event, values, expected_text):
    push_changes(leader, build_update(event, **values))

    assert fetch_texts(parent) == [expected_text]


def test_restoring_a_canceled_event_notifies(leader, parent, event):
    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))

    push_changes(leader, build_update(event, canceledAt=None))

    assert fetch_titles(parent) == ["Back on: Derby", "Canceled: Derby"]


def test_cancellation_is_delivered_after_the_event_is_deleted(leader, parent, event):
    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))

    assert push_changes(leader, build_change("delete", "event", event.id)) == {}
    assert fetch_titles(parent) == ["Canceled: Derby"]


def test_renaming_an_event_does_not_notify(leader, parent, event):
    push_changes(leader, build_update(event, title="Pinewood Derby"))

    assert fetch_titles(parent) == []


def test_past_event_does_not_notify(leader, parent, pack):
    event = EventFactory(pack=pack, start=timezone.now() - timedelta(days=1))

    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))

    assert fetch_titles(parent) == []


def test_resent_batch_notifies_once(leader, parent, event):
    batch_id = uuid4()

    push_changes(leader, build_update(event, location="Park"), batch_id=batch_id)
    push_changes(leader, build_update(event, location="Park"), batch_id=batch_id)

    assert fetch_titles(parent) == ["New location: Derby"]


def test_each_member_gets_one_notification_for_the_events_of_their_dens(
    leader, pack, wolf_den, bear_den
):
    members = [MemberFactory(pack=pack, dens=dens) for dens in ([wolf_den], [], None)]
    events = [
        EventFactory(pack=pack, title=title, den_ids=[den.id])
        for title, den in (("Wolf", wolf_den), ("Bear", bear_den))
    ]

    push_changes(leader, *(build_update(event, location="Park") for event in events))

    assert list(map(fetch_titles, members)) == [["New location: Wolf"], [], ["2 events changed"]]


def test_household_that_answered_is_notified_outside_its_dens(leader, pack, wolf_den, bear_den):
    bear_parent = MemberFactory(pack=pack, dens=[bear_den])
    event = EventFactory(pack=pack, title="Hike", den_ids=[wolf_den.id])
    answer_event(bear_parent, event)

    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))

    assert fetch_titles(bear_parent) == ["Canceled: Hike"]


def test_edit_that_spans_batches_notifies_once(leader, parent, pack, event):
    push_changes(leader, build_update(event, location="Park"), hasMore=True)
    notify_event_edits()

    push_changes(leader, build_update(EventFactory(pack=pack), location="Park"))

    assert fetch_titles(parent) == ["2 events changed"]


def test_unfinished_edit_notifies_after_the_timeout(leader, parent, event):
    push_changes(leader, build_update(event, location="Park"), hasMore=True)
    assert fetch_titles(parent) == []

    EventEdit.objects.update(due_at=timezone.now())

    assert fetch_titles(parent) == ["New location: Derby"]


def test_reminder_reaches_every_adult_of_a_household_without_an_answer(leader, parent, event):
    partner = MemberFactory(pack=parent.pack, household=parent.household)

    assert request_reminder(leader, event).json() == {"householdCount": 1}
    assert fetch_titles(parent) == fetch_titles(partner) == ["Are you coming? Derby"]


def test_reminder_skips_a_household_that_answered(leader, parent, event):
    answer_event(MemberFactory(pack=parent.pack, household=parent.household), event)

    assert request_reminder(leader, event).json() == {"householdCount": 0}


def test_adult_who_joins_a_household_without_choosing_dens_is_neither_asked_nor_told(
    leader, pack, wolf_den, bear_den
):
    household = MemberFactory(pack=pack, dens=[wolf_den]).household
    user = UserFactory()
    create_client(user).post("/join", {"code": pack.invite_code, "familyCode": household.join_code})
    adult = user.memberships.get()
    event = EventFactory(pack=pack, den_ids=[bear_den.id])

    request_reminder(leader, event)
    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))

    [feed_event] = create_client(adult.user).get(f"/packs/{pack.id}/feed").json()["events"]
    assert (feed_event["isForHousehold"], fetch_titles(adult)) == (False, [])


def test_reminder_skips_other_dens(leader, pack, wolf_den, bear_den):
    MemberFactory(pack=pack, dens=[bear_den])
    event = EventFactory(pack=pack, den_ids=[wolf_den.id])

    assert request_reminder(leader, event).json() == {"householdCount": 0}


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"canceled_at": START}, "event_canceled"),
        ({"start": datetime(2020, 1, 1, tzinfo=UTC)}, "event_ended"),
    ],
)
def test_reminder_is_rejected_for_a_closed_event(leader, pack, values, expected_code):
    response = request_reminder(leader, EventFactory(pack=pack, **values))

    assert (response.status_code, response.json()["code"]) == (409, expected_code)
