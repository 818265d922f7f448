import pytest

from denlight.chat.limits import MAX_MESSAGES_PER_MINUTE
from denlight.chat.messaging import delete_message, report_message, send_message
from denlight.chat.services import delete_chat_data
from denlight.chat.tests.support import fill_channel, get_messages, post_message
from denlight.common.errors import ApiError
from tests.clients import create_client
from tests.factories import UserFactory

QUEUE_URL = "/admin/chat/messagereport/"


def list_sequences(page):
    return [message["sequence"] for message in page["messages"]]


@pytest.fixture
def reported_message(client, leader, parent, group):
    message = post_message(leader, group, "<b>Buy now</b>")
    report_message(user=parent.user, message_id=message.id, reason="spam")
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return message


def test_before_returns_the_preceding_page(leader, group):
    fill_channel(leader, group, 250)

    page = get_messages(leader, group, before=151).json()

    assert list_sequences(page) == list(range(51, 151))


@pytest.mark.parametrize("since", [149, 251])
def test_unusable_since_returns_the_newest_page(leader, group, since):
    fill_channel(leader, group, 250)

    page = get_messages(leader, group, since=since).json()

    assert not page["isDelta"]
    assert list_sequences(page) == list(range(151, 251))


def test_id_of_a_message_in_another_channel_is_rejected(leader, direct_channel, group):
    message = post_message(leader, direct_channel)

    with pytest.raises(ApiError, match="is in use"):
        send_message(user=leader.user, channel_id=group.id, message_id=message.id, body="Hi")


def test_message_rate_is_limited(parent, group):
    fill_channel(parent, group, MAX_MESSAGES_PER_MINUTE)

    with pytest.raises(ApiError, match="a minute"):
        post_message(parent, group)


def test_leader_cannot_delete_the_direct_message_of_a_parent(leader, parent, direct_channel):
    message = post_message(parent, direct_channel)

    assert create_client(leader.user).delete(f"/messages/{message.id}").status_code == 403


def test_account_deletion_sends_tombstones_to_other_members(leader, parent, group):
    post_message(parent, group)

    delete_chat_data(user=parent.user)
    parent.user.delete()

    [message] = get_messages(leader, group, since=1).json()["messages"]
    assert (message["sender"], message["body"]) == (None, "")


def test_account_deletion_deletes_direct_channels(leader, parent, direct_channel):
    delete_chat_data(user=parent.user)

    assert get_messages(leader, direct_channel).status_code == 404


def test_queue_shows_the_escaped_text_of_a_deleted_message(client, leader, reported_message):
    delete_message(user=leader.user, message_id=reported_message.id)

    assert "&lt;b&gt;Buy now&lt;/b&gt;" in client.get(QUEUE_URL).text


@pytest.mark.parametrize(
    ("action", "expected_body"), [("remove_messages", ""), ("dismiss_reports", "<b>Buy now</b>")]
)
def test_action_resolves_the_report(client, reported_message, action, expected_body):
    report = reported_message.reports.get()

    client.post(QUEUE_URL, {"action": action, "_selected_action": report.id})

    reported_message.refresh_from_db()
    assert reported_message.body == expected_body
    assert "Buy now" not in client.get(QUEUE_URL).text


def test_message_with_a_blocked_word_is_rejected(parent, group):
    with pytest.raises(ApiError) as error:
        post_message(parent, group, "This is bullshit")

    assert error.value.code == "word_blocked"


def test_direct_message_may_quote_a_blocked_word(parent, direct_channel):
    assert post_message(parent, direct_channel, 'He said "bullshit"').sequence == 1


def test_repeated_id_with_another_body_is_rejected(leader, group):
    message = post_message(leader, group, "Door 4")

    with pytest.raises(ApiError, match="is in use"):
        post_message(leader, group, "Door 5", message_id=message.id)
