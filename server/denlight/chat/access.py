"""Who reads and writes a channel. A channel is indistinguishable from missing to non-members."""

from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.models import Channel, ChannelKind
from denlight.packs.models import Member


class PostingRestriction(models.TextChoices):
    """Why a member cannot post. Each value is an error code, and its label is the message."""

    MEMBER_MUTED = "member_muted", "The sender's membership has mutedAt."
    LEADER_REQUIRED = "leader_required", "Announcements require the role leader or coleader."
    RECIPIENT_LEFT = "recipient_left", "The recipient is no longer a member of the pack."
    RECIPIENT_BLOCKED = "recipient_blocked", "The sender has blocked the recipient."
    CHANNEL_READ_ONLY = "channel_read_only", "Neither member is a leader or coleader."


def select_channels(user: User) -> QuerySet[Channel]:
    """Leading a pack grants no access to its groups or direct channels."""
    return Channel.objects.filter(
        Q(kind=ChannelKind.ANNOUNCEMENTS) | Q(id__in=user.channels.values("id")),
        pack_id__in=Member.active.filter(user=user).values("pack_id"),
    )


def select_groups(user: User, pack_id: UUID) -> QuerySet[Channel]:
    return select_channels(user).filter(pack_id=pack_id, kind=ChannelKind.GROUP)


def get_channel(*, user: User, channel_id: UUID) -> Channel:
    return get_object_or_404(select_channels(user), id=channel_id)


def lock_channel(channel_id: UUID) -> Channel:
    """Serializes a channel's writers, so that revisions commit in order."""
    return get_object_or_404(Channel.objects.select_for_update(no_key=True), id=channel_id)


def select_channel_members(channel: Channel) -> QuerySet[Member]:
    members = Member.active.filter(pack_id=channel.pack_id)
    if channel.kind == ChannelKind.ANNOUNCEMENTS:
        return members
    return members.filter(user__channels=channel)


def get_posting_restriction(
    *, channel: Channel, member: Member, peer: Member | None, is_peer_blocked: bool
) -> PostingRestriction | None:
    """`peer` is the other member of a direct channel, or None after that member has left."""
    if member.muted_at:
        return PostingRestriction.MEMBER_MUTED
    if channel.kind == ChannelKind.ANNOUNCEMENTS:
        return None if member.is_leading else PostingRestriction.LEADER_REQUIRED
    if channel.kind == ChannelKind.GROUP:
        return None
    if peer is None:
        return PostingRestriction.RECIPIENT_LEFT
    if not member.is_leading and not peer.is_leading:
        return PostingRestriction.CHANNEL_READ_ONLY
    return PostingRestriction.RECIPIENT_BLOCKED if is_peer_blocked else None
