import json
import signal
from contextlib import ExitStack

import pytest
from redis import Redis
from websockets import ConnectionClosed

from tests.outages.processes import TIMEOUT_SECONDS, run_api, wait_until

SOCKET_COUNT = 20


@pytest.fixture
def open_sockets(token):
    with ExitStack() as stack:
        yield lambda api: [stack.enter_context(api.open_socket(token)) for _ in range(SOCKET_COUNT)]


def get_close_code(socket):
    with pytest.raises(ConnectionClosed):
        socket.recv(TIMEOUT_SECONDS)
    return socket.close_code


def test_one_failed_read_closes_every_socket(api, redis, open_sockets):
    """After a quick restart, the next socket's read succeeds, although its groups were lost."""
    sockets = open_sockets(api)

    with Redis.from_url(redis.url) as client:
        wait_until(lambda: client.info("clients")["blocked_clients"] > 0)
        client.client_kill_filter(_type="normal")

    assert {get_close_code(socket) for socket in sockets} == {1013}


def test_socket_receives_events_after_a_restart(api, redis, leader, token):
    api.send_request("POST", f"/packs/{leader.pack_id}/code", token)
    redis.stop_process()
    redis.start_process()

    with api.open_socket(token) as socket:
        api.send_request("POST", f"/packs/{leader.pack_id}/code", token)

        assert json.loads(socket.recv(TIMEOUT_SECONDS))["event"] == "pack:changed"


def test_rate_limited_write_succeeds_while_redis_is_frozen(api, redis, leader, token):
    with redis.freeze_process():
        response = api.send_request("DELETE", f"/packs/{leader.pack_id}/logo", token)

    assert response.status_code == 200


def test_event_from_a_short_freeze_arrives_after_it(api, redis, leader, token):
    with api.open_socket(token) as socket:
        with redis.freeze_process():
            api.send_request("POST", f"/packs/{leader.pack_id}/code", token)

        assert json.loads(socket.recv(TIMEOUT_SECONDS))["event"] == "pack:changed"


def test_sigterm_stops_the_api_after_a_restart(database_url, redis, open_sockets):
    with run_api(database_url=database_url, redis_url=redis.url) as api:
        open_sockets(api)
        redis.stop_process()
        redis.start_process()

        api.process.terminate()

        assert api.process.wait(TIMEOUT_SECONDS) == -signal.SIGTERM
