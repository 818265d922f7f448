from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.realtime import get_user_group, publish_event
from denlight.events.models import Event, Rsvp
from denlight.packs.models import LEADING_ROLES, Member
from denlight.packs.realtime import PackTopic


@transaction.atomic
def save_rsvp(
    *,
    user: User,
    event_id: UUID,
    household_id: UUID,
    answer: str,
    adults: int,
    scouts: int,
    sibling_count: int,
    age_ms: int = 0,
) -> Rsvp:
    """Stores an answer given `age_ms` ago, and returns the household's current RSVP.

    A later answer by another user stands. The phone reports an age instead of a timestamp, so that
    its clock error cannot reorder answers.
    """
    event = get_object_or_404(Event.objects.select_for_update(no_key=True), id=event_id)
    if event.canceled_at:
        raise ApiError(409, "event_canceled", "The event has canceledAt set.")
    answered_at = timezone.now() - timedelta(milliseconds=age_ms)
    later_rsvps = event.rsvps.filter(household_id=household_id, answered_at__gt=answered_at)
    if later_rsvp := later_rsvps.exclude(user=user).first():
        return later_rsvp
    rsvp, _ = event.rsvps.update_or_create(
        household_id=household_id,
        defaults={
            "user": user,
            "answer": answer,
            "adults": adults,
            "scouts": scouts,
            "sibling_count": sibling_count,
            "answered_at": answered_at,
        },
    )
    _publish_rsvp_change(event.pack_id, household_id)
    return rsvp


def _publish_rsvp_change(pack_id: UUID, household_id: UUID) -> None:
    """Addresses only those who can read the RSVP, so that other families do not fetch again."""
    readers = Member.active.filter(
        Q(role__in=LEADING_ROLES) | Q(household_id=household_id), pack_id=pack_id
    )
    payload = {"packId": str(pack_id), "topics": [PackTopic.FEED]}
    for user_id in readers.values_list("user_id", flat=True):
        publish_event(get_user_group(user_id), "pack:changed", payload)
