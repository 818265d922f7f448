import pytest
from django.db import connection, transaction
from django.utils import timezone

from tests.test_den_migration import apply_migrations

IMPORT_REASON = "This event was taken off the calendar."


@pytest.fixture
def previous_apps(django_db_setup, django_db_blocker):
    """Provides the event table before the migration, in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        yield apply_migrations([("events", "0007_shifts_and_write_ins")])
        transaction.set_rollback(True)


def test_only_the_import_reason_marks_a_cancellation(previous_apps):
    pack = previous_apps.get_model("packs.Pack").objects.create(number="214")
    now = timezone.now()
    for reason in [IMPORT_REASON, "Snow"]:
        previous_apps.get_model("events.Event").objects.create(
            pack=pack, revision=1, start=now, end=now, canceled_at=now, cancel_reason=reason
        )
    connection.check_constraints()

    apps = apply_migrations([("events", "0008_series_frequency_and_import_cancellation")])

    events = apps.get_model("events.Event").objects
    flags = events.values_list("cancel_reason", "is_canceled_by_import")
    assert dict(flags) == {IMPORT_REASON: True, "Snow": False}
