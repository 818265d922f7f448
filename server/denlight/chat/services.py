"""A user's own chat state: direct channels, read positions and blocks."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.access import get_channel
from denlight.chat.messaging import erase_messages
from denlight.chat.models import Channel, ChannelKind, Message, UserBlock
from denlight.chat.notifications import (
    mark_channel_notifications_read,
    withdraw_blocked_notifications,
)
from denlight.chat.queries import select_contacts
from denlight.chat.realtime import publish_channel_update, publish_channel_updates
from denlight.common.bulk_delete import delete_rows
from denlight.common.errors import ApiError
from denlight.notifications.models import Broadcast
from denlight.notifications.services import withdraw_broadcasts
from denlight.packs.access import get_member
from denlight.packs.models import Member
from denlight.packs.realtime import PackTopic, publish_to_members


@transaction.atomic
def open_direct_channel(*, user: User, pack_id: UUID, peer_id: UUID) -> Channel:
    """Returns the pair's channel, creating it if needed. One of the two must lead the pack."""
    member = get_member(user=user, pack_id=pack_id)
    peer = select_contacts(member=member).filter(user_id=peer_id).first()
    if peer is None:
        # The same response for a parent and a non-member, so it reveals nobody's membership.
        raise ApiError(403, "recipient_not_allowed", "userId is not among the contacts.")
    user_ids = sorted([user.id, peer_id])
    channel, _ = Channel.objects.get_or_create(
        pack_id=pack_id, kind=ChannelKind.DIRECT, direct_key=":".join(map(str, user_ids))
    )
    channel.users.add(user, peer.user)
    return channel


def mark_channel_read(*, user: User, channel_id: UUID, sequence: int) -> None:
    """Advances the user's read position. It never moves back, or past the channel's revision."""
    channel = get_channel(user=user, channel_id=channel_id)
    read_sequence = min(sequence, channel.revision)
    channel.read_states.get_or_create(user=user)
    outdated_states = channel.read_states.filter(user=user, read_sequence__lt=read_sequence)
    outdated_states.update(read_sequence=read_sequence)
    mark_channel_notifications_read(user=user, channel=channel)


def set_notification_level(*, user: User, channel_id: UUID, level: str) -> None:
    channel = get_channel(user=user, channel_id=channel_id)
    channel.read_states.update_or_create(user=user, defaults={"notification_level": level})
    publish_channel_update(channel, [user.id])


@transaction.atomic
def block_user(*, user: User, blocked_user_id: UUID) -> None:
    blocked_user = get_object_or_404(User.objects.exclude(id=user.id), id=blocked_user_id)
    UserBlock.objects.get_or_create(user=user, blocked_user=blocked_user)
    withdraw_blocked_notifications(user=user, blocked_user=blocked_user)
    _publish_block_change(user)


def unblock_user(*, user: User, blocked_user_id: UUID) -> None:
    UserBlock.objects.filter(user=user, blocked_user_id=blocked_user_id).delete()
    _publish_block_change(user)


@transaction.atomic
def remove_member_from_chat(*, member: Member) -> None:
    """Removes `member` from the pack's groups. Their messages and direct channels remain."""
    groups = member.user.channels.filter(pack_id=member.pack_id, kind=ChannelKind.GROUP)
    for group in groups:
        publish_channel_update(group, [member.user_id])
    member.user.channels.remove(*groups)


@transaction.atomic
def delete_chat_data(*, user: User) -> None:
    """Deletes the user's direct channels, and their messages in all other channels."""
    messages = Message.objects.filter(sender=user)
    # A message's notification holds its text and the sender's name.
    withdraw_broadcasts(Broadcast.objects.filter(subject_id__in=messages.values("id")))
    erase_messages(messages=messages)
    delete_channels(list(user.channels.filter(kind=ChannelKind.DIRECT)))


def delete_channels(channels: list[Channel]) -> None:
    if not channels:
        return
    publish_channel_updates(channels)
    channel_ids = [channel.id for channel in channels]
    pack_ids = {channel.pack_id for channel in channels}
    # The notifications hold the text of both sides' messages.
    withdraw_broadcasts(Broadcast.objects.filter(pack_id__in=pack_ids, target_id__in=channel_ids))
    delete_rows(Channel.objects.filter(id__in=channel_ids))


def _publish_block_change(user: User) -> None:
    """Makes the other phones of `user` hide or show the blocked user's messages."""
    memberships = Member.active.filter(user=user)
    for pack_id in memberships.values_list("pack_id", flat=True):
        publish_to_members(pack_id, memberships.filter(pack_id=pack_id), PackTopic.CHANNELS)
