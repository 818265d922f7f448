import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "denlight.config.settings")

app = Celery("denlight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
