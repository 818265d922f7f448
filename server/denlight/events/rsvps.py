from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import Session
from denlight.common.errors import ApiError
from denlight.events.models import Event, Rsvp
from denlight.packs.access import lock_current_household
from denlight.packs.models import Member
from denlight.packs.realtime import (
    PackTopic,
    publish_leader_change,
    publish_to_members,
)


@transaction.atomic
def save_rsvp(
    *,
    session: Session,
    event_id: UUID,
    household_id: UUID,
    answer: str,
    adults: int,
    scouts: int,
    sibling_count: int,
    question_answer: str = "",
    age_ms: int = 0,
) -> Rsvp:
    """Stores an answer given `age_ms` ago, and returns the household's current RSVP.

    A later answer from another phone takes precedence. The phone reports an age instead of a
    timestamp, so that its clock error cannot reorder answers. Each phone sends its own answers in
    order, so their ages, which omit the time in transit, are not compared.
    """
    events = Event.objects.select_for_update(no_key=True).only("canceled_at", "pack", "question")
    event = get_object_or_404(events, id=event_id)
    if event.canceled_at:
        raise ApiError(409, "event_canceled", "The event has canceledAt set.")
    household_id = lock_current_household(household_id)
    answered_at = timezone.now() - timedelta(milliseconds=age_ms)
    key = {"event_id": event_id, "household_id": household_id}
    rsvp = Rsvp.objects.select_for_update().filter(**key).first()
    if rsvp and rsvp.session_id != session.id and rsvp.answered_at > answered_at:
        return rsvp
    rsvp = rsvp or Rsvp(**key)
    rsvp.user = session.user
    rsvp.session_id = session.id
    rsvp.answer = answer
    rsvp.adults = adults
    rsvp.scouts = scouts
    rsvp.sibling_count = sibling_count
    # A phone can have queued the answer before a leader removed the question.
    rsvp.question_answer = question_answer if event.question else ""
    rsvp.answered_at = answered_at
    rsvp.save()
    publish_rsvp_change(pack_id=event.pack_id, household_id=household_id)
    return rsvp


def publish_rsvp_change(*, pack_id: UUID, household_id: UUID) -> None:
    publish_leader_change(pack_id, PackTopic.RESPONSES)
    publish_to_members(pack_id, Member.active.filter(household_id=household_id), PackTopic.FEED)
