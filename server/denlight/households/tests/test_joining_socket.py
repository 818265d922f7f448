import pytest
from channels.db import database_sync_to_async

from denlight.households.joining import join_pack
from denlight.packs.realtime import load_socket_groups
from tests.clients import open_user_socket
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db(transaction=True)


async def test_join_during_the_handshake_reaches_the_socket(monkeypatch, pack):
    user = await database_sync_to_async(UserFactory)()

    def load_groups_and_join(user_id):
        groups = load_socket_groups(user_id)
        join_pack(user=user, code=pack.invite_code)
        return groups

    monkeypatch.setattr("denlight.packs.consumers.load_socket_groups", load_groups_and_join)
    socket = await open_user_socket(user)

    assert (await socket.receive_json_from(5))["payload"]["packId"] == str(pack.id)
    await socket.disconnect()
