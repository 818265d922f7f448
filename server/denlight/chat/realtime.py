from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from denlight.chat.access import select_channel_members
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.chat.serializers import ChannelReferenceSerializer, MessageSerializer
from denlight.common.realtime import encode_frame, publish_user_frames
from denlight.common.serializers import serialize_output
from denlight.packs.models import Member


def list_recipient_ids(channel: Channel) -> list[UUID]:
    return list(select_channel_members(channel).values_list("user_id", flat=True))


def publish_message(message: Message, user_ids: Collection[UUID]) -> None:
    frame = encode_frame("message:new", serialize_output(MessageSerializer, message))
    publish_user_frames(message.channel.pack_id, {frame: user_ids})


def publish_channel_update(channel: Channel, user_ids: Collection[UUID]) -> None:
    publish_user_frames(channel.pack_id, {_encode_channel_update(channel): user_ids})


def publish_channel_updates(channels: Collection[Channel]) -> None:
    """A member of several of `channels` gets one event, which refreshes all of the pack's."""
    for pack_id in {channel.pack_id for channel in channels}:
        pack_channels = [channel for channel in channels if channel.pack_id == pack_id]
        user_ids_by_channel = defaultdict(list)
        for user_id, channel in _find_user_channels(pack_id, pack_channels).items():
            user_ids_by_channel[channel].append(user_id)
        publish_user_frames(
            pack_id,
            {_encode_channel_update(channel): ids for channel, ids in user_ids_by_channel.items()},
        )


def _find_user_channels(pack_id: UUID, channels: list[Channel]) -> dict[UUID, Channel]:
    """Maps the id of each user who is in any of `channels` to one that the user is in."""
    channels_by_id = {channel.id: channel for channel in channels}
    links = Channel.users.through.objects.filter(
        channel__in=channels, user_id__in=Member.active.filter(pack_id=pack_id).values("user_id")
    )
    user_channels = {
        user_id: channels_by_id[channel_id]
        for user_id, channel_id in links.values_list("user_id", "channel_id")
    }
    for channel in channels:
        if channel.kind in (ChannelKind.ANNOUNCEMENTS, ChannelKind.DEN):
            user_channels.update(dict.fromkeys(list_recipient_ids(channel), channel))
    return user_channels


def _encode_channel_update(channel: Channel) -> str:
    return encode_frame("channel:update", serialize_output(ChannelReferenceSerializer, channel))
