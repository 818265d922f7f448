import logging

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from django.utils import timezone
from redis import RedisError

from denlight.common.realtime import encode_frame, get_user_group
from denlight.notifications.models import Broadcast, Notification
from denlight.notifications.serializers import NotificationSerializer
from denlight.packs.models import Member

logger = logging.getLogger(__name__)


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
    notifications = Notification.objects.bulk_create(
        Notification(broadcast=broadcast, member=member) for member in members.only("pack", "user")
    )
    broadcast.delivered_at = timezone.now()
    broadcast.save(update_fields=["delivered_at"])
    transaction.on_commit(lambda: _publish_notifications(notifications))
    return True


@async_to_sync
async def _publish_notifications(notifications: list[Notification]) -> None:
    """Uses one event loop for all recipients, because each loop opens a Redis connection."""
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    payloads = NotificationSerializer(notifications, many=True).data
    try:
        for notification, payload in zip(notifications, payloads, strict=True):
            await channel_layer.group_send(
                get_user_group(notification.member.user_id),
                {"type": "send.frame", "frame": encode_frame("notification:new", payload)},
            )
    except RedisError:
        # The outage also closes the sockets, and a device fetches its list on reconnect.
        logger.warning("notification:new events dropped: Redis is unreachable.")
