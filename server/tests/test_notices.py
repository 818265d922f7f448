from datetime import UTC, datetime, timedelta
from importlib import import_module

import pytest
from channels.db import database_sync_to_async
from django.apps import apps
from django.utils import timezone

from denlight.chat.services import mark_channel_read
from denlight.chat.tests.support import create_announcements, post_message
from denlight.event_notifications.tasks import notify_event_edits
from denlight.events.models import Event
from denlight.households.merging import merge_household
from denlight.notices.tasks import delete_expired_notices
from denlight.notifications.tests.support import fetch_notifications
from tests.clients import build_change, create_client, open_user_socket, push_changes
from tests.factories import EventFactory, HouseholdProfileFactory, MemberFactory

START = datetime(2100, 1, 30, 15, tzinfo=UTC)
CANCELLATION = {"canceledAt": "2027-01-01T00:00:00Z", "cancelReason": "Snow"}


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack, title="Derby", start=START)


@pytest.fixture
def notice_id(leader, event):
    update_events(leader, [event], **CANCELLATION)
    return fetch_notices(leader)["eventNotices"][0]["id"]


@pytest.fixture
def announcements(leader, pack):
    channel = create_announcements(pack)
    return [post_message(leader, channel), post_message(leader, channel)]


def update_events(leader, events, **values):
    push_changes(
        leader, *(build_change("update", "event", event.id, values=values) for event in events)
    )


def fetch_notices(leader):
    return create_client(leader.user).get(f"/packs/{leader.pack_id}/notices").json()


def list_seen_states(leader, member):
    notices = fetch_notices(leader)["eventNotices"]
    return [str(member.household_id) in notice["seenHouseholdIds"] for notice in notices]


def list_seen_sequences(leader):
    return [entry["sequences"] for entry in fetch_notices(leader)["seenAnnouncements"]]


def list_told_household_ids(leader):
    return [mark["householdId"] for mark in fetch_notices(leader)["marks"]]


def send_receipt(member, seen_id):
    path = f"/packs/{member.pack_id}/notices/receipts"
    assert create_client(member.user).post(path, {"ids": [seen_id]}).status_code == 204


def set_told(leader, household_id, notice_id, is_told=True):
    path = f"/packs/{leader.pack_id}/households/{household_id}/told-marks"
    body = {"noticeIds": [notice_id], "isTold": is_told}
    assert create_client(leader.user).put(path, body).status_code == 204


def fetch_only_notification(member):
    notify_event_edits()
    [notification] = fetch_notifications(member)
    return notification


def test_fetching_the_feed_does_not_count_as_seen(leader, parent, notice_id):
    feed = create_client(parent.user).get(f"/packs/{parent.pack_id}/feed").json()

    assert [notice["id"] for notice in feed["notices"]] == [notice_id]
    assert list_seen_states(leader, parent) == [False]


def test_receipt_counts_for_the_household(leader, parent, notice_id):
    send_receipt(MemberFactory(pack=parent.pack, household=parent.household), notice_id)

    assert list_seen_states(leader, parent) == [True]


def test_sender_has_seen_the_change(leader, coleader, notice_id):
    assert list_seen_states(coleader, leader) == [True]


def test_newer_change_clears_receipts_and_marks(leader, parent, event, notice_id):
    send_receipt(parent, notice_id)
    set_told(leader, parent.household_id, notice_id)

    update_events(leader, [event], canceledAt=None)

    assert list_seen_states(leader, parent) == [False]
    assert list_told_household_ids(leader) == []


def test_late_receipt_does_not_count_for_a_newer_change(leader, parent, event, notice_id):
    update_events(leader, [event], canceledAt=None)

    send_receipt(parent, notice_id)

    assert list_seen_states(leader, parent) == [False]


def test_edit_without_a_notification_keeps_the_receipts(leader, parent, event, notice_id):
    send_receipt(parent, notice_id)

    update_events(leader, [event], notes="Call the school")

    assert list_seen_states(leader, parent) == [True]


def test_receipt_from_another_pack_is_ignored(leader, notice_id):
    outsider = MemberFactory()

    send_receipt(outsider, notice_id)

    assert list_seen_states(leader, outsider) == [False]


def test_canceling_a_day_sends_one_notification_with_the_reason(leader, parent, pack, event):
    hike = EventFactory(pack=pack, title="Hike", start=START + timedelta(hours=4))

    update_events(leader, [event, hike], **CANCELLATION)

    notification = fetch_only_notification(parent)
    assert notification["title"] == "Canceled: Derby, Hike"
    assert notification["body"] == "Sat, Jan 30 · Snow"


def test_seen_notification_counts_for_each_change_that_it_states(leader, parent, pack, event):
    update_events(leader, [event, EventFactory(pack=pack, start=START)], **CANCELLATION)

    send_receipt(parent, fetch_only_notification(parent)["id"])

    assert list_seen_states(leader, parent) == [True, True]


def test_seen_notification_that_omits_the_new_values_does_not_count(leader, parent, pack, event):
    update_events(leader, [event, EventFactory(pack=pack, start=START)], location="Park")

    send_receipt(parent, fetch_only_notification(parent)["id"])

    assert list_seen_states(leader, parent) == [False, False]


@pytest.mark.django_db(transaction=True)
async def test_receipt_is_published_only_to_those_who_lead(leader, parent, notice_id):
    parent_socket = await open_user_socket(parent.user)
    leader_socket = await open_user_socket(leader.user)

    await database_sync_to_async(send_receipt)(parent, notice_id)

    assert (await leader_socket.receive_json_from(10))["payload"]["topics"] == ["notices"]
    assert await parent_socket.receive_nothing()
    await parent_socket.disconnect()
    await leader_socket.disconnect()


def test_second_mark_keeps_the_first_leader(leader, coleader, pack, notice_id):
    household_id = HouseholdProfileFactory(household__pack=pack).household_id
    set_told(leader, household_id, notice_id)

    set_told(coleader, household_id, notice_id)

    [mark] = fetch_notices(leader)["marks"]
    assert mark["leaderName"] == leader.user.display_name


def test_mark_follows_a_merged_household(leader, parent, coleader, notice_id):
    set_told(leader, parent.household_id, notice_id)

    merge_household(parent, coleader.household)

    assert list_told_household_ids(leader) == [str(coleader.household_id)]


def test_undo_removes_the_mark_of_a_merged_household(leader, parent, coleader, notice_id):
    set_told(leader, parent.household_id, notice_id)
    merge_household(parent, coleader.household)

    set_told(leader, coleader.household_id, notice_id, is_told=False)

    assert list_told_household_ids(leader) == []


def test_announcement_is_marked_by_its_message_id(leader, parent, pack):
    message = post_message(leader, create_announcements(pack))

    set_told(leader, parent.household_id, message.id)

    assert [mark["noticeId"] for mark in fetch_notices(leader)["marks"]] == [str(message.id)]


def test_receipt_counts_only_for_its_announcement(leader, parent, announcements):
    send_receipt(parent, announcements[1].id)

    assert fetch_notices(leader)["seenAnnouncements"] == [
        {"householdId": str(parent.household_id), "sequences": [2]}
    ]


def test_household_has_seen_the_announcements_of_either_adult(leader, parent, announcements):
    spouse = MemberFactory(pack=parent.pack, household=parent.household)

    send_receipt(parent, announcements[0].id)
    send_receipt(spouse, announcements[0].id)
    send_receipt(spouse, announcements[1].id)

    assert list_seen_sequences(leader) == [[1, 2]]


def test_read_position_does_not_count_as_seen(leader, parent, announcements):
    mark_channel_read(user=parent.user, channel_id=announcements[0].channel_id, sequence=2)

    assert list_seen_sequences(leader) == []


def test_receipt_for_another_packs_announcement_is_ignored(leader, announcements):
    send_receipt(MemberFactory(), announcements[0].id)

    assert list_seen_sequences(leader) == []


def test_migration_converts_a_read_position_to_receipts(leader, parent, announcements):
    mark_channel_read(user=parent.user, channel_id=announcements[0].channel_id, sequence=1)
    migration = import_module("denlight.notices.migrations.0003_announcement_receipts")

    migration.convert_read_positions(apps, None)

    assert list_seen_sequences(leader) == [[1]]


@pytest.mark.parametrize(("days_ago", "expected_count"), [(6, 1), (8, 0)])
def test_notice_expires_a_week_after_its_event(leader, notice_id, days_ago, expected_count):
    end = timezone.now() - timedelta(days=days_ago)
    Event.objects.update(start=end, end=end)

    delete_expired_notices()

    assert len(fetch_notices(leader)["eventNotices"]) == expected_count


def test_migration_gives_a_canceled_event_a_notice(leader, event):
    Event.objects.update(canceled_at=timezone.now())

    import_module("denlight.notices.migrations.0002_stored_changes").add_notices(apps, None)

    assert [notice["kind"] for notice in fetch_notices(leader)["eventNotices"]] == ["canceled"]
