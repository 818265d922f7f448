from uuid import uuid4

from denlight.meetings.models import Scout
from denlight.packs.household_dens import load_scout_counts
from denlight.packs.models import Den
from tests.clients import build_change, pull_changes, push_changes
from tests.factories import DenFactory, EventFactory, MemberFactory


def build_merge(source, target):
    return build_change("update", "den", source.id, values={"mergedIntoId": str(target.id)})


def test_merge_adds_up_a_households_scouts(leader, pack, wolf_den, bear_den):
    parent = MemberFactory(pack=pack, dens=[wolf_den, bear_den])

    push_changes(leader, build_merge(wolf_den, bear_den))

    assert load_scout_counts(parent.household) == {bear_den.id: 2}


def test_merge_moves_the_dens_leaders(leader, wolf_den, bear_den):
    leader.led_dens.add(wolf_den)

    push_changes(leader, build_merge(wolf_den, bear_den))

    assert list(leader.led_dens.all()) == [bear_den]


def test_merge_moves_an_event_that_the_phone_had_not_seen(leader, pack, wolf_den, bear_den):
    EventFactory(pack=pack, den_ids=[wolf_den.id, bear_den.id])

    push_changes(leader, build_merge(wolf_den, bear_den))

    [event] = pull_changes(leader)["records"]["event"]
    assert event["denIds"] == [str(bear_den.id)]


def test_scout_added_offline_follows_an_earlier_merge(leader, coleader, wolf_den, bear_den):
    push_changes(leader, build_merge(wolf_den, bear_den))

    values = {"firstName": "Ava", "denId": str(wolf_den.id)}
    push_changes(coleader, build_change("create", "scout", values=values))

    assert Scout.objects.get().den == bear_den


def test_opposite_merges_leave_one_den(leader, coleader, wolf_den, bear_den):
    push_changes(leader, build_merge(wolf_den, bear_den))
    push_changes(coleader, build_merge(bear_den, wolf_den))

    assert list(Den.objects.filter(merged_into=None)) == [bear_den]


def test_opposite_merges_in_one_batch_leave_one_den(leader, wolf_den, bear_den):
    push_changes(leader, build_merge(wolf_den, bear_den), build_merge(bear_den, wolf_den))

    assert list(Den.objects.filter(merged_into=None)) == [bear_den]


def test_chained_merges_end_at_the_last_den(leader, pack, wolf_den, bear_den):
    parent = MemberFactory(pack=pack, dens=[wolf_den])
    last_den = DenFactory(pack=pack)

    push_changes(leader, build_merge(wolf_den, bear_den), build_merge(bear_den, last_den))

    assert load_scout_counts(parent.household) == {last_den.id: 1}


def test_rejects_an_event_of_an_unknown_den(leader, pack):
    event = EventFactory(pack=pack)

    change = build_change("update", "event", event.id, values={"denIds": [str(uuid4())]})

    assert push_changes(leader, change) == {0: "invalid"}


def test_deleting_a_den_is_rejected_and_leaves_its_events(leader, pack, wolf_den):
    event = EventFactory(pack=pack, den_ids=[wolf_den.id])

    rejections = push_changes(leader, build_change("delete", "den", wolf_den.id))

    event.refresh_from_db()
    assert (rejections, event.den_ids) == ({0: "invalid"}, [wolf_den.id])


def test_stored_year_takes_precedence_over_that_of_a_phone_upgraded_later(leader, wolf_den):
    values = {"kindergartenYear": wolf_den.kindergarten_year + 1, "label": ""}

    rejections = push_changes(leader, build_change("create", "den", wolf_den.id, values=values))

    assert (rejections, Den.objects.get().kindergarten_year) == ({}, wolf_den.kindergarten_year)
