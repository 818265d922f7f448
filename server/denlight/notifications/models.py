from django.contrib.postgres.fields import ArrayField
from django.db import models

from denlight.common.models import UuidModel
from denlight.packs.models import Member, Pack

MAX_NOTIFICATION_TITLE_LENGTH = 160
MAX_NOTIFICATION_BODY_LENGTH = 300


class NotificationKind(models.TextChoices):
    MEETING_PUBLISHED = "meeting_published"
    ANNOUNCEMENT = "announcement"
    DIRECT_MESSAGE = "direct_message"
    GROUP_MESSAGE = "group_message"
    EVENT_CANCELED = "event_canceled"
    EVENT_CHANGED = "event_changed"
    RSVP_REQUEST = "rsvp_request"
    CHECKLIST_REMINDER = "checklist_reminder"
    SPOT_RELEASED = "spot_released"


class Broadcast(UuidModel):
    """The content that the recipients share, stored in the transaction of the write.

    Rows without `delivered_at` are the worker's queue, so a Redis outage loses none.
    """

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=NotificationKind.choices)
    # Each holds a LocalizedText.
    title = models.JSONField()
    body = models.JSONField()
    subject_id = models.UUIDField(null=True, db_index=True)
    target_id = models.UUIDField(null=True)
    recipient_ids = ArrayField(models.UUIDField())
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)
    delivered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(delivered_at=None),
                name="undelivered_broadcast",
            )
        ]


class Notification(UuidModel):
    broadcast = models.ForeignKey(
        Broadcast, models.CASCADE, related_name="notifications", db_index=False
    )
    member = models.ForeignKey(Member, models.CASCADE, related_name="notifications")
    is_read = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["broadcast", "member"], name="one_notification_per_recipient"
            )
        ]
