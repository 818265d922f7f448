from collections.abc import Collection, Mapping
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from denlight.chat.models import ChannelKind, Message
from denlight.notices.models import Notice, NoticeKind, SeenReceipt, ToldMark
from denlight.notifications.models import Broadcast
from denlight.packs.models import Household, Member
from denlight.packs.realtime import PackTopic, publish_leader_change


def replace_event_notices(
    *, sender: Member, kinds_by_event_id: Mapping[UUID, NoticeKind]
) -> dict[UUID, Notice]:
    """Gives each event a notice that only `sender` has seen. The caller holds the pack lock."""
    if not kinds_by_event_id:
        return {}
    notices = {
        event_id: Notice(pack_id=sender.pack_id, event_id=event_id, kind=kind)
        for event_id, kind in kinds_by_event_id.items()
    }
    Notice.objects.filter(event_id__in=notices).delete()
    Notice.objects.bulk_create(notices.values())
    SeenReceipt.objects.bulk_create(
        SeenReceipt(notice=notice, member=sender) for notice in notices.values()
    )
    publish_leader_change(sender.pack_id, PackTopic.NOTICES)
    return notices


def link_broadcast(*, broadcast: Broadcast, notice_ids: Collection[UUID]) -> None:
    """Makes a receipt for a notification of `broadcast` count for each of `notice_ids`."""
    broadcast.notices.add(*Notice.objects.filter(id__in=notice_ids))


def record_receipts(*, member: Member, ids: Collection[UUID]) -> None:
    """Each of `ids` is a notice, an announcement or a notification. Others are ignored."""
    _ensure_announcement_notices(member.pack_id, ids)
    broadcast_ids = member.notifications.filter(id__in=ids).values("broadcast_id")
    notices = (
        Notice.objects.filter(pack_id=member.pack_id)
        .filter(Q(id__in=ids) | Q(broadcasts__in=broadcast_ids))
        .exclude(id__in=SeenReceipt.objects.filter(member=member).values("notice_id"))
    )
    receipts = [SeenReceipt(notice=notice, member=member) for notice in notices.distinct()]
    if receipts:
        SeenReceipt.objects.bulk_create(receipts, ignore_conflicts=True)
        publish_leader_change(member.pack_id, PackTopic.NOTICES)


@transaction.atomic
def set_told_marks(
    *, leader: Member, household: Household, notice_ids: Collection[UUID], is_told: bool
) -> None:
    """Ignores the id of a notice that was replaced or deleted."""
    if is_told:
        _ensure_announcement_notices(leader.pack_id, notice_ids)
        notices = Notice.objects.filter(pack_id=leader.pack_id, id__in=notice_ids)
        ToldMark.objects.bulk_create(
            (ToldMark(notice=notice, household=household, leader=leader) for notice in notices),
            ignore_conflicts=True,
        )
    else:
        matches_household = Q(household=household) | Q(household__merged_into=household)
        ToldMark.objects.filter(matches_household, notice_id__in=notice_ids).delete()
    publish_leader_change(leader.pack_id, PackTopic.NOTICES)


def _ensure_announcement_notices(pack_id: UUID, message_ids: Collection[UUID]) -> None:
    messages = Message.objects.filter(
        id__in=message_ids, channel__pack_id=pack_id, channel__kind=ChannelKind.ANNOUNCEMENTS
    )
    Notice.objects.bulk_create(
        (Notice(id=message.id, pack_id=pack_id, message=message) for message in messages),
        ignore_conflicts=True,
    )
