from collections.abc import Collection
from uuid import UUID

from denlight.chat.access import select_channel_members
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.chat.serializers import ChannelReferenceSerializer, MessageSerializer
from denlight.common.realtime import encode_frame, publish_user_frames
from denlight.packs.models import Member


def list_recipient_ids(channel: Channel) -> list[UUID]:
    return list(select_channel_members(channel).values_list("user_id", flat=True))


def publish_message(message: Message, user_ids: Collection[UUID]) -> None:
    frame = encode_frame("message:new", MessageSerializer(message).data)
    publish_user_frames(message.channel.pack_id, {frame: user_ids})


def publish_channel_update(channel: Channel, user_ids: Collection[UUID]) -> None:
    frame = encode_frame("channel:update", ChannelReferenceSerializer(channel).data)
    publish_user_frames(channel.pack_id, {frame: user_ids})


def publish_channel_updates(channels: Collection[Channel]) -> None:
    """Publishes to the members of each channel, in two queries plus two for each den's."""
    members = Member.active.filter(pack_id__in={channel.pack_id for channel in channels})
    memberships = list(members.values_list("pack_id", "user_id"))
    channel_users = Channel.users.through.objects.filter(channel__in=channels)
    links = set(channel_users.values_list("channel_id", "user_id"))
    for channel in channels:
        user_ids = [user_id for pack_id, user_id in memberships if pack_id == channel.pack_id]
        if channel.kind == ChannelKind.DEN:
            user_ids = list_recipient_ids(channel)
        elif channel.kind != ChannelKind.ANNOUNCEMENTS:
            user_ids = [user_id for user_id in user_ids if (channel.id, user_id) in links]
        publish_channel_update(channel, user_ids)
