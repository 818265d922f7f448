from celery import shared_task

from denlight.event_notifications.edit_delivery import notify_next_event_edit


@shared_task
def notify_event_edits() -> None:
    """Runs after a push, and periodically for edits that timed out or met a Redis outage."""
    while notify_next_event_edit():
        pass
