"""Fills every private field with a marker, and searches for it in all that a parent receives."""

import json

import pytest
from channels.db import database_sync_to_async
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.models import Channel, Message
from denlight.chat.tests.support import create_direct_channel, post_message
from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.event_notifications.tasks import notify_event_edits
from denlight.events.models import Event, Rsvp, SignupClaim
from denlight.meetings.models import Block, Meeting, MeetingRun, Scout, Template
from denlight.notifications.models import NotificationKind
from denlight.notifications.tasks import deliver_broadcasts
from denlight.notifications.tests.support import fetch_notifications
from denlight.packs.models import Household, HouseholdProfile, Member, Pack
from denlight.sync.record_types import RECORD_TYPES
from tests.clients import build_change, create_client, open_user_socket, pull_changes, push_changes
from tests.factories import BlockFactory, MeetingFactory, SignupClaimFactory
from tests.family_fields import list_private_fields
from tests.operations import OPERATIONS, build_case, call_operation, send_case

# One character, so that it fits a scout's initial. JSON, HTML and iCalendar leave it unescaped.
MARKER = "~"
LAST_MESSAGE_BODY = "See you on Tuesday."


def build_marked_values(record_type):
    values = {}
    for field in list_private_fields(record_type):
        if field.choices:
            continue
        if isinstance(field, models.CharField | models.TextField):
            values[field.name] = MARKER
        elif isinstance(field, ArrayField) and isinstance(field.base_field, models.CharField):
            values[field.name] = [MARKER]
    return values


def mark_planning_records():
    for name, record_type in RECORD_TYPES.items():
        record_type.objects.update(**build_marked_values(name))
    imported_values = dict.fromkeys(["title", "start", "end", "location", "notes"], MARKER)
    Event.objects.update(last_imported_values={**imported_values, "isAllDay": False})
    block_details = {
        "requirements": [MARKER],
        "supplies": [{"name": MARKER, "quantity": 1, "per": "scout", "isConsumable": True}],
        "preparation": [{"text": MARKER, "daysAhead": 1, "isForFamilies": True}],
    }
    Block.objects.update(**block_details)
    Template.objects.update(
        blocks=[{"type": "other", "title": MARKER, "minutes": 5, "notes": MARKER, **block_details}]
    )
    run_block = {"id": None, "type": "other", "title": MARKER, "presenter": MARKER, "minutes": 5}
    MeetingRun.objects.update(
        blocks=[{**run_block, "addedMinutes": 0, "elapsedMs": 0, "isSkipped": False}]
    )
    Meeting.objects.filter(published_at=None).update(title=MARKER)
    Block.objects.filter(meeting__published_at=None).update(title=MARKER)
    Checklist.objects.exclude(columns__is_for_families=True).update(title=MARKER)
    ChecklistColumn.objects.filter(is_for_families=False).update(name=MARKER, family_label=MARKER)


def mark_other_households(parent):
    Member.objects.exclude(id=parent.id).update(phone_number=MARKER)
    HouseholdProfile.objects.update(name=MARKER, phone_number=MARKER)
    SignupClaim.objects.exclude(helper_name="").update(helper_name=MARKER)
    Rsvp.objects.exclude(household=parent.household).update(question_answer=MARKER)


def mark_family(member):
    User.objects.filter(id=member.user_id).update(display_name=MARKER, username=MARKER)
    member.user.channels.update(name=MARKER)
    Message.objects.filter(channel__users=member.user).update(body=MARKER)
    member.user.refresh_from_db()


@pytest.fixture(autouse=True)
def mark_private_fields(scenario):
    mark_planning_records()
    mark_family(scenario.other_parent)
    mark_other_households(scenario.parent)


def find_private_values(scenario, text):
    """Codes and ids cannot hold the marker, so their own values are searched for."""
    other_households = Household.objects.exclude(id=scenario.parent.household_id)
    private_values = [
        MARKER,
        *Pack.objects.values_list("invite_code", flat=True),
        *other_households.values_list("join_code", flat=True),
        *other_households.values_list("id", flat=True),
        *HouseholdProfile.objects.values_list("page_token", flat=True),
        *Meeting.objects.filter(published_at=None).values_list("id", flat=True),
        *Scout.objects.values_list("id", flat=True),
        scenario.other_parent.user_id,
    ]
    return [value for value in private_values if str(value) in text]


def release_spot_late(member):
    """Notifies the leaders, with the name of `member`."""
    claim = SignupClaimFactory(
        user=member.user, sheet__pack=member.pack, sheet__event__start=timezone.now()
    )
    create_client(member.user).delete(f"/sheets/{claim.sheet_id}/claim")


def run_leader_actions(scenario):
    """Causes every kind of socket event and notification."""
    leader = scenario.leader
    for operation_id in ("saveHouseholdRsvp", "releaseClaim", "remindHouseholds", "pushChanges"):
        send_case(build_case(scenario, operation_id), leader.user)
    meeting = MeetingFactory(
        pack=scenario.pack, event=scenario.event, **build_marked_values("meeting")
    )
    BlockFactory(meeting=meeting, **build_marked_values("block"))
    push_changes(
        leader,
        build_change("update", "meeting", meeting.id, values={"publishedAt": timezone.now()}),
        build_change("update", "event", scenario.event.id, values={"canceledAt": timezone.now()}),
    )
    for operation_id in ("remindUncheckedHouseholds", "rotateInviteCode", "deleteMessage"):
        send_case(build_case(scenario, operation_id), leader.user)
    post_message(leader, create_direct_channel(leader, scenario.other_parent), MARKER)
    post_message(leader, create_direct_channel(leader, scenario.parent))
    release_spot_late(scenario.other_parent)
    post_message(leader, Channel.objects.get(pack=scenario.pack, kind="den"))
    notify_event_edits()
    deliver_broadcasts()
    post_message(leader, scenario.announcements, LAST_MESSAGE_BODY)


def test_leader_receives_the_marker_in_every_record_type_with_private_text(scenario):
    records = pull_changes(scenario.leader)["records"]

    assert [name for name, rows in records.items() if MARKER not in str(rows)] == [
        "den",
        "signupSheet",
    ]


def test_responses_contain_nothing_private(scenario):
    # The family code in linkOwnHousehold's request makes the other family the caller's own.
    for operation_id in OPERATIONS.keys() - {"linkOwnHousehold"}:
        response = call_operation(scenario, operation_id, "parent")

        assert find_private_values(scenario, response.text) == [], operation_id


def test_channels_contain_nothing_private(scenario):
    client = create_client(scenario.parent.user)

    for channel_id in set(Message.objects.values_list("channel_id", flat=True)):
        response = client.get(f"/channels/{channel_id}/messages")

        assert find_private_values(scenario, response.text) == []


def test_notifications_contain_nothing_private(scenario):
    run_leader_actions(scenario)

    notifications = fetch_notifications(scenario.parent)

    expected_kinds = set(NotificationKind) - {NotificationKind.SPOT_RELEASED}
    assert {notification["kind"] for notification in notifications} == expected_kinds
    assert find_private_values(scenario, str(notifications)) == []


@pytest.mark.django_db(transaction=True)
async def test_socket_events_contain_nothing_private(scenario):
    socket = await open_user_socket(scenario.parent.user)

    await database_sync_to_async(run_leader_actions)(scenario)
    frames = [await socket.receive_from(10)]
    while LAST_MESSAGE_BODY not in frames[-1]:
        frames.append(await socket.receive_from(10))
    await socket.disconnect()

    events = {json.loads(frame)["event"] for frame in frames}
    assert events == {
        "channel:update",
        "message:new",
        "notification:new",
        "notification:update",
        "pack:changed",
    }
    assert await database_sync_to_async(find_private_values)(scenario, str(frames)) == []


@pytest.mark.parametrize("url_name", ["packUrl", "densUrl"])
def test_calendar_subscription_omits_private_data(client, scenario, url_name):
    link = create_client(scenario.parent.user).put(f"/packs/{scenario.pack.id}/calendar-link")

    unfolded_text = client.get(link.json()[url_name]).text.replace("\r\n ", "")

    assert scenario.event.title in unfolded_text
    assert find_private_values(scenario, unfolded_text) == []


def test_invite_page_contains_only_the_code_of_its_url(client, scenario):
    page = client.get(f"/join/{scenario.pack.invite_code}")

    assert find_private_values(scenario, page.text) == [scenario.pack.invite_code]


def test_household_page_contains_only_the_token_of_its_url(client, scenario):
    User.objects.update(display_name=MARKER)
    ChecklistColumn.objects.update(name=MARKER)
    token = scenario.household_profile.page_token

    page = client.get(f"/families/{token}")

    assert scenario.event.title in page.text
    assert find_private_values(scenario, page.text) == [token]


def test_household_calendar_omits_private_data(client, scenario):
    response = client.get(f"/families/{scenario.household_profile.page_token}/events.ics")

    unfolded_text = response.text.replace("\r\n ", "")

    assert scenario.event.title in unfolded_text
    assert find_private_values(scenario, unfolded_text) == []


def test_invite_preview_omits_private_data(scenario):
    preview = call_operation(scenario, "previewInvite", "other_pack_leader")

    assert scenario.pack.name in preview.text
    assert find_private_values(scenario, preview.text) == []
