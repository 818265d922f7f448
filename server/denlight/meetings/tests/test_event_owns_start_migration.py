from datetime import UTC, date, datetime, time, timedelta
from importlib import import_module
from uuid import UUID

import pytest
from django.db import connection, transaction
from django.db.migrations.executor import MigrationExecutor

migration = import_module("denlight.meetings.migrations.0003_event_owns_start")

# 6:30 PM on January 19 in Chicago.
START = datetime(2027, 1, 20, 0, 30, tzinfo=UTC)
END = START + timedelta(hours=1)
# src/domain/migrations/migrateMeetings.test.ts has the same three ids.
PACK_ID = UUID("3f0c9a52-6d1e-4b7a-8c24-91e5d7b0a6f3")
MEETING_ID = UUID("7d1b6c0e-2a4f-4e8b-9c3d-5f6a7b8c9d0e")
DERIVED_EVENT_ID = UUID("147dd7a6-9b7d-5a1f-adf4-5eb7d21f4f7c")


@pytest.fixture(scope="module")
def apps(django_db_setup, django_db_blocker):
    """Creates the tables that precede the migration, in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        yield MigrationExecutor(connection).migrate(migration.Migration.dependencies).apps
        transaction.set_rollback(True)


@pytest.fixture(autouse=True)
def create_pack(apps, db):
    apps.get_model("packs.Pack").objects.create(id=PACK_ID, time_zone="America/Chicago", revision=1)


def create_record(apps, model_name, values):
    return apps.get_model(model_name).objects.create(pack_id=PACK_ID, revision=1, **values)


def create_event(apps, **values):
    defaults = {"type": "derby", "title": "Derby", "start": START, "end": END, "location": "Gym"}
    return create_record(apps, "events.Event", defaults | values)


def migrate_record(apps, model_name, values):
    record = create_record(apps, model_name, values)
    migration.convert_records(apps, None)
    record.refresh_from_db()
    return record


def migrate_meeting(apps, **values):
    defaults = {
        "id": MEETING_ID,
        "title": "Derby",
        "date": date(2027, 1, 19),
        "start_time": time(18, 30),
    }
    return migrate_record(apps, "meetings.Meeting", defaults | values)


def migrate_campout(apps, event, **values):
    defaults = {
        "id": event.id,
        "event": event,
        "destination": "Gym",
        "departs_at": START,
        "returns_at": END,
    }
    campout = migrate_record(apps, "events.Campout", defaults | values)
    return campout.destination, campout.departs_at, campout.returns_at


def test_meeting_that_agrees_with_its_event_stores_no_title_or_start(apps):
    meeting = migrate_meeting(apps, event=create_event(apps))

    assert (meeting.title, meeting.date, meeting.start_offset_minutes) == ("", None, 0)


def test_meeting_that_disagrees_with_its_event_keeps_its_title_and_start(apps):
    meeting = migrate_meeting(apps, event=create_event(apps), title="Finals", start_time=time(19))

    assert (meeting.title, meeting.start_offset_minutes) == ("Finals", 30)


def test_offset_of_an_all_day_event_counts_from_midnight(apps):
    start = datetime(2027, 1, 19, tzinfo=UTC)
    event = create_event(apps, is_all_day=True, start=start, end=start + timedelta(days=1))

    assert migrate_meeting(apps, event=event, published_at=START).start_offset_minutes == 1110


def test_draft_without_an_event_keeps_its_date(apps):
    meeting = migrate_meeting(apps)

    assert (meeting.event, meeting.date) == (None, date(2027, 1, 19))


def test_published_meeting_without_an_event_gets_one(apps):
    event = migrate_meeting(apps, published_at=START).event

    assert (event.id, event.title, event.start, event.end) == (
        DERIVED_EVENT_ID,
        "Derby",
        START,
        START,
    )


def test_new_event_has_the_next_revision_of_its_pack(apps):
    event = migrate_meeting(apps, published_at=START).event

    assert event.revision == event.pack.revision == 2


def test_published_meeting_on_a_later_day_gets_a_copy_of_its_event(apps):
    meeting = migrate_meeting(
        apps, event=create_event(apps), date=date(2027, 1, 26), published_at=START
    )

    assert (meeting.event.start, meeting.event.location) == (START + timedelta(days=7), "Gym")


def test_tour_plan_values_that_equal_the_events_are_cleared(apps):
    assert migrate_campout(apps, create_event(apps)) == ("", None, None)


def test_tour_plan_values_that_differ_remain_overrides(apps):
    overrides = migrate_campout(apps, create_event(apps), destination="Camp", returns_at=START)

    assert overrides == ("Camp", None, START)


def test_default_hours_of_an_all_day_campout_are_cleared(apps):
    start = datetime(2027, 1, 23, tzinfo=UTC)
    event = create_event(apps, is_all_day=True, start=start, end=start + timedelta(days=2))
    departs_at, returns_at = start + timedelta(hours=15), start + timedelta(days=1, hours=23)

    assert migrate_campout(apps, event, departs_at=departs_at, returns_at=returns_at) == (
        "",
        None,
        None,
    )
