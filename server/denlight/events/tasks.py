from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from denlight.events.limits import QUESTION_ANSWER_RETENTION_DAYS
from denlight.events.models import Rsvp


@shared_task
def erase_expired_question_answers() -> None:
    cutoff = timezone.now() - timedelta(days=QUESTION_ANSWER_RETENTION_DAYS)
    expired_rsvps = Rsvp.objects.filter(event__end__lte=cutoff).exclude(question_answer="")
    expired_rsvps.update(question_answer="")
