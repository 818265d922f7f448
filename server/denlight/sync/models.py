from django.db import models

from denlight.accounts.models import User
from denlight.common.models import UuidModel
from denlight.packs.models import Pack


class Tombstone(UuidModel):
    """Tells other phones that a planning record was deleted."""

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+", db_index=False)
    record_type = models.CharField(max_length=20)
    record_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["pack", "revision"], name="tombstone_revision")]
        constraints = [
            models.UniqueConstraint(
                fields=["pack", "record_type", "record_id"], name="one_tombstone_per_record"
            )
        ]


class AppliedBatch(UuidModel):
    """The stored response to a push, returned again when the phone resends the batch."""

    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+", db_index=False)
    batch_id = models.UUIDField()
    # Not a foreign key: a phone can resend the batch after its session has ended.
    session_id = models.UUIDField()
    rejections = models.JSONField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["pack", "batch_id"], name="unique_batch")]


class DeletedPackMember(UuidModel):
    """Tells a user's phones that their pack was deleted, not lost in a database restore."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    pack_id = models.UUIDField()
