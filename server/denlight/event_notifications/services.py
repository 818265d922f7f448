from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from denlight.common.redis_calls import enqueue_on_commit
from denlight.event_notifications.edits import record_event_edit
from denlight.event_notifications.publications import notify_publication_changes
from denlight.event_notifications.snapshots import load_snapshot
from denlight.event_notifications.tasks import notify_event_edits
from denlight.packs.models import Member

# Fields of events and meetings that leaders edit often, and on which no notification depends.
UNANNOUNCED_FIELDS = {
    "absentScoutIds",
    "expectedScoutIds",
    "familyDetails",
    "finishedRequirements",
    "isWrappedUp",
    "notes",
    "packingList",
    "readinessChecks",
}


@contextmanager
def notify_families(
    *, sender: Member, event_ids: list[UUID], meeting_ids: list[UUID], has_more: bool
) -> Iterator[None]:
    """Queues notifications of what the enclosed block changes in these events and meetings."""
    previous = load_snapshot(pack=sender.pack, event_ids=event_ids, meeting_ids=meeting_ids)
    yield
    current = load_snapshot(
        pack=sender.pack, event_ids=list(previous.events), meeting_ids=meeting_ids
    )
    notify_publication_changes(sender=sender, previous=previous, current=current)
    if record_event_edit(sender=sender, previous=previous, current=current, has_more=has_more):
        enqueue_on_commit(notify_event_edits)
