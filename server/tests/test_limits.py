"""Each limit accepts its own value and rejects the next. Logo limits are in test_logos.py."""

import json
from uuid import uuid4

import pytest

from denlight.accounts.models import User
from denlight.chat.tests.support import create_announcements
from denlight.events.models import Campout, GearItem, SignupSheet
from denlight.library.tests.support import put_item
from denlight.meetings.models import AwardItem, Block, Scout
from denlight.packs.models import Household, Member
from tests.clients import (
    build_change,
    create_anonymous_client,
    create_client,
    open_user_socket,
    post_batch,
    push_changes,
)
from tests.factories import BlockFactory, EventFactory, MeetingFactory, MemberFactory, UserFactory

RECORD_FACTORIES = {
    "block": lambda pack: BlockFactory(meeting__pack=pack),
    "event": lambda pack: EventFactory(pack=pack),
    "meeting": lambda pack: MeetingFactory(pack=pack),
}


@pytest.fixture
def meeting(pack):
    return MeetingFactory(pack=pack)


@pytest.fixture
def announcements(pack):
    return create_announcements(pack)


def insert_records(model, count, **fields):
    return model.objects.bulk_create(model(revision=1, **fields) for _ in range(count))


def insert_members(pack, count):
    users = User.objects.bulk_create(UserFactory.build_batch(count))
    household = Household.objects.create(pack=pack)
    Member.objects.bulk_create(Member(pack=pack, user=user, household=household) for user in users)


def assert_only_one_more_fits(leader, record_type, values, limit):
    changes = [build_change("create", record_type, values=values) for _ in range(2)]

    [rejection] = post_batch(leader, changes).json()["rejections"]

    assert (rejection["index"], rejection["reason"]) == (1, "limit_exceeded")
    assert str(limit) in rejection["message"]


async def send_message(member, channel, body, frame_length=0):
    payload = {"id": str(uuid4()), "channelId": str(channel.id), "body": body}
    socket = await open_user_socket(member.user)
    frame = json.dumps({"event": "message:send", "payload": payload})
    await socket.send_to(text_data=frame.ljust(frame_length))
    reply = await socket.receive_json_from(10)
    await socket.disconnect()
    return reply


@pytest.mark.parametrize(
    ("record_type", "field", "limit"),
    [
        ("meeting", "title", 120),
        ("block", "title", 120),
        ("event", "title", 120),
        ("meeting", "notes", 10_000),
        ("block", "notes", 10_000),
        ("event", "notes", 10_000),
        ("event", "familyDetails", 10_000),
    ],
)
def test_record_text_length(leader, pack, record_type, field, limit):
    record = RECORD_FACTORIES[record_type](pack)
    changes = [
        build_change("update", record_type, record.id, values={field: "é" * length})
        for length in (limit + 1, limit)
    ]

    [rejection] = post_batch(leader, changes).json()["rejections"]

    assert (rejection["index"], rejection["reason"]) == (0, "invalid")
    assert str(limit) in rejection["message"]


@pytest.mark.parametrize(("field", "limit"), [("title", 120), ("body", 20_000)])
def test_library_text_length(leader, field, limit):
    accepted = put_item(leader.user, **{field: "é" * limit})
    rejected = put_item(leader.user, **{field: "é" * (limit + 1)})

    assert accepted.status_code == 200
    assert str(limit) in rejected.json()["fields"][field][0]


def test_meeting_is_limited_to_100_blocks(leader, pack, meeting):
    values = {"order": 0, "type": "other", "title": "Game", "minutes": 5}
    insert_records(Block, 99, pack=pack, meeting=meeting, **values)

    assert_only_one_more_fits(leader, "block", {**values, "meetingId": meeting.id}, 100)


def test_meeting_is_limited_to_500_awards(leader, pack, meeting):
    [scout] = insert_records(Scout, 1, pack=pack, first_name="Ava")
    insert_records(AwardItem, 499, pack=pack, meeting=meeting, scout=scout, award="Bobcat")
    values = {"meetingId": meeting.id, "scoutId": scout.id, "award": "Bobcat"}

    assert_only_one_more_fits(leader, "awardItem", values, 500)


def test_pack_is_limited_to_500_scouts(leader, pack):
    insert_records(Scout, 499, pack=pack, first_name="Ava")

    assert_only_one_more_fits(leader, "scout", {"firstName": "Ava"}, 500)


def test_rejects_gear_item_501(leader, pack):
    event = EventFactory(pack=pack)
    times = {"departs_at": event.start, "returns_at": event.end}
    [campout] = insert_records(Campout, 1, pack=pack, id=event.id, event=event, **times)
    insert_records(GearItem, 499, pack=pack, campout=campout, name="Stove")

    values = {"campoutEventId": event.id, "name": "Tarp"}
    assert_only_one_more_fits(leader, "gearItem", values, 500)


def test_rejects_sheet_101(leader, pack):
    event = EventFactory(pack=pack)
    values = {"item": "Snacks", "cap": 2}
    insert_records(SignupSheet, 99, pack=pack, event=event, **values)

    assert_only_one_more_fits(leader, "signupSheet", {**values, "eventId": event.id}, 100)


def test_rejects_100000_drivers_without_validating_each(leader, pack):
    event = EventFactory(pack=pack)
    values = {"eventId": event.id, "drivers": [None] * 100_000}

    response = post_batch(leader, [build_change("create", "campout", event.id, values=values)])

    [rejection] = response.json()["rejections"]
    assert "no more than 100 elements" in rejection["message"]


def test_scout_of_a_full_roster_can_be_edited(leader, pack):
    [scout, *_] = insert_records(Scout, 500, pack=pack, first_name="Ava")
    change = build_change("update", "scout", scout.id, values={"den": "Bear"})

    assert push_changes(leader, change) == {}


def test_pack_is_limited_to_1000_members(pack):
    insert_members(pack, 999)

    accepted, rejected = (
        create_client(user).post("/join", {"code": pack.invite_code})
        for user in UserFactory.create_batch(2)
    )

    assert (accepted.status_code, rejected.status_code) == (200, 409)
    assert "1000" in rejected.json()["message"]


def test_rejects_creating_pack_21(leader):
    MemberFactory.create_batch(18, user=leader.user)

    accepted, rejected = (
        create_client(leader.user).post("/packs", {"number": number, "timeZone": "UTC"})
        for number in ("1", "2")
    )

    assert (accepted.status_code, rejected.json()["code"]) == (201, "pack_limit")
    assert "20" in rejected.json()["message"]


def test_rejects_joining_pack_21(pack):
    user = UserFactory()
    MemberFactory.create_batch(20, user=user)

    response = create_client(user).post("/join", {"code": pack.invite_code})

    assert response.json()["code"] == "pack_limit"


def test_rejects_a_template_with_more_than_100000_characters_of_notes(leader):
    block = {
        "type": "other",
        "title": "Game",
        "minutes": 5,
        "libraryItemId": None,
        "requirements": [],
        "supplies": [],
        "preparation": [],
    }
    blocks = [{**block, "notes": "x" * 10_000}] * 10
    changes = [
        build_change("create", "template", values={"title": "Long", "blocks": template_blocks})
        for template_blocks in (blocks, [*blocks, {**block, "notes": "x"}])
    ]

    [rejection] = post_batch(leader, changes).json()["rejections"]

    assert rejection["index"] == 1
    assert "100000" in rejection["message"]


@pytest.mark.parametrize(("change_count", "expected_status"), [(500, 200), (501, 400)])
def test_batch_is_limited_to_500_changes(leader, change_count, expected_status):
    changes = [build_change("delete", "scout")] * change_count

    assert post_batch(leader, changes).status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_request_body_is_limited_to_2_megabytes(parent, excess_bytes, expected_status):
    body = '{"displayName": "Dana Wu"}'.ljust(2 * 1024 * 1024 + excess_bytes)

    response = create_client(parent.user).put("/me", body, content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("length", "expected_event"), [(2000, "message:new"), (2001, "error")])
async def test_message_is_limited_to_2000_characters(leader, announcements, length, expected_event):
    reply = await send_message(leader, announcements, "é" * length)

    assert reply["event"] == expected_event


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("excess_bytes", "expected_event"), [(0, "message:new"), (1, "error")])
async def test_socket_frame_is_limited_to_16_kilobytes(
    leader, announcements, excess_bytes, expected_event
):
    reply = await send_message(leader, announcements, "Hello", 16 * 1024 + excess_bytes)

    assert reply["event"] == expected_event


def join_as_new_account(identity_token, code):
    """Sends the requests from opening an invite link to joining, and returns their statuses."""
    client = create_anonymous_client()
    page = client.get(f"/join/{code}")
    session = client.post("/auth/session", {"provider": "google", "identityToken": identity_token})
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {session.json()['token']}")
    responses = [
        page,
        client.post("/me/adult-confirmation"),
        client.post("/invite-preview", {"code": code}),
        client.post("/join", {"code": code}),
    ]
    return {response.status_code for response in responses}


def test_both_adults_of_100_families_join_from_one_address(identity_provider, pack):
    for index in range(200):
        identity_token = identity_provider.sign_token("google", sub=f"adult-{index}")

        assert join_as_new_account(identity_token, pack.invite_code) == {200}
