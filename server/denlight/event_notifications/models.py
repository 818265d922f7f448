from django.db import models

from denlight.common.models import UuidModel
from denlight.events.models import Event
from denlight.packs.models import Member


class EventEdit(UuidModel):
    """The event changes of one edit or import, kept until the worker has notified families."""

    sender = models.ForeignKey(Member, models.CASCADE, related_name="+")
    changes = models.JSONField()
    due_at = models.DateTimeField()


class ReplyByReminder(UuidModel):
    """Records that the automatic reminder of a reply-by date was sent."""

    event = models.ForeignKey(Event, models.CASCADE, related_name="+", db_index=False)
    reply_by_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["event", "reply_by_date"], name="one_reminder_per_reply_by_date"
            )
        ]
