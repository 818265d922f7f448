from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from denlight.chat.models import MessageReport
from denlight.library.models import ItemReport

REPORT_RETENTION_PERIOD = timedelta(days=400)


@shared_task
def delete_resolved_reports() -> None:
    cutoff = timezone.now() - REPORT_RETENTION_PERIOD
    ItemReport.objects.filter(resolved_at__lt=cutoff).delete()
    MessageReport.objects.filter(resolved_at__lt=cutoff).delete()
