import pytest
from channels.testing import WebsocketCommunicator

from denlight.config.asgi import application
from tests.clients import create_token


def build_headers(member, version=None):
    headers = {"Authorization": f"Bearer {create_token(member.user)}"}
    return headers if version is None else {**headers, "Denlight-Api-Version": version}


@pytest.mark.parametrize("version", [None, "", "1", "two"])
def test_unsupported_version_requires_an_update(client, leader, version):
    response = client.get("/me", headers=build_headers(leader, version))

    assert (response.status_code, response.json()["code"]) == (426, "update_required")


@pytest.mark.parametrize("version", ["2", "3"])
def test_version_at_or_above_the_minimum_is_accepted(client, leader, version):
    assert client.get("/me", headers=build_headers(leader, version)).status_code == 200


def test_health_check_needs_no_version(client, db):
    assert client.get("/health").status_code == 204


def test_account_deletion_needs_no_version(client, parent):
    assert client.delete("/me/account", headers=build_headers(parent)).status_code == 204


async def test_socket_without_a_version_is_closed():
    socket = WebsocketCommunicator(application, "/socket")
    await socket.connect(timeout=10)

    assert (await socket.receive_output(timeout=10))["code"] == 4426


def test_update_page_links_to_the_store(client, settings):
    settings.APP_STORE_URL = "https://apps.example/denlight"

    assert settings.APP_STORE_URL in client.get("/update").text
