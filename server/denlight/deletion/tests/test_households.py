from uuid import uuid4

import pytest

from denlight.deletion.limits import MAX_HOUSEHOLDS_PER_REMOVAL
from denlight.packs.models import Household, Member, Role
from tests.clients import create_client
from tests.factories import HouseholdProfileFactory, MemberFactory


def post_removal(actor, *household_ids):
    body = {"householdIds": [str(household_id) for household_id in household_ids]}
    return create_client(actor.user).post(f"/packs/{actor.pack_id}/household-removals", body)


def is_active(member):
    return Member.active.filter(id=member.id).exists()


def test_removes_every_adult_of_a_household(coleader, parent):
    relative = MemberFactory(pack=parent.pack, household=parent.household)

    post_removal(coleader, parent.household_id)

    assert [is_active(parent), is_active(relative)] == [False, False]


def test_deletes_an_unregistered_household(leader):
    profile = HouseholdProfileFactory(household__pack=leader.pack)

    post_removal(leader, profile.household_id)

    assert not Household.objects.filter(id=profile.household_id).exists()


@pytest.mark.parametrize(
    "position", [{"role": Role.LEADER}, {"role": Role.COLEADER}, {"title": "Treasurer"}]
)
def test_skips_the_household_of_a_volunteer(leader, parent, position):
    volunteer = MemberFactory(pack=parent.pack, household=parent.household, **position)

    post_removal(leader, parent.household_id)

    assert [is_active(parent), is_active(volunteer)] == [True, True]


def test_skips_a_parent_who_leads_a_den(leader, parent, wolf_den):
    parent.led_dens.add(wolf_den)

    post_removal(leader, parent.household_id)

    assert is_active(parent)


def test_removes_a_parent_whose_led_den_has_ended(leader, parent, ended_den):
    parent.led_dens.add(ended_den)

    post_removal(leader, parent.household_id)

    assert not is_active(parent)


def test_skips_a_household_of_another_pack(leader):
    other_parent = MemberFactory()

    post_removal(leader, other_parent.household_id)

    assert is_active(other_parent)


def test_a_repeated_request_succeeds(leader, parent):
    post_removal(leader, parent.household_id)

    assert post_removal(leader, parent.household_id).status_code == 204


def test_a_removed_member_can_rejoin(leader, parent):
    post_removal(leader, parent.household_id)

    create_client(parent.user).post("/join", {"code": parent.pack.invite_code})

    assert is_active(parent)


def test_rejects_more_households_than_the_limit(leader):
    household_ids = [uuid4() for _ in range(MAX_HOUSEHOLDS_PER_REMOVAL + 1)]

    assert post_removal(leader, *household_ids).status_code == 400
