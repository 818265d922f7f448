import socket
from uuid import uuid4

import pytest
from django.contrib.auth.hashers import make_password
from django.core.management import CommandError, call_command

from denlight.accounts.models import User

PASSWORD = "lantern-trail-compass"


@pytest.fixture(autouse=True)
def moderator(db, settings):
    # A new prefix resets the attempt counters.
    settings.REDIS_KEY_PREFIX = f"denlight-test-{uuid4()}"
    return User.objects.create_superuser("moderator", PASSWORD)


def attempt_login(client, password, address="192.0.2.1"):
    """Returns whether the login succeeded."""
    form = {"username": "moderator", "password": password}
    return client.post("/admin/login/", form, REMOTE_ADDR=address).status_code == 302


@pytest.mark.parametrize(("guess_count", "expected_success"), [(9, True), (10, False)])
def test_address_gets_10_attempts(client, guess_count, expected_success):
    for _ in range(guess_count):
        attempt_login(client, "a-wrong-password")

    assert attempt_login(client, PASSWORD) == expected_success


@pytest.mark.parametrize(("address_count", "expected_success"), [(1, True), (5, False)])
def test_only_guesses_from_several_addresses_lock_the_username(
    client, address_count, expected_success
):
    for index in range(50):
        attempt_login(client, "a-wrong-password", f"198.51.100.{index % address_count}")

    assert attempt_login(client, PASSWORD) == expected_success


def test_login_fails_while_attempts_cannot_be_counted(client, settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"

        assert not attempt_login(client, PASSWORD)


def test_weak_password_cannot_be_set(monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", "1")

    with pytest.raises(CommandError, match="too short"):
        call_command("createsuperuser", interactive=False, username="second")


def test_stored_weak_password_cannot_log_in(client):
    User.objects.update(password=make_password("1"))

    assert not attempt_login(client, "1")
