from datetime import timedelta
from uuid import uuid4

import pytest

from denlight.chat.groups import save_group
from denlight.chat.messaging import send_message
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.chat.services import open_direct_channel
from denlight.common.errors import ApiError
from denlight.packs.models import Member
from denlight.packs.program_year import get_pack_date
from tests.clients import create_client
from tests.factories import MemberFactory


def create_announcements(pack):
    return Channel.objects.create(pack=pack, kind=ChannelKind.ANNOUNCEMENTS)


def create_group(leader, *members):
    return save_group(
        user=leader.user,
        pack_id=leader.pack_id,
        channel_id=uuid4(),
        name="Wolf den",
        user_ids=[member.user_id for member in members],
    )


def create_direct_channel(member, peer):
    return open_direct_channel(user=member.user, pack_id=member.pack_id, peer_id=peer.user_id)


def create_den_channel(den):
    return Channel.objects.create(pack=den.pack, kind=ChannelKind.DEN, den=den)


def create_admitted_parent(den):
    member = MemberFactory(pack=den.pack, dens=[den])
    member.household.dens.update(is_admitted=True)
    return member


def post_message(member, channel, body="Hello", **fields):
    fields = {"message_id": uuid4(), **fields}
    return send_message(user=member.user, channel_id=channel.id, body=body, **fields)


def build_poll(pack, **values):
    closes_on = get_pack_date(pack) + timedelta(days=7)
    return {
        "kind": "text",
        "options": ["Pizza", "Tacos", "Chili"],
        "closes_on": closes_on,
        **values,
    }


def get_rejection_code(member, channel, **fields):
    with pytest.raises(ApiError) as error_info:
        post_message(member, channel, **fields)
    return error_info.value.code


def fill_channel(member, channel, message_count):
    fields = {"channel": channel, "sender": member.user, "sender_role": member.role, "body": "Hi"}
    Message.objects.bulk_create(
        Message(sequence=index, revision=index, **fields) for index in range(1, message_count + 1)
    )
    Channel.objects.filter(id=channel.id).update(revision=message_count)


def update_member(member, **fields):
    Member.objects.filter(id=member.id).update(**fields)


def get_overview(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/chat").json()


def get_notice_board(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/notice-board").json()


def get_messages(member, channel, **query):
    return create_client(member.user).get(f"/channels/{channel.id}/messages", query)


def get_group_url(group):
    return f"/packs/{group.pack_id}/groups/{group.id}"
