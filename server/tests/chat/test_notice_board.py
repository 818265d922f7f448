from datetime import timedelta
from uuid import uuid4

import pytest

from denlight.chat.limits import MAX_PINS_PER_PACK, MAX_POLL_OPTIONS, MAX_POLLS_PER_PACK
from denlight.chat.messaging import delete_message
from denlight.chat.models import Poll
from denlight.chat.notice_board import set_message_pinned
from denlight.chat.polls import cast_ballot, cast_household_ballot, set_poll_closed
from denlight.chat.tests.support import (
    build_poll,
    fill_channel,
    get_notice_board,
    get_rejection_code,
    post_message,
)
from denlight.common.errors import ApiError
from denlight.deletion.members import leave_pack
from denlight.households.services import link_households
from denlight.packs.program_year import get_pack_date
from tests.clients import create_client
from tests.concurrency import run_interleaved
from tests.factories import HouseholdProfileFactory, MemberFactory


@pytest.fixture
def poll_message(leader, announcements):
    return post_message(leader, announcements, poll=build_poll(leader.pack), is_pinned=True)


@pytest.fixture
def unregistered_household(pack):
    return HouseholdProfileFactory(household__pack=pack).household


def cast_household_votes(leader, message, household, *option_indexes):
    cast_household_ballot(
        user=leader.user,
        message_id=message.id,
        household_id=household.id,
        option_indexes=option_indexes,
    )


def cast_votes(member, message, *option_indexes):
    cast_ballot(user=member.user, message_id=message.id, option_indexes=option_indexes)


def get_totals(member):
    [poll] = get_notice_board(member)["polls"]
    return poll["voteCounts"], poll["ballotCount"]


def test_ballot_counts_each_checked_option_once(parent, poll_message):
    cast_votes(parent, poll_message, 0, 2, 2)

    assert get_totals(parent) == ([1, 0, 1], 1)


def test_adults_of_a_household_share_one_ballot(parent, poll_message):
    cast_votes(parent, poll_message, 0)

    cast_votes(MemberFactory(pack=parent.pack, household=parent.household), poll_message, 1)

    assert get_totals(parent) == ([0, 1, 0], 1)


def test_member_receives_only_the_ballot_of_their_household(parent, other_parent, poll_message):
    cast_votes(parent, poll_message, 0)
    cast_votes(other_parent, poll_message, 1)

    assert get_notice_board(parent)["polls"][0]["ownOptionIndexes"] == [0]


def test_ballot_of_an_unregistered_household_counts(leader, poll_message, unregistered_household):
    cast_votes(leader, poll_message, 0)

    cast_household_votes(leader, poll_message, unregistered_household, 0, 1)

    assert get_totals(leader) == ([2, 1, 0], 2)


def test_only_leaders_receive_the_ballot_of_an_unregistered_household(
    leader, parent, poll_message, unregistered_household
):
    cast_votes(parent, poll_message, 0)

    cast_household_votes(leader, poll_message, unregistered_household, 1)

    assert get_notice_board(parent)["polls"][0]["unregisteredBallots"] == []
    assert get_notice_board(leader)["polls"][0]["unregisteredBallots"] == [
        {"householdId": str(unregistered_household.id), "optionIndexes": [1]}
    ]


def test_leader_cannot_vote_for_a_household_with_a_member(leader, parent, poll_message):
    with pytest.raises(ApiError, match="has a member"):
        cast_household_votes(leader, poll_message, parent.household, 0)


def test_empty_ballot_is_not_counted(parent, poll_message):
    cast_votes(parent, poll_message, 0)

    cast_votes(parent, poll_message)

    assert get_totals(parent) == ([0, 0, 0], 0)


def test_ballot_is_deleted_when_its_household_leaves(leader, parent, poll_message):
    cast_votes(parent, poll_message, 0)

    leave_pack(member=parent)

    assert get_totals(leader) == ([0, 0, 0], 0)


@pytest.mark.parametrize("step", [1, -1], ids=["target is later", "source is later"])
def test_household_merge_keeps_the_later_ballot(leader, parent, other_parent, poll_message, step):
    cast_votes(parent, poll_message, 0)
    cast_votes(other_parent, poll_message, 1)
    source, target = [parent, other_parent][::step]

    link_households(actor=leader, member_id=source.id, relative_id=target.id)

    assert get_totals(leader) == ([0, 1, 0], 1)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_ballots_of_two_households_both_count(parent, other_parent, poll_message):
    run_interleaved(
        lambda: cast_votes(parent, poll_message, 0, 1),
        lambda: cast_votes(other_parent, poll_message, 1),
    )

    assert get_totals(parent) == ([1, 2, 0], 2)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_ballots_of_one_household_count_once(parent, poll_message):
    relative = MemberFactory(pack=parent.pack, household=parent.household)

    run_interleaved(
        lambda: cast_votes(parent, poll_message, 0), lambda: cast_votes(relative, poll_message, 1)
    )

    assert get_totals(parent) == ([0, 1, 0], 1)


@pytest.mark.django_db(transaction=True)
def test_ballot_cast_during_a_merge_counts_once(leader, parent, other_parent, poll_message):
    cast_votes(other_parent, poll_message, 0)

    run_interleaved(
        lambda: link_households(actor=leader, member_id=parent.id, relative_id=other_parent.id),
        lambda: cast_votes(parent, poll_message, 1),
    )

    assert get_totals(leader) == ([0, 1, 0], 1)


def test_ballot_after_the_closing_date_is_rejected(parent, poll_message):
    Poll.objects.update(closes_on=get_pack_date(parent.pack) - timedelta(days=1))

    with pytest.raises(ApiError, match="closesOn"):
        cast_votes(parent, poll_message, 0)


def test_ballot_after_an_early_closing_is_rejected(leader, parent, poll_message):
    set_poll_closed(user=leader.user, message_id=poll_message.id, is_closed_early=True)

    with pytest.raises(ApiError, match="isClosedEarly"):
        cast_votes(parent, poll_message, 0)


def test_ballot_with_an_unknown_option_is_rejected(parent, poll_message):
    with pytest.raises(ApiError, match="below 3"):
        cast_votes(parent, poll_message, 3)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"options": ["Pizza"]}, "invalid"),
        ({"options": ["Pizza", "Pizza"]}, "invalid"),
        ({"options": list(map(str, range(MAX_POLL_OPTIONS + 1)))}, "invalid"),
        ({"kind": "date", "eventTitle": "Hike"}, "invalid"),
        ({"kind": "date", "options": ["2999-04-10", "2999-04-11"]}, "invalid"),
        ({"closesOn": "2020-01-01"}, "closing_date_passed"),
        ({"options": ["Pizza", "Bullshit"]}, "word_blocked"),
        ({"eventTitle": "Bullshit"}, "word_blocked"),
    ],
)
def test_invalid_poll_stores_no_message(leader, announcements, values, expected_code):
    poll = {"kind": "text", "options": ["Pizza", "Tacos"], "closesOn": "2999-01-01", **values}
    body = {"id": uuid4(), "channelId": announcements.id, "body": "Which?", "poll": poll}

    assert create_client(leader.user).post("/messages", body).json()["code"] == expected_code
    assert not announcements.messages.exists()


def test_poll_outside_announcements_is_rejected(parent, group):
    assert get_rejection_code(parent, group, poll=build_poll(parent.pack)) == "invalid"


def test_poll_count_is_limited(leader, coleader, announcements):
    values = build_poll(leader.pack)
    fill_channel(coleader, announcements, MAX_POLLS_PER_PACK)
    Poll.objects.bulk_create(
        Poll(message=entry, **values) for entry in announcements.messages.all()
    )

    assert get_rejection_code(leader, announcements, poll=values) == "poll_limit"


def test_pin_count_is_limited(leader, announcements):
    for _ in range(MAX_PINS_PER_PACK):
        post_message(leader, announcements, is_pinned=True)

    assert get_rejection_code(leader, announcements, is_pinned=True) == "pin_limit"


def test_notice_board_lists_only_pinned_announcements(leader, parent, announcements, poll_message):
    message = post_message(leader, announcements, "Start here")

    set_message_pinned(user=leader.user, message_id=message.id, is_pinned=True)
    set_message_pinned(user=leader.user, message_id=poll_message.id, is_pinned=False)

    assert [entry["body"] for entry in get_notice_board(parent)["pinnedMessages"]] == ["Start here"]


def test_deleting_an_announcement_deletes_its_pin_and_poll(leader, parent, poll_message):
    cast_votes(parent, poll_message, 0)

    delete_message(user=leader.user, message_id=poll_message.id)

    assert get_notice_board(parent) == {"pinnedMessages": [], "polls": []}
