import pytest

from denlight.chat.groups import leave_group
from denlight.chat.limits import MAX_GROUPS_PER_PACK
from denlight.chat.models import Channel
from denlight.chat.tests.support import (
    create_group,
    get_group_url,
    get_overview,
    get_rejection_code,
    post_message,
    update_member,
)
from denlight.common.errors import ApiError
from denlight.deletion.members import remove_member
from tests.clients import create_client


@pytest.fixture
def leaderless_group(coleader, parent):
    group = create_group(coleader, parent)
    update_member(coleader, role="parent")
    return group


def request_takeover(member, group):
    return create_client(member.user).post(f"{get_group_url(group)}/takeover")


def test_group_is_read_only_after_its_only_leader_is_demoted(parent, leaderless_group):
    assert get_rejection_code(parent, leaderless_group) == "group_leaderless"


def test_group_is_read_only_after_its_only_leader_is_removed(leader, coleader, parent):
    create_group(coleader, parent)

    remove_member(actor=leader, member_id=coleader.id)

    [group] = [entry for entry in get_overview(parent)["channels"] if entry["kind"] == "group"]
    assert group["postingRestriction"] == "group_leaderless"


def test_only_leaders_receive_leaderless_groups(leader, other_parent, group, leaderless_group):
    expected_group = {"id": str(leaderless_group.id), "name": leaderless_group.name}

    assert get_overview(leader)["leaderlessGroups"] == [expected_group]
    assert get_overview(other_parent)["leaderlessGroups"] == []


def test_takeover_allows_posting_again(leader, parent, leaderless_group):
    request_takeover(leader, leaderless_group)

    assert post_message(parent, leaderless_group).sequence == 1


def test_takeover_of_a_group_with_a_leader_is_rejected(coleader, group):
    assert request_takeover(coleader, group).json()["code"] == "group_has_leader"


def test_rename_does_not_restore_a_member_who_left(leader, parent, group):
    leave_group(user=parent.user, pack_id=group.pack_id, channel_id=group.id)

    create_client(leader.user).patch(get_group_url(group), {"name": "Derby crew"})

    group.refresh_from_db()
    assert (group.name, list(group.users.all())) == ("Derby crew", [leader.user])


def test_update_adds_and_removes_members_but_keeps_the_caller(leader, parent, other_parent, group):
    body = {
        "addedUserIds": [other_parent.user_id],
        "removedUserIds": [parent.user_id, leader.user_id],
    }

    create_client(leader.user).patch(get_group_url(group), body)

    assert set(group.users.all()) == {leader.user, other_parent.user}


def test_group_count_is_limited(leader):
    Channel.objects.bulk_create(
        Channel(pack=leader.pack, kind="group") for _ in range(MAX_GROUPS_PER_PACK)
    )

    with pytest.raises(ApiError, match=f"at most {MAX_GROUPS_PER_PACK} groups"):
        create_group(leader)
