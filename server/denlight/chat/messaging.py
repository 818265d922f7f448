"""Sends, deletes and reports messages."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, OuterRef, Q, QuerySet, Subquery
from django.http import Http404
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
from denlight.chat.models import Channel, ChannelKind, Message, MessageReport, Poll, UserBlock
from denlight.chat.notice_board import set_message_pinned
from denlight.chat.notifications import notify_recipients
from denlight.chat.polls import PollInput, create_poll
from denlight.chat.realtime import publish_channel_updates, publish_message
from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words
from denlight.notifications.services import withdraw_notifications
from denlight.packs.access import get_leading_member
from denlight.packs.models import LEADING_ROLES, Member
from denlight.packs.realtime import PackTopic, publish_pack_change

# The members of one channel.
RolesByUserId = dict[UUID, str]


@transaction.atomic
def send_message(
    *,
    user: User,
    channel_id: UUID,
    message_id: UUID,
    body: str,
    event_id: UUID | None = None,
    poll: PollInput | None = None,
    is_pinned: bool = False,
) -> Message:
    """Repeating a `message_id` stores nothing, and confirms the stored message to the sender."""
    channel = lock_channel(channel_id)
    roles = dict(select_channel_members(channel).values_list("user_id", "role"))
    member = _get_sending_member(user, channel, roles)
    earlier_ids = _list_recent_or_repeated_ids(user, message_id)
    if message_id in earlier_ids:
        stored_message = get_object_or_404(Message, id=message_id)
        _check_repetition(stored_message, user, channel, body)
        publish_message(stored_message, [user.id])
        return stored_message
    _check_posting_restriction(member, channel, roles)
    _check_message_rate(len(earlier_ids))
    if channel.kind != ChannelKind.ANNOUNCEMENTS and (event_id or poll or is_pinned):
        raise ApiError(400, "invalid", "Only an announcement takes eventId, poll and isPinned.")
    # A direct message may quote abuse in order to report it to a leader.
    if channel.kind != ChannelKind.DIRECT:
        check_words(body)
    sequence = _increment_revision(channel)
    message = channel.messages.create(
        id=message_id,
        sender=user,
        sender_role=member.role,
        body=body,
        event_id=event_id,
        sequence=sequence,
        revision=sequence,
    )
    publish_message(message, roles.keys())
    if poll:
        create_poll(message=message, values=poll)
    if is_pinned:
        set_message_pinned(user=user, message_id=message.id, is_pinned=True)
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
    erased_messages = messages.filter(channel__in=locked_channels)
    polls = Poll.objects.filter(message__in=erased_messages)
    # The lock waits for a ballot that is being cast, so that the delete includes it.
    list(polls.select_for_update())
    polls.delete()
    erased_messages.update(sender=None, body="", event_id=None, pinned_at=None, revision=revision)
    publish_channel_updates(locked_channels)
    for channel in locked_channels:
        if channel.kind == ChannelKind.ANNOUNCEMENTS:
            publish_pack_change(channel.pack_id, PackTopic.NOTICE_BOARD)


def report_message(*, user: User, message_id: UUID, reason: str) -> None:
    """A repeated report reopens the user's earlier one, and replaces only its reason."""
    message = _get_message(user, message_id)
    if message.sender is None:
        raise ApiError(404, "not_found", f"Message {message_id} was deleted.")
    values = {
        "author_id": message.sender.id,
        "author_label": message.sender.format_report_label(),
        "body": message.body,
        "reason": reason,
    }
    message.reports.update_or_create(
        reporter=user, create_defaults=values, defaults={"reason": reason, "resolved_at": None}
    )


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


def _get_sending_member(user: User, channel: Channel, roles: RolesByUserId) -> Member:
    member = get_object_or_404(user.memberships, pack_id=channel.pack_id)
    if member.removed_at:
        raise ApiError(403, "member_removed", "The account was removed from this pack.")
    if user.id not in roles:
        raise Http404
    return member


def _check_repetition(stored_message: Message, user: User, channel: Channel, body: str) -> None:
    is_deleted = stored_message.sender_id is None
    is_equal = stored_message.sender_id == user.id and stored_message.body == body
    if stored_message.channel_id != channel.id or not (is_deleted or is_equal):
        raise ApiError(409, "message_id_conflict", f"Message id {stored_message.id} is in use.")


def _check_posting_restriction(member: Member, channel: Channel, roles: RolesByUserId) -> None:
    blocks = UserBlock.objects.filter(user_id=member.user_id)
    restriction = get_posting_restriction(
        channel=channel,
        member=member,
        has_leader=any(role in LEADING_ROLES for role in roles.values()),
        has_peer=len(roles) > 1,
        is_peer_blocked=(
            channel.kind == ChannelKind.DIRECT and blocks.filter(blocked_user_id__in=roles).exists()
        ),
    )
    if restriction:
        raise ApiError(403, restriction.value, restriction.label)


def _list_recent_or_repeated_ids(user: User, message_id: UUID) -> list[UUID]:
    """The ids that `user` sent in the last minute, and `message_id` if it is already stored."""
    is_recent = Q(sender=user, sent_at__gt=timezone.now() - timedelta(minutes=1))
    return list(Message.objects.filter(is_recent | Q(id=message_id)).values_list("id", flat=True))


def _check_message_rate(recent_count: int) -> None:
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
