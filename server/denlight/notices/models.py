from django.db import models

from denlight.chat.models import Message
from denlight.common.models import UuidModel
from denlight.events.models import Event
from denlight.notifications.models import Broadcast
from denlight.packs.models import Household, Member, Pack


class NoticeKind(models.TextChoices):
    """Each has an `event_changes` catalog entry, which starts the title of the notification."""

    CANCELED = "canceled"
    RESTORED = "restored"
    NEW_TIME = "new_time"
    NEW_END_TIME = "new_end_time"
    NEW_LOCATION = "new_location"
    NEW_TIME_AND_LOCATION = "new_time_and_location"


class Notice(UuidModel):
    """The latest change of an event, or an announcement: something that families need to see.

    A newer change replaces the row, and so its receipts and marks. References to it have no
    database constraint, so that one inserted at that moment cannot fail the leader's push.
    An announcement gets a row with its first receipt or mark, under the id of its message.
    """

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+")
    event = models.OneToOneField(Event, models.CASCADE, null=True, related_name="+")
    message = models.OneToOneField(Message, models.CASCADE, null=True, related_name="+")
    # Empty for an announcement.
    kind = models.CharField(max_length=30, choices=NoticeKind.choices, blank=True)
    # The notifications whose text states the whole change.
    broadcasts = models.ManyToManyField(Broadcast, related_name="notices", db_constraint=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(event=None) ^ models.Q(message=None),
                name="notice_has_one_subject",
            )
        ]


class SeenReceipt(UuidModel):
    """The notice was on the member's screen."""

    notice = models.ForeignKey(
        Notice, models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    member = models.ForeignKey(Member, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["notice", "member"], name="one_receipt_per_member")
        ]


class ToldMark(UuidModel):
    """A leader told the household outside the app."""

    notice = models.ForeignKey(
        Notice, models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    # A merge does not move the mark. Readers follow `merged_into`.
    household = models.ForeignKey(Household, models.CASCADE, related_name="+")
    leader = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["notice", "household"], name="one_mark_per_household")
        ]
