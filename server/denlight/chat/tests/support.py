from uuid import uuid4

from denlight.chat.messaging import send_message
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.chat.services import open_direct_channel, save_group
from denlight.packs.models import Member
from tests.clients import create_client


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


def post_message(member, channel, body="Hello"):
    return send_message(user=member.user, channel_id=channel.id, message_id=uuid4(), body=body)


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


def get_messages(member, channel, **query):
    return create_client(member.user).get(f"/channels/{channel.id}/messages", query)


def get_group_url(group):
    return f"/packs/{group.pack_id}/groups/{group.id}"
