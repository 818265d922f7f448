"""Turns a recorded edit into one notification per member, in the worker."""

from collections import defaultdict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from denlight.accounts.models import User
from denlight.common.choices import Language
from denlight.common.translations.localized_text import (
    LocalizedText,
    join_texts,
    localize_text,
    resolve_text,
)
from denlight.event_notifications.edits import EventChange
from denlight.event_notifications.models import EventEdit
from denlight.events.audience import list_audience_member_ids
from denlight.events.models import Event
from denlight.notices.services import link_broadcast
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.packs.models import Member

# Longer than this, the list of notifications truncates the joined titles.
MAX_JOINED_TITLE_LENGTH = 70


@transaction.atomic
def notify_next_event_edit() -> bool:
    """Queues the notifications of the oldest due edit. False if there is none."""
    due_edits = EventEdit.objects.filter(due_at__lte=timezone.now()).order_by("due_at")
    edit = due_edits.select_for_update(skip_locked=True).first()
    if edit is None:
        return False
    _deliver_edit(edit)
    return True


@transaction.atomic
def notify_pending_event_edits(*, user: User) -> None:
    """Queues the notifications of the edits of `user`, which are deleted with the account."""
    for edit in EventEdit.objects.filter(sender__user=user).select_for_update(of=["self"]):
        _deliver_edit(edit)


def _deliver_edit(edit: EventEdit) -> None:
    for change_indexes, member_ids in _group_recipients(edit).items():
        _notify_members(edit.sender, member_ids, [edit.changes[index] for index in change_indexes])
    edit.delete()


def _group_recipients(edit: EventEdit) -> dict[tuple[int, ...], list[UUID]]:
    """Groups member ids by the indexes of the changes whose event is for their household."""
    # Unsaved instances, because an event may have been deleted since the edit.
    events = [
        Event(
            id=UUID(change["event_id"]),
            pack_id=edit.sender.pack_id,
            den_ids=[UUID(den_id) for den_id in change["den_ids"]],
        )
        for change in edit.changes
    ]
    audiences = list_audience_member_ids(events=events)
    indexes_by_member: dict[UUID, list[int]] = defaultdict(list)
    for index, event in enumerate(events):
        for member_id in audiences[event.id]:
            indexes_by_member[member_id].append(index)
    groups: dict[tuple[int, ...], list[UUID]] = defaultdict(list)
    for member_id, indexes in indexes_by_member.items():
        groups[tuple(indexes)].append(member_id)
    return groups


def _notify_members(sender: Member, member_ids: list[UUID], changes: list[EventChange]) -> None:
    is_canceled = all(change["is_canceled"] for change in changes)
    event_id = UUID(changes[0]["event_id"]) if len(changes) == 1 else None
    complete_text = _format_complete_text(changes, is_canceled)
    title, body = complete_text or _format_digest(changes, is_canceled)
    broadcast = create_notifications(
        sender=sender,
        recipient_ids=member_ids,
        kind=NotificationKind.EVENT_CANCELED if is_canceled else NotificationKind.EVENT_CHANGED,
        title=title,
        body=body,
        subject_id=event_id,
        target_id=event_id,
    )
    if broadcast and complete_text:
        notice_ids = [UUID(change["notice_id"]) for change in changes]
        link_broadcast(broadcast=broadcast, notice_ids=notice_ids)


def _format_complete_text(
    changes: list[EventChange], is_canceled: bool
) -> tuple[LocalizedText, LocalizedText] | None:
    """Returns a title and body that state all of `changes`, or None if they do not fit."""
    first = changes[0]
    titles = ", ".join(dict.fromkeys(change["title"] for change in changes))
    title = join_texts(": ", [first["label"], titles])
    if len(changes) == 1:
        return title, first["summary"]
    if is_canceled and _share_day_summary(changes) and len(titles) <= MAX_JOINED_TITLE_LENGTH:
        return title, first["day_summary"]
    return None


def _format_digest(
    changes: list[EventChange], is_canceled: bool
) -> tuple[LocalizedText, LocalizedText]:
    parts = [join_texts(": ", [change["label"], change["title"]]) for change in changes]
    if is_canceled and _share_day_summary(changes):
        parts.insert(0, changes[0]["day_summary"])
    distinct_parts = {resolve_text(part, Language.ENGLISH): part for part in parts}
    key = "notifications.events_canceled" if is_canceled else "notifications.events_changed"
    title = localize_text(key, count=str(len(changes)))
    return title, join_texts(" · ", list(distinct_parts.values()))


def _share_day_summary(changes: list[EventChange]) -> bool:
    return all(change["day_summary"] == changes[0]["day_summary"] for change in changes)
