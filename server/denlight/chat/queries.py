from collections.abc import Iterable
from dataclasses import dataclass

from django.db.models import Max, Q, QuerySet

from denlight.accounts.models import User
from denlight.chat.access import PostingRestriction, get_posting_restriction, select_channels
from denlight.chat.limits import MESSAGE_PAGE_SIZE
from denlight.chat.models import Channel, ChannelKind, Message, ReadState
from denlight.packs.models import LEADING_ROLES, Household, Member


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
    family_read_sequences: list[int]


@dataclass
class MessagePage:
    messages: Iterable[Message]
    revision: int
    is_delta: bool


def load_overview(*, member: Member) -> ChatOverview:
    """Creates the pack's announcements channel on first use."""
    announcements, _ = Channel.objects.get_or_create(
        pack_id=member.pack_id, kind=ChannelKind.ANNOUNCEMENTS
    )
    blocked_users = list(User.objects.filter(blocked_by__user=member.user).order_by("display_name"))
    return ChatOverview(
        channels=_list_channels(member, blocked_users),
        blocked_users=blocked_users,
        family_read_sequences=(
            _list_family_read_sequences(member, announcements) if member.is_leading else []
        ),
    )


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


def _list_channels(member: Member, blocked_users: list[User]) -> list[MemberChannel]:
    channels = select_channels(member.user).filter(pack_id=member.pack_id).order_by("-updated_at")
    direct_ids = [channel.id for channel in channels if channel.kind == ChannelKind.DIRECT]
    peer_links = Channel.users.through.objects.filter(channel_id__in=direct_ids).exclude(
        user=member.user
    )
    peers = {link.channel_id: link.user for link in peer_links.select_related("user")}
    active_peers = Member.active.filter(pack_id=member.pack_id, user__in=peers.values())
    peer_members = {peer.user_id: peer for peer in active_peers}
    read_states = {state.channel_id: state for state in member.user.read_states.all()}

    def build_member_channel(channel: Channel) -> MemberChannel:
        peer = peers.get(channel.id)
        restriction = get_posting_restriction(
            channel=channel,
            member=member,
            peer=peer_members.get(peer.id) if peer else None,
            is_peer_blocked=peer in blocked_users,
        )
        return MemberChannel(channel, read_states.get(channel.id) or ReadState(), peer, restriction)

    return [build_member_channel(channel) for channel in channels]


def _list_family_read_sequences(member: Member, channel: Channel) -> list[int]:
    """The highest sequence that each other household has read, sorted to identify none."""
    read_sequence = Max(
        "members__user__read_states__read_sequence",
        filter=Q(members__user__read_states__channel=channel),
        default=0,
    )
    others = Household.active.filter(pack_id=member.pack_id).exclude(id=member.household_id)
    households = others.values("id").annotate(read_sequence=read_sequence)
    return sorted(household["read_sequence"] for household in households)
