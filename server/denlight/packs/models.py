from typing import ClassVar
from uuid import uuid4

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from denlight.accounts.models import User
from denlight.common.choices import Language
from denlight.common.limits import (
    MAX_DEN_LENGTH,
    MAX_HOUSEHOLD_SCOUTS_PER_DEN,
    MAX_MEMBER_TITLE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PACK_NUMBER_LENGTH,
)
from denlight.common.models import UuidModel
from denlight.packs.codes import CODE_LENGTH, generate_code, generate_page_token
from denlight.packs.limits import MAX_PHONE_NUMBER_LENGTH


class Role(models.TextChoices):
    LEADER = "leader"
    COLEADER = "coleader"
    PARENT = "parent"


LEADING_ROLES = (Role.LEADER, Role.COLEADER)


class YearStartMonth(models.IntegerChoices):
    JUNE = 6
    JULY = 7
    AUGUST = 8


class Pack(UuidModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    number = models.CharField(max_length=MAX_PACK_NUMBER_LENGTH)
    time_zone = models.CharField(max_length=64)
    year_start_month = models.PositiveSmallIntegerField(
        choices=YearStartMonth.choices, default=YearStartMonth.JUNE
    )
    logo = models.FileField(upload_to="logos", blank=True)
    invite_code = models.CharField(max_length=CODE_LENGTH, unique=True)
    code_version = models.PositiveIntegerField(default=1)
    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    revision = models.PositiveBigIntegerField(default=0)
    # Identifies what families see of the planning records. It is random, so that a restored
    # database does not reuse one.
    feed_revision = models.UUIDField(default=uuid4)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Pack {self.number}"

    def allocate_revision(self) -> int:
        """Call it inside `save_allocated_revisions`."""
        self.revision += 1
        return self.revision


class RevisionToken(UuidModel):
    """Its random id identifies the revisions from `first_revision` up to the next token's."""

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+", db_index=False)
    first_revision = models.PositiveBigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["pack", "first_revision"], name="one_token_per_revision"
            )
        ]


class ReplacedInviteCode(UuidModel):
    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+")
    code = models.CharField(max_length=CODE_LENGTH, unique=True)


class ActiveHouseholdManager(models.Manager["Household"]):
    """The households that count: those with an active member, and the unregistered ones."""

    def get_queryset(self) -> models.QuerySet["Household"]:
        has_member = models.Exists(Member.active.filter(household=models.OuterRef("id")))
        return super().get_queryset().filter(has_member | models.Q(profile__isnull=False))


class Household(UuidModel):
    pack = models.ForeignKey(Pack, models.CASCADE, related_name="households")
    join_code = models.CharField(max_length=CODE_LENGTH, default=generate_code)
    # Until this is true, every den's events are for the household.
    has_chosen_dens = models.BooleanField(default=False)
    # Set on a household that a merge emptied, so that queued requests reach its successor.
    merged_into = models.ForeignKey(
        "self", models.CASCADE, null=True, blank=True, related_name="merged_households"
    )

    objects: ClassVar[models.Manager["Household"]] = models.Manager()
    active: ClassVar[ActiveHouseholdManager] = ActiveHouseholdManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["pack", "join_code"], name="unique_household_code")
        ]


class HouseholdProfile(UuidModel):
    """Describes an unregistered household: a family without the app, which a leader added.

    The row is deleted when the household gets its first member.
    """

    household = models.OneToOneField(Household, models.CASCADE, related_name="profile")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    language = models.CharField(max_length=2, choices=Language.choices)
    phone_number = models.CharField(max_length=MAX_PHONE_NUMBER_LENGTH, blank=True)
    # Authorizes the household's web page. Null while the page is revoked.
    page_token = models.CharField(
        max_length=32, unique=True, null=True, blank=True, default=generate_page_token
    )


class ActiveMemberManager(models.Manager["Member"]):
    def get_queryset(self) -> models.QuerySet["Member"]:
        return super().get_queryset().filter(removed_at=None)


class Member(UuidModel):
    pack = models.ForeignKey(Pack, models.CASCADE, related_name="members")
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    household = models.ForeignKey(Household, models.RESTRICT, related_name="members")
    role = models.CharField(max_length=10, choices=Role.choices, default=Role.PARENT)
    # Neither `led_dens` nor `title` grants a parent access. An ended den stays in `led_dens`, so
    # that its leaders can still read its channel.
    led_dens = models.ManyToManyField("Den", blank=True, related_name="leaders")
    title = models.CharField(max_length=MAX_MEMBER_TITLE_LENGTH, blank=True)
    # Only the member and those who lead receive it.
    phone_number = models.CharField(max_length=MAX_PHONE_NUMBER_LENGTH, blank=True)
    joined_at = models.DateTimeField(auto_now_add=True)
    rejoined_at = models.DateTimeField(null=True, blank=True)
    muted_at = models.DateTimeField(null=True, blank=True)
    removed_at = models.DateTimeField(null=True, blank=True)
    # True if the member ended the membership. The row stays, so that a mute or a ban persists.
    has_left = models.BooleanField(default=False)
    # True if a leader removed the member, before or after it left. It cannot rejoin.
    is_banned = models.BooleanField(default=False)

    objects: ClassVar[models.Manager["Member"]] = models.Manager()
    active: ClassVar[ActiveMemberManager] = ActiveMemberManager()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["pack", "user"], name="one_membership")]

    @property
    def is_leading(self) -> bool:
        return self.role in LEADING_ROLES


class PlanningRecord(UuidModel):
    """A row that leaders' phones sync. Only the sync app writes it, assigning `revision`."""

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+", db_index=False)
    revision = models.PositiveBigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["pack", "revision"], name="%(class)s_revision")]


class Den(PlanningRecord):
    """A cohort, whose rank and name are derived for a date. It is ended or merged, not deleted."""

    # The program year in which the den is, was or will be Lion. Null for a den without a rank.
    kindergarten_year = models.PositiveSmallIntegerField(null=True, blank=True)
    label = models.CharField(max_length=MAX_DEN_LENGTH, blank=True)
    # The last day of a den that ends early.
    crossed_over_on = models.DateField(null=True, blank=True)
    # After a push, no row refers to a merged den.
    merged_into = models.ForeignKey(
        "self", models.RESTRICT, null=True, blank=True, related_name="merged_dens"
    )

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(kindergarten_year=None, label=""), name="den_has_rank_or_label"
            )
        ]

    def get_current_den(self) -> "Den":
        return self.merged_into.get_current_den() if self.merged_into else self


class HouseholdDen(UuidModel):
    household = models.ForeignKey(Household, models.CASCADE, related_name="dens")
    den = models.ForeignKey(Den, models.CASCADE, related_name="household_dens")
    scout_count = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_HOUSEHOLD_SCOUTS_PER_DEN)]
    )
    # True once a leader has admitted the household to the den's channel.
    is_admitted = models.BooleanField(default=False)

    class Meta:
        ordering = ["den_id"]
        constraints = [
            models.UniqueConstraint(fields=["household", "den"], name="one_count_per_den")
        ]
