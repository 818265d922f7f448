from datetime import timedelta

import pytest
from django.http import Http404

from denlight.chat.admissions import admit_households
from denlight.chat.realtime import list_recipient_ids
from denlight.chat.tests.support import (
    create_admitted_parent,
    create_den_channel,
    get_group_url,
    get_messages,
    get_overview,
    get_rejection_code,
    post_message,
    update_member,
)
from denlight.deletion.members import remove_member
from denlight.households.member_dens import update_household_dens
from denlight.households.services import link_households
from denlight.notifications.tests.support import fetch_notifications
from denlight.packs.members import readmit_member
from denlight.packs.program_year import get_pack_date, get_program_year
from tests.clients import build_change, create_client, push_changes
from tests.factories import DenFactory, MemberFactory


@pytest.fixture
def channel(wolf_den):
    return create_den_channel(wolf_den)


@pytest.fixture
def admitted_parent(wolf_den):
    return create_admitted_parent(wolf_den)


@pytest.fixture
def waiting_parent(wolf_den):
    return MemberFactory(pack=wolf_den.pack, dens=[wolf_den])


def is_in_channel(member, channel):
    """Also asserts that reading and socket delivery agree."""
    channel.refresh_from_db()
    can_read = get_messages(member, channel).status_code == 200
    assert can_read == (member.user_id in list_recipient_ids(channel))
    return can_read


def list_admission_ids(leader):
    return [admission["id"] for admission in get_overview(leader)["pendingAdmissions"]]


def choose_dens(member, *dens):
    values = [{"den_id": den.id, "scout_count": 2} for den in dens]
    update_household_dens(actor=member, member_id=member.id, dens=values)


def update_den(leader, den, **values):
    assert push_changes(leader, build_change("update", "den", den.id, values=values)) == {}


def end_den(leader, den):
    update_den(leader, den, crossedOverOn=get_pack_date(den.pack) - timedelta(days=1))


def test_den_without_a_leader_has_the_leaders_of_the_pack(leader, coleader, channel):
    assert is_in_channel(leader, channel)
    assert is_in_channel(coleader, channel)


def test_leader_of_the_den_replaces_the_leaders_of_the_pack(leader, coleader, channel):
    coleader.led_dens.add(channel.den)

    assert is_in_channel(coleader, channel)
    assert not is_in_channel(leader, channel)


def test_demotion_returns_the_channel_to_the_leaders_of_the_pack(leader, coleader, channel):
    coleader.led_dens.add(channel.den)

    update_member(coleader, role="parent")

    assert is_in_channel(leader, channel)
    assert not is_in_channel(coleader, channel)


def test_leading_another_pack_grants_no_access(parent, channel):
    MemberFactory(user=parent.user, role="leader")

    assert not is_in_channel(parent, channel)


def test_choosing_a_den_grants_no_access(waiting_parent, channel):
    assert not is_in_channel(waiting_parent, channel)
    with pytest.raises(Http404):
        post_message(waiting_parent, channel)


def test_admission_covers_every_adult_of_the_household(leader, waiting_parent, channel):
    admit_households(actor=leader, admission_ids=list_admission_ids(leader))

    relative = MemberFactory(pack=leader.pack, household=waiting_parent.household)

    assert is_in_channel(waiting_parent, channel)
    assert is_in_channel(relative, channel)


def test_admission_excludes_a_household_that_the_leader_did_not_see(
    leader, waiting_parent, channel
):
    admission_ids = list_admission_ids(leader)
    later_parent = MemberFactory(pack=leader.pack, dens=[channel.den])

    admit_households(actor=leader, admission_ids=admission_ids)

    assert not is_in_channel(later_parent, channel)


def test_leader_of_another_pack_admits_nobody(leader, waiting_parent, channel):
    admit_households(actor=MemberFactory(role="leader"), admission_ids=list_admission_ids(leader))

    assert not is_in_channel(waiting_parent, channel)


def test_leader_of_the_channel_needs_no_admission(leader, wolf_den):
    choose_dens(leader, wolf_den)

    assert list_admission_ids(leader) == []


def test_adding_a_den_keeps_the_admission(admitted_parent, bear_den, channel):
    choose_dens(admitted_parent, channel.den, bear_den)

    assert is_in_channel(admitted_parent, channel)


def test_leaving_the_den_ends_the_admission(admitted_parent, bear_den, channel):
    choose_dens(admitted_parent, bear_den)
    choose_dens(admitted_parent, channel.den)

    assert not is_in_channel(admitted_parent, channel)


def test_readmitted_member_needs_a_new_admission(leader, admitted_parent, channel):
    remove_member(actor=leader, member_id=admitted_parent.id)
    readmit_member(actor=leader, member_id=admitted_parent.id)

    assert not is_in_channel(admitted_parent, channel)


@pytest.mark.parametrize("step", [1, -1], ids=["source", "target"])
def test_household_merge_keeps_the_admission(
    leader, admitted_parent, waiting_parent, channel, step
):
    source, target = [admitted_parent, waiting_parent][::step]

    link_households(actor=leader, member_id=source.id, relative_id=target.id)

    assert is_in_channel(waiting_parent, channel)


def test_den_merge_moves_only_existing_admissions(
    leader, admitted_parent, waiting_parent, wolf_den, bear_den
):
    target_channel = create_den_channel(bear_den)

    update_den(leader, wolf_den, mergedIntoId=bear_den.id)

    assert is_in_channel(admitted_parent, target_channel)
    assert not is_in_channel(waiting_parent, target_channel)


def test_channel_of_a_merged_den_is_read_only(leader, admitted_parent, bear_den, channel):
    update_den(leader, channel.den, mergedIntoId=bear_den.id)

    assert is_in_channel(admitted_parent, channel)
    assert get_rejection_code(admitted_parent, channel) == "den_merged"


def test_channel_of_a_den_that_ended_early_is_read_only(leader, admitted_parent, channel):
    end_den(leader, channel.den)

    assert is_in_channel(admitted_parent, channel)
    assert get_rejection_code(admitted_parent, channel) == "den_ended"


def test_channel_is_read_only_after_the_last_rank(leader):
    den = DenFactory(pack=leader.pack, kindergarten_year=get_program_year(leader.pack) - 6)

    assert get_rejection_code(leader, create_den_channel(den)) == "den_ended"


def test_overview_omits_an_ended_den_without_messages(channel, leader, waiting_parent, wolf_den):
    end_den(leader, wolf_den)

    assert str(wolf_den.id) not in str(get_overview(leader))


def test_post_of_a_leader_notifies_admitted_households(
    leader, admitted_parent, waiting_parent, channel
):
    post_message(leader, channel)

    [notification] = fetch_notifications(admitted_parent)
    assert notification["title"] == f"{leader.user.display_name} in Wolf den"
    assert fetch_notifications(waiting_parent) == []


def test_only_leaders_receive_the_member_list(leader, admitted_parent, channel):
    def list_user_ids(member):
        response = create_client(member.user).get(f"{get_group_url(channel)}/members")
        return {contact["id"] for contact in response.json()}

    assert list_user_ids(leader) == {str(leader.user_id), str(admitted_parent.user_id)}
    assert list_user_ids(admitted_parent) == {str(leader.user_id)}


def test_overview_of_a_parent_names_only_leaders_and_senders(
    leader, admitted_parent, waiting_parent, channel
):
    sender = create_admitted_parent(channel.den)
    create_admitted_parent(channel.den)
    post_message(sender, channel)

    overview = get_overview(admitted_parent)

    assert {entry["id"] for entry in overview["senders"]} == {
        str(leader.user_id),
        str(sender.user_id),
    }
    assert overview["pendingAdmissions"] == []


def test_sharing_a_den_allows_no_direct_channel_between_parents(admitted_parent, wolf_den):
    body = {"userId": create_admitted_parent(wolf_den).user_id}
    client = create_client(admitted_parent.user)

    assert client.post(f"/packs/{wolf_den.pack_id}/direct-channels", body).status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("put", ""), ("patch", ""), ("delete", ""), ("post", "/leave"), ("post", "/takeover")],
)
def test_group_operations_reject_a_den_channel(leader, channel, method, suffix):
    send_request = getattr(create_client(leader.user), method)

    response = send_request(f"{get_group_url(channel)}{suffix}", {"name": "Mine", "userIds": []})

    assert response.status_code == 404
