from uuid import uuid4

import pytest

from denlight.households.joining import join_pack
from denlight.households.unregistered import delete_household, link_member
from denlight.packs.models import Household, HouseholdProfile
from tests.clients import create_client
from tests.factories import (
    ChecklistColumnFactory,
    EventFactory,
    HouseholdProfileFactory,
    MemberFactory,
    RsvpFactory,
    SignupClaimFactory,
    UserFactory,
)

HOUSEHOLD_BODY = {"name": "Rosa Ibarra", "language": "es", "phoneNumber": "", "dens": []}
RSVP_BODY = {"answer": "yes", "adults": 2, "scouts": 1, "siblingCount": 1}


@pytest.fixture
def profile(pack, wolf_den):
    return HouseholdProfileFactory(household__pack=pack, dens=[wolf_den])


def put_household(leader, household_id):
    path = f"/packs/{leader.pack_id}/households/{household_id}"
    return create_client(leader.user).put(path, HOUSEHOLD_BODY)


def get_responses(leader):
    return create_client(leader.user).get(f"/packs/{leader.pack_id}/responses").json()


def get_feed(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/feed").json()


def join_with_family_code(leader, household):
    code = leader.pack.invite_code
    return join_pack(user=UserFactory(), code=code, family_code=household.join_code)


def join_and_link(leader, household):
    member = MemberFactory(pack=leader.pack)
    return link_member(actor=leader, household_id=household.id, member_id=member.id)


@pytest.fixture(params=[join_with_family_code, join_and_link])
def add_adult(request, leader, profile):
    return lambda: request.param(leader, profile.household)


def test_repeated_request_creates_one_household(leader):
    household_id = uuid4()

    first, second = (put_household(leader, household_id).json() for _ in range(2))

    assert first == second
    assert HouseholdProfile.objects.count() == 1


def test_household_with_a_member_cannot_be_edited(leader, parent):
    assert put_household(leader, parent.household_id).json()["code"] == "household_registered"


def test_household_of_another_pack_is_not_found(leader):
    assert put_household(leader, HouseholdProfileFactory().household_id).status_code == 404


def test_rejects_household_501(leader, pack):
    households = Household.objects.bulk_create(Household(pack=pack) for _ in range(499))
    HouseholdProfile.objects.bulk_create(HouseholdProfile(household=row) for row in households)

    accepted, rejected = (put_household(leader, uuid4()) for _ in range(2))

    assert (accepted.status_code, rejected.status_code) == (200, 409)
    assert "500" in rejected.json()["message"]


def test_household_is_in_the_audience_of_its_own_dens(leader, pack, profile, wolf_den, bear_den):
    wolf_event = EventFactory(pack=pack, den_ids=[wolf_den.id])
    EventFactory(pack=pack, den_ids=[bear_den.id])

    audiences = get_responses(leader)["audiences"]

    assert [
        audience["eventIds"]
        for audience in audiences
        if str(profile.household_id) in audience["householdIds"]
    ] == [[str(wolf_event.id)]]


def test_leader_answers_for_the_household(leader, pack, profile):
    path = f"/events/{EventFactory(pack=pack).id}/rsvps/{profile.household_id}"

    create_client(leader.user).put(path, RSVP_BODY)

    [rsvp] = get_responses(leader)["rsvps"]
    assert rsvp["householdId"] == str(profile.household_id)


def test_deleting_the_household_deletes_its_answers(leader, pack, profile):
    RsvpFactory(event__pack=pack, household=profile.household)

    delete_household(actor=leader, household_id=profile.household_id)

    assert get_responses(leader)["rsvps"] == []


def test_household_counts_once_after_its_adult_joins(add_adult, leader):
    member = add_adult()

    households = get_responses(leader)["households"]

    assert [(household["memberNames"], household["profile"]) for household in households] == [
        ([leader.user.display_name], None),
        ([member.user.display_name], None),
    ]


def test_adult_keeps_the_households_answer(add_adult, pack, profile):
    RsvpFactory(event__pack=pack, household=profile.household, answer="maybe")

    [rsvp] = get_feed(add_adult())["rsvps"]

    assert rsvp["answer"] == "maybe"


def test_adult_keeps_the_households_spot(add_adult, pack, profile):
    SignupClaimFactory(sheet__pack=pack, user=None, household=profile.household)

    [sheet] = get_feed(add_adult())["sheets"]

    assert (sheet["claimCount"], sheet["hasOwnClaim"]) == (1, True)


def test_linked_adult_who_already_signed_up_holds_one_spot(leader, parent, profile):
    claim = SignupClaimFactory(sheet__pack=leader.pack, user=parent.user)
    SignupClaimFactory(sheet=claim.sheet, user=None, household=profile.household)

    link_member(actor=leader, household_id=profile.household_id, member_id=parent.id)

    assert list(claim.sheet.claims.all()) == [claim]


def test_adult_keeps_the_households_checks(add_adult, pack, profile):
    ChecklistColumnFactory(pack=pack, checked_household_ids=[profile.household_id])

    [checklist] = get_feed(add_adult())["checklists"]

    assert checklist["items"][0]["isChecked"]


def test_adult_without_a_phone_number_takes_the_households(add_adult):
    HouseholdProfile.objects.update(phone_number="612-555-0142")

    assert add_adult().phone_number == "612-555-0142"


def test_first_adult_revokes_the_page(add_adult, client, profile):
    add_adult()

    assert client.get(f"/families/{profile.page_token}").status_code == 404


def test_family_code_admits_a_second_adult(add_adult, leader, profile):
    first_adult = add_adult()

    second_adult = join_with_family_code(leader, profile.household)

    assert second_adult.household == first_adult.household
