from denlight.chat.messaging import delete_message
from denlight.chat.services import block_user, mark_channel_read, set_channel_muted
from denlight.chat.tests.support import post_message
from denlight.notifications.tasks import deliver_broadcasts


def list_unread_kinds(member):
    deliver_broadcasts()
    return [entry.broadcast.kind for entry in member.notifications.filter(is_read=False)]


def test_direct_message_notifies_only_the_recipient(leader, parent, coleader, direct_channel):
    post_message(leader, direct_channel)

    assert list_unread_kinds(parent) == ["direct_message"]
    assert list_unread_kinds(leader) == list_unread_kinds(coleader) == []


def test_muted_channel_does_not_notify(leader, parent, announcements):
    set_channel_muted(user=parent.user, channel_id=announcements.id, is_muted=True)

    post_message(leader, announcements)

    assert list_unread_kinds(parent) == []


def test_block_silences_direct_messages_only(leader, parent, announcements, direct_channel):
    block_user(user=parent.user, blocked_user_id=leader.user_id)

    post_message(leader, direct_channel)
    post_message(leader, announcements)

    assert list_unread_kinds(parent) == ["announcement"]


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
