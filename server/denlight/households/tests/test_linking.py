from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.common.errors import ApiError
from denlight.events.models import Rsvp
from denlight.households.services import link_by_family_code, link_households, unlink_household
from tests.factories import EventFactory, MemberFactory


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack)


@pytest.fixture
def relative(parent):
    return MemberFactory(pack=parent.pack, household=parent.household)


def create_rsvp(member, event, answer="yes", age_hours=0):
    return Rsvp.objects.create(
        event=event,
        household=member.household,
        answer=answer,
        adults=1,
        scouts=1,
        sibling_count=0,
        answered_at=timezone.now() - timedelta(hours=age_hours),
    )


@pytest.mark.parametrize(("parent_age_hours", "expected_answer"), [(1, "no"), (3, "yes")])
def test_linking_keeps_the_later_answer(leader, parent, event, parent_age_hours, expected_answer):
    create_rsvp(leader, event, "yes", age_hours=2)
    create_rsvp(parent, event, "no", age_hours=parent_age_hours)

    link_by_family_code(member=parent, family_code=leader.household.join_code)

    assert Rsvp.objects.get().answer == expected_answer


def test_linking_keeps_answers_to_different_events(leader, parent, event):
    create_rsvp(leader, event)
    create_rsvp(parent, EventFactory(pack=parent.pack))

    link_households(actor=leader, member_id=parent.id, relative_id=leader.id)

    assert leader.household.rsvps.count() == 2


def test_linking_moves_every_adult_of_the_household(leader, parent, relative):
    link_households(actor=leader, member_id=parent.id, relative_id=leader.id)

    assert set(leader.household.members.all()) == {leader, parent, relative}


def test_family_code_of_another_pack_is_unknown(parent):
    with pytest.raises(ApiError) as error:
        link_by_family_code(member=parent, family_code=MemberFactory().household.join_code)

    assert error.value.code == "family_code_unknown"


def test_unlinking_invalidates_the_family_code(leader, parent, relative):
    unlink_household(actor=leader, member_id=relative.id)

    with pytest.raises(ApiError) as error:
        link_by_family_code(member=relative, family_code=parent.household.join_code)

    assert error.value.code == "family_code_unknown"


def test_unlinking_the_only_adult_keeps_the_rsvps(parent, event):
    rsvp = create_rsvp(parent, event)

    assert unlink_household(actor=parent, member_id=parent.id).household.rsvps.get() == rsvp
