import os
import secrets
import subprocess
import sys

from denlight.config import celery_app


def test_production_settings_pass_the_deployment_checks(settings):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "denlight.config.settings",
        "PUBLIC_ORIGIN": "https://denlight.example",
        "SECRET_KEY": secrets.token_urlsafe(50),
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(
        command, capture_output=True, cwd=settings.BASE_DIR, env=environment, text=True
    )

    assert result.returncode == 0, result.stderr


def test_every_task_is_scheduled(settings):
    """A task that is only enqueued would be lost in a Redis outage."""
    celery_app.loader.import_default_modules()

    task_names = {name for name in celery_app.tasks if name.startswith("denlight.")}

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} == task_names
