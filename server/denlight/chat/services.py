"""Creates channels and changes who is in them."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.access import get_channel, select_channel_members, select_groups
from denlight.chat.messaging import erase_messages
from denlight.chat.models import Channel, ChannelKind, Message, UserBlock
from denlight.chat.notifications import mark_channel_notifications_read
from denlight.chat.queries import select_contacts
from denlight.chat.realtime import (
    list_recipient_ids,
    publish_channel_update,
    publish_channel_updates,
)
from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words
from denlight.notifications.models import Broadcast
from denlight.packs.access import get_leading_member, get_member
from denlight.packs.models import LEADING_ROLES, Member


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


@transaction.atomic
def save_group(
    *, user: User, pack_id: UUID, channel_id: UUID, name: str, user_ids: Sequence[UUID]
) -> Channel:
    """Creates or replaces a group. It always includes `user`, and ignores non-members' ids."""
    get_leading_member(user=user, pack_id=pack_id)
    check_words(name)
    channel, is_new = Channel.objects.get_or_create(
        id=channel_id, defaults={"pack_id": pack_id, "kind": ChannelKind.GROUP}
    )
    if not is_new:
        channel = _lock_group(user, pack_id, channel_id)
    previous_ids = list_recipient_ids(channel)
    members = Member.active.filter(pack_id=pack_id, user_id__in=[user.id, *user_ids])
    channel.users.set(User.objects.filter(memberships__in=members))
    channel.name = name
    channel.save(update_fields=["name", "updated_at"])
    publish_channel_update(channel, {*previous_ids, *list_recipient_ids(channel)})
    return channel


@transaction.atomic
def delete_group(*, user: User, pack_id: UUID, channel_id: UUID) -> None:
    get_leading_member(user=user, pack_id=pack_id)
    _delete_channels([_lock_group(user, pack_id, channel_id)])


@transaction.atomic
def leave_group(*, user: User, pack_id: UUID, channel_id: UUID) -> None:
    """A group's only leader cannot leave, because nobody else could then moderate it."""
    channel = _lock_group(user, pack_id, channel_id)
    if _list_leader_ids(channel) == [user.id]:
        raise ApiError(409, "last_group_leader", "The group has no other leader or coleader.")
    _remove_from_groups([channel], user)


def mark_channel_read(*, user: User, channel_id: UUID, sequence: int) -> None:
    """Advances the user's read position. It never moves back, or past the channel's revision."""
    channel = get_channel(user=user, channel_id=channel_id)
    read_sequence = min(sequence, channel.revision)
    channel.read_states.get_or_create(user=user)
    outdated_states = channel.read_states.filter(user=user, read_sequence__lt=read_sequence)
    has_advanced = outdated_states.update(read_sequence=read_sequence) > 0
    mark_channel_notifications_read(user=user, channel=channel)
    if has_advanced and channel.kind == ChannelKind.ANNOUNCEMENTS:
        publish_channel_update(channel, _list_leader_ids(channel))


def set_channel_muted(*, user: User, channel_id: UUID, is_muted: bool) -> None:
    channel = get_channel(user=user, channel_id=channel_id)
    channel.read_states.update_or_create(user=user, defaults={"is_muted": is_muted})


def block_user(*, user: User, blocked_user_id: UUID) -> None:
    blocked_user = get_object_or_404(User.objects.exclude(id=user.id), id=blocked_user_id)
    UserBlock.objects.get_or_create(user=user, blocked_user=blocked_user)


def unblock_user(*, user: User, blocked_user_id: UUID) -> None:
    UserBlock.objects.filter(user=user, blocked_user_id=blocked_user_id).delete()


@transaction.atomic
def remove_member_from_chat(*, member: Member) -> None:
    """Removes `member` from the pack's groups. Their messages and direct channels remain."""
    groups = member.user.channels.filter(pack_id=member.pack_id, kind=ChannelKind.GROUP)
    _remove_from_groups(list(groups), member.user)


@transaction.atomic
def delete_chat_data(*, user: User) -> None:
    """Deletes the user's direct channels, and their messages in all other channels."""
    messages = Message.objects.filter(sender=user)
    # A message's notification holds its text and the sender's name.
    Broadcast.objects.filter(subject_id__in=messages.values("id")).delete()
    erase_messages(messages=messages)
    _delete_channels(list(user.channels.filter(kind=ChannelKind.DIRECT)))


def _lock_group(user: User, pack_id: UUID, channel_id: UUID) -> Channel:
    groups = select_groups(user, pack_id)
    return get_object_or_404(groups.select_for_update(no_key=True), id=channel_id)


def _list_leader_ids(channel: Channel) -> list[UUID]:
    leaders = select_channel_members(channel).filter(role__in=LEADING_ROLES)
    return list(leaders.values_list("user_id", flat=True))


def _remove_from_groups(groups: list[Channel], user: User) -> None:
    for group in groups:
        publish_channel_update(group, [user.id])
    user.channels.remove(*groups)


def _delete_channels(channels: list[Channel]) -> None:
    publish_channel_updates(channels)
    channel_ids = [channel.id for channel in channels]
    # The notifications hold the text of both sides' messages.
    Broadcast.objects.filter(target_id__in=channel_ids).delete()
    Channel.objects.filter(id__in=channel_ids).delete()
