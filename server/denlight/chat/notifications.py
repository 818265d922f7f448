from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, JSONField, Q, Value, When

from denlight.accounts.models import User
from denlight.chat.access import select_channel_members
from denlight.chat.models import Channel, ChannelKind, Message, NotificationLevel
from denlight.common.translations.localized_text import LocalizedText, localize_text
from denlight.notifications.models import Broadcast, Notification, NotificationKind
from denlight.notifications.services import (
    create_broadcast,
    mark_notifications_read,
    withdraw_user_notifications,
)
from denlight.packs.models import Member
from denlight.packs.ranks import format_den_name

NOTIFICATION_KINDS: dict[str, NotificationKind] = {
    ChannelKind.ANNOUNCEMENTS: NotificationKind.ANNOUNCEMENT,
    ChannelKind.DEN: NotificationKind.GROUP_MESSAGE,
    ChannelKind.GROUP: NotificationKind.GROUP_MESSAGE,
    ChannelKind.DIRECT: NotificationKind.DIRECT_MESSAGE,
}


def notify_recipients(*, message: Message, sender: Member) -> None:
    """Follows each member's NotificationLevel. A block silences everything but announcements."""
    channel = message.channel
    if sender.is_leading or channel.kind == ChannelKind.DIRECT:
        opt_outs = channel.read_states.filter(notification_level=NotificationLevel.NONE)
        is_notified = ~Q(user_id__in=opt_outs.values("user_id"))
    else:
        opt_ins = channel.read_states.filter(notification_level=NotificationLevel.ALL)
        if not opt_ins.exists():
            return
        is_notified = Q(user_id__in=opt_ins.values("user_id"))
    if channel.kind != ChannelKind.ANNOUNCEMENTS:
        is_notified &= ~Q(user_id__in=sender.user.blocked_by.values("user_id"))
    recipients = select_channel_members(channel).filter(is_notified, ~Q(id=sender.id))
    if channel.kind == ChannelKind.DIRECT and not recipients.exists():
        return
    create_broadcast(
        pack_id=channel.pack_id,
        # The insert selects the ids, because the message is not published until the commit.
        recipient_ids=ArraySubquery(recipients.values("id")),
        kind=NOTIFICATION_KINDS[channel.kind],
        title=_format_title(channel, sender.user),
        body=message.body,
        subject_id=message.id,
        target_id=channel.id,
    )


def update_notification_titles(*, sender: User) -> None:
    """Gives the notifications of the messages of `sender` that user's current name."""
    messages = Message.objects.filter(sender=sender)
    broadcasts = Broadcast.objects.filter(subject_id__in=messages.values("id"))
    channels = Channel.objects.filter(id__in=broadcasts.values("target_id"))
    titles = [
        When(target_id=channel.id, then=Value(_format_title(channel, sender), JSONField()))
        for channel in channels.select_related("den", "pack")
    ]
    broadcasts.update(title=Case(*titles, default=Value(sender.display_name, JSONField())))


def withdraw_blocked_notifications(*, user: User, blocked_user: User) -> None:
    messages = Message.objects.filter(sender=blocked_user)
    broadcasts = Broadcast.objects.filter(subject_id__in=messages.values("id"))
    withdraw_user_notifications(
        user=user, broadcasts=broadcasts.exclude(kind=NotificationKind.ANNOUNCEMENT)
    )


def mark_channel_notifications_read(*, user: User, channel: Channel) -> None:
    unread_notifications = Notification.objects.filter(
        member__user=user, broadcast__target_id=channel.id, is_read=False
    )
    mark_notifications_read(user=user, ids=list(unread_notifications.values_list("id", flat=True)))


def _format_title(channel: Channel, sender: User) -> LocalizedText:
    if channel.kind == ChannelKind.ANNOUNCEMENTS:
        return localize_text("notifications.announcement", name=sender.display_name)
    if channel.kind == ChannelKind.DIRECT:
        return sender.display_name
    channel_name = format_den_name(channel.den, channel.pack) if channel.den else channel.name
    return localize_text(
        "notifications.group_message", name=sender.display_name, channel=channel_name
    )
