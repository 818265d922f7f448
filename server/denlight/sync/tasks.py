from datetime import timedelta

from celery import shared_task
from django.db.models import Exists, OuterRef
from django.utils import timezone

from denlight.sync.models import AppliedBatch

# A phone restored from its own backup can resend a batch that it had already superseded.
BATCH_RETENTION_PERIOD = timedelta(days=400)


@shared_task
def delete_superseded_batches() -> None:
    """Keeps each session's last batch at any age, because its response may have been lost."""
    later_batches = AppliedBatch.objects.filter(
        pack=OuterRef("pack"),
        session_id=OuterRef("session_id"),
        created_at__gt=OuterRef("created_at"),
    )
    AppliedBatch.objects.filter(
        Exists(later_batches), created_at__lt=timezone.now() - BATCH_RETENTION_PERIOD
    ).delete()
