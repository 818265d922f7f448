from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.accounts.models import Session
from denlight.accounts.tasks import delete_expired_sessions


@pytest.mark.parametrize(("age_days", "expected_count"), [(399, 1), (401, 0)])
def test_session_is_deleted_after_its_token_expires(parent, age_days, expected_count):
    Session.objects.create(user=parent.user)
    Session.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    delete_expired_sessions()

    assert Session.objects.count() == expected_count
