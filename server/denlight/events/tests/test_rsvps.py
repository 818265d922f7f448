from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.events.models import Rsvp, SignupClaim
from tests.clients import build_change, create_client, push_changes
from tests.factories import EventFactory, MemberFactory, RsvpFactory, SignupClaimFactory

HOUR_MS = 60 * 60 * 1000
YES_VALUES = {"answer": "yes", "adults": 2, "scouts": 2, "siblingCount": 1}


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack)


@pytest.fixture
def partner(parent):
    return MemberFactory(pack=parent.pack, household=parent.household)


def put_rsvp(member, event, **values):
    return create_client(member.user).put(f"/events/{event.id}/rsvp", {**YES_VALUES, **values})


def get_responses(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/responses")


def test_older_queued_answer_does_not_overwrite_a_partners(event, parent, partner):
    put_rsvp(partner, event, answer="no")

    response = put_rsvp(parent, event, answer="yes", ageMs=HOUR_MS)

    assert response.json()["answer"] == "no"
    assert Rsvp.objects.get().user == partner.user


def test_newer_queued_answer_overwrites_a_partners(event, parent, partner):
    put_rsvp(partner, event, answer="no", ageMs=2 * HOUR_MS)

    put_rsvp(parent, event, answer="yes", ageMs=HOUR_MS)

    assert Rsvp.objects.get().answer == "yes"


def test_queued_answer_does_not_overwrite_a_later_one_from_a_second_phone(event, parent):
    first_phone, second_phone = create_client(parent.user), create_client(parent.user)
    second_phone.put(f"/events/{event.id}/rsvp", {**YES_VALUES, "answer": "no"})

    first_phone.put(f"/events/{event.id}/rsvp", {**YES_VALUES, "ageMs": HOUR_MS})

    assert Rsvp.objects.get().answer == "no"


def test_one_phones_answers_apply_in_order_of_arrival(event, parent):
    phone = create_client(parent.user)
    phone.put(f"/events/{event.id}/rsvp", {**YES_VALUES, "answer": "no"})

    phone.put(f"/events/{event.id}/rsvp", {**YES_VALUES, "ageMs": 5000})

    assert Rsvp.objects.get().answer == "yes"


@pytest.mark.parametrize(
    "values",
    [
        {"adults": 21},
        {"scouts": -1},
        {"adults": 0, "scouts": 0, "siblingCount": 0},
        {"ageMs": -1},
        {"ageMs": 10**30},
    ],
)
def test_invalid_values_are_rejected(event, parent, values):
    assert put_rsvp(parent, event, **values).status_code == 400


def test_leader_cannot_answer_for_another_packs_household(event, leader):
    path = f"/events/{event.id}/rsvps/{MemberFactory().household_id}"

    assert create_client(leader.user).put(path, YES_VALUES).status_code == 404


def test_household_without_an_active_member_is_left_out(event, leader, parent):
    put_rsvp(parent, event)
    parent.removed_at = timezone.now()
    parent.save()

    responses = get_responses(leader).json()

    assert responses["rsvps"] == []
    assert [household["id"] for household in responses["households"]] == [str(leader.household_id)]


def test_answer_counts_while_a_partner_remains(event, leader, parent, partner):
    put_rsvp(parent, event)
    parent.delete()

    assert len(get_responses(leader).json()["rsvps"]) == 1


def test_responses_omit_events_older_than_the_history(leader, pack):
    RsvpFactory(event=EventFactory(pack=pack, start=timezone.now() - timedelta(days=400)))

    assert get_responses(leader).json()["rsvps"] == []


@pytest.mark.parametrize("row_count", [1, 10])
def test_responses_query_count_is_constant(django_assert_num_queries, leader, pack, row_count):
    RsvpFactory.create_batch(row_count, event__pack=pack)
    SignupClaimFactory.create_batch(row_count, sheet__pack=pack)
    client = create_client(leader.user)

    with django_assert_num_queries(11):
        client.get(f"/packs/{pack.id}/responses")


def test_deleting_an_event_deletes_its_rsvps_and_claims(event, leader, pack):
    RsvpFactory(event=event)
    SignupClaimFactory(sheet__pack=pack, sheet__event=event)

    push_changes(leader, build_change("delete", "event", event.id))

    assert (Rsvp.objects.count(), SignupClaim.objects.count()) == (0, 0)
