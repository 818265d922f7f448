import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from denlight.packs.models import Role
from tests.clients import create_client
from tests.factories import MemberFactory


def put_member_field(actor, member, field, body):
    path = f"/packs/{actor.pack_id}/members/{member.id}/{field}"
    return create_client(actor.user).put(path, body)


@pytest.mark.parametrize(
    ("actor_role", "member_role", "new_role", "expected_status"),
    [
        ("leader", "parent", "coleader", 200),
        ("leader", "parent", "leader", 200),
        ("leader", "leader", "parent", 200),
        ("coleader", "coleader", "parent", 200),
        ("coleader", "parent", "coleader", 403),
        ("coleader", "coleader", "leader", 403),
        ("coleader", "leader", "parent", 403),
        ("parent", "coleader", "parent", 403),
    ],
)
def test_role_change_permissions(pack, actor_role, member_role, new_role, expected_status):
    actor = MemberFactory(pack=pack, role=actor_role)
    member = MemberFactory(pack=pack, role=member_role)

    response = put_member_field(actor, member, "role", {"role": new_role})

    member.refresh_from_db()
    assert response.status_code == expected_status
    assert member.role == (new_role if expected_status == 200 else member_role)


def test_member_of_another_pack_is_not_found(leader):
    response = put_member_field(leader, MemberFactory(), "role", {"role": "leader"})

    assert response.status_code == 404


def test_stepping_down_transfers_ownership(leader, pack):
    pack.owner = leader.user
    pack.save()
    successor = MemberFactory(pack=pack, role=Role.LEADER)

    put_member_field(leader, leader, "role", {"role": "parent"})

    pack.refresh_from_db()
    assert pack.owner == successor.user


def test_coleader_cannot_mute_a_leader(coleader, leader):
    assert put_member_field(coleader, leader, "mute", {"isMuted": True}).status_code == 403


def test_coleader_cannot_unmute_itself(coleader):
    assert put_member_field(coleader, coleader, "mute", {"isMuted": False}).status_code == 403


@pytest.mark.parametrize("path", ["/packs", "/packs/{pack_id}/members"])
def test_query_count_is_constant(leader, path, django_assert_num_queries):
    client = create_client(leader.user)
    url = path.format(pack_id=leader.pack_id)
    with CaptureQueriesContext(connection) as baseline:
        client.get(url)
    expected_count = len(baseline)
    MemberFactory.create_batch(5, pack=leader.pack, household=leader.household)
    MemberFactory.create_batch(5, user=leader.user)

    with django_assert_num_queries(expected_count):
        client.get(url)


def put_phone_number(member, phone_number):
    path = f"/packs/{member.pack_id}/membership/phone-number"
    return create_client(member.user).put(path, {"phoneNumber": phone_number})


def test_leader_sees_an_adults_phone_number(leader, parent):
    put_phone_number(parent, "+1 (612) 555-0142")

    members = create_client(leader.user).get(f"/packs/{leader.pack_id}/members").json()

    assert [member["phoneNumber"] for member in members] == ["", "+1 (612) 555-0142"]


@pytest.mark.parametrize("phone_number", ["555-014", "call 6125550142", "6125550142?body=Hi"])
def test_rejects_text_that_is_not_a_phone_number(parent, phone_number):
    assert put_phone_number(parent, phone_number).status_code == 400


def test_empty_text_removes_the_phone_number(parent):
    put_phone_number(parent, "612-555-0142")

    assert put_phone_number(parent, "").json()["phoneNumber"] == ""
