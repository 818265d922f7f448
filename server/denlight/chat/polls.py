"""Creates polls and stores their ballots. Totals are counted when they are read."""

from collections.abc import Sequence
from datetime import date
from typing import NotRequired, TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.limits import MAX_POLLS_PER_PACK
from denlight.chat.models import Message, Poll
from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words
from denlight.events.access import get_managed_household
from denlight.packs.access import get_leading_member, get_member, lock_current_household
from denlight.packs.models import Household, HouseholdProfile, Member
from denlight.packs.program_year import get_pack_date
from denlight.packs.realtime import PackTopic, publish_pack_change


class PollInput(TypedDict):
    kind: str
    options: list[str]
    closes_on: date
    event_title: NotRequired[str]


def create_poll(*, message: Message, values: PollInput) -> None:
    """The caller holds the lock of the announcement's channel."""
    pack = message.channel.pack
    check_words(*values["options"], values.get("event_title", ""))
    if values["closes_on"] < get_pack_date(pack):
        raise ApiError(400, "closing_date_passed", "closesOn is before today in the pack's zone.")
    if Poll.objects.filter(message__channel=message.channel).count() >= MAX_POLLS_PER_PACK:
        raise ApiError(409, "poll_limit", f"A pack has at most {MAX_POLLS_PER_PACK} polls.")
    Poll.objects.create(message=message, **values)
    publish_pack_change(pack.id, PackTopic.NOTICE_BOARD)


@transaction.atomic
def cast_ballot(*, user: User, message_id: UUID, option_indexes: Sequence[int]) -> None:
    """Replaces the ballot of the user's household."""
    poll = _lock_poll(user, message_id)
    member = get_member(user=user, pack_id=poll.message.channel.pack_id)
    _save_ballot(poll, member.household, option_indexes)


@transaction.atomic
def cast_household_ballot(
    *, user: User, message_id: UUID, household_id: UUID, option_indexes: Sequence[int]
) -> None:
    """A leader votes only for an unregistered household. Every other ballot is secret."""
    poll = _lock_poll(user, message_id)
    pack_id = poll.message.channel.pack_id
    household = get_managed_household(user=user, pack_id=pack_id, household_id=household_id)
    if not HouseholdProfile.objects.filter(household=household).exists():
        raise ApiError(409, "household_registered", "The household has a member.")
    _save_ballot(poll, household, option_indexes)


@transaction.atomic
def set_poll_closed(*, user: User, message_id: UUID, is_closed_early: bool) -> None:
    poll = _lock_poll(user, message_id)
    leader = get_leading_member(user=user, pack_id=poll.message.channel.pack_id)
    poll.is_closed_early = is_closed_early
    poll.save(update_fields=["is_closed_early"])
    publish_pack_change(leader.pack_id, PackTopic.NOTICE_BOARD)


def merge_ballots(*, source: Household, target: Household) -> None:
    """Moves the ballots of `source` to `target`. Where both voted, the later ballot is kept."""
    later_ballots = source.ballots.filter(poll=OuterRef("poll"), cast_at__gt=OuterRef("cast_at"))
    if source.ballots.filter(poll__in=target.ballots.values("poll")).exists():
        publish_pack_change(source.pack_id, PackTopic.NOTICE_BOARD)
    target.ballots.filter(Exists(later_ballots)).delete()
    source.ballots.exclude(poll__in=target.ballots.values("poll")).update(household=target)
    source.ballots.all().delete()


def delete_ballots(*, household: Household) -> None:
    deleted_count, _ = household.ballots.all().delete()
    if deleted_count:
        publish_pack_change(household.pack_id, PackTopic.NOTICE_BOARD)


def _save_ballot(poll: Poll, household: Household, option_indexes: Sequence[int]) -> None:
    if poll.is_closed_early or poll.closes_on < get_pack_date(household.pack):
        raise ApiError(409, "poll_closed", "The poll has isClosedEarly, or closesOn has passed.")
    if any(index >= len(poll.options) for index in option_indexes):
        raise ApiError(400, "invalid", f"optionIndexes must be below {len(poll.options)}.")
    poll.ballots.update_or_create(
        household_id=lock_current_household(household.id),
        defaults={"option_indexes": sorted(set(option_indexes))},
    )
    publish_pack_change(household.pack_id, PackTopic.NOTICE_BOARD)


def _lock_poll(user: User, message_id: UUID) -> Poll:
    pack_ids = Member.active.filter(user=user).values("pack_id")
    polls = Poll.objects.filter(message__channel__pack_id__in=pack_ids)
    locked_polls = polls.select_for_update(of=["self"], no_key=True)
    return get_object_or_404(locked_polls.select_related("message__channel"), message_id=message_id)
