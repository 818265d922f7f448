"""Records, in the transaction of a push, the event changes that families are notified of."""

from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from denlight.event_notifications.models import EventEdit
from denlight.event_notifications.snapshots import Snapshot
from denlight.events.schedule import format_event_summary, format_start, has_ended
from denlight.packs.models import Member, Pack

NEXT_BATCH_TIMEOUT = timedelta(minutes=1)


class EventChange(TypedDict):
    """Holds only fields that families may read."""

    event_id: str
    label: str
    title: str
    summary: str
    den_ids: list[str]
    is_canceled: bool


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
    changes = [
        *edit.changes,
        *_list_plan_moves(sender.pack, previous, current),
        *_list_event_changes(sender.pack, previous, current),
    ]
    if not changes:
        return False
    # An event's last change replaces its earlier ones.
    edit.changes = list({change["event_id"]: change for change in changes}.values())
    edit.due_at = now + NEXT_BATCH_TIMEOUT if has_more else now
    edit.save()
    return not has_more


def _list_plan_moves(pack: Pack, previous: Snapshot, current: Snapshot) -> list[EventChange]:
    """A published plan can move within an event that itself stays, as a campfire does."""
    return [
        EventChange(
            event_id=str(plan.event.id),
            label="New time",
            title=plan.title,
            summary=format_start(plan.start.date(), plan.start.time()),
            den_ids=[str(den_id) for den_id in plan.event.den_ids],
            is_canceled=False,
        )
        for plan in current.plans.values()
        if plan.start != previous.plans.get(plan.id, plan).start
        and not plan.event.canceled_at
        and not has_ended(plan.event, pack)
    ]


def _list_event_changes(pack: Pack, previous: Snapshot, current: Snapshot) -> list[EventChange]:
    return [
        EventChange(
            event_id=str(event.id),
            label=label,
            title=event.title,
            summary=format_event_summary(event, pack),
            den_ids=[str(den_id) for den_id in event.den_ids],
            is_canceled=event.canceled_at is not None,
        )
        for event in current.events.values()
        if event.id in previous.events
        and (label := _get_change_label(event.id, previous, current))
        and not has_ended(event, pack)
    ]


def _get_change_label(event_id: UUID, previous: Snapshot, current: Snapshot) -> str | None:
    """Returns None for a change that sends no notification."""
    old_event, event = previous.events[event_id], current.events[event_id]
    if event.canceled_at:
        return None if old_event.canceled_at else "Canceled"
    if old_event.canceled_at:
        return "Back on"
    # A change in a plan's length is not announced, and neither is the end that Unpublish stores.
    is_end_edited = current.stored_ends[event_id] != previous.stored_ends[event_id]
    has_new_time = event.start != old_event.start or (is_end_edited and event.end != old_event.end)
    if event.location != old_event.location:
        return "New time and location" if has_new_time else "New location"
    if has_new_time:
        return "New end time" if event.start == old_event.start else "New time"
    return None
