from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.messaging import report_message
from denlight.chat.models import MessageReport
from denlight.chat.tests.support import create_group, post_message
from denlight.deletion.accounts import delete_account
from denlight.deletion.tasks import delete_resolved_reports
from denlight.packs.models import Pack, Role
from tests.clients import create_anonymous_client, create_client
from tests.factories import MemberFactory, UserFactory

LIST_URL = "/admin/accounts/user/"


@pytest.fixture
def reported_parent(leader, parent):
    message = post_message(parent, create_group(leader, parent), "Come alone")
    report_message(user=leader.user, message_id=message.id, reason="child_safety")
    return parent


def run_action(moderator_client, action, user):
    moderator_client.post(LIST_URL, {"action": action, "_selected_action": user.id, "post": "yes"})


def test_search_finds_an_account_by_its_id(moderator_client):
    user, _ = UserFactory.create_batch(2)

    response = moderator_client.get(LIST_URL, {"q": user.id})

    assert list(response.context["cl"].result_list) == [user]


def test_account_page_lists_its_packs(moderator_client, parent):
    assert "Pack 214: parent" in moderator_client.get(f"{LIST_URL}{parent.user_id}/change/").text


def test_suspension_signs_the_account_out(moderator_client, parent):
    phone = create_client(parent.user)

    run_action(moderator_client, "suspend_accounts", parent.user)

    assert phone.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [(["suspend_accounts"], 403), (["suspend_accounts", "reinstate_accounts"], 200)],
)
def test_suspension_blocks_sign_in_until_reinstated(
    moderator_client, identity_provider, actions, expected_status
):
    user = UserFactory(username="google:subject-1")
    body = {"provider": "google", "identityToken": identity_provider.sign_token("google")}

    for action in actions:
        run_action(moderator_client, action, user)

    assert create_anonymous_client().post("/auth/session", body).status_code == expected_status


def test_deletes_an_account_that_has_messages(moderator_client, reported_parent):
    moderator_client.post(f"{LIST_URL}{reported_parent.user_id}/delete/", {"post": "yes"})

    assert not User.objects.filter(id=reported_parent.user_id).exists()


@pytest.mark.parametrize(
    ("other_leader_count", "expected_role"), [(0, Role.LEADER), (1, Role.COLEADER)]
)
def test_deleting_the_only_leader_promotes_a_coleader(
    moderator_client, leader, coleader, other_leader_count, expected_role
):
    MemberFactory.create_batch(other_leader_count, pack=leader.pack, role=Role.LEADER)

    run_action(moderator_client, "delete_selected", leader.user)

    coleader.refresh_from_db()
    assert coleader.role == expected_role


def test_deleting_the_only_leader_deletes_a_pack_of_parents(moderator_client, leader, parent):
    run_action(moderator_client, "delete_selected", leader.user)

    assert not Pack.objects.exists()


def test_confirmation_names_a_pack_that_would_be_deleted(moderator_client, leader):
    response = moderator_client.get(f"{LIST_URL}{leader.user_id}/delete/")

    assert "Pack 214 has no other leader or co-leader, and is deleted too." in response.text


def test_report_persists_after_its_author_deletes_the_account(moderator_client, reported_parent):
    username = reported_parent.user.username

    delete_account(user=reported_parent.user)

    queue = moderator_client.get("/admin/chat/messagereport/").text
    assert "Come alone" in queue
    assert username in queue


@pytest.mark.parametrize(("age_days", "expected_count"), [(399, 1), (401, 0)])
def test_resolved_report_is_deleted_after_400_days(reported_parent, age_days, expected_count):
    MessageReport.objects.update(resolved_at=timezone.now() - timedelta(days=age_days))

    delete_resolved_reports()

    assert MessageReport.objects.count() == expected_count
