import socket

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from denlight.accounts.models import AppleGrant, User
from denlight.accounts.tasks import revoke_apple_grants
from denlight.chat.models import Message
from denlight.chat.tests.support import create_direct_channel, create_group, post_message
from denlight.event_notifications.tasks import notify_event_edits
from denlight.events.models import Rsvp, SignupClaim, SignupSheet
from denlight.library.models import LibraryItem
from denlight.library.tests.support import create_item
from denlight.meetings.models import Meeting
from denlight.notifications.models import Broadcast
from denlight.notifications.tasks import deliver_broadcasts
from denlight.packs.models import Household, Role
from tests.clients import build_change, create_client, push_changes
from tests.factories import EventFactory, MeetingFactory, MemberFactory, RsvpFactory, UserFactory
from tests.identity_provider import CLIENT_ID


def request_deletion(user):
    return create_client(user).delete("/me/account")


def create_rsvp(member):
    return Rsvp.objects.create(
        event=EventFactory(pack=member.pack),
        household=member.household,
        user=member.user,
        answer="yes",
        adults=1,
        scouts=1,
        sibling_count=0,
        answered_at=timezone.now(),
    )


@pytest.fixture
def apple_user(identity_provider):
    user = UserFactory()
    AppleGrant.objects.create(user=user, client_id=CLIENT_ID, refresh_token="refresh-1")
    return user


@pytest.fixture
def apple_outage(identity_provider, settings):
    # A bound socket that never listens rejects every connection.
    with socket.socket() as rejecting_socket:
        rejecting_socket.bind(("127.0.0.1", 0))
        settings.APPLE_AUTH_URL = f"http://127.0.0.1:{rejecting_socket.getsockname()[1]}"
        yield


def test_deletes_an_account_without_adult_confirmation(db):
    response = request_deletion(UserFactory(adult_confirmed_at=None))

    assert response.status_code == 204
    assert not User.objects.exists()


def test_deletes_the_users_claims(parent):
    event = EventFactory(pack=parent.pack)
    sheet = SignupSheet.objects.create(pack=parent.pack, event=event, item="Ice", cap=1, revision=1)
    SignupClaim.objects.create(sheet=sheet, user=parent.user)

    request_deletion(parent.user)

    assert not sheet.claims.exists()


def test_deletes_the_rsvps_of_a_household_with_no_other_adult(parent):
    create_rsvp(parent)

    request_deletion(parent.user)

    assert not Rsvp.objects.exists()


def test_keeps_the_rsvp_that_the_user_gave_for_the_remaining_adults(parent):
    relative = MemberFactory(pack=parent.pack, household=parent.household)
    rsvp = create_rsvp(parent)

    request_deletion(parent.user)

    assert list(relative.household.rsvps.all()) == [rsvp]


def test_keeps_the_rsvp_that_a_leader_gave_for_a_family(coleader, parent):
    event = EventFactory(pack=parent.pack)
    rsvp = RsvpFactory(event=event, household=parent.household, user=coleader.user)

    request_deletion(coleader.user)

    assert list(parent.household.rsvps.all()) == [rsvp]


@pytest.mark.parametrize("is_delivered_first", [False, True])
def test_keeps_the_notifications_of_the_users_event_changes(coleader, parent, is_delivered_first):
    event = EventFactory(pack=parent.pack, title="Hike")
    values = {"canceledAt": event.start}
    push_changes(coleader, build_change("update", "event", event.id, values=values))
    if is_delivered_first:
        notify_event_edits()
        deliver_broadcasts()

    request_deletion(coleader.user)
    deliver_broadcasts()

    assert [row.broadcast.title["en"] for row in parent.notifications.all()] == ["Canceled: Hike"]


def test_leaves_no_empty_household(parent):
    request_deletion(parent.user)

    assert not Household.objects.exists()


def test_deletes_message_text_from_chat_and_notifications(leader, parent):
    post_message(parent, create_group(leader, parent), "Call me")
    post_message(parent, create_direct_channel(parent, leader), "Call me")

    request_deletion(parent.user)

    assert not Message.objects.filter(body="Call me").exists()
    assert not Broadcast.objects.exists()


def test_deletes_the_notifications_of_messages_to_the_user(leader, parent):
    post_message(leader, create_direct_channel(leader, parent), "Call me")

    request_deletion(parent.user)

    assert not Broadcast.objects.exists()


def test_deletes_the_users_shared_items(db):
    request_deletion(create_item().author)

    assert not LibraryItem.objects.exists()


def test_subtracts_the_users_ratings(parent):
    item = create_item()
    for user, stars in [(parent.user, 5), (UserFactory(), 3)]:
        create_client(user).put(f"/library/items/{item.id}/rating", {"stars": stars})

    request_deletion(parent.user)

    item.refresh_from_db()
    assert (item.rating_sum, item.rating_count) == (3, 1)


def test_keeps_the_packs_planning_records(leader):
    MemberFactory(pack=leader.pack, role=Role.LEADER)
    meeting = MeetingFactory(pack=leader.pack)

    assert request_deletion(leader.user).status_code == 204
    assert Meeting.objects.get() == meeting


def test_last_leader_is_rejected_and_keeps_every_membership(leader):
    MemberFactory.create_batch(3, user=leader.user)

    response = request_deletion(leader.user)

    assert (response.status_code, response.json()["code"]) == (409, "last_leader")
    assert leader.user.memberships.filter(removed_at=None).count() == 4


def test_revokes_the_apple_token(apple_user, identity_provider):
    request_deletion(apple_user)
    revoke_apple_grants()

    [(path, form)] = identity_provider.posted_forms
    assert (path, form["token"]) == ("/revoke", "refresh-1")
    assert not AppleGrant.objects.exists()


def test_completes_during_an_apple_outage(apple_user, apple_outage):
    assert request_deletion(apple_user).status_code == 204
    assert not User.objects.exists()


def test_apple_outage_keeps_the_token_for_a_retry(apple_user, apple_outage):
    apple_user.delete()

    revoke_apple_grants()

    assert AppleGrant.objects.get().user is None


@pytest.mark.parametrize(
    ("error", "expected_attempts"), [("invalid_grant", 1), ("invalid_client", 2)]
)
def test_only_a_correctable_400_is_retried(apple_user, identity_provider, error, expected_attempts):
    identity_provider.form_error = error
    apple_user.delete()

    revoke_apple_grants()
    revoke_apple_grants()

    assert len(identity_provider.posted_forms) == expected_attempts


def test_revocation_skips_existing_accounts(apple_user, identity_provider):
    revoke_apple_grants()

    assert identity_provider.posted_forms == []


def test_command_deletes_the_account(parent):
    call_command("delete_account", parent.user_id)

    assert not User.objects.exists()


def test_command_rejects_the_last_leader(leader):
    with pytest.raises(CommandError, match="leader"):
        call_command("delete_account", leader.user_id)
