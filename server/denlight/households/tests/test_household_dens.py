from denlight.events.rsvps import save_rsvp
from denlight.households.services import link_households, unlink_household
from denlight.packs.household_dens import load_scout_counts
from tests.clients import create_client
from tests.factories import EventFactory, MemberFactory

RSVP_BODY = {"answer": "yes", "adults": 1, "scouts": 1, "siblingCount": 0}


def test_linking_takes_the_larger_count_of_each_den(leader, pack, wolf_den, bear_den):
    parent = MemberFactory(pack=pack, dens=[wolf_den, wolf_den])
    relative = MemberFactory(pack=pack, dens=[wolf_den, bear_den])

    member = link_households(actor=leader, member_id=parent.id, relative_id=relative.id)

    assert load_scout_counts(member.household) == {wolf_den.id: 2, bear_den.id: 1}


def test_unlinked_adult_keeps_the_dens(pack, wolf_den):
    parent = MemberFactory(pack=pack, dens=[wolf_den])
    MemberFactory(pack=pack, household=parent.household)

    member = unlink_household(actor=parent, member_id=parent.id)

    assert load_scout_counts(member.household) == {wolf_den.id: 1}


def test_queued_rsvp_follows_two_merges(leader, coleader, parent):
    event = EventFactory(pack=leader.pack)
    link_households(actor=leader, member_id=parent.id, relative_id=coleader.id)
    link_households(actor=leader, member_id=coleader.id, relative_id=leader.id)

    create_client(leader.user).put(f"/events/{event.id}/rsvps/{parent.household_id}", RSVP_BODY)

    assert event.rsvps.get().household == leader.household


def test_rsvp_authorized_before_a_merge_is_saved_to_the_merged_household(leader, parent):
    event = EventFactory(pack=leader.pack)
    link_households(actor=leader, member_id=parent.id, relative_id=leader.id)

    rsvp = save_rsvp(
        session=parent.user.sessions.create(),
        event_id=event.id,
        household_id=parent.household_id,
        answer="yes",
        adults=1,
        scouts=1,
        sibling_count=0,
    )

    assert rsvp.household == leader.household
