"""Records, in the transaction of a push, the event changes that families are notified of."""

from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from denlight.event_notifications.models import EventEdit
from denlight.events.models import Event
from denlight.events.schedule import format_event_summary, has_ended
from denlight.packs.models import Member

NEXT_BATCH_TIMEOUT = timedelta(minutes=1)


class EventChange(TypedDict):
    """Holds only fields that families may read."""

    event_id: str
    label: str
    title: str
    summary: str
    dens: list[str]
    is_canceled: bool


def load_events(*, pack_id: UUID, ids: list[UUID]) -> dict[UUID, Event]:
    return Event.objects.filter(pack_id=pack_id).in_bulk(ids)


def record_event_edit(
    *, sender: Member, previous_events: dict[UUID, Event], is_full_batch: bool
) -> bool:
    """Adds the changes since `previous_events` to the sender's edit. True if the edit is due.

    A full batch may be followed by more of the same import or series edit, so its changes wait
    for the sender's next batch or for NEXT_BATCH_TIMEOUT.
    """
    now = timezone.now()
    open_edits = EventEdit.objects.select_for_update().filter(sender=sender, due_at__gt=now)
    edit = open_edits.first() or EventEdit(sender=sender, changes=[])
    changes = [*edit.changes, *_list_event_changes(sender, previous_events)]
    if not changes:
        return False
    edit.changes = list({change["event_id"]: change for change in changes}.values())
    edit.due_at = now + NEXT_BATCH_TIMEOUT if is_full_batch else now
    edit.save()
    return not is_full_batch


def _list_event_changes(sender: Member, previous_events: dict[UUID, Event]) -> list[EventChange]:
    return [
        EventChange(
            event_id=str(event.id),
            label=label,
            title=event.title,
            summary=format_event_summary(event, sender.pack),
            dens=event.dens,
            is_canceled=event.canceled_at is not None,
        )
        for event in Event.objects.filter(id__in=previous_events).order_by("start")
        if (label := _get_change_label(previous_events[event.id], event))
        and not has_ended(event, sender.pack)
    ]


def _get_change_label(previous: Event, event: Event) -> str | None:
    """Returns None for a change that sends no notification."""
    if event.canceled_at:
        return None if previous.canceled_at else "Canceled"
    if previous.canceled_at:
        return "Back on"
    has_new_time = (event.start, event.end) != (previous.start, previous.end)
    if event.location != previous.location:
        return "New time and location" if has_new_time else "New location"
    if has_new_time:
        return "New end time" if event.start == previous.start else "New time"
    return None
