from uuid import UUID

from denlight.events.audience import filter_members_by_dens
from denlight.events.schedule import format_start, get_pack_date
from denlight.meetings.models import Meeting
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications, withdraw_notifications
from denlight.packs.models import Member


def load_published_meetings(*, pack_id: UUID, ids: list[UUID]) -> dict[UUID, Meeting]:
    meetings = Meeting.objects.filter(pack_id=pack_id, published_at__isnull=False)
    return meetings.select_related("event").in_bulk(ids)


def notify_publication_changes(
    *, sender: Member, ids: list[UUID], previous_meetings: dict[UUID, Meeting]
) -> None:
    """Announces newly published meetings, and withdraws unpublished or deleted ones."""
    meetings = load_published_meetings(pack_id=sender.pack_id, ids=ids)
    for meeting_id in previous_meetings.keys() - meetings.keys():
        withdraw_notifications(pack_id=sender.pack_id, subject_id=meeting_id)
    for meeting in meetings.values():
        if meeting.id not in previous_meetings and meeting.date >= get_pack_date(sender.pack):
            _announce_meeting(sender, meeting)


def _announce_meeting(sender: Member, meeting: Meeting) -> None:
    recipients = filter_members_by_dens(
        members=list(Member.active.filter(pack_id=sender.pack_id).only("household", "dens")),
        dens=meeting.event.dens if meeting.event else [],
    )
    create_notifications(
        sender=sender,
        recipient_ids=[member.id for member in recipients],
        kind=NotificationKind.MEETING_PUBLISHED,
        title=f"New plan: {meeting.title}",
        body=format_start(meeting.date, meeting.start_time),
        subject_id=meeting.id,
        target_id=meeting.id,
    )
