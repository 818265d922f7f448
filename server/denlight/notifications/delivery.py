from django.db import transaction
from django.utils import timezone

from denlight.common.realtime import get_user_group, publish_event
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
    members = Member.active.filter(id__in=broadcast.recipient_ids).order_by("joined_at")
    recipients = members.select_related("user").only("pack", "user__language")
    notifications = Notification.objects.bulk_create(
        Notification(broadcast=broadcast, member=member) for member in recipients
    )
    broadcast.delivered_at = timezone.now()
    broadcast.save(update_fields=["delivered_at"])
    payloads = NotificationSerializer(notifications, many=True).data
    for notification, payload in zip(notifications, payloads, strict=True):
        publish_event(get_user_group(notification.member.user_id), "notification:new", payload)
    return True
