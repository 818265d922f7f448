from uuid import uuid4

from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.notifications.tasks import deliver_broadcasts
from tests.clients import create_client


def queue_announcement(sender, *recipients, **values):
    defaults = {"title": "Maria Lopez", "body": "Use door 4.", "subject_id": uuid4()}
    create_notifications(
        sender=sender,
        recipient_ids=[recipient.id for recipient in recipients],
        kind=NotificationKind.ANNOUNCEMENT,
        target_id=uuid4(),
        **{**defaults, **values},
    )


def fetch_notifications(member):
    """Runs the worker's delivery task, then returns the member's list."""
    deliver_broadcasts()
    return create_client(member.user).get("/notifications").json()
