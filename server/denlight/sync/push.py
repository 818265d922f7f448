from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from denlight.event_notifications.services import notify_families
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import Member
from denlight.packs.realtime import PackTopic, publish_pack_change
from denlight.sync.changes import Change
from denlight.sync.den_merges import apply_den_merges
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.models import AppliedBatch
from denlight.sync.record_types import RECORD_TYPES
from denlight.sync.writer import RecordWriter


@transaction.atomic
def apply_batch(
    *, sender: Member, session_id: UUID, batch_id: UUID, changes: list[Change], is_full_batch: bool
) -> AppliedBatch:
    """Applies `changes` in order and queues their notifications, once per `batch_id`."""
    sender = lock_membership(sender)
    require_leader_or_coleader(sender)
    pack = sender.pack
    if applied_batch := AppliedBatch.objects.filter(pack=pack, batch_id=batch_id).first():
        return applied_batch
    with notify_families(
        sender=sender,
        event_ids=_list_record_ids(changes, "event"),
        meeting_ids=_list_record_ids(changes, "meeting"),
        is_full_batch=is_full_batch,
    ):
        rejections = _apply_changes(RecordWriter(pack, changes), changes)
        apply_den_merges(pack=pack, changes=changes)
    pack.save(update_fields=["revision"])
    topics = [PackTopic.RECORDS]
    if any(RECORD_TYPES[change.record_type].affects_feed for change in changes):
        topics.append(PackTopic.FEED)
    publish_pack_change(pack.id, *topics)
    return AppliedBatch.objects.create(
        pack=pack, batch_id=batch_id, session_id=session_id, rejections=rejections
    )


def _list_record_ids(changes: list[Change], record_type: str) -> list[UUID]:
    return [change.record_id for change in changes if change.record_type == record_type]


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
