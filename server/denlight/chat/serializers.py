from typing import Any
from uuid import UUID

from rest_framework import serializers

from denlight.chat.access import PostingRestriction
from denlight.chat.limits import MAX_ADMISSIONS_PER_REQUEST, MAX_MESSAGE_LENGTH
from denlight.chat.models import ChannelKind, Message, MessageReportReason, NotificationLevel
from denlight.chat.poll_serializers import PollInputSerializer, PollSerializer
from denlight.common.limits import MAX_MEMBERS_PER_PACK, MAX_NAME_LENGTH
from denlight.common.schema import register_socket_payload
from denlight.common.serializers import CamelCaseModelSerializer
from denlight.packs.models import Member, Role
from denlight.packs.serializers import create_led_den_ids_field


class ChatUserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")


class SenderProfileSerializer(serializers.Serializer[Any]):
    """The current name of someone whose messages a phone may have cached. `id` is the user id."""

    id = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")
    title = serializers.SerializerMethodField()
    isDenLeader = serializers.BooleanField(source="is_den_leader", help_text="False for a parent.")

    def get_title(self, member: Member) -> str:
        """Empty for a parent."""
        return member.title if member.is_leading else ""


class ContactSerializer(serializers.Serializer[Any]):
    """A member of the pack. `id` is the user id."""

    id = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="display_name")
    role = serializers.ChoiceField(Role.choices)
    title = serializers.CharField()
    ledDenIds = create_led_den_ids_field()
    denIds = serializers.SerializerMethodField("get_den_ids")

    def get_den_ids(self, member: Any) -> list[UUID]:
        """The dens of the member's household. Empty unless the caller leads the pack."""
        if not self.context["caller"].is_leading:
            return []
        return [UUID(den["den_id"]) for den in member.household_dens or []]

    def to_representation(self, member: Member) -> dict[str, Any]:
        """A parent receives no title or led dens of another parent."""
        contact: dict[str, Any] = super().to_representation(member)
        if member.is_leading or self.context["caller"].is_leading:
            return contact
        return {**contact, "title": "", "ledDenIds": []}


class ChannelSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="channel.id")
    packId = serializers.UUIDField(source="channel.pack_id")
    kind = serializers.ChoiceField(ChannelKind.choices, source="channel.kind")
    name = serializers.CharField(source="channel.name")
    denId = serializers.UUIDField(source="channel.den_id", allow_null=True)
    revision = serializers.IntegerField(source="channel.revision")
    readSequence = serializers.IntegerField(source="read_state.read_sequence")
    notificationLevel = serializers.ChoiceField(
        NotificationLevel.choices, source="read_state.notification_level"
    )
    peer = ChatUserSerializer(allow_null=True)
    postingRestriction = serializers.ChoiceField(
        PostingRestriction.choices, source="posting_restriction", allow_null=True
    )


class PendingAdmissionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    denId = serializers.UUIDField(source="den_id")
    householdId = serializers.UUIDField(source="household_id")
    memberNames = serializers.ListField(source="member_names", child=serializers.CharField())


class LeaderlessGroupSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ChatOverviewSerializer(serializers.Serializer[Any]):
    """`pendingAdmissions` and `leaderlessGroups` are empty for parents."""

    channels = ChannelSerializer(many=True)
    blockedUsers = ChatUserSerializer(source="blocked_users", many=True)
    senders = SenderProfileSerializer(many=True)
    pendingAdmissions = PendingAdmissionSerializer(source="pending_admissions", many=True)
    leaderlessGroups = LeaderlessGroupSerializer(source="leaderless_groups", many=True)


@register_socket_payload
class ChannelReferenceSerializer(serializers.Serializer[Any]):
    channelId = serializers.UUIDField(source="id")
    packId = serializers.UUIDField(source="pack_id")


@register_socket_payload
class MessageSerializer(CamelCaseModelSerializer[Message]):
    """A deleted message has a null `sender` and an empty `body`."""

    channelId = serializers.UUIDField(source="channel_id")
    sender = ChatUserSerializer(allow_null=True)

    class Meta:
        model = Message
        fields = [
            "id",
            "channelId",
            "sender",
            "senderRole",
            "body",
            "eventId",
            "sequence",
            "revision",
            "sentAt",
        ]


class MessagePageSerializer(serializers.Serializer[Any]):
    """With `isDelta`, `messages` holds every change after the requested revision."""

    messages = MessageSerializer(many=True)
    revision = serializers.IntegerField()
    isDelta = serializers.BooleanField(source="is_delta")


class NoticeBoardSerializer(serializers.Serializer[Any]):
    pinnedMessages = MessageSerializer(source="pinned_messages", many=True)
    polls = PollSerializer(many=True)


@register_socket_payload
class SocketErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    messageId = serializers.UUIDField(source="message_id", allow_null=True)


class FrameSerializer(serializers.Serializer[Any]):
    event = serializers.ChoiceField(["message:send"])
    payload = serializers.DictField()


class MessageIdSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="message_id")


@register_socket_payload
class MessageInputSerializer(MessageIdSerializer):
    """Only an announcement takes `eventId`, `poll` and `isPinned`."""

    channelId = serializers.UUIDField(source="channel_id")
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
    eventId = serializers.UUIDField(source="event_id", required=False)
    poll = PollInputSerializer(required=False)
    isPinned = serializers.BooleanField(source="is_pinned", required=False)


class PinInputSerializer(serializers.Serializer[Any]):
    isPinned = serializers.BooleanField(source="is_pinned")


class MessageQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(required=False, min_value=0)
    before = serializers.IntegerField(required=False, min_value=0)


class UserIdListField(serializers.ListField):
    child = serializers.UUIDField()

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_MEMBERS_PER_PACK, **kwargs)


class GroupInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    userIds = UserIdListField(source="user_ids")


class GroupUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    addedUserIds = UserIdListField(source="added_user_ids", required=False)
    removedUserIds = UserIdListField(source="removed_user_ids", required=False)


class AdmissionInputSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        source="admission_ids", child=serializers.UUIDField(), max_length=MAX_ADMISSIONS_PER_REQUEST
    )


class DirectChannelInputSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="peer_id")


class ChannelReadInputSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField(min_value=0)


class NotificationLevelInputSerializer(serializers.Serializer[Any]):
    level = serializers.ChoiceField(NotificationLevel.choices)


class MessageReportInputSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(MessageReportReason.choices)
