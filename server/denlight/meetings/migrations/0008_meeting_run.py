"""Moves the blocks' actual times into one run for each meeting.

src/domain/migrations/migrateRuns.ts derives the same values on a phone.
"""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

import django.core.serializers.json
import django.core.validators
import django.db.models.deletion
from django.db import migrations, models


def convert_block_times(apps: Any, schema_editor: Any) -> None:
    meetings = apps.get_model("meetings", "Meeting").objects.select_related("event", "pack")
    timed_blocks = apps.get_model("meetings", "Block").objects.filter(actual_seconds__gt=0)
    for meeting in meetings.filter(id__in=timed_blocks.values("meeting_id")):
        apps.get_model("meetings", "MeetingRun").objects.create(**build_run_values(meeting))
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


def build_run_values(meeting: Any) -> dict[str, Any]:
    """Version 1 stored no start. A meeting that was marked as not done has no end either."""
    blocks = list(meeting.blocks.order_by("order", "id"))
    duration = timedelta(seconds=sum(block.actual_seconds or 0 for block in blocks))
    planned_start_at = calculate_planned_start(meeting).astimezone(UTC)
    ended_at = meeting.completed_at or planned_start_at + duration
    return {
        "id": meeting.id,
        "pack_id": meeting.pack_id,
        # With a new revision, a phone's queued delete of the meeting would conflict.
        "revision": meeting.revision,
        "meeting_id": meeting.id,
        "planned_start_at": planned_start_at,
        "started_at": ended_at - duration,
        "updated_at": ended_at,
        "ended_at": ended_at,
        "current_block_id": blocks[-1].id,
        "blocks": [convert_block(block) for block in blocks],
    }


def calculate_planned_start(meeting: Any) -> datetime:
    zone = ZoneInfo(meeting.pack.time_zone)
    if not meeting.event:
        return datetime.combine(meeting.date, meeting.start_time, zone)
    start: datetime = meeting.event.start.astimezone(UTC if meeting.event.is_all_day else zone)
    offset = timedelta(minutes=meeting.start_offset_minutes)
    return start.replace(second=0, microsecond=0, tzinfo=zone) + offset


def convert_block(block: Any) -> dict[str, Any]:
    return {
        "id": str(block.id),
        "type": block.type,
        "title": block.title,
        "presenter": block.presenter,
        "minutes": block.minutes,
        "addedMinutes": 0,
        "elapsedMs": (block.actual_seconds or 0) * 1000,
        "isSkipped": False,
    }


class Migration(migrations.Migration):
    dependencies = [
        ("meetings", "0007_block_details"),
        ("packs", "0005_revision_token"),
    ]

    operations = [
        migrations.CreateModel(
            name="MeetingRun",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("revision", models.PositiveBigIntegerField()),
                ("planned_start_at", models.DateTimeField()),
                ("started_at", models.DateTimeField()),
                ("updated_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(blank=True, null=True)),
                ("is_paused", models.BooleanField(default=False)),
                ("current_block_id", models.UUIDField()),
                (
                    "blocks",
                    models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder),
                ),
                ("runner_user_id", models.UUIDField(blank=True, null=True)),
                ("runner_device_id", models.UUIDField(blank=True, null=True)),
                (
                    "clock_offset_ms",
                    models.BigIntegerField(
                        default=0,
                        validators=[
                            django.core.validators.MinValueValidator(-3162240000000),
                            django.core.validators.MaxValueValidator(3162240000000),
                        ],
                    ),
                ),
                (
                    "meeting",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="run",
                        to="meetings.meeting",
                    ),
                ),
                (
                    "pack",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="packs.pack",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["pack", "revision"], name="meetingrun_revision")],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("ended_at__gte", models.F("started_at"))),
                        name="run_ends_after_start",
                    )
                ],
            },
        ),
        migrations.RunPython(convert_block_times),
        migrations.RemoveField(model_name="block", name="actual_seconds"),
    ]
