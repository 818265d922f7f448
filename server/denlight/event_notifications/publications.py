from collections import defaultdict
from itertools import chain
from operator import attrgetter
from uuid import UUID

from denlight.common.translations.dates import localize_start
from denlight.common.translations.localized_text import (
    LocalizedText,
    capitalize_text,
    localize_text,
)
from denlight.event_notifications.snapshots import Snapshot
from denlight.events.audience import list_audience_member_ids
from denlight.meetings.queries import PublishedPlan
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications, withdraw_notifications
from denlight.packs.models import Member
from denlight.packs.program_year import get_pack_date


def notify_publication_changes(*, sender: Member, previous: Snapshot, current: Snapshot) -> None:
    """Announces newly published meetings, and withdraws unpublished or deleted ones."""
    for meeting_id in previous.plans.keys() - current.plans.keys():
        withdraw_notifications(pack_id=sender.pack_id, subject_id=meeting_id)
    new_plans_by_dens: dict[frozenset[UUID], list[PublishedPlan]] = defaultdict(list)
    for plan in current.plans.values():
        if plan.id not in previous.plans and plan.start.date() >= get_pack_date(sender.pack):
            new_plans_by_dens[frozenset(plan.event.den_ids)].append(plan)
    for plans in new_plans_by_dens.values():
        _announce_plans(sender, plans)


def _announce_plans(sender: Member, plans: list[PublishedPlan]) -> None:
    """Sends one notification, which opens the earliest of `plans`."""
    plan = min(plans, key=attrgetter("start"))
    title, body = _format_announcement(plan, len(plans))
    audiences = list_audience_member_ids(events=[other.event for other in plans])
    create_notifications(
        sender=sender,
        recipient_ids=chain.from_iterable(audiences.values()),
        kind=NotificationKind.MEETING_PUBLISHED,
        title=title,
        body=body,
        subject_id=plan.id,
        target_id=plan.id,
    )


def _format_announcement(
    first_plan: PublishedPlan, plan_count: int
) -> tuple[LocalizedText, LocalizedText]:
    start = localize_start(first_plan.start.date(), first_plan.start.time())
    if plan_count == 1:
        title = localize_text("notifications.new_plan", title=first_plan.title)
        return title, capitalize_text(start)
    title = localize_text("notifications.new_plans", count=str(plan_count))
    return title, localize_text("notifications.first_plan", title=first_plan.title, start=start)
