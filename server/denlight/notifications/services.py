from collections.abc import Iterable
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import F, Func, QuerySet, Value
from django.utils.text import Truncator

from denlight.accounts.models import User
from denlight.common.bulk_delete import delete_rows
from denlight.common.realtime import get_pack_group, get_user_group, publish_event
from denlight.common.redis_calls import enqueue_on_commit
from denlight.common.translations.localized_text import LocalizedText
from denlight.notifications.models import (
    MAX_NOTIFICATION_BODY_LENGTH,
    MAX_NOTIFICATION_TITLE_LENGTH,
    Broadcast,
    Notification,
    NotificationKind,
)
from denlight.notifications.tasks import deliver_broadcasts
from denlight.packs.models import Member


def create_notifications(
    *,
    sender: Member,
    recipient_ids: Iterable[UUID],
    kind: NotificationKind,
    title: LocalizedText,
    body: LocalizedText,
    subject_id: UUID | None,
    target_id: UUID | None,
) -> Broadcast | None:
    """Queues a notification for each Member id in `recipient_ids`, except for `sender`.

    Call it in the transaction of the write. `title` and `body` are shown as given, truncated.
    `subject_id` is the message, meeting or event that `withdraw_notifications` matches.
    `target_id` is the channel, meeting or event that a tap opens.
    """
    return create_broadcast(
        pack_id=sender.pack_id,
        recipient_ids=list(set(recipient_ids) - {sender.id}),
        kind=kind,
        title=title,
        body=body,
        subject_id=subject_id,
        target_id=target_id,
    )


def create_broadcast(
    *,
    pack_id: UUID,
    recipient_ids: list[UUID] | ArraySubquery,
    kind: NotificationKind,
    title: LocalizedText,
    body: LocalizedText,
    subject_id: UUID | None,
    target_id: UUID | None,
) -> Broadcast | None:
    """Like `create_notifications`, but it notifies all of `recipient_ids`."""
    if not recipient_ids:
        return None
    broadcast = Broadcast.objects.create(
        pack_id=pack_id,
        recipient_ids=recipient_ids,
        kind=kind,
        title=_truncate_text(title, MAX_NOTIFICATION_TITLE_LENGTH),
        body=_truncate_text(body, MAX_NOTIFICATION_BODY_LENGTH),
        subject_id=subject_id,
        target_id=target_id,
    )
    enqueue_on_commit(deliver_broadcasts)
    return broadcast


def withdraw_notifications(*, pack_id: UUID, subject_id: UUID) -> None:
    withdraw_broadcasts(Broadcast.objects.filter(pack_id=pack_id, subject_id=subject_id))


@transaction.atomic
def withdraw_broadcasts(broadcasts: QuerySet[Broadcast]) -> None:
    """Deletes the queued and delivered notifications of `broadcasts`, also from devices."""
    # The lock waits for a running fan-out, so that the delete includes its rows.
    if pack_ids := set(broadcasts.select_for_update(of=["self"]).values_list("pack_id", flat=True)):
        delete_rows(broadcasts)
        for pack_id in pack_ids:
            publish_event(get_pack_group(pack_id), "notification:update", {})


@transaction.atomic
def withdraw_user_notifications(*, user: User, broadcasts: QuerySet[Broadcast]) -> None:
    """Like `withdraw_broadcasts`, for one recipient."""
    for member_id in user.memberships.values_list("id", flat=True):
        # The update waits for a running fan-out, so that the delete includes its rows.
        broadcasts.filter(delivered_at=None).update(
            recipient_ids=Func(F("recipient_ids"), Value(member_id), function="array_remove")
        )
    Notification.objects.filter(member__user=user, broadcast__in=broadcasts).delete()
    publish_event(get_user_group(user.id), "notification:update", {})


def mark_notifications_read(*, user: User, ids: list[UUID]) -> None:
    unread_notifications = Notification.objects.filter(member__user=user, id__in=ids, is_read=False)
    if unread_notifications.update(is_read=True):
        publish_event(get_user_group(user.id), "notification:update", {})


def _truncate_text(text: LocalizedText, max_length: int) -> LocalizedText:
    if isinstance(text, str):
        return _truncate_string(text, max_length)
    return {language: _truncate_string(value, max_length) for language, value in text.items()}


def _truncate_string(text: str, max_length: int) -> str:
    # Truncator does not count combining characters, and PostgreSQL does.
    return Truncator(text).chars(max_length)[:max_length]
