from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.access import (
    PostingRestriction,
    get_den_restriction,
    get_posting_restriction,
    select_channel_members,
    select_channels,
    select_leaderless_groups,
    select_member_channels,
)
from denlight.chat.admissions import PendingAdmission, list_pending_admissions
from denlight.chat.den_access import select_den_leaders
from denlight.chat.limits import MESSAGE_PAGE_SIZE
from denlight.chat.models import Channel, ChannelKind, Message, ReadState
from denlight.common.text import fold_text
from denlight.packs.models import LEADING_ROLES, Member
from denlight.packs.queries import list_den_leader_ids

NAMED_USERS = User.objects.only("display_name")
SENDERS = (
    Member.objects.select_related("user").only("role", "title", "user__display_name").order_by("id")
)


@dataclass
class MemberChannel:
    """A channel as one member sees it."""

    channel: Channel
    read_state: ReadState
    peer: User | None
    posting_restriction: PostingRestriction | None


@dataclass
class ChatOverview:
    channels: list[MemberChannel]
    blocked_users: list[User]
    senders: Iterable[Member]
    # Only leaders and coleaders receive these.
    pending_admissions: list[PendingAdmission] = field(default_factory=list)
    leaderless_groups: list[Channel] = field(default_factory=list)


@dataclass
class MessagePage:
    messages: Iterable[Message]
    revision: int
    is_delta: bool


def load_overview(*, member: Member) -> ChatOverview:
    blocked_users = list(NAMED_USERS.filter(blocked_by__user=member.user))
    blocked_users.sort(key=lambda user: fold_text(user.display_name))
    readable_channels = _list_readable_channels(member)
    leaderless_groups = []
    if member.is_leading or any(channel.kind == ChannelKind.GROUP for channel in readable_channels):
        leaderless_groups = list(select_leaderless_groups(member.pack_id))
        leaderless_groups.sort(key=lambda group: fold_text(group.name))
    channels = _describe_channels(member, readable_channels, blocked_users, leaderless_groups)
    overview = ChatOverview(channels, blocked_users, _select_senders(member, channels))
    if member.is_leading:
        overview.pending_admissions = list_pending_admissions(leader=member)
        overview.leaderless_groups = leaderless_groups
    return overview


def load_messages(
    *, channel: Channel, since: int | None = None, before: int | None = None
) -> MessagePage:
    """Returns the messages sent or deleted after revision `since`, if they fit in one page.

    Otherwise returns the newest page, below sequence `before` if that is given.
    """
    messages = channel.messages.select_related("sender")
    if since is not None and 0 <= channel.revision - since <= MESSAGE_PAGE_SIZE:
        changes = messages.filter(revision__gt=since).order_by("revision")[: MESSAGE_PAGE_SIZE + 1]
        if len(changes) <= MESSAGE_PAGE_SIZE:
            return MessagePage(changes, channel.revision, is_delta=True)
    if before is not None:
        messages = messages.filter(sequence__lt=before)
    newest_first = list(messages.order_by("-sequence")[:MESSAGE_PAGE_SIZE])
    return MessagePage(newest_first[::-1], channel.revision, is_delta=False)


def select_contacts(*, member: Member) -> QuerySet[Member]:
    """The members that `member` may message directly: for a parent, only those who lead."""
    others = Member.active.filter(pack_id=member.pack_id).exclude(id=member.id)
    return others if member.is_leading else others.filter(role__in=LEADING_ROLES)


def select_visible_members(*, member: Member, channel_id: UUID) -> QuerySet[Member]:
    """The members of a group or a den's channel. In a den's, a parent sees only its leaders."""
    channels = select_channels(member.user).filter(kind__in=[ChannelKind.DEN, ChannelKind.GROUP])
    channel = get_object_or_404(channels, id=channel_id, pack_id=member.pack_id)
    if channel.den and not member.is_leading:
        return select_den_leaders(channel.den)
    return select_channel_members(channel)


def _select_senders(member: Member, channels: list[MemberChannel]) -> QuerySet[Member]:
    """Those who lead the pack, and anyone with a message in `channels`."""
    messages = Message.objects.filter(
        sender=OuterRef("user"), channel__in=[entry.channel for entry in channels]
    )
    is_leading = Q(role__in=LEADING_ROLES)
    senders = SENDERS.filter(is_leading | Exists(messages), pack_id=member.pack_id)
    return senders.annotate(is_den_leader=is_leading & Q(id__in=list_den_leader_ids(member.pack)))


def _list_readable_channels(member: Member) -> list[Channel]:
    """Leaves out the channel of an ended or merged den if it has no messages."""
    return [
        channel
        for channel in select_member_channels(member).select_related("den").order_by("-updated_at")
        if channel.revision or not (channel.den and get_den_restriction(channel.den, member.pack))
    ]


def _describe_channels(
    member: Member,
    channels: list[Channel],
    blocked_users: list[User],
    leaderless_groups: list[Channel],
) -> list[MemberChannel]:
    peers, peer_members = _load_peers(member, channels)
    read_states = {state.channel_id: state for state in member.user.read_states.all()}

    def build_member_channel(channel: Channel) -> MemberChannel:
        peer = peers.get(channel.id)
        peer_member = peer_members.get(peer.id) if peer else None
        if peer_member:
            has_leader = member.is_leading or peer_member.is_leading
        else:
            has_leader = channel not in leaderless_groups
        restriction = get_posting_restriction(
            channel=channel,
            member=member,
            has_leader=has_leader,
            has_peer=peer_member is not None,
            is_peer_blocked=peer in blocked_users,
        )
        return MemberChannel(channel, read_states.get(channel.id) or ReadState(), peer, restriction)

    return [build_member_channel(channel) for channel in channels]


def _load_peers(
    member: Member, channels: list[Channel]
) -> tuple[dict[UUID, User], dict[UUID, Member]]:
    """Returns the other users of direct channels by channel id, and their members by user id."""
    direct_ids = [channel.id for channel in channels if channel.kind == ChannelKind.DIRECT]
    if not direct_ids:
        return {}, {}
    links = Channel.users.through.objects.filter(channel_id__in=direct_ids).select_related("user")
    peers = {link.channel_id: link.user for link in links.exclude(user=member.user)}
    active_peers = Member.active.filter(pack_id=member.pack_id, user__in=peers.values())
    return peers, {peer.user_id: peer for peer in active_peers}
