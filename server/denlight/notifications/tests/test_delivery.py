from datetime import timedelta
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from denlight.common.realtime import MAX_USER_GROUP_SENDS
from denlight.notifications.models import MAX_NOTIFICATION_BODY_LENGTH, Broadcast
from denlight.notifications.services import withdraw_notifications
from denlight.notifications.tasks import delete_expired_broadcasts, deliver_broadcasts
from denlight.notifications.tests.support import fetch_notifications, queue_announcement
from tests.clients import create_client, open_user_socket
from tests.factories import MemberFactory


def test_repeated_delivery_creates_one_notification(leader, parent):
    queue_announcement(leader, parent)

    deliver_broadcasts()

    assert [item["body"] for item in fetch_notifications(parent)] == ["Use door 4."]


def test_sender_is_not_notified(leader, parent):
    queue_announcement(leader, leader, parent)

    assert fetch_notifications(leader) == []


def test_removed_member_lists_nothing(leader, parent):
    queue_announcement(leader, parent)
    deliver_broadcasts()

    parent.removed_at = timezone.now()
    parent.save()

    assert fetch_notifications(parent) == []


@pytest.mark.parametrize("body", ["a" * 2000, "e\u0301" * 1000], ids=["ascii", "combining"])
def test_long_body_is_truncated(leader, parent, body):
    queue_announcement(leader, parent, body=body)

    assert len(fetch_notifications(parent)[0]["body"]) == MAX_NOTIFICATION_BODY_LENGTH


def test_withdrawal_deletes_queued_and_delivered_notifications_of_the_subject(leader, parent):
    subject_id = uuid4()
    queue_announcement(leader, parent, body="Delivered", subject_id=subject_id)
    deliver_broadcasts()
    queue_announcement(leader, parent, body="Queued", subject_id=subject_id)
    queue_announcement(leader, parent, body="Unrelated")

    withdraw_notifications(pack_id=leader.pack_id, subject_id=subject_id)

    assert [item["body"] for item in fetch_notifications(parent)] == ["Unrelated"]


def test_user_cannot_mark_another_users_notification_read(leader, parent):
    queue_announcement(leader, parent)
    [notification] = fetch_notifications(parent)

    create_client(leader.user).post("/notifications/read", {"ids": [notification["id"]]})

    assert fetch_notifications(parent)[0]["isRead"] is False


def test_only_expired_notifications_are_deleted(leader, parent):
    queue_announcement(leader, parent, body="Expired")
    Broadcast.objects.update(created_at=timezone.now() - timedelta(days=61))
    queue_announcement(leader, parent, body="Recent")

    delete_expired_broadcasts()

    assert [item["body"] for item in fetch_notifications(parent)] == ["Recent"]


def test_query_count_does_not_grow_with_recipients(leader, django_assert_max_num_queries):
    queue_announcement(leader, *MemberFactory.create_batch(30, pack=leader.pack))

    with django_assert_max_num_queries(10):
        deliver_broadcasts()


@pytest.mark.django_db(transaction=True)
async def test_only_the_recipient_receives_the_socket_event(leader, coleader, parent):
    recipient_socket = await open_user_socket(parent.user)
    other_socket = await open_user_socket(coleader.user)
    await database_sync_to_async(queue_announcement)(leader, parent)

    [notification] = await database_sync_to_async(fetch_notifications)(parent)

    expected_frame = {"event": "notification:new", "payload": notification}
    assert await recipient_socket.receive_json_from(5) == expected_frame
    assert await other_socket.receive_nothing(0.3)
    await recipient_socket.disconnect()
    await other_socket.disconnect()


@pytest.fixture
def recipients(leader):
    """More than MAX_USER_GROUP_SENDS members, in two languages, with a queued notification."""
    members = [
        MemberFactory(pack=leader.pack, user__language=language)
        for language in ["es", *["en"] * MAX_USER_GROUP_SENDS]
    ]
    queue_announcement(leader, *members, title={"en": "News", "es": "Noticias"})
    return members


@pytest.mark.django_db(transaction=True)
async def test_each_of_many_recipients_receives_their_own_notification(recipients):
    sockets = [await open_user_socket(member.user) for member in recipients]

    for member, socket in zip(recipients, sockets, strict=True):
        [notification] = await database_sync_to_async(fetch_notifications)(member)

        assert (await socket.receive_json_from(5))["payload"] == notification
        await socket.disconnect()


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("recipients")
async def test_notification_for_many_reaches_no_other_member(parent):
    socket = await open_user_socket(parent.user)

    await database_sync_to_async(deliver_broadcasts)()

    assert await socket.receive_nothing(0.3)
    await socket.disconnect()
