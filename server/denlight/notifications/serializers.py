from typing import Any

from rest_framework import serializers

from denlight.common.limits import MAX_LISTED_NOTIFICATIONS
from denlight.common.serializers import TimestampField
from denlight.common.translations.localized_text import resolve_text
from denlight.notifications.models import Notification, NotificationKind


class NotificationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    packId = serializers.UUIDField(source="member.pack_id")
    kind = serializers.ChoiceField(NotificationKind.choices, source="broadcast.kind")
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    targetId = serializers.UUIDField(
        source="broadcast.target_id",
        allow_null=True,
        help_text="The meeting, channel or event to open. Null if several events changed.",
    )
    createdAt = TimestampField(source="broadcast.created_at")
    isRead = serializers.BooleanField(source="is_read")

    def get_title(self, notification: Notification) -> str:
        return resolve_text(notification.broadcast.title, notification.member.user.language)

    def get_body(self, notification: Notification) -> str:
        return resolve_text(notification.broadcast.body, notification.member.user.language)


class NotificationIdsSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_LISTED_NOTIFICATIONS)
