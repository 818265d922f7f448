import json
import time

import pytest

from denlight.accounts.models import AppleGrant, User
from denlight.packs.models import Pack, Role
from tests.clients import create_client
from tests.factories import MemberFactory, UserFactory
from tests.identity_provider import CLIENT_ID, generate_signing_key


@pytest.fixture
def user(db):
    return UserFactory(username="apple:subject-1")


@pytest.fixture
def post_notice(client, identity_provider):
    def post_signed_notice(event_type, **overrides):
        events = json.dumps({"type": event_type, "sub": "subject-1"})
        payload = identity_provider.sign_token("apple", **{"events": events, **overrides})
        return client.post("/auth/apple/notifications", {"payload": payload}, "application/json")

    return post_signed_notice


@pytest.mark.parametrize(
    ("event_type", "expected_status"), [("consent-revoked", 401), ("email-disabled", 200)]
)
def test_only_revoked_consent_signs_the_user_out(post_notice, user, event_type, expected_status):
    phone = create_client(user)

    post_notice(event_type)

    assert phone.get("/me").status_code == expected_status


def test_revoked_consent_deletes_the_grant(post_notice, user):
    AppleGrant.objects.create(user=user, client_id=CLIENT_ID, refresh_token="refresh-1")

    post_notice("consent-revoked")

    assert not AppleGrant.objects.exists()


def test_late_notice_keeps_a_newer_session(post_notice, user):
    phone = create_client(user)

    post_notice("consent-revoked", iat=int(time.time()) - 600)

    assert phone.get("/me").status_code == 200


@pytest.mark.parametrize("event_type", ["account-delete", "account-deleted"])
def test_deleted_apple_account_deletes_the_user(post_notice, user, event_type):
    post_notice(event_type)

    assert not User.objects.exists()


def test_deleted_apple_account_deletes_no_pack(post_notice, user):
    MemberFactory(user=user, role=Role.LEADER)

    assert post_notice("account-deleted").status_code == 200
    assert Pack.objects.exists()


def test_notice_for_an_unknown_user_is_acknowledged(post_notice):
    assert post_notice("account-deleted").status_code == 200


def test_forged_notice_is_rejected(post_notice, user):
    assert post_notice("account-deleted", signing_key=generate_signing_key()).status_code == 401
    assert User.objects.exists()


@pytest.mark.parametrize("overrides", [{"aud": "other.app"}, {"events": None}])
def test_apple_token_with_another_purpose_is_rejected(post_notice, user, overrides):
    assert post_notice("account-deleted", **overrides).status_code == 401
