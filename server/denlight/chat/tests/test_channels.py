import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from denlight.chat.services import block_user, mark_channel_read, remove_member_from_chat
from denlight.chat.tests.support import (
    create_direct_channel,
    create_group,
    get_group_url,
    get_messages,
    get_overview,
    get_rejection_code,
    post_message,
    update_member,
)
from tests.clients import create_client
from tests.factories import MemberFactory


def test_coleader_cannot_read_the_direct_channel_of_others(coleader, direct_channel):
    assert get_messages(coleader, direct_channel).status_code == 404


def test_member_of_another_pack_cannot_read_announcements(announcements):
    assert get_messages(MemberFactory(), announcements).status_code == 404


def test_removed_member_cannot_read_a_direct_channel(parent, direct_channel):
    update_member(parent, removed_at=timezone.now())

    assert get_messages(parent, direct_channel).status_code == 404


def test_announcements_do_not_list_the_members(parent, announcements):
    response = create_client(parent.user).get(f"{get_group_url(announcements)}/members")

    assert response.status_code == 404


def test_coleader_cannot_enter_a_group_by_saving_it(coleader, group):
    body = {"name": "Mine", "userIds": []}

    assert create_client(coleader.user).put(get_group_url(group), body).status_code == 404


def test_direct_channel_is_read_only_once_neither_member_leads(coleader, parent):
    channel = create_direct_channel(parent, coleader)

    update_member(coleader, role="parent")

    assert get_rejection_code(parent, channel) == "channel_read_only"


def test_direct_channel_is_read_only_after_the_peer_is_removed(leader, parent, direct_channel):
    update_member(parent, removed_at=timezone.now())

    assert get_rejection_code(leader, direct_channel) == "recipient_left"


def test_blocker_cannot_message_the_blocked_user(leader, parent, direct_channel):
    block_user(user=parent.user, blocked_user_id=leader.user_id)

    assert get_rejection_code(parent, direct_channel) == "recipient_blocked"


def test_remove_member_from_chat_ends_group_access(parent, group):
    remove_member_from_chat(member=parent)

    assert get_messages(parent, group).status_code == 404


@pytest.mark.parametrize("sequences", [[1, 0], [99]])
def test_read_position_is_monotonic_and_bounded(leader, parent, announcements, sequences):
    post_message(leader, announcements)

    for sequence in sequences:
        mark_channel_read(user=parent.user, channel_id=announcements.id, sequence=sequence)

    assert get_overview(parent)["channels"][0]["readSequence"] == 1


def test_overview_query_count_is_constant(
    leader, announcements, direct_channel, django_assert_num_queries
):
    with CaptureQueriesContext(connection) as queries:
        get_overview(leader)
    expected_count = len(queries)
    for member in MemberFactory.create_batch(5, pack=leader.pack):
        create_direct_channel(leader, member)
        create_group(leader, member)

    with django_assert_num_queries(expected_count):
        get_overview(leader)


def test_group_name_with_a_blocked_word_is_rejected(leader, group):
    body = {"name": "Bullshit", "userIds": []}

    response = create_client(leader.user).put(get_group_url(group), body)

    assert response.json()["code"] == "word_blocked"


def test_parent_receives_no_dens_of_group_members(leader, parent, wolf_den):
    group = create_group(leader, parent, MemberFactory(pack=parent.pack, dens=[wolf_den]))
    path = f"{get_group_url(group)}/members"

    assert str(wolf_den.id) in create_client(leader.user).get(path).text
    assert str(wolf_den.id) not in create_client(parent.user).get(path).text


def test_parent_receives_no_led_dens_of_another_parent(leader, parent, other_parent, wolf_den):
    other_parent.led_dens.add(wolf_den)
    path = f"{get_group_url(create_group(leader, parent, other_parent))}/members"

    assert str(wolf_den.id) not in create_client(parent.user).get(path).text


def test_overview_marks_a_den_leader_but_no_parent(leader, parent, group, wolf_den):
    wolf_den.leaders.add(leader, parent)
    post_message(parent, group)

    senders = get_overview(parent)["senders"]

    assert [sender["id"] for sender in senders if sender["isDenLeader"]] == [str(leader.user_id)]


def test_overview_does_not_mark_the_leader_of_an_ended_den(leader, parent, ended_den):
    leader.led_dens.add(ended_den)

    [sender] = get_overview(parent)["senders"]

    assert sender["isDenLeader"] is False


def test_overview_has_the_current_name_of_a_sender(leader, parent, group):
    post_message(parent, group)

    create_client(parent.user).put("/me", {"displayName": "Dana Park"})

    assert "Dana Park" in [sender["displayName"] for sender in get_overview(leader)["senders"]]
