from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from denlight.accounts.models import Session
from denlight.chat.limits import MAX_FRAME_BYTES
from denlight.chat.tests.support import create_group, update_member
from denlight.common.realtime import MAX_USER_GROUP_SENDS
from tests.clients import open_user_socket
from tests.factories import MemberFactory

pytestmark = pytest.mark.django_db(transaction=True)

# channels-redis blocks on each read for 5 seconds.
IDLE_SECONDS = 6


@pytest.fixture
async def connect_member():
    sockets = []

    async def open_member_socket(member):
        sockets.append(await open_user_socket(member.user))
        return sockets[-1]

    yield open_member_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def large_group(leader):
    return create_group(leader, *MemberFactory.create_batch(MAX_USER_GROUP_SENDS, pack=leader.pack))


async def send_message(socket, channel, body="Hello"):
    """Sends a message, and returns the payload of the next frame."""
    payload = {"id": str(uuid4()), "channelId": str(channel.id), "body": body}
    await socket.send_json_to({"event": "message:send", "payload": payload})
    return (await socket.receive_json_from(8))["payload"]


@pytest.mark.parametrize(
    ("field", "expected_code"), [("muted_at", "member_muted"), ("removed_at", "member_removed")]
)
async def test_open_socket_rejects_the_sender(connect_member, parent, group, field, expected_code):
    socket = await connect_member(parent)

    await database_sync_to_async(update_member)(parent, **{field: timezone.now()})

    assert (await send_message(socket, group))["code"] == expected_code


async def test_open_socket_rejects_a_revoked_session(connect_member, parent, group):
    socket = await connect_member(parent)

    await database_sync_to_async(Session.objects.all().delete)()

    assert (await send_message(socket, group))["code"] == "session_expired"


@pytest.mark.parametrize("body", [" \n", "x" * 2001, "a\0b", "\ud83d", None], ids=range(5))
async def test_invalid_body_is_rejected(connect_member, parent, group, body):
    socket = await connect_member(parent)

    assert (await send_message(socket, group, body))["code"] == "invalid"


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ("{", "parse_error"),
        ("[" * 10_000, "parse_error"),
        ("[]", "invalid"),
        ("x" * (MAX_FRAME_BYTES + 1), "frame_too_large"),
    ],
    ids=["truncated", "nested", "array", "oversized"],
)
async def test_malformed_frame_is_rejected(connect_member, parent, frame, expected_code):
    socket = await connect_member(parent)

    await socket.send_to(text_data=frame)

    assert (await socket.receive_json_from(5))["payload"]["code"] == expected_code


async def test_large_group_reaches_only_its_members(connect_member, leader, parent, large_group):
    non_member_socket = await connect_member(parent)

    reply = await send_message(await connect_member(leader), large_group)

    assert reply["body"] == "Hello"
    assert await non_member_socket.receive_nothing(0.3)


async def test_idle_socket_stays_open(connect_member, parent, group):
    socket = await connect_member(parent)

    assert await socket.receive_nothing(IDLE_SECONDS, interval=0.5)
    assert (await send_message(socket, group))["body"] == "Hello"
