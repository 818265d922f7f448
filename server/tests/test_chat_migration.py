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


def test_each_pack_and_den_gets_one_channel(previous_apps):
    apps = apply_migrations(
        [
            ("chat", "0004_den_channels_and_polls"),
            ("meetings", "0005_scout_den"),
            ("events", "0004_den_ids"),
        ]
    )
    packs = [apps.get_model("packs.Pack").objects.create(invite_code=code) for code in "AB"]
    apps.get_model("chat.Channel").objects.create(pack=packs[0], kind="announcements")
    apps.get_model("packs.Den").objects.create(pack=packs[0], revision=1, label="Siblings")
    connection.check_constraints()

    apps = apply_migrations([("chat", "0005_create_pack_channels")])

    channels = apps.get_model("chat.Channel").objects.values_list("pack__invite_code", "kind")
    assert sorted(channels) == [("A", "announcements"), ("A", "den"), ("B", "announcements")]
