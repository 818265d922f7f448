from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from denlight.events.limits import QUESTION_ANSWER_RETENTION_DAYS
from denlight.events.models import Rsvp
from denlight.events.rsvps import publish_rsvp_change


@shared_task
@transaction.atomic
def erase_expired_question_answers() -> None:
    cutoff = timezone.now() - timedelta(days=QUESTION_ANSWER_RETENTION_DAYS)
    expired_rsvps = Rsvp.objects.filter(event__end__lte=cutoff).exclude(question_answer="")
    for pack_id, household_id in expired_rsvps.values_list("event__pack", "household").distinct():
        publish_rsvp_change(pack_id=pack_id, household_id=household_id)
    expired_rsvps.update(question_answer="")
