import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.conf import settings
from django.db import connection, transaction

from denlight.notifications.tasks import deliver_broadcasts
from denlight.packs.access import lock_pack
from tests.clients import build_change
from tests.outages.processes import TIMEOUT_SECONDS


def call_concurrently(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(lambda _: function(), range(call_count)))


def get_profile_statuses(api, token):
    responses = call_concurrently(lambda: api.send_request("GET", "/me", token), 20)
    return {response.status_code for response in responses}


def describe_error(response):
    return response.status_code, response.json()["code"], response.headers["Retry-After"]


def test_no_request_fails_after_a_restart(api, database_proxy, token):
    get_profile_statuses(api, token)

    with database_proxy.interrupt_connections():
        pass

    assert get_profile_statuses(api, token) == {200}


@pytest.mark.django_db(transaction=True)
def test_task_replaces_a_lost_connection():
    connection.ensure_connection()
    connection.connection.close()

    assert deliver_broadcasts.apply().successful()


@pytest.mark.parametrize("path", ["/health", "/me", "/calendars/token/pack.ics"])
def test_request_during_an_outage_gets_503(api, database_proxy, token, path):
    with database_proxy.interrupt_connections():
        response = api.send_request("GET", path, token)

    assert describe_error(response) == (503, "server_error", "2")


def test_health_checks_get_503_while_a_freeze_blocks_every_thread(api, database_proxy, token):
    # Opens each thread's connection. A new one would fail by its connect_timeout.
    get_profile_statuses(api, token)

    with database_proxy.freeze_connections():
        responses = call_concurrently(
            lambda: api.send_request("GET", "/health"), settings.HTTP_THREAD_COUNT + 1
        )

    assert set(map(describe_error, responses)) == {(503, "server_error", "2")}


def test_no_request_fails_after_a_freeze(api, database_proxy, token):
    get_profile_statuses(api, token)

    with database_proxy.freeze_connections():
        call_concurrently(lambda: api.send_request("GET", "/health"), settings.HTTP_THREAD_COUNT)

    assert get_profile_statuses(api, token) == {200}


def test_message_during_an_outage_gets_an_error_event(api, database_proxy, token):
    payload = {"id": str(uuid4()), "channelId": str(uuid4()), "body": "Hello"}

    with api.open_socket(token) as socket, database_proxy.interrupt_connections():
        socket.send(json.dumps({"event": "message:send", "payload": payload}))
        error = json.loads(socket.recv(TIMEOUT_SECONDS))["payload"]

    assert (error["code"], error["messageId"]) == ("server_error", payload["id"])


def test_pushes_to_a_locked_pack_get_503(api, leader, token):
    def push_batch():
        change = build_change("create", "scout", values={"firstName": "Ava"})
        batch = {"batchId": str(uuid4()), "changes": [change]}
        return api.send_request("POST", f"/packs/{leader.pack_id}/changes", token, json=batch)

    with transaction.atomic():
        lock_pack(leader.pack_id)
        responses = call_concurrently(push_batch, 10)

    assert set(map(describe_error, responses)) == {(503, "server_busy", "2")}
