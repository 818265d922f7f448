from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from denlight.notices.limits import MAX_ANNOUNCEMENT_NOTICE_DAYS
from denlight.notices.models import Notice
from denlight.packs.realtime import PackTopic, publish_leader_change, publish_pack_change

EVENT_RETENTION_PERIOD = timedelta(days=7)
ANNOUNCEMENT_RETENTION_PERIOD = timedelta(days=MAX_ANNOUNCEMENT_NOTICE_DAYS)


@shared_task
@transaction.atomic
def delete_expired_notices() -> None:
    now = timezone.now()
    notices = Notice.objects.filter(
        Q(event__end__lt=now - EVENT_RETENTION_PERIOD)
        | Q(event=None, created_at__lt=now - ANNOUNCEMENT_RETENTION_PERIOD)
    )
    pack_ids = notices.values_list("pack_id", flat=True).distinct()
    for pack_id in pack_ids:
        publish_leader_change(pack_id, PackTopic.NOTICES)
    for pack_id in pack_ids.filter(message=None):
        publish_pack_change(pack_id, PackTopic.FEED)
    notices.delete()
