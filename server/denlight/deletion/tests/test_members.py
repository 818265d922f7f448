from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from denlight.chat.groups import save_group
from denlight.deletion.members import leave_pack, remove_member
from denlight.events.models import Rsvp, SignupClaim, SignupSheet
from denlight.feed.services import ensure_calendar_link
from denlight.households.joining import join_pack
from denlight.packs.members import readmit_member, set_muted
from denlight.packs.realtime import PackTopic, publish_pack_change
from tests.clients import create_client, open_user_socket
from tests.factories import EventFactory, MemberFactory


def create_rsvp(member):
    event = EventFactory(pack=member.pack)
    values = {"answer": "yes", "adults": 1, "scouts": 1, "siblingCount": 0}
    create_client(member.user).put(f"/events/{event.id}/rsvp", values)
    return Rsvp.objects.get(event=event)


def create_claim(member):
    event = EventFactory(pack=member.pack)
    sheet = SignupSheet.objects.create(pack=member.pack, revision=1, event=event, item="Ice", cap=1)
    return SignupClaim.objects.create(sheet=sheet, user=member.user)


def test_removal_releases_the_claims_of_that_pack_only(leader, parent):
    create_claim(parent)
    other_claim = create_claim(MemberFactory(user=parent.user))

    remove_member(actor=leader, member_id=parent.id)

    assert SignupClaim.objects.get() == other_claim


def test_removal_takes_the_member_out_of_groups(leader, parent, pack):
    group = save_group(
        user=leader.user, pack_id=pack.id, channel_id=uuid4(), name="Den", user_ids=[parent.user_id]
    )

    remove_member(actor=leader, member_id=parent.id)

    assert group.users.get() == leader.user


def test_calendar_link_stays_revoked_after_readmission(client, leader, parent):
    link = ensure_calendar_link(member=parent)

    remove_member(actor=leader, member_id=parent.id)
    readmit_member(actor=leader, member_id=parent.id)

    assert client.get(f"/calendars/{link.token}/pack.ics").status_code == 404


def test_leaving_and_rejoining_keeps_a_mute(leader, parent):
    set_muted(actor=leader, member_id=parent.id, is_muted=True)

    leave_pack(member=parent)

    assert join_pack(user=parent.user, code=parent.pack.invite_code).muted_at is not None


def test_member_who_left_cannot_be_readmitted(leader, parent):
    leave_pack(member=parent)

    assert readmit_member(actor=leader, member_id=parent.id).removed_at is not None


@pytest.mark.django_db(transaction=True)
async def test_removal_unsubscribes_the_socket(leader, parent):
    socket = await open_user_socket(parent.user)
    await database_sync_to_async(remove_member)(actor=leader, member_id=parent.id)
    await socket.receive_from(5)
    while not await socket.receive_nothing(0.5):
        await socket.receive_from()

    await database_sync_to_async(publish_pack_change)(parent.pack_id, PackTopic.FEED)

    assert await socket.receive_nothing(0.3)
    await socket.disconnect()


def test_rsvps_remain_while_the_household_has_a_member(parent):
    relative = MemberFactory(pack=parent.pack, household=parent.household)
    rsvp = create_rsvp(parent)

    leave_pack(member=parent)

    assert relative.household.rsvps.get() == rsvp


def test_rsvps_are_deleted_when_the_last_member_leaves(parent):
    create_rsvp(parent)

    leave_pack(member=parent)

    assert not Rsvp.objects.exists()
