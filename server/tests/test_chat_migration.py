import pytest
from django.db import connection, transaction

from tests.test_den_migration import apply_migrations


@pytest.fixture
def previous_apps(django_db_setup, django_db_blocker):
    """Provides version 1's chat tables in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        yield apply_migrations([("chat", "0001_initial")])
        transaction.set_rollback(True)


def test_only_a_muted_channel_gets_the_level_none(previous_apps):
    user = previous_apps.get_model("accounts.User").objects.create(username="google:1")
    pack = previous_apps.get_model("packs.Pack").objects.create(number="214")
    for name, is_muted in [("Muted", True), ("Unmuted", False)]:
        channels = previous_apps.get_model("chat.Channel").objects
        channel = channels.create(pack=pack, kind="group", name=name)
        channel.read_states.create(user=user, is_muted=is_muted)
    connection.check_constraints()

    apps = apply_migrations([("chat", "0003_notification_level")])

    levels = apps.get_model("chat.ReadState").objects.values_list(
        "channel__name", "notification_level"
    )
    assert dict(levels) == {"Muted": "none", "Unmuted": "leaders"}
