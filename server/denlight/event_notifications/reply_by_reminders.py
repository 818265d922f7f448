"""Sends the one automatic reminder of each reply-by date."""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import DateTimeField, ExpressionWrapper, F, QuerySet

from denlight.common.translations.dates import localize_start
from denlight.common.translations.localized_text import localize_text
from denlight.event_notifications.models import ReplyByReminder
from denlight.event_notifications.reminder_interval import has_recent_reminder
from denlight.event_notifications.rsvp_reminders import list_members_without_rsvp
from denlight.events.models import Event
from denlight.events.schedule import calculate_reply_by_date, format_event_summary, has_ended
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_broadcast

# The hours, in the pack's zone, during which a reminder is sent.
SENDING_HOURS = range(9, 20)


def send_due_reply_by_reminders(*, now: datetime) -> None:
    for event_id in _list_candidate_events(now).values_list("id", flat=True):
        _send_reminder_if_due(event_id, now)


def _list_candidate_events(now: datetime) -> QuerySet[Event]:
    """The margins cover every time zone. `_send_reminder_if_due` compares the exact dates."""
    deadline = ExpressionWrapper(
        F("start") - F("reply_by_days") * timedelta(days=1), output_field=DateTimeField()
    )
    earliest, latest = now - timedelta(days=2), now + timedelta(days=3)
    return Event.objects.alias(deadline=deadline).filter(
        canceled_at=None,
        deadline__range=(earliest, latest),
        reply_by_days__isnull=False,
        start__gte=earliest,
    )


@transaction.atomic
def _send_reminder_if_due(event_id: UUID, now: datetime) -> None:
    """It is due the day before the reply-by date, or on that date if it was set too late."""
    events = _list_candidate_events(now).filter(id=event_id).select_related("pack")
    # An event that is being edited, or reminded by another worker, waits for the next run.
    event = events.select_for_update(no_key=True, of=["self"], skip_locked=True).first()
    if event is None:
        return
    local_now = now.astimezone(ZoneInfo(event.pack.time_zone))
    reply_by_date = calculate_reply_by_date(event, event.reply_by_days or 0, event.pack)
    is_due = (
        (reply_by_date - local_now.date()).days in (0, 1)
        and local_now.hour in SENDING_HOURS
        and not has_ended(event, event.pack)
        and not has_recent_reminder(kind=NotificationKind.RSVP_REQUEST, subject_id=event.id)
    )
    if not is_due:
        return
    _, is_new = ReplyByReminder.objects.get_or_create(event=event, reply_by_date=reply_by_date)
    if is_new:
        create_broadcast(
            pack_id=event.pack_id,
            recipient_ids=list(list_members_without_rsvp(event=event).values_list("id", flat=True)),
            kind=NotificationKind.RSVP_REQUEST,
            title=localize_text(
                "notifications.reply_by", date=localize_start(reply_by_date), title=event.title
            ),
            body=format_event_summary(event, event.pack),
            subject_id=event.id,
            target_id=event.id,
        )
