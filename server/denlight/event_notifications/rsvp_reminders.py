from django.db import transaction
from django.db.models import QuerySet

from denlight.common.errors import ApiError
from denlight.common.translations.localized_text import localize_text
from denlight.event_notifications.reminder_interval import check_reminder_interval
from denlight.events.audience import list_audience_member_ids
from denlight.events.models import Event
from denlight.events.schedule import format_event_summary, has_ended
from denlight.meetings.schedule import resolve_events
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.packs.access import lock_pack
from denlight.packs.models import Member, Pack


@transaction.atomic
def remind_households(*, sender: Member, event: Event) -> int:
    """Notifies the households without an RSVP that `event` concerns, and returns their count."""
    pack = lock_pack(event.pack_id)
    [event] = resolve_events(pack=pack, events=[event])
    _check_reminder_is_allowed(event, pack)
    recipients = list_members_without_rsvp(event=event).exclude(id=sender.id)
    create_notifications(
        sender=sender,
        recipient_ids=[member.id for member in recipients],
        kind=NotificationKind.RSVP_REQUEST,
        title=localize_text("notifications.rsvp_request", title=event.title),
        body=format_event_summary(event, pack),
        subject_id=event.id,
        target_id=event.id,
    )
    return len({member.household_id for member in recipients})


def list_members_without_rsvp(*, event: Event) -> QuerySet[Member]:
    members = Member.active.filter(id__in=list_audience_member_ids(events=[event])[event.id])
    return members.exclude(household__rsvps__event=event)


def _check_reminder_is_allowed(event: Event, pack: Pack) -> None:
    if event.canceled_at:
        raise ApiError(409, "event_canceled", "The event has canceledAt set.")
    if has_ended(event, pack):
        raise ApiError(409, "event_ended", "The event's end is in the past.")
    check_reminder_interval(kind=NotificationKind.RSVP_REQUEST, subject_id=event.id)
