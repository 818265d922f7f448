from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from denlight.accounts.models import User
from denlight.common.limits import (
    MAX_CANCEL_REASON_LENGTH,
    MAX_LOCATION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_QUESTION_ANSWER_LENGTH,
    MAX_SHEET_CAP,
    MAX_START_OFFSET_MINUTES,
    MAX_TITLE_LENGTH,
    MAX_UID_LENGTH,
    MAX_URL_LENGTH,
    MIN_SHEET_CAP,
)
from denlight.common.models import UuidModel
from denlight.events.limits import (
    MAX_CONTRIBUTION_LENGTH,
    MAX_QUESTION_LENGTH,
    MAX_REPLY_BY_DAYS,
    MAX_SHIFT_MINUTES,
    MIN_SHIFT_MINUTES,
)
from denlight.packs.models import Household, PlanningRecord


class EventType(models.TextChoices):
    DEN_MEETING = "den_meeting"
    PACK_NIGHT = "pack_night"
    CAMPOUT = "campout"
    DERBY = "derby"
    OTHER = "other"


class SeriesFrequency(models.TextChoices):
    # An event outside a series, or in a series of version 1.
    UNSPECIFIED = "unspecified"
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"


class CalendarSource(PlanningRecord):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    # Empty for a source imported from a file.
    url = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    # Empty for the whole pack.
    den_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    excluded_event_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    last_imported_at = models.DateTimeField()


class Event(PlanningRecord):
    type = models.CharField(max_length=20, choices=EventType.choices)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    # An all-day event stores UTC midnights with an exclusive end, so no time zone shifts it.
    start = models.DateTimeField()
    # A published plan can extend it. meetings/schedule.py derives the end that families see.
    end = models.DateTimeField()
    is_all_day = models.BooleanField(default=False)
    location = models.CharField(max_length=MAX_LOCATION_LENGTH, blank=True)
    # Empty for the whole pack.
    den_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    family_details = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    # Days before the start date, so that the reply-by date follows the event.
    reply_by_days = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MaxValueValidator(MAX_REPLY_BY_DAYS)]
    )
    question = models.CharField(max_length=MAX_QUESTION_LENGTH, blank=True)
    packing_list = ArrayField(
        models.CharField(max_length=MAX_TITLE_LENGTH), default=list, blank=True
    )
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    series_id = models.UUIDField(null=True, blank=True)
    series_frequency = models.CharField(
        max_length=20, choices=SeriesFrequency.choices, default=SeriesFrequency.UNSPECIFIED
    )
    canceled_at = models.DateTimeField(null=True, blank=True)
    is_canceled_by_import = models.BooleanField(default=False)
    cancel_reason = models.CharField(max_length=MAX_CANCEL_REASON_LENGTH, blank=True)
    source = models.ForeignKey(
        CalendarSource, models.RESTRICT, null=True, blank=True, related_name="events"
    )
    source_uid = models.CharField(max_length=MAX_UID_LENGTH, blank=True)
    recurrence_id = models.CharField(max_length=40, blank=True)
    last_imported_values = models.JSONField(null=True, blank=True)

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end__gte=models.F("start")), name="event_end_not_before_start"
            )
        ]
        indexes = [
            *PlanningRecord.Meta.indexes,
            models.Index(
                fields=["start"],
                condition=models.Q(reply_by_days__isnull=False),
                name="event_with_reply_by_date",
            ),
        ]


class NoMeetingDate(PlanningRecord):
    """A holiday or school break, which repeats and a den's planned year skip."""

    label = models.CharField(max_length=MAX_TITLE_LENGTH)
    start_date = models.DateField()
    # Inclusive.
    end_date = models.DateField()

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")),
                name="no_meeting_end_not_before_start",
            )
        ]


class SignupSheet(PlanningRecord):
    event = models.ForeignKey(Event, models.RESTRICT, related_name="sheets")
    item = models.CharField(max_length=MAX_TITLE_LENGTH)
    cap = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(MIN_SHEET_CAP), MaxValueValidator(MAX_SHEET_CAP)]
    )
    # Counted from the event's start like a meeting's. Null for a sheet that is not a shift.
    start_offset_minutes = models.IntegerField(
        null=True,
        blank=True,
        validators=[
            MinValueValidator(-MAX_START_OFFSET_MINUTES),
            MaxValueValidator(MAX_START_OFFSET_MINUTES),
        ],
    )
    # The length of the shift. It is ignored while `start_offset_minutes` is null.
    minutes = models.PositiveSmallIntegerField(
        default=60,
        validators=[MinValueValidator(MIN_SHIFT_MINUTES), MaxValueValidator(MAX_SHIFT_MINUTES)],
    )
    asks_contribution = models.BooleanField(default=False)

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(cap__range=(MIN_SHEET_CAP, MAX_SHEET_CAP)),
                name="sheet_cap_in_range",
            )
        ]


class Campout(PlanningRecord):
    """Has its event's id, so two leaders who start one campout offline create one row."""

    event = models.OneToOneField(Event, models.RESTRICT, related_name="campout")
    # Overrides of the event's location, start and end. Each is empty unless a leader has set it.
    destination = models.CharField(max_length=MAX_LOCATION_LENGTH, blank=True)
    departs_at = models.DateTimeField(null=True, blank=True)
    returns_at = models.DateTimeField(null=True, blank=True)
    # The event's values when each override was set, by which the app detects a later change.
    base_destination = models.CharField(max_length=MAX_LOCATION_LENGTH, blank=True)
    base_departs_at = models.DateTimeField(null=True, blank=True)
    base_returns_at = models.DateTimeField(null=True, blank=True)
    drivers = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list, blank=True)
    emergency_contact_role = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    readiness_checks = ArrayField(models.CharField(max_length=40), default=list, blank=True)

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(id=models.F("event")), name="campout_has_event_id"
            )
        ]


class GearItem(PlanningRecord):
    campout = models.ForeignKey(Campout, models.RESTRICT, related_name="gear_items")
    order = models.IntegerField(default=0)
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    assignee = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    packed = models.BooleanField(default=False)


class RsvpAnswer(models.TextChoices):
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


class Rsvp(UuidModel):
    """A household's answer to an event. `user` is whoever answered last."""

    event = models.ForeignKey(Event, models.CASCADE, related_name="rsvps")
    household = models.ForeignKey(Household, models.CASCADE, related_name="rsvps")
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # Identifies the phone that sent the answer.
    session_id = models.UUIDField(null=True, blank=True)
    answer = models.CharField(max_length=5, choices=RsvpAnswer.choices)
    adults = models.PositiveSmallIntegerField()
    scouts = models.PositiveSmallIntegerField()
    sibling_count = models.PositiveSmallIntegerField()
    # The reply to the event's question. Only the household and those who lead receive it.
    question_answer = models.CharField(max_length=MAX_QUESTION_ANSWER_LENGTH, blank=True)
    answered_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "household"], name="one_rsvp_per_household")
        ]


class SignupClaim(UuidModel):
    """A spot that a user took, or that a leader gave to an unregistered household or a name."""

    sheet = models.ForeignKey(SignupSheet, models.CASCADE, related_name="claims")
    user = models.ForeignKey(User, models.CASCADE, null=True, blank=True, related_name="claims")
    household = models.ForeignKey(
        Household, models.CASCADE, null=True, blank=True, related_name="claims"
    )
    helper_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # What the helper brings. Every member reads it, without the helper's name.
    contribution = models.CharField(max_length=MAX_CONTRIBUTION_LENGTH, blank=True)
    claimed_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["sheet", "user"], name="one_claim_per_user"),
            models.UniqueConstraint(fields=["sheet", "household"], name="one_claim_per_household"),
            models.CheckConstraint(
                condition=models.Q(user__isnull=False, household__isnull=True, helper_name="")
                | models.Q(user__isnull=True, household__isnull=False, helper_name="")
                | models.Q(user__isnull=True, household__isnull=True) & ~models.Q(helper_name=""),
                name="claim_has_one_helper",
            ),
        ]
