"""Who reads and writes a channel. A channel is indistinguishable from missing to non-members."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.den_access import select_den_members, select_user_dens
from denlight.chat.models import Channel, ChannelKind
from denlight.packs.models import LEADING_ROLES, Den, HouseholdDen, Member, Pack
from denlight.packs.ranks import has_den_ended


class PostingRestriction(models.TextChoices):
    """Why a member cannot post. Each value is an error code, and its label is the message."""

    MEMBER_MUTED = "member_muted", "The sender's membership has mutedAt."
    LEADER_REQUIRED = "leader_required", "Announcements require the role leader or coleader."
    RECIPIENT_LEFT = "recipient_left", "The recipient is no longer a member of the pack."
    RECIPIENT_BLOCKED = "recipient_blocked", "The sender has blocked the recipient."
    CHANNEL_READ_ONLY = "channel_read_only", "Neither member is a leader or coleader."
    GROUP_LEADERLESS = "group_leaderless", "No member of the group is a leader or coleader."
    DEN_ENDED = "den_ended", "The channel's den has ended."
    DEN_MERGED = "den_merged", "The channel's den has mergedIntoId."


def select_channels(user: User) -> QuerySet[Channel]:
    """Leading a pack grants no access to its groups or direct channels."""
    channels = _select_joined_channels(user, select_user_dens(user).values("id"))
    return channels.filter(pack_id__in=Member.active.filter(user=user).values("pack_id"))


def select_member_channels(member: Member) -> QuerySet[Channel]:
    """Like `select_channels` for one pack, with a much smaller query for a parent."""
    admissions = HouseholdDen.objects.filter(household_id=member.household_id, is_admitted=True)
    den_ids = (
        select_user_dens(member.user).values("id")
        if member.is_leading
        else admissions.values("den_id")
    )
    return _select_joined_channels(member.user, den_ids).filter(pack_id=member.pack_id)


def _select_joined_channels(user: User, den_ids: QuerySet[Any, Any]) -> QuerySet[Channel]:
    return Channel.objects.alias(current_den_id=Coalesce("den__merged_into_id", "den_id")).filter(
        Q(kind=ChannelKind.ANNOUNCEMENTS)
        | Q(current_den_id__in=den_ids)
        | Q(id__in=user.channels.values("id"))
    )


def select_groups(user: User, pack_id: UUID) -> QuerySet[Channel]:
    return select_channels(user).filter(pack_id=pack_id, kind=ChannelKind.GROUP)


def select_leaderless_groups(pack_id: UUID) -> QuerySet[Channel]:
    leaders = Member.active.filter(pack_id=pack_id, role__in=LEADING_ROLES)
    groups = Channel.objects.filter(pack_id=pack_id, kind=ChannelKind.GROUP)
    return groups.exclude(users__in=leaders.values("user_id"))


def get_channel(*, user: User, channel_id: UUID) -> Channel:
    return get_object_or_404(select_channels(user), id=channel_id)


def lock_channel(channel_id: UUID) -> Channel:
    """Serializes a channel's writers, so that revisions commit in order."""
    return get_object_or_404(Channel.objects.select_for_update(no_key=True), id=channel_id)


def select_channel_members(channel: Channel) -> QuerySet[Member]:
    if channel.den:
        return select_den_members(channel.den)
    members = Member.active.filter(pack_id=channel.pack_id)
    if channel.kind == ChannelKind.ANNOUNCEMENTS:
        return members
    return members.filter(user__channels=channel)


def list_leader_ids(channel: Channel) -> list[UUID]:
    leaders = select_channel_members(channel).filter(role__in=LEADING_ROLES)
    return list(leaders.values_list("user_id", flat=True))


def get_posting_restriction(
    *, channel: Channel, member: Member, has_leader: bool, has_peer: bool, is_peer_blocked: bool
) -> PostingRestriction | None:
    """`has_leader` is true if a leader or coleader is in the channel. The peer is the other member
    of a direct channel, until that member leaves the pack."""
    if member.muted_at:
        return PostingRestriction.MEMBER_MUTED
    if channel.kind == ChannelKind.ANNOUNCEMENTS:
        return None if member.is_leading else PostingRestriction.LEADER_REQUIRED
    if channel.den:
        return get_den_restriction(channel.den, member.pack)
    if channel.kind == ChannelKind.GROUP:
        return None if has_leader else PostingRestriction.GROUP_LEADERLESS
    if not has_peer:
        return PostingRestriction.RECIPIENT_LEFT
    if not has_leader:
        return PostingRestriction.CHANNEL_READ_ONLY
    return PostingRestriction.RECIPIENT_BLOCKED if is_peer_blocked else None


def get_den_restriction(den: Den, pack: Pack) -> PostingRestriction | None:
    if den.merged_into_id:
        return PostingRestriction.DEN_MERGED
    return PostingRestriction.DEN_ENDED if has_den_ended(den, pack) else None
