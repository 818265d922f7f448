from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db import transaction

from denlight.chat.pack_channels import create_den_channels
from denlight.event_notifications.services import UNANNOUNCED_FIELDS, notify_families
from denlight.feed.invalidation import invalidate_changed_records
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import Den, Member
from denlight.packs.realtime import PackTopic, publish_pack_change
from denlight.packs.revisions import is_revision_lost, save_allocated_revisions
from denlight.sync.changes import Change, Operation
from denlight.sync.den_merges import apply_den_merges
from denlight.sync.models import AppliedBatch
from denlight.sync.record_types import RECORD_TYPES
from denlight.sync.writer import RecordWriter, Rejections


def find_applied_batch(*, pack_id: UUID, batch_id: UUID) -> AppliedBatch | None:
    return AppliedBatch.objects.filter(pack_id=pack_id, batch_id=batch_id).first()


@transaction.atomic
def apply_batch(
    *,
    sender: Member,
    session_id: UUID,
    batch_id: UUID,
    changes: list[Change],
    has_more: bool = False,
    since: int = 0,
    revision_token: UUID | None = None,
) -> AppliedBatch:
    """Applies `changes` in order and queues their notifications, once per `batch_id`."""
    sender = lock_membership(sender)
    require_leader_or_coleader(sender)
    pack = sender.pack
    if applied_batch := find_applied_batch(pack_id=pack.id, batch_id=batch_id):
        return applied_batch
    if is_revision_lost(pack=pack, revision=since, token=revision_token):
        # The restored database reuses revision numbers, so the phone's prove nothing.
        changes = [replace(change, base_revision=0) for change in changes]
    record_ids = {
        record_type.model: _list_record_ids(changes, name)
        for name, record_type in RECORD_TYPES.items()
    }
    announceable_changes = [
        change
        for change in changes
        if change.operation != Operation.UPDATE or change.values.keys() - UNANNOUNCED_FIELDS
    ]
    with (
        invalidate_changed_records(pack=pack, record_ids=record_ids),
        save_allocated_revisions(pack),
        notify_families(
            sender=sender,
            event_ids=_list_record_ids(announceable_changes, "event"),
            meeting_ids=_list_record_ids(announceable_changes, "meeting"),
            has_more=has_more,
        ),
    ):
        rejections = _serialize_rejections(RecordWriter(pack).apply_changes(changes))
        apply_den_merges(pack=pack, changes=changes)
    if record_ids[Den]:
        create_den_channels(pack_id=pack.id)
        publish_pack_change(pack.id, PackTopic.CHANNELS)
    return AppliedBatch.objects.create(
        pack=pack, batch_id=batch_id, session_id=session_id, rejections=rejections
    )


def _list_record_ids(changes: list[Change], record_type: str) -> list[UUID]:
    return [change.record_id for change in changes if change.record_type == record_type]


def _serialize_rejections(rejections: Rejections) -> list[dict[str, Any]]:
    return [
        {"index": index, "reason": error.reason, "field_names": error.fields, "message": str(error)}
        for index, error in rejections.items()
    ]
