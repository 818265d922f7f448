import os
import secrets
import subprocess
import sys

import pytest
from django.core.management import call_command
from django.core.management.base import SystemCheckError

from denlight.config import celery_app


def test_production_settings_pass_the_deployment_checks(settings):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "denlight.config.settings",
        "GOOGLE_CLIENT_IDS": "client-id",
        "PUBLIC_ORIGIN": "https://denlight.example",
        "SECRET_KEY": secrets.token_urlsafe(50),
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(
        command, capture_output=True, cwd=settings.BASE_DIR, env=environment, text=True
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value", "expected_id"),
    [
        ("SECRET_KEY", "a-short-key", "accounts.E001"),
        ("GOOGLE_CLIENT_IDS", [], "accounts.E002"),
        ("APPLE_CLIENT_IDS", ["com.denlight.signin"], "accounts.E003"),
        ("IS_HTTPS", False, "accounts.E004"),
    ],
)
def test_unsafe_setting_fails_the_deployment_checks(settings, name, value, expected_id):
    settings.GOOGLE_CLIENT_IDS = ["client-id"]
    settings.IS_HTTPS = True
    setattr(settings, name, value)

    with pytest.raises(SystemCheckError, match=expected_id):
        call_command("check", deploy=True, tags=["security"])


def test_every_task_is_scheduled(settings):
    """A task that is only enqueued would be lost in a Redis outage."""
    celery_app.loader.import_default_modules()

    task_names = {name for name in celery_app.tasks if name.startswith("denlight.")}

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} == task_names
