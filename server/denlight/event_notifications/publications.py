from denlight.event_notifications.snapshots import Snapshot
from denlight.events.audience import list_audience_member_ids
from denlight.events.schedule import format_start
from denlight.meetings.queries import PublishedPlan
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications, withdraw_notifications
from denlight.packs.models import Member
from denlight.packs.program_year import get_pack_date


def notify_publication_changes(*, sender: Member, previous: Snapshot, current: Snapshot) -> None:
    """Announces newly published meetings, and withdraws unpublished or deleted ones."""
    for meeting_id in previous.plans.keys() - current.plans.keys():
        withdraw_notifications(pack_id=sender.pack_id, subject_id=meeting_id)
    for plan in current.plans.values():
        if plan.id not in previous.plans and plan.start.date() >= get_pack_date(sender.pack):
            _announce_plan(sender, plan)


def _announce_plan(sender: Member, plan: PublishedPlan) -> None:
    create_notifications(
        sender=sender,
        recipient_ids=list_audience_member_ids(events=[plan.event])[plan.event.id],
        kind=NotificationKind.MEETING_PUBLISHED,
        title=f"New plan: {plan.title}",
        body=format_start(plan.start.date(), plan.start.time()),
        subject_id=plan.id,
        target_id=plan.id,
    )
