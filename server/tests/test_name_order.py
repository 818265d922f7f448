"""Lists of names ignore case and accents, whatever the database's collation."""

from denlight.chat.models import Channel, ChannelKind
from denlight.chat.services import block_user
from denlight.chat.tests.support import get_overview
from tests.clients import create_client
from tests.factories import MemberFactory

NAMES = ["Ángel", "ben", "Zoe"]


def create_members(pack, **fields):
    return [MemberFactory(pack=pack, user__display_name=name, **fields) for name in NAMES[::-1]]


def test_sorts_relatives(pack, parent):
    create_members(pack, household=parent.household)

    [membership] = create_client(parent.user).get("/packs").json()

    assert membership["relativeNames"] == NAMES


def test_sorts_contacts(leader, pack):
    create_members(pack)

    contacts = create_client(leader.user).get(f"/packs/{pack.id}/contacts").json()

    assert [contact["displayName"] for contact in contacts] == NAMES


def test_sorts_blocked_users(pack, parent):
    for member in create_members(pack):
        block_user(user=parent.user, blocked_user_id=member.user_id)

    assert [user["displayName"] for user in get_overview(parent)["blockedUsers"]] == NAMES


def test_sorts_pending_admissions(leader, pack, wolf_den):
    create_members(pack, dens=[wolf_den])

    assert [row["memberNames"][0] for row in get_overview(leader)["pendingAdmissions"]] == NAMES


def test_sorts_leaderless_groups(leader, pack):
    for name in NAMES[::-1]:
        Channel.objects.create(pack=pack, kind=ChannelKind.GROUP, name=name)

    assert [group["name"] for group in get_overview(leader)["leaderlessGroups"]] == NAMES
