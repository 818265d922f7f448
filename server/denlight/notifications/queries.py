from django.db.models import QuerySet

from denlight.accounts.models import User
from denlight.common.limits import MAX_LISTED_NOTIFICATIONS
from denlight.notifications.models import Notification

# Loads only what NotificationSerializer reads.
LISTED_NOTIFICATIONS = (
    Notification.objects.filter(member__removed_at=None)
    .select_related("broadcast", "member__user")
    .only(
        "broadcast__body",
        "broadcast__created_at",
        "broadcast__kind",
        "broadcast__target_id",
        "broadcast__title",
        "is_read",
        "member__pack",
        "member__user__language",
    )
    .order_by("-broadcast__created_at", "id")
)


def list_notifications(*, user: User) -> QuerySet[Notification]:
    """Returns the newest first. A removed member's notifications are excluded."""
    return LISTED_NOTIFICATIONS.filter(member__user=user)[:MAX_LISTED_NOTIFICATIONS]
