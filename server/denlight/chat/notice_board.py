"""A pack's pins and polls. They change after their announcement is sent, without its revision."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.db.models import Count, Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.access import lock_channel
from denlight.chat.limits import MAX_PINS_PER_PACK
from denlight.chat.models import Ballot, Channel, ChannelKind, Message, Poll
from denlight.common.errors import ApiError
from denlight.common.rows import Row, group_rows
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
    unregistered_ballots: list[Row]


@dataclass
class NoticeBoard:
    pinned_messages: Iterable[Message]
    polls: list[MemberPoll]


def load_notice_board(*, member: Member) -> NoticeBoard:
    pins = Message.objects.filter(channel__pack_id=member.pack_id, pinned_at__isnull=False)
    polls = list(Poll.objects.filter(message__channel__pack_id=member.pack_id).order_by("id"))
    is_readable = Q(household_id__in=[member.household_id, *_list_managed_household_ids(member)])
    rows: Iterable[Any] = (
        Ballot.objects.filter(poll__in=polls)
        .exclude(option_indexes=[])
        .values("poll_id", "option_indexes")
        .annotate(
            ballot_count=Count("*"),
            readable_household_ids=ArrayAgg("household_id", filter=is_readable, default=[]),
        )
    )
    selections = group_rows(rows, "poll_id")
    return NoticeBoard(
        pinned_messages=pins.select_related("sender").order_by("-pinned_at"),
        polls=[_count_votes(poll, selections[poll.id], member) for poll in polls],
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
    return list(profiles.values_list("household_id", flat=True))


def _count_votes(poll: Poll, selections: list[Row], member: Member) -> MemberPoll:
    """`selections` has one row for each distinct list of option indexes."""
    vote_counts = [0] * len(poll.options)
    indexes_by_household_id: dict[UUID, list[int]] = {}
    for selection in selections:
        for index in selection["option_indexes"]:
            vote_counts[index] += selection["ballot_count"]
        for household_id in selection["readable_household_ids"]:
            indexes_by_household_id[household_id] = selection["option_indexes"]
    return MemberPoll(
        poll=poll,
        vote_counts=vote_counts,
        ballot_count=sum(selection["ballot_count"] for selection in selections),
        own_option_indexes=indexes_by_household_id.get(member.household_id, []),
        unregistered_ballots=[
            {"household_id": household_id, "option_indexes": indexes}
            for household_id, indexes in sorted(indexes_by_household_id.items())
            if household_id != member.household_id
        ],
    )
