"""Turns a recorded edit into one notification per member, in the worker."""

from collections import defaultdict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from denlight.event_notifications.edits import EventChange
from denlight.event_notifications.models import EventEdit
from denlight.events.audience import filter_members_by_dens
from denlight.events.models import Rsvp
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.packs.models import Member


@transaction.atomic
def notify_next_event_edit() -> bool:
    """Queues the notifications of the oldest due edit. False if there is none."""
    due_edits = EventEdit.objects.filter(due_at__lte=timezone.now()).order_by("due_at")
    edit = due_edits.select_for_update(skip_locked=True).first()
    if edit is None:
        return False
    for change_indexes, member_ids in _group_recipients(edit).items():
        _notify_members(edit.sender, member_ids, [edit.changes[index] for index in change_indexes])
    edit.delete()
    return True


def _group_recipients(edit: EventEdit) -> dict[tuple[int, ...], list[UUID]]:
    """Groups member ids by the indexes of the changes that concern them, by den or by RSVP."""
    members = list(Member.active.filter(pack_id=edit.sender.pack_id).only("household", "dens"))
    respondent_ids = _load_respondent_ids([change["event_id"] for change in edit.changes])
    indexes_by_member: dict[UUID, list[int]] = defaultdict(list)
    for index, change in enumerate(edit.changes):
        den_members = filter_members_by_dens(members=members, dens=change["dens"])
        for member_id in {member.id for member in den_members} | respondent_ids[change["event_id"]]:
            indexes_by_member[member_id].append(index)
    groups: dict[tuple[int, ...], list[UUID]] = defaultdict(list)
    for member_id, indexes in indexes_by_member.items():
        groups[tuple(indexes)].append(member_id)
    return groups


def _load_respondent_ids(event_ids: list[str]) -> dict[str, set[UUID]]:
    """Maps each event id to the members of the households that answered it."""
    rsvps = Rsvp.objects.filter(event_id__in=event_ids, household__members__isnull=False)
    respondent_ids: dict[str, set[UUID]] = defaultdict(set)
    for event_id, member_id in rsvps.values_list("event_id", "household__members"):
        respondent_ids[str(event_id)].add(member_id)
    return respondent_ids


def _notify_members(sender: Member, member_ids: list[UUID], changes: list[EventChange]) -> None:
    is_canceled = all(change["is_canceled"] for change in changes)
    if len(changes) == 1:
        [change] = changes
        event_id = UUID(change["event_id"])
        title = f"{change['label']}: {change['title']}"
        body = change["summary"]
    else:
        event_id = None
        title = f"{len(changes)} events {'canceled' if is_canceled else 'changed'}"
        body = " · ".join(dict.fromkeys(f"{item['label']}: {item['title']}" for item in changes))
    create_notifications(
        sender=sender,
        recipient_ids=member_ids,
        kind=NotificationKind.EVENT_CANCELED if is_canceled else NotificationKind.EVENT_CHANGED,
        title=title,
        body=body,
        subject_id=event_id,
        target_id=event_id,
    )
