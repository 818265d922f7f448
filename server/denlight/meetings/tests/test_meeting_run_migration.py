from datetime import UTC, date, datetime, time, timedelta
from importlib import import_module

import pytest
from django.db import connection, transaction
from django.db.migrations.executor import MigrationExecutor

MIGRATION_NAME = "0008_meeting_run"
migration = import_module(f"denlight.meetings.migrations.{MIGRATION_NAME}")

# 6:30 PM on January 19 in Chicago. src/domain/migrations/migrateRuns.test.ts has the same times.
PLANNED_START = datetime(2027, 1, 20, 0, 30, tzinfo=UTC)
COMPLETED_AT = PLANNED_START + timedelta(minutes=40)


def create_meetings(apps):
    pack = apps.get_model("packs.Pack").objects.create(time_zone="America/Chicago", revision=1)
    fields = {"pack": pack, "revision": 1}
    event_start = PLANNED_START - timedelta(hours=1)
    event = apps.get_model("events.Event").objects.create(
        start=event_start, end=event_start, **fields
    )
    draft = {"date": date(2027, 1, 19), "start_time": time(18, 30)}
    for title, values, seconds in [
        ("done", {**draft, "completed_at": COMPLETED_AT}, 1260),
        ("not done", {"event": event, "start_offset_minutes": 60}, 1260),
        ("untimed", {**draft, "completed_at": COMPLETED_AT}, None),
    ]:
        meeting = apps.get_model("meetings.Meeting").objects.create(title=title, **values, **fields)
        meeting.blocks.create(order=1, title="Relay", minutes=20, actual_seconds=seconds, **fields)
        meeting.blocks.create(order=0, title="Flags", minutes=5, **fields)


@pytest.fixture(scope="module")
def runs_by_title(django_db_setup, django_db_blocker):
    """Migrates three meetings, in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        create_meetings(
            MigrationExecutor(connection).migrate(migration.Migration.dependencies).apps
        )
        connection.check_constraints()
        apps = MigrationExecutor(connection).migrate([("meetings", MIGRATION_NAME)]).apps
        runs = list(apps.get_model("meetings.MeetingRun").objects.select_related("meeting"))
        transaction.set_rollback(True)
    return {run.meeting.title: run for run in runs}


def test_run_ends_when_the_meeting_was_completed(runs_by_title):
    run = runs_by_title["done"]

    assert (run.started_at, run.ended_at) == (COMPLETED_AT - timedelta(minutes=21), COMPLETED_AT)


def test_run_has_the_planned_and_actual_time_of_each_block(runs_by_title):
    blocks = runs_by_title["done"].blocks

    assert [(block["title"], block["minutes"], block["elapsedMs"]) for block in blocks] == [
        ("Flags", 5, 0),
        ("Relay", 20, 1_260_000),
    ]


def test_run_of_a_meeting_that_is_not_done_starts_as_planned(runs_by_title):
    run = runs_by_title["not done"]

    assert run.started_at == run.planned_start_at == PLANNED_START


def test_untimed_meeting_gets_no_run(runs_by_title):
    assert "untimed" not in runs_by_title
