from celery import shared_task
from django.utils import timezone

from denlight.event_notifications.edit_delivery import notify_next_event_edit
from denlight.event_notifications.reply_by_reminders import send_due_reply_by_reminders


@shared_task
def notify_event_edits() -> None:
    """Runs after a push, and periodically for edits that timed out or met a Redis outage."""
    while notify_next_event_edit():
        pass


@shared_task
def send_reply_by_reminders() -> None:
    send_due_reply_by_reminders(now=timezone.now())
