import pytest

from tests.clients import create_client
from tests.factories import DenFactory, EventFactory, MemberFactory, RsvpFactory, SignupClaimFactory


@pytest.fixture
def wolf_parent(pack, wolf_den):
    return MemberFactory(pack=pack, dens=[wolf_den])


@pytest.fixture
def relative(wolf_parent):
    return MemberFactory(pack=wolf_parent.pack, household=wolf_parent.household)


@pytest.fixture
def bear_event(pack, bear_den):
    return EventFactory(pack=pack, den_ids=[bear_den.id])


def is_for_household(member, event):
    feed = create_client(member.user).get(f"/packs/{member.pack_id}/feed").json()
    return {row["id"]: row["isForHousehold"] for row in feed["events"]}[str(event.id)]


def test_excludes_the_event_of_another_den(wolf_parent, bear_event):
    assert not is_for_household(wolf_parent, bear_event)


def test_includes_an_event_that_shares_a_den(pack, relative, wolf_den, bear_den):
    assert is_for_household(relative, EventFactory(pack=pack, den_ids=[bear_den.id, wolf_den.id]))


def test_excludes_the_event_of_another_den_of_the_same_rank(pack, wolf_parent, wolf_den):
    other_den = DenFactory(pack=pack, kindergarten_year=wolf_den.kindergarten_year, label="7")

    assert not is_for_household(wolf_parent, EventFactory(pack=pack, den_ids=[other_den.id]))


def test_household_without_a_scout_has_only_whole_pack_events(pack, bear_event):
    member = MemberFactory(pack=pack, dens=[])

    assert is_for_household(member, EventFactory(pack=pack))
    assert not is_for_household(member, bear_event)


def test_household_that_has_not_chosen_has_every_event(parent, bear_event):
    assert is_for_household(parent, bear_event)


def test_includes_the_den_that_another_adult_leads(wolf_parent, relative, bear_den, bear_event):
    relative.led_dens.add(bear_den)

    assert is_for_household(wolf_parent, bear_event)


@pytest.mark.parametrize(("answer", "expected"), [("yes", True), ("maybe", True), ("no", False)])
def test_answer_decides_for_both_adults(wolf_parent, relative, bear_event, answer, expected):
    RsvpFactory(event=bear_event, household=relative.household, answer=answer)

    assert is_for_household(wolf_parent, bear_event) == expected
    assert is_for_household(relative, bear_event) == expected


def test_includes_an_event_at_which_another_adult_holds_a_spot(wolf_parent, relative, bear_event):
    SignupClaimFactory(sheet__pack=relative.pack, sheet__event=bear_event, user=relative.user)

    assert is_for_household(wolf_parent, bear_event)


def test_leaders_receive_the_same_audience(leader, wolf_parent, bear_den, bear_event):
    bear_parent = MemberFactory(pack=leader.pack, dens=[bear_den])

    responses = create_client(leader.user).get(f"/packs/{leader.pack_id}/responses").json()

    household_ids = sorted(str(member.household_id) for member in (leader, bear_parent))
    assert responses["audiences"] == [
        {"eventIds": [str(bear_event.id)], "householdIds": household_ids}
    ]
