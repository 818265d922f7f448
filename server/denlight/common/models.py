import uuid

from django.conf import settings
from django.db import models


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class Report(UuidModel):
    """A user's report of content. It stays in the moderators' queue until `resolved_at` is set.

    It copies the text and its author, so that editing or deleting either erases no evidence.
    """

    # Null for a built-in library item.
    author_id = models.UUIDField(null=True)
    author_label = models.TextField(blank=True)
    body = models.TextField()
    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    created_at = models.DateTimeField(auto_now_add=True)
    resolved_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True
