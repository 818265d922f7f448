from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from denlight.common.choices import BlockType
from denlight.common.limits import (
    MAX_BLOCK_MINUTES,
    MAX_DURATION_MS,
    MAX_FIRST_NAME_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_START_OFFSET_MINUTES,
    MAX_TITLE_LENGTH,
    MIN_BLOCK_MINUTES,
)
from denlight.events.models import Event
from denlight.meetings.limits import MAX_ADVENTURE_ID_LENGTH
from denlight.packs.models import Den, PlanningRecord


class Scout(PlanningRecord):
    first_name = models.CharField(max_length=MAX_FIRST_NAME_LENGTH)
    last_initial = models.CharField(max_length=1, blank=True)
    den = models.ForeignKey(Den, models.RESTRICT, null=True, blank=True, related_name="scouts")
    archived_on = models.DateField(null=True, blank=True)


class Meeting(PlanningRecord):
    """Its event, if it has one, owns its title, date and start. schedule.py derives them."""

    event = models.ForeignKey(
        Event, models.RESTRICT, null=True, blank=True, related_name="meetings"
    )
    # Empty for a meeting that has its event's title.
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    date = models.DateField(null=True, blank=True)
    start_time = models.TimeField(null=True, blank=True)
    start_offset_minutes = models.IntegerField(
        default=0,
        validators=[
            MinValueValidator(-MAX_START_OFFSET_MINUTES),
            MaxValueValidator(MAX_START_OFFSET_MINUTES),
        ],
    )
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    published_at = models.DateTimeField(null=True, blank=True)
    completed_at = models.DateTimeField(null=True, blank=True)
    # The keys of the supplies and preparation steps that a leader has checked.
    readiness_checks = ArrayField(models.CharField(max_length=40), default=list, blank=True)
    # The three sets below can all be empty after a wrap-up.
    is_wrapped_up = models.BooleanField(default=False)
    # A scout attended if expected and not absent. With two sets, an absence survives a merge.
    expected_scout_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    absent_scout_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    finished_requirements = ArrayField(
        models.CharField(max_length=MAX_ADVENTURE_ID_LENGTH), default=list, blank=True
    )

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(event__isnull=False, date=None, start_time=None)
                | models.Q(event=None, date__isnull=False, start_time__isnull=False),
                name="meeting_start_has_one_owner",
            ),
            models.CheckConstraint(
                condition=models.Q(event__isnull=False) | models.Q(published_at=None),
                name="published_meeting_has_event",
            ),
        ]


class Block(PlanningRecord):
    meeting = models.ForeignKey(Meeting, models.RESTRICT, related_name="blocks")
    order = models.IntegerField()
    type = models.CharField(max_length=20, choices=BlockType.choices)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    minutes = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(MIN_BLOCK_MINUTES), MaxValueValidator(MAX_BLOCK_MINUTES)]
    )
    presenter = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    library_item_id = models.UUIDField(null=True, blank=True)
    requirements = ArrayField(models.TextField(), default=list, blank=True)
    supplies = models.JSONField(default=list, blank=True)
    preparation = models.JSONField(default=list, blank=True)

    class Meta(PlanningRecord.Meta):
        ordering = ["order", "id"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(minutes__range=(MIN_BLOCK_MINUTES, MAX_BLOCK_MINUTES)),
                name="block_minutes_in_range",
            )
        ]


class MeetingRun(PlanningRecord):
    """What happened at a meeting. It has its meeting's id, and its runner's clock."""

    meeting = models.OneToOneField(Meeting, models.RESTRICT, related_name="run")
    planned_start_at = models.DateTimeField()
    started_at = models.DateTimeField()
    # The time of the last step, up to which `blocks` holds the elapsed times.
    updated_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)
    is_paused = models.BooleanField(default=False)
    current_block_id = models.UUIDField()
    # Copies of the plan's blocks, so that later edits do not change the history.
    blocks = models.JSONField(encoder=DjangoJSONEncoder)
    runner_user_id = models.UUIDField(null=True, blank=True)
    runner_device_id = models.UUIDField(null=True, blank=True)
    # The server's clock minus the runner's.
    clock_offset_ms = models.BigIntegerField(
        default=0,
        validators=[MinValueValidator(-MAX_DURATION_MS), MaxValueValidator(MAX_DURATION_MS)],
    )

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(ended_at__gte=models.F("started_at")),
                name="run_ends_after_start",
            )
        ]


class AwardItem(PlanningRecord):
    meeting = models.ForeignKey(Meeting, models.RESTRICT, related_name="award_items")
    scout = models.ForeignKey(Scout, models.RESTRICT, related_name="award_items")
    award = models.CharField(max_length=MAX_TITLE_LENGTH)
    given = models.BooleanField(default=False)
    # The date of the meeting that first listed the award, once it has been carried over.
    carried_from_date = models.DateField(null=True, blank=True)
    # The id of an adventure or a rank's badge. If empty, the phone derives it from `award`.
    adventure_id = models.CharField(max_length=MAX_ADVENTURE_ID_LENGTH, blank=True)
    # True if a leader entered, imported or kept it, so that it does not depend on attendance.
    is_confirmed = models.BooleanField(default=False)


class AdventureProgress(PlanningRecord):
    """What a scout finished outside meetings."""

    scout = models.ForeignKey(Scout, models.RESTRICT, related_name="adventure_progress")
    adventure_id = models.CharField(max_length=MAX_ADVENTURE_ID_LENGTH)
    finished_requirements = ArrayField(
        models.CharField(max_length=MAX_ADVENTURE_ID_LENGTH), default=list, blank=True
    )
    # The date on which a requirement was last added.
    credited_on = models.DateField(null=True, blank=True)
    # True once a leader has entered the completed adventure in Scoutbook.
    is_entered = models.BooleanField(default=False)


class DenAdventure(PlanningRecord):
    """An adventure that a den chose, or finished without a recorded meeting."""

    den = models.ForeignKey(Den, models.RESTRICT, related_name="adventures")
    adventure_id = models.CharField(max_length=MAX_ADVENTURE_ID_LENGTH)
    is_finished = models.BooleanField(default=False)


class Template(PlanningRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    blocks = models.JSONField(encoder=DjangoJSONEncoder)
