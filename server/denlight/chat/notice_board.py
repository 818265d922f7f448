"""A pack's pins and polls. They change after their announcement is sent, without its revision."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.access import lock_channel
from denlight.chat.limits import MAX_PINS_PER_PACK
from denlight.chat.models import Ballot, Channel, ChannelKind, Message, Poll
from denlight.common.errors import ApiError
from denlight.packs.access import get_leading_member
from denlight.packs.models import HouseholdProfile, Member
from denlight.packs.realtime import PackTopic, publish_pack_change


@dataclass
class MemberPoll:
    """A poll as one member sees it: the totals, and no other member's ballot."""

    poll: Poll
    vote_counts: list[int]
    ballot_count: int
    own_option_indexes: list[int]
    unregistered_ballots: list[Ballot]


@dataclass
class NoticeBoard:
    pinned_messages: Iterable[Message]
    polls: list[MemberPoll]


def load_notice_board(*, member: Member) -> NoticeBoard:
    pins = Message.objects.filter(channel__pack_id=member.pack_id, pinned_at__isnull=False)
    polls = list(Poll.objects.filter(message__channel__pack_id=member.pack_id).order_by("id"))
    ballots = Ballot.objects.filter(poll__in=polls).exclude(option_indexes=[])
    selections: dict[UUID, dict[UUID, list[int]]] = defaultdict(dict)
    for poll_id, household_id, indexes in ballots.values_list(
        "poll", "household", "option_indexes"
    ):
        selections[poll_id][household_id] = indexes
    managed_ids = _list_managed_household_ids(member)
    return NoticeBoard(
        pinned_messages=pins.select_related("sender").order_by("-pinned_at"),
        polls=[_count_votes(poll, selections[poll.id], member, managed_ids) for poll in polls],
    )


@transaction.atomic
def set_message_pinned(*, user: User, message_id: UUID, is_pinned: bool) -> None:
    channel = get_object_or_404(Channel, kind=ChannelKind.ANNOUNCEMENTS, messages=message_id)
    get_leading_member(user=user, pack_id=channel.pack_id)
    lock_channel(channel.id)
    message = get_object_or_404(Message, id=message_id, sender__isnull=False)
    other_pins = channel.messages.filter(pinned_at__isnull=False).exclude(id=message_id)
    if is_pinned and other_pins.count() >= MAX_PINS_PER_PACK:
        raise ApiError(409, "pin_limit", f"A pack has at most {MAX_PINS_PER_PACK} pins.")
    message.pinned_at = timezone.now() if is_pinned else None
    message.save(update_fields=["pinned_at"])
    publish_pack_change(channel.pack_id, PackTopic.NOTICE_BOARD)


def _list_managed_household_ids(member: Member) -> list[UUID]:
    """The households whose ballots `member` may read and cast, besides their own."""
    if not member.is_leading:
        return []
    profiles = HouseholdProfile.objects.filter(household__pack_id=member.pack_id)
    return list(profiles.order_by("household_id").values_list("household_id", flat=True))


def _count_votes(
    poll: Poll, selections: dict[UUID, list[int]], member: Member, managed_ids: list[UUID]
) -> MemberPoll:
    """`selections` maps each household id to its option indexes."""
    counts = Counter(index for indexes in selections.values() for index in indexes)
    return MemberPoll(
        poll=poll,
        vote_counts=[counts[index] for index in range(len(poll.options))],
        ballot_count=len(selections),
        own_option_indexes=selections.get(member.household_id, []),
        unregistered_ballots=[
            Ballot(household_id=household_id, option_indexes=selections[household_id])
            for household_id in managed_ids
            if household_id in selections
        ],
    )
