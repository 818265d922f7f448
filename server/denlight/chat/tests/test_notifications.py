import pytest

from denlight.chat.messaging import delete_message
from denlight.chat.services import (
    block_user,
    mark_channel_read,
    set_notification_level,
)
from denlight.chat.tests.support import create_group, post_message
from denlight.notifications.models import Broadcast
from denlight.notifications.tasks import deliver_broadcasts
from denlight.notifications.tests.support import fetch_notifications


def list_unread_kinds(member):
    deliver_broadcasts()
    return [entry.broadcast.kind for entry in member.notifications.filter(is_read=False)]


def test_direct_message_notifies_only_the_recipient(leader, parent, coleader, direct_channel):
    post_message(leader, direct_channel)

    assert list_unread_kinds(parent) == ["direct_message"]
    assert list_unread_kinds(leader) == list_unread_kinds(coleader) == []


def test_muted_channel_does_not_notify(leader, parent, announcements):
    set_notification_level(user=parent.user, channel_id=announcements.id, level="none")

    post_message(leader, announcements)

    assert list_unread_kinds(parent) == []


def test_block_silences_all_but_announcements(leader, parent, announcements, direct_channel, group):
    block_user(user=parent.user, blocked_user_id=leader.user_id)

    post_message(leader, direct_channel)
    post_message(leader, group)
    post_message(leader, announcements)

    assert list_unread_kinds(parent) == ["announcement"]


def test_muted_direct_message_stores_no_broadcast(leader, parent, direct_channel):
    set_notification_level(user=parent.user, channel_id=direct_channel.id, level="none")

    post_message(leader, direct_channel)

    assert not Broadcast.objects.exists()


def test_deleting_a_message_withdraws_its_notification(leader, parent, announcements):
    message = post_message(leader, announcements)
    deliver_broadcasts()

    delete_message(user=leader.user, message_id=message.id)

    assert not parent.notifications.exists()


def test_reading_a_channel_marks_its_notifications_read(leader, parent, announcements):
    message = post_message(leader, announcements)
    deliver_broadcasts()

    mark_channel_read(user=parent.user, channel_id=announcements.id, sequence=message.sequence)

    assert parent.notifications.get().is_read


@pytest.mark.parametrize(
    ("level", "expected_bodies"),
    [(None, {"Leader"}), ("leaders", {"Leader"}), ("all", {"Leader", "Parent"}), ("none", set())],
)
def test_group_notifies_by_level(leader, parent, other_parent, level, expected_bodies):
    group = create_group(leader, parent, other_parent)
    if level:
        set_notification_level(user=parent.user, channel_id=group.id, level=level)

    post_message(leader, group, "Leader")
    post_message(other_parent, group, "Parent")

    assert {entry["body"] for entry in fetch_notifications(parent)} == expected_bodies


@pytest.mark.parametrize("is_delivered", [True, False])
def test_block_withdraws_notifications(leader, parent, announcements, direct_channel, is_delivered):
    post_message(leader, direct_channel)
    post_message(leader, announcements)
    if is_delivered:
        deliver_broadcasts()

    block_user(user=parent.user, blocked_user_id=leader.user_id)

    assert list_unread_kinds(parent) == ["announcement"]


def test_block_keeps_the_notifications_of_other_members(leader, parent, other_parent):
    post_message(leader, create_group(leader, parent, other_parent))

    block_user(user=parent.user, blocked_user_id=leader.user_id)

    assert list_unread_kinds(other_parent) == ["group_message"]
