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
    event = get_object_or_404(Event.objects.select_for_update(no_key=True), id=event_id)
    if event.canceled_at:
        raise ApiError(409, "event_canceled", "The event has canceledAt set.")
    household_id = lock_current_household(household_id)
    answered_at = timezone.now() - timedelta(milliseconds=age_ms)
    later_rsvps = event.rsvps.filter(household_id=household_id, answered_at__gt=answered_at)
    if later_rsvp := later_rsvps.exclude(session_id=session.id).first():
        return later_rsvp
    rsvp, _ = event.rsvps.update_or_create(
        household_id=household_id,
        defaults={
            "user": session.user,
            "session_id": session.id,
            "answer": answer,
            "adults": adults,
            "scouts": scouts,
            "sibling_count": sibling_count,
            "question_answer": question_answer,
            "answered_at": answered_at,
        },
    )
    publish_rsvp_change(pack_id=event.pack_id, household_id=household_id)
    return rsvp


def publish_rsvp_change(*, pack_id: UUID, household_id: UUID) -> None:
    publish_leader_change(pack_id, PackTopic.RESPONSES)
    publish_to_members(pack_id, Member.active.filter(household_id=household_id), PackTopic.FEED)
