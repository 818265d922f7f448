from django.utils import timezone

from denlight.packs.models import Member
from tests.clients import create_client
from tests.factories import MemberFactory, PackFactory, UserFactory


def post_join(user, code):
    return create_client(user).post("/join", {"code": code})


def test_joining_again_keeps_the_role(leader):
    response = post_join(leader.user, leader.pack.invite_code)

    assert response.json()["role"] == "leader"
    assert Member.objects.count() == 1


def test_stored_code_with_vowels_is_accepted(db):
    pack = PackFactory(invite_code="K7EU4QPA")

    response = post_join(UserFactory(), pack.invite_code)

    assert response.status_code == 200


def test_removed_member_cannot_rejoin(pack):
    member = MemberFactory(pack=pack, removed_at=timezone.now(), is_banned=True)

    assert post_join(member.user, pack.invite_code).json()["code"] == "member_removed"


def test_family_code_admits_nobody(parent):
    assert post_join(UserFactory(), parent.household.join_code).status_code == 404


def test_preview_recognizes_a_family_code_without_identifying_its_pack(parent):
    client = create_client(UserFactory())

    response = client.post("/invite-preview", {"code": parent.household.join_code})

    assert response.json() == {"code": "invite_is_family_code", "message": "code is a family code."}


def test_repeated_attempts_are_rate_limited(pack):
    user = UserFactory()

    statuses = [post_join(user, "AAAAAAAA").status_code for _ in range(31)]

    assert statuses == [404] * 30 + [429]
