"""Records, in the transaction of a push, the event changes that families are notified of."""

from dataclasses import dataclass
from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from denlight.common.translations.localized_text import LocalizedText, localize_text
from denlight.event_notifications.models import EventEdit
from denlight.event_notifications.snapshots import Snapshot
from denlight.events.models import Event
from denlight.events.schedule import format_event_summary, format_start, has_ended
from denlight.notices.models import NoticeKind
from denlight.notices.services import replace_event_notices
from denlight.packs.models import Member, Pack

NEXT_BATCH_TIMEOUT = timedelta(minutes=1)


class EventChange(TypedDict):
    """Holds only fields that families may read."""

    event_id: str
    notice_id: str
    label: LocalizedText
    title: str
    summary: LocalizedText
    # The summary without the time of day, which the cancellations of one day share.
    day_summary: LocalizedText
    den_ids: list[str]
    is_canceled: bool


@dataclass(frozen=True)
class EventDifference:
    event: Event
    kind: NoticeKind
    title: str
    summary: LocalizedText


def record_event_edit(
    *, sender: Member, previous: Snapshot, current: Snapshot, has_more: bool
) -> bool:
    """Adds the changes since `previous` to the sender's edit. True if the edit is due.

    A full batch may be followed by more of the same import or series edit, so its changes wait
    for the sender's next batch or for NEXT_BATCH_TIMEOUT.
    """
    now = timezone.now()
    open_edits = EventEdit.objects.select_for_update().filter(sender=sender, due_at__gt=now)
    edit = open_edits.first() or EventEdit(sender=sender, changes=[])
    differences = [
        *_list_plan_moves(sender.pack, previous, current),
        *_list_event_differences(sender.pack, previous, current),
    ]
    changes = [*edit.changes, *_record_notices(sender, differences)]
    if not changes:
        return False
    # An event's last change replaces its earlier ones.
    edit.changes = list({change["event_id"]: change for change in changes}.values())
    edit.due_at = now + NEXT_BATCH_TIMEOUT if has_more else now
    edit.save()
    return not has_more


def _record_notices(sender: Member, differences: list[EventDifference]) -> list[EventChange]:
    notices = replace_event_notices(
        sender=sender, kinds_by_event_id={item.event.id: item.kind for item in differences}
    )
    return [
        EventChange(
            event_id=str(item.event.id),
            notice_id=str(notices[item.event.id].id),
            label=localize_text(f"event_changes.{item.kind}"),
            title=item.title,
            summary=item.summary,
            day_summary=format_event_summary(item.event, sender.pack, has_time=False),
            den_ids=[str(den_id) for den_id in item.event.den_ids],
            is_canceled=item.kind == NoticeKind.CANCELED,
        )
        for item in differences
    ]


def _list_plan_moves(pack: Pack, previous: Snapshot, current: Snapshot) -> list[EventDifference]:
    """A published plan can move within an event that itself stays, as a campfire does."""
    return [
        EventDifference(
            event=plan.event,
            kind=NoticeKind.NEW_TIME,
            title=plan.title,
            summary=format_start(plan.start.date(), plan.start.time()),
        )
        for plan in current.plans.values()
        if plan.start != previous.plans.get(plan.id, plan).start
        and not plan.event.canceled_at
        and not has_ended(plan.event, pack)
    ]


def _list_event_differences(
    pack: Pack, previous: Snapshot, current: Snapshot
) -> list[EventDifference]:
    return [
        EventDifference(event, kind, event.title, format_event_summary(event, pack))
        for event in current.events.values()
        if event.id in previous.events
        and (kind := _get_notice_kind(event.id, previous, current))
        and not has_ended(event, pack)
    ]


def _get_notice_kind(event_id: UUID, previous: Snapshot, current: Snapshot) -> NoticeKind | None:
    """Returns None for a change that sends no notification."""
    old_event, event = previous.events[event_id], current.events[event_id]
    if event.canceled_at:
        return None if old_event.canceled_at else NoticeKind.CANCELED
    if old_event.canceled_at:
        return NoticeKind.RESTORED
    # A change in a plan's length is not announced, and neither is the end that Unpublish stores.
    is_end_edited = current.stored_ends[event_id] != previous.stored_ends[event_id]
    has_new_time = event.start != old_event.start or (is_end_edited and event.end != old_event.end)
    if event.location != old_event.location:
        return NoticeKind.NEW_TIME_AND_LOCATION if has_new_time else NoticeKind.NEW_LOCATION
    if has_new_time:
        return NoticeKind.NEW_END_TIME if event.start == old_event.start else NoticeKind.NEW_TIME
    return None
