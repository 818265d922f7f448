"""Sends, deletes and reports messages."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.chat.access import (
    get_posting_restriction,
    lock_channel,
    select_channel_members,
    select_channels,
)
from denlight.chat.limits import MAX_MESSAGES_PER_MINUTE
from denlight.chat.models import Channel, ChannelKind, Message, MessageReport, UserBlock
from denlight.chat.notifications import notify_recipients
from denlight.chat.realtime import list_recipient_ids, publish_channel_updates, publish_message
from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words
from denlight.notifications.services import withdraw_notifications
from denlight.packs.access import get_leading_member
from denlight.packs.models import Member


@transaction.atomic
def send_message(*, user: User, channel_id: UUID, message_id: UUID, body: str) -> Message:
    """Repeating a `message_id` stores nothing, and confirms the stored message to the sender."""
    channel = lock_channel(channel_id)
    member = _get_sending_member(user, channel)
    if stored_message := Message.objects.filter(id=message_id).first():
        if stored_message.channel_id != channel.id or stored_message.sender not in (user, None):
            raise ApiError(409, "message_id_conflict", f"Message id {message_id} is in use.")
        publish_message(stored_message, [user.id])
        return stored_message
    _check_posting_restriction(member, channel)
    _check_message_rate(user)
    check_words(body)
    sequence = _increment_revision(channel)
    message = channel.messages.create(
        id=message_id,
        sender=user,
        sender_role=member.role,
        body=body,
        sequence=sequence,
        revision=sequence,
    )
    publish_message(message, list_recipient_ids(channel))
    notify_recipients(message=message, sender=member)
    return message


def delete_message(*, user: User, message_id: UUID) -> None:
    """Anyone deletes their own message. Leaders also delete others', except in direct channels."""
    message = _get_message(user, message_id)
    if message.sender_id is None:
        return
    if message.sender_id != user.id:
        if message.channel.kind == ChannelKind.DIRECT:
            raise ApiError(403, "sender_required", "Only the sender deletes a direct message.")
        get_leading_member(user=user, pack_id=message.channel.pack_id)
    _withdraw_message(message)


@transaction.atomic
def erase_messages(*, messages: QuerySet[Message]) -> None:
    """Replaces `messages` with tombstones at a new revision, which phones fetch like any change."""
    channels = Channel.objects.filter(id__in=messages.values("channel_id"))
    # Locking in id order keeps two simultaneous calls from deadlocking.
    locked_channels = list(channels.order_by("id").select_for_update(no_key=True))
    Channel.objects.filter(id__in=[channel.id for channel in locked_channels]).update(
        revision=F("revision") + 1, updated_at=timezone.now()
    )
    revision = Subquery(Channel.objects.filter(id=OuterRef("channel_id")).values("revision"))
    messages.filter(channel__in=locked_channels).update(sender=None, body="", revision=revision)
    publish_channel_updates(locked_channels)


def report_message(*, user: User, message_id: UUID, reason: str) -> None:
    """A repeated report replaces the user's earlier one and reopens it."""
    message = _get_message(user, message_id)
    if message.sender is None:
        raise ApiError(404, "not_found", f"Message {message_id} was deleted.")
    values = {
        "author_id": message.sender.id,
        "author_label": message.sender.format_report_label(),
        "body": message.body,
        "reason": reason,
        "resolved_at": None,
    }
    message.reports.update_or_create(reporter=user, defaults=values)


def remove_reported_messages(*, reports: QuerySet[MessageReport]) -> None:
    for message in Message.objects.filter(id__in=reports.values("message_id")):
        _withdraw_message(message)
    reports.update(resolved_at=timezone.now())


@transaction.atomic
def _withdraw_message(message: Message) -> None:
    erase_messages(messages=Message.objects.filter(id=message.id))
    withdraw_notifications(pack_id=message.channel.pack_id, subject_id=message.id)


def _get_message(user: User, message_id: UUID) -> Message:
    return get_object_or_404(Message, id=message_id, channel__in=select_channels(user))


def _get_sending_member(user: User, channel: Channel) -> Member:
    if user.memberships.filter(pack_id=channel.pack_id, removed_at__isnull=False).exists():
        raise ApiError(403, "member_removed", "The account was removed from this pack.")
    return get_object_or_404(select_channel_members(channel), user=user)


def _check_posting_restriction(member: Member, channel: Channel) -> None:
    peer = None
    if channel.kind == ChannelKind.DIRECT:
        peer = select_channel_members(channel).exclude(id=member.id).first()
    blocks = UserBlock.objects.filter(user_id=member.user_id)
    restriction = get_posting_restriction(
        channel=channel,
        member=member,
        peer=peer,
        is_peer_blocked=peer is not None and blocks.filter(blocked_user_id=peer.user_id).exists(),
    )
    if restriction:
        raise ApiError(403, restriction.value, restriction.label)


def _check_message_rate(user: User) -> None:
    window_start = timezone.now() - timedelta(minutes=1)
    recent_count = Message.objects.filter(sender=user, sent_at__gt=window_start).count()
    if recent_count >= MAX_MESSAGES_PER_MINUTE:
        raise ApiError(
            429,
            "throttled",
            f"An account sends at most {MAX_MESSAGES_PER_MINUTE} messages a minute.",
        )


def _increment_revision(locked_channel: Channel) -> int:
    locked_channel.revision += 1
    locked_channel.save(update_fields=["revision", "updated_at"])
    return locked_channel.revision
