from datetime import timedelta

import pytest
from django.db.models import F
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from denlight.accounts.models import Session, UsedIdentityToken
from denlight.accounts.tasks import delete_expired_sessions
from tests.clients import create_anonymous_client, create_client, create_token


def age_sessions(day_count):
    Session.objects.update(renewed_at=F("renewed_at") - timedelta(days=day_count))


@pytest.mark.parametrize(("idle_days", "expected_status"), [(399, 200), (401, 401)])
def test_session_expires_after_400_idle_days(parent, idle_days, expected_status):
    client = create_client(parent.user)

    age_sessions(idle_days)

    assert client.get("/me").status_code == expected_status


def test_request_renews_the_session(parent):
    client = create_client(parent.user)
    age_sessions(399)

    client.get("/me")
    age_sessions(399)

    assert client.get("/me").status_code == 200


def test_token_of_a_renewed_session_works_past_its_exp_claim(parent):
    token = AccessToken(create_token(parent.user))
    token.set_exp(lifetime=timedelta(days=-1000))

    response = create_anonymous_client().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_count"), [(399, 1), (401, 0)])
def test_session_is_deleted_after_it_expires(parent, idle_days, expected_count):
    Session.objects.create(user=parent.user)
    age_sessions(idle_days)

    delete_expired_sessions()

    assert Session.objects.count() == expected_count


@pytest.mark.parametrize(("remaining_minutes", "expected_count"), [(5, 1), (-5, 0)])
def test_used_identity_token_is_deleted_after_it_expires(db, remaining_minutes, expected_count):
    expires_at = timezone.now() + timedelta(minutes=remaining_minutes)
    UsedIdentityToken.objects.create(digest="digest", expires_at=expires_at)

    delete_expired_sessions()

    assert UsedIdentityToken.objects.count() == expected_count
