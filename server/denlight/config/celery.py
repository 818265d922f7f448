import os
from typing import Any

from celery import Celery
from celery.signals import task_prerun
from django.db import close_old_connections

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "denlight.config.settings")

app = Celery("denlight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@task_prerun.connect
def check_database_connection(**kwargs: Any) -> None:
    """Applies CONN_HEALTH_CHECKS and CONN_MAX_AGE, as Django does before a request."""
    close_old_connections()
