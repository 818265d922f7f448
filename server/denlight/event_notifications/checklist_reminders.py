from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.checklists.models import ChecklistColumn
from denlight.checklists.queries import list_unchecked_households
from denlight.common.errors import ApiError
from denlight.common.translations.localized_text import localize_text
from denlight.event_notifications.reminder_interval import check_reminder_interval
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import Member


@transaction.atomic
def remind_unchecked_households(*, sender: Member, column_id: UUID) -> int:
    """Notifies the households that lack a check in the column, and returns their count."""
    require_leader_or_coleader(lock_membership(sender))
    columns = ChecklistColumn.objects.select_related("checklist__event")
    column = get_object_or_404(columns, id=column_id, pack_id=sender.pack_id)
    event = column.checklist.event
    if not column.is_for_families:
        raise ApiError(409, "column_private", "The column has isForFamilies unset.")
    if event and event.canceled_at:
        raise ApiError(409, "event_canceled", "The checklist's event has canceledAt set.")
    check_reminder_interval(kind=NotificationKind.CHECKLIST_REMINDER, subject_id=column.id)
    households = list_unchecked_households(column=column)
    recipients = Member.active.filter(household__in=households).exclude(id=sender.id)
    create_notifications(
        sender=sender,
        recipient_ids=[member.id for member in recipients],
        kind=NotificationKind.CHECKLIST_REMINDER,
        title=localize_text(
            "notifications.checklist_reminder", item=column.family_label or column.name
        ),
        body=event.title if event else column.checklist.title,
        subject_id=column.id,
        target_id=column.checklist_id,
    )
    return len({member.household_id for member in recipients})
