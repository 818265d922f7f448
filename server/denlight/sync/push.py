from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from denlight.packs.access import lock_pack
from denlight.packs.realtime import PackTopic, publish_pack_change
from denlight.sync.changes import Change
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.models import AppliedBatch
from denlight.sync.record_types import RECORD_TYPES
from denlight.sync.writer import RecordWriter


@transaction.atomic
def apply_batch(*, pack_id: UUID, batch_id: UUID, changes: list[Change]) -> AppliedBatch:
    """Applies `changes` in order, once per `batch_id`."""
    pack = lock_pack(pack_id)
    if applied_batch := AppliedBatch.objects.filter(pack=pack, batch_id=batch_id).first():
        return applied_batch
    rejections = _apply_changes(RecordWriter(pack), changes)
    pack.save(update_fields=["revision"])
    topics = [PackTopic.RECORDS]
    if any(RECORD_TYPES[change.record_type].affects_feed for change in changes):
        topics.append(PackTopic.FEED)
    publish_pack_change(pack.id, *topics)
    return AppliedBatch.objects.create(pack=pack, batch_id=batch_id, rejections=rejections)


def _apply_changes(writer: RecordWriter, changes: list[Change]) -> list[dict[str, Any]]:
    rejections = []
    for index, change in enumerate(changes):
        try:
            # The savepoint rolls back a rejected change's partial writes.
            with transaction.atomic():
                writer.apply_change(change)
        except ChangeRejectedError as error:
            rejections.append({"index": index, "reason": error.reason, "message": str(error)})
        except IntegrityError:
            message = "The values violate a database constraint."
            rejections.append(
                {"index": index, "reason": RejectionReason.INVALID, "message": message}
            )
    return rejections
