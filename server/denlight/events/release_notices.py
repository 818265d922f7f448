from datetime import timedelta

from denlight.common.translations.localized_text import join_texts, localize_text
from denlight.events.models import SignupSheet
from denlight.events.schedule import calculate_plan_time, format_start, get_pack_time, has_ended
from denlight.notifications.models import NotificationKind
from denlight.notifications.services import create_notifications
from denlight.packs.models import LEADING_ROLES, Member

LATE_RELEASE_PERIOD = timedelta(days=2)


def notify_late_release(*, member: Member, sheet: SignupSheet) -> None:
    """Notifies those who lead, if `member` gave up a spot shortly before it is needed."""
    event, offset_minutes = sheet.event, sheet.start_offset_minutes
    is_shift = offset_minutes is not None
    start = calculate_plan_time(event, offset_minutes or 0, member.pack)
    elapsed = get_pack_time(member.pack) - start
    is_over = (
        elapsed >= timedelta(minutes=sheet.minutes) if is_shift else has_ended(event, member.pack)
    )
    if event.canceled_at or is_over or elapsed < -LATE_RELEASE_PERIOD:
        return
    has_time = is_shift or not event.is_all_day
    start_text = format_start(start.date(), start.time() if has_time else None)
    # A former member is not named, because the account may be in the course of deletion.
    reason = (
        localize_text("notifications.helper_left")
        if member.removed_at
        else localize_text("notifications.helper_released", name=member.user.display_name)
    )
    leaders = Member.active.filter(pack_id=member.pack_id, role__in=LEADING_ROLES)
    create_notifications(
        sender=member,
        recipient_ids=leaders.values_list("id", flat=True),
        kind=NotificationKind.SPOT_RELEASED,
        title=localize_text("notifications.spot_released", item=sheet.item),
        body=join_texts(" · ", [reason, event.title, start_text]),
        subject_id=member.id,
        target_id=event.id,
    )
