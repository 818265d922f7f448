from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from denlight.common.errors import ApiError
from denlight.notifications.models import Broadcast, NotificationKind

MIN_REMINDER_INTERVAL = timedelta(hours=1)


def has_recent_reminder(*, kind: NotificationKind, subject_id: UUID) -> bool:
    return Broadcast.objects.filter(
        subject_id=subject_id, kind=kind, created_at__gt=timezone.now() - MIN_REMINDER_INTERVAL
    ).exists()


def check_reminder_interval(*, kind: NotificationKind, subject_id: UUID) -> None:
    """Rejects a reminder that follows one about the same subject too closely."""
    if has_recent_reminder(kind=kind, subject_id=subject_id):
        message = f"The last reminder is newer than {MIN_REMINDER_INTERVAL}."
        raise ApiError(409, "recently_reminded", message)
