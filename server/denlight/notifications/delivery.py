from uuid import UUID

from django.db import transaction
from django.utils import timezone

from denlight.common.bulk_insert import insert_instances
from denlight.common.realtime import encode_frame, publish_user_frames
from denlight.notifications.models import Broadcast, Notification
from denlight.notifications.serializers import NotificationSerializer
from denlight.packs.models import Member


@transaction.atomic
def deliver_next_broadcast() -> bool:
    """Writes one row per recipient of the oldest queued broadcast. False if there is none."""
    broadcast = (
        Broadcast.objects.filter(delivered_at=None)
        .select_for_update(skip_locked=True)
        .order_by("created_at")
        .first()
    )
    if broadcast is None:
        return False
    members = Member.active.filter(id__in=broadcast.recipient_ids)
    recipients = members.select_related("user").only("pack", "user__language")
    notifications = [Notification(broadcast=broadcast, member=member) for member in recipients]
    insert_instances(Notification, notifications)
    broadcast.delivered_at = timezone.now()
    broadcast.save(update_fields=["delivered_at"])
    publish_user_frames(broadcast.pack_id, _build_frames(notifications))
    return True


def _build_frames(notifications: list[Notification]) -> dict[str, list[UUID]]:
    """Returns the user ids by frame. Within one language, the payloads differ only in `id`."""
    samples = {notification.member.user.language: notification for notification in notifications}
    payloads = {
        language: NotificationSerializer(sample).data for language, sample in samples.items()
    }
    user_ids_by_frame = {}
    for notification in notifications:
        user = notification.member.user
        payload = {**payloads[user.language], "id": str(notification.id)}
        user_ids_by_frame[encode_frame("notification:new", payload)] = [user.id]
    return user_ids_by_frame
