from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from denlight.chat.access import select_channel_members
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.chat.serializers import ChannelReferenceSerializer, MessageSerializer
from denlight.common.realtime import (
    encode_frame,
    get_pack_group,
    get_user_group,
    publish_event,
    publish_on_commit,
)
from denlight.packs.models import Member

# Above this recipient count, one send to the pack's group is faster than one send per user.
MAX_USER_GROUP_SENDS = 10


def list_recipient_ids(channel: Channel) -> list[UUID]:
    return list(select_channel_members(channel).values_list("user_id", flat=True))


def publish_message(message: Message, user_ids: Collection[UUID]) -> None:
    _publish_to_users(message.channel, user_ids, "message:new", MessageSerializer(message).data)


def publish_channel_update(channel: Channel, user_ids: Collection[UUID]) -> None:
    _publish_to_users(channel, user_ids, "channel:update", ChannelReferenceSerializer(channel).data)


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


def _publish_to_users(
    channel: Channel, user_ids: Collection[UUID], event: str, payload: Mapping[str, Any]
) -> None:
    if len(user_ids) <= MAX_USER_GROUP_SENDS:
        for user_id in user_ids:
            publish_event(get_user_group(user_id), event, payload)
        return
    message = {
        "type": "send.addressed.frame",
        "frame": encode_frame(event, payload),
        # The channel layer cannot serialize a set, and each socket looks up its own id.
        "user_ids": dict.fromkeys(map(str, user_ids)),
    }
    publish_on_commit(get_pack_group(channel.pack_id), message)
