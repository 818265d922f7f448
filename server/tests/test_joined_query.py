import pytest

from denlight.accounts.authentication import BearerAuthentication
from denlight.packs.access import get_member
from tests.clients import create_token


def list_field_values(instance):
    return [getattr(instance, field.attname) for field in instance._meta.concrete_fields]


@pytest.mark.parametrize("name", ["member", "pack", "session", "user"])
def test_instance_equals_the_one_that_the_orm_loads(leader, name):
    session = BearerAuthentication().load_session(f"Bearer {create_token(leader.user)}".encode())
    member = get_member(user=leader.user, pack_id=leader.pack_id)
    instances = {"member": member, "pack": member.pack, "session": session, "user": session.user}

    expected = type(instances[name]).objects.get(id=instances[name].id)

    assert list_field_values(instances[name]) == list_field_values(expected)
