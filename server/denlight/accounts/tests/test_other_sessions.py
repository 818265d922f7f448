import pytest
from channels.db import database_sync_to_async

from tests.clients import create_client, open_user_socket
from tests.factories import UserFactory


def test_revokes_every_session_but_the_callers(db):
    user = UserFactory(adult_confirmed_at=None)
    client, other_client = create_client(user), create_client(user)

    client.delete("/auth/other-sessions")

    assert client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_keeps_the_sessions_of_other_users(db):
    other_client = create_client(UserFactory())

    create_client(UserFactory()).delete("/auth/other-sessions")

    assert other_client.get("/me").status_code == 200


@pytest.mark.django_db(transaction=True)
async def test_closes_the_sockets_of_revoked_sessions(parent):
    socket = await open_user_socket(parent.user)
    client = await database_sync_to_async(create_client)(parent.user)

    await database_sync_to_async(client.delete)("/auth/other-sessions")

    assert (await socket.receive_output(5))["code"] == 4401
    await socket.disconnect()
