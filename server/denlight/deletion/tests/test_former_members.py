from importlib import import_module

import pytest
from django.apps import apps
from django.utils import timezone

from denlight.deletion.members import leave_pack
from denlight.packs.members import readmit_member, update_phone_number
from tests.clients import create_client
from tests.factories import MemberFactory


def get_listed_member(leader, member):
    members = create_client(leader.user).get(f"/packs/{leader.pack_id}/members").json()
    return next(entry for entry in members if entry["id"] == str(member.id))


def post_join(member):
    return create_client(member.user).post("/join", {"code": member.pack.invite_code})


def delete_member(actor, member):
    return create_client(actor.user).delete(f"/packs/{actor.pack_id}/members/{member.id}")


def test_leader_sees_a_member_who_left(leader, parent):
    leave_pack(member=parent)

    entry = get_listed_member(leader, parent)

    assert entry["hasLeft"]
    assert entry["joinedAt"] <= entry["removedAt"]


def test_leader_sees_that_a_member_rejoined(leader, parent):
    leave_pack(member=parent)

    post_join(parent)

    entry = get_listed_member(leader, parent)
    assert entry["joinedAt"] <= entry["rejoinedAt"]


def test_removing_a_member_who_left_prevents_rejoining(coleader, parent):
    leave_pack(member=parent)

    response = delete_member(coleader, parent)

    assert response.status_code == 204
    assert post_join(parent).json()["code"] == "member_removed"


def test_readmission_lets_a_member_who_left_rejoin(leader, parent):
    leave_pack(member=parent)
    delete_member(leader, parent)

    readmit_member(actor=leader, member_id=parent.id)

    assert post_join(parent).status_code == 200


def test_leaving_erases_the_phone_number(leader, parent):
    update_phone_number(member=parent, phone_number="612-555-0142")

    leave_pack(member=parent)

    assert get_listed_member(leader, parent)["phoneNumber"] == ""


@pytest.mark.parametrize(("has_left", "expected_status"), [(False, 403), (True, 200)])
def test_upgrade_bans_only_members_whom_a_leader_removed(pack, has_left, expected_status):
    member = MemberFactory(pack=pack, removed_at=timezone.now(), has_left=has_left)
    migration = import_module("denlight.packs.migrations.0006_household_profiles")

    migration.ban_removed_members(apps, None)

    assert post_join(member).status_code == expected_status
