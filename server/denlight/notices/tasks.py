from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from denlight.notices.models import Notice

EVENT_RETENTION_PERIOD = timedelta(days=7)
ANNOUNCEMENT_RETENTION_PERIOD = timedelta(days=60)


@shared_task
def delete_expired_notices() -> None:
    now = timezone.now()
    Notice.objects.filter(
        Q(event__end__lt=now - EVENT_RETENTION_PERIOD)
        | Q(event=None, created_at__lt=now - ANNOUNCEMENT_RETENTION_PERIOD)
    ).delete()
