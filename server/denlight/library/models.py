from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Cast

from denlight.accounts.models import User
from denlight.common import limits
from denlight.common.choices import BlockType
from denlight.common.models import Report, UuidModel
from denlight.meetings.models import Meeting
from denlight.packs.models import PlanningRecord

MIN_STARS = 1
MAX_STARS = 5
# The score averages in two 3-star ratings, so that one 5-star rating does not rank first.
PRIOR_RATING_SUM = 6
PRIOR_RATING_COUNT = 2


class ItemKind(models.TextChoices):
    CEREMONY = "ceremony"
    ACTIVITY = "activity"
    RUNBOOK = "runbook"
    PLAN = "plan"


class ReportReason(models.TextChoices):
    UNSAFE = "unsafe"
    PERSONAL_INFORMATION = "personal_information"
    OFFENSIVE = "offensive"
    COPIED = "copied"
    SPAM = "spam"


class ItemContent(models.Model):
    kind = models.CharField(max_length=20, choices=ItemKind.choices)
    title = models.CharField(max_length=limits.MAX_TITLE_LENGTH)
    summary = models.CharField(max_length=limits.MAX_SUMMARY_LENGTH, blank=True)
    minutes = models.PositiveSmallIntegerField(null=True)
    prep_minutes = models.PositiveSmallIntegerField(null=True)
    block_type = models.CharField(max_length=20, choices=BlockType.choices)
    tags = ArrayField(models.TextField(), default=list)
    supplies = ArrayField(models.TextField())
    body = models.TextField(max_length=limits.MAX_LIBRARY_BODY_LENGTH, blank=True)
    blocks = models.JSONField(encoder=DjangoJSONEncoder)

    class Meta:
        abstract = True


class OwnItem(PlanningRecord, ItemContent):
    """An item that a pack's leaders wrote. Sharing copies it to a LibraryItem."""

    # The id that blocks and the shared copy use. Unlike `id`, it is the same in every pack.
    item_id = models.UUIDField()
    # The meeting that a plan was made from.
    meeting = models.ForeignKey(Meeting, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.title


class LibraryItem(UuidModel, ItemContent):
    # Null for built-in items.
    author = models.ForeignKey(User, models.CASCADE, null=True, related_name="library_items")
    search_vector = SearchVectorField()
    rating_sum = models.PositiveIntegerField(db_default=0)
    rating_count = models.PositiveIntegerField(db_default=0)
    rating_score = models.GeneratedField(
        expression=Cast(F("rating_sum") + PRIOR_RATING_SUM, models.FloatField())
        / (F("rating_count") + PRIOR_RATING_COUNT),
        output_field=models.FloatField(),
        db_persist=True,
    )
    created_at = models.DateTimeField(auto_now_add=True)
    # Set by a moderator. The row remains, so that the author cannot share it again.
    removed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            # Every search scans a GIN pending list linearly, so fastupdate is off.
            GinIndex(fields=["search_vector"], fastupdate=False, name="library_item_search"),
            models.Index(
                fields=["kind", "-rating_score", "-created_at", "id"], name="library_item_by_rating"
            ),
            models.Index(fields=["kind", "-created_at", "id"], name="library_item_by_date"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    rating_sum__gte=F("rating_count") * MIN_STARS,
                    rating_sum__lte=F("rating_count") * MAX_STARS,
                ),
                name="rating_sum_matches_count",
            )
        ]

    def __str__(self) -> str:
        return self.title


class Rating(UuidModel):
    item = models.ForeignKey(LibraryItem, models.CASCADE, related_name="ratings")
    # A cascade would leave the item's totals stale. Call delete_library_data first.
    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    stars = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["item", "user"], name="one_rating_per_user"),
            models.CheckConstraint(
                condition=Q(stars__range=(MIN_STARS, MAX_STARS)), name="rating_stars_in_range"
            ),
        ]


class ItemReport(Report):
    # The id persists after a withdrawal, so the report applies if the item is shared again.
    item = models.ForeignKey(
        LibraryItem, models.DO_NOTHING, db_constraint=False, related_name="reports"
    )
    title = models.CharField(max_length=limits.MAX_TITLE_LENGTH)
    reason = models.CharField(max_length=30, choices=ReportReason.choices)

    def __str__(self) -> str:
        return f"{self.get_reason_display()}: {self.title}"


class HiddenAuthor(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    author = models.ForeignKey(User, models.CASCADE, related_name="hidden_by")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "author"], name="author_hidden_once")
        ]
