import pytest
from channels.db import database_sync_to_async
from redis import Redis

from denlight.accounts.models import Session
from denlight.accounts.services import revoke_session
from denlight.packs.logos import remove_logo
from tests.clients import open_socket, open_user_socket
from tests.factories import PackFactory

pytestmark = pytest.mark.django_db(transaction=True)


async def test_invalid_token_closes_with_4401():
    socket = await open_socket("invalid")

    assert (await socket.receive_output(5))["code"] == 4401
    await socket.disconnect()


async def test_member_receives_pack_changes(parent):
    socket = await open_user_socket(parent.user)

    await database_sync_to_async(remove_logo)(pack_id=parent.pack_id)

    assert await socket.receive_json_from(5) == {
        "event": "pack:changed",
        "payload": {"packId": str(parent.pack_id), "topics": ["members"]},
    }
    await socket.disconnect()


async def test_member_receives_no_changes_of_other_packs(parent):
    other_pack = await database_sync_to_async(PackFactory)()
    socket = await open_user_socket(parent.user)

    await database_sync_to_async(remove_logo)(pack_id=other_pack.id)

    assert await socket.receive_nothing(0.3)
    await socket.disconnect()


async def test_sign_out_closes_the_socket(parent):
    socket = await open_user_socket(parent.user)

    await database_sync_to_async(revoke_session)(session=await Session.objects.aget())

    assert (await socket.receive_output(5))["code"] == 4401
    await socket.disconnect()


async def test_ping_gets_a_pong(parent):
    socket = await open_user_socket(parent.user)

    await socket.send_to(text_data="ping")

    assert await socket.receive_from(5) == "pong"
    await socket.disconnect()


async def test_ping_gets_no_pong_after_redis_loses_the_subscription(parent, settings):
    socket = await open_user_socket(parent.user)
    with Redis.from_url(settings.REDIS_URL) as client:
        client.delete(f"{settings.REDIS_KEY_PREFIX}:socket:group:user.{parent.user_id}")

    await socket.send_to(text_data="ping")

    assert await socket.receive_nothing(0.3)
    await socket.disconnect()
