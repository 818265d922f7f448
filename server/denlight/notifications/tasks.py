from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from denlight.notifications.delivery import deliver_next_broadcast
from denlight.notifications.models import Broadcast

RETENTION_PERIOD = timedelta(days=60)


@shared_task
def deliver_broadcasts() -> None:
    """Runs after each write, and periodically for the writes made during a Redis outage."""
    while deliver_next_broadcast():
        pass


@shared_task
def delete_expired_broadcasts() -> None:
    Broadcast.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
