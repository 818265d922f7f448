from django.db import models

from denlight.common.models import UuidModel
from denlight.packs.models import Member


class EventEdit(UuidModel):
    """The event changes of one edit or import, kept until the worker has notified families."""

    sender = models.ForeignKey(Member, models.CASCADE, related_name="+")
    changes = models.JSONField()
    due_at = models.DateTimeField()
