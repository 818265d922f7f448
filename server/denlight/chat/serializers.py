from typing import Any
from uuid import UUID

from rest_framework import serializers

from denlight.chat.access import PostingRestriction
from denlight.chat.limits import MAX_MESSAGE_LENGTH
from denlight.chat.models import ChannelKind, Message, MessageReportReason
from denlight.common.limits import MAX_MEMBERS_PER_PACK, MAX_NAME_LENGTH
from denlight.common.schema import register_socket_payload
from denlight.common.serializers import CamelCaseModelSerializer
from denlight.packs.models import Member, Role
from denlight.packs.serializers import create_led_den_ids_field


class ChatUserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")


class ContactSerializer(serializers.Serializer[Any]):
    """A member of the pack. `id` is the user id."""

    id = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")
    role = serializers.ChoiceField(Role.choices)
    title = serializers.CharField()
    ledDenIds = create_led_den_ids_field()
    denIds = serializers.SerializerMethodField("get_den_ids")

    def get_den_ids(self, member: Member) -> list[UUID]:
        """The dens of the member's household. Empty unless the caller leads the pack."""
        if not self.context["caller"].is_leading:
            return []
        return [den.den_id for den in member.household.dens.all()]


class ChannelSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="channel.id")
    packId = serializers.UUIDField(source="channel.pack_id")
    kind = serializers.ChoiceField(ChannelKind.choices, source="channel.kind")
    name = serializers.CharField(source="channel.name")
    revision = serializers.IntegerField(source="channel.revision")
    readSequence = serializers.IntegerField(source="read_state.read_sequence")
    isMuted = serializers.BooleanField(source="read_state.is_muted")
    peer = ChatUserSerializer(allow_null=True)
    postingRestriction = serializers.ChoiceField(
        PostingRestriction.choices, source="posting_restriction", allow_null=True
    )


class ChatOverviewSerializer(serializers.Serializer[Any]):
    """`familyReadSequences` has one entry per other household, and is empty for parents."""

    channels = ChannelSerializer(many=True)
    blockedUsers = ChatUserSerializer(source="blocked_users", many=True)
    familyReadSequences = serializers.ListField(
        source="family_read_sequences", child=serializers.IntegerField()
    )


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
            "sequence",
            "revision",
            "sentAt",
        ]


class MessagePageSerializer(serializers.Serializer[Any]):
    """With `isDelta`, `messages` holds every change after the requested revision."""

    messages = MessageSerializer(many=True)
    revision = serializers.IntegerField()
    isDelta = serializers.BooleanField(source="is_delta")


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
    channelId = serializers.UUIDField(source="channel_id")
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class MessageQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(required=False, min_value=0)
    before = serializers.IntegerField(required=False, min_value=0)


class GroupInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    userIds = serializers.ListField(
        source="user_ids", child=serializers.UUIDField(), max_length=MAX_MEMBERS_PER_PACK
    )


class DirectChannelInputSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="peer_id")


class ChannelReadInputSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField(min_value=0)


class ChannelMuteInputSerializer(serializers.Serializer[Any]):
    isMuted = serializers.BooleanField(source="is_muted")


class MessageReportInputSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(MessageReportReason.choices)
