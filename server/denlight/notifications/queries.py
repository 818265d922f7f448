from django.db.models import QuerySet

from denlight.accounts.models import User
from denlight.common.limits import MAX_LISTED_NOTIFICATIONS
from denlight.notifications.models import Notification


def list_notifications(*, user: User) -> QuerySet[Notification]:
    """Returns the newest first. A removed member's notifications are excluded."""
    return (
        Notification.objects.filter(member__user=user, member__removed_at=None)
        .select_related("broadcast", "member__user")
        .defer("broadcast__recipient_ids")
        .order_by("-broadcast__created_at", "id")[:MAX_LISTED_NOTIFICATIONS]
    )
