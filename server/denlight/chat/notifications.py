from denlight.accounts.models import User
from denlight.chat.access import select_channel_members
from denlight.chat.models import Channel, ChannelKind, Message
from denlight.notifications.models import Notification, NotificationKind
from denlight.notifications.services import create_notifications, mark_notifications_read
from denlight.packs.models import Member


def notify_recipients(*, message: Message, sender: Member) -> None:
    """Group messages notify nobody. A block silences direct messages, but not announcements."""
    channel = message.channel
    if channel.kind == ChannelKind.GROUP:
        return
    is_direct = channel.kind == ChannelKind.DIRECT
    muting_user_ids = channel.read_states.filter(is_muted=True).values("user_id")
    recipients = select_channel_members(channel).exclude(user_id__in=muting_user_ids)
    if is_direct:
        recipients = recipients.exclude(user_id__in=sender.user.blocked_by.values("user_id"))
    name = sender.user.display_name
    create_notifications(
        sender=sender,
        recipient_ids=recipients.values_list("id", flat=True),
        kind=NotificationKind.DIRECT_MESSAGE if is_direct else NotificationKind.ANNOUNCEMENT,
        title=name if is_direct else f"Announcement from {name}",
        body=message.body,
        subject_id=message.id,
        target_id=channel.id,
    )


def mark_channel_notifications_read(*, user: User, channel: Channel) -> None:
    unread_notifications = Notification.objects.filter(
        member__user=user, broadcast__target_id=channel.id, is_read=False
    )
    mark_notifications_read(user=user, ids=list(unread_notifications.values_list("id", flat=True)))
