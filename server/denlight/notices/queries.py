from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Max, OuterRef, QuerySet
from django.db.models.functions import Coalesce

from denlight.chat.models import ChannelKind
from denlight.notices.models import Notice, SeenReceipt, ToldMark
from denlight.packs.models import Member


def list_event_notices(*, pack_id: UUID) -> QuerySet[Notice]:
    return Notice.objects.filter(pack_id=pack_id, message=None).order_by("id")


def load_notices(*, pack_id: UUID) -> dict[str, Any]:
    """Returns which households have seen, or were told of, each change and announcement."""
    receipts = SeenReceipt.objects.filter(notice=OuterRef("id"), member__removed_at=None)
    household_ids = receipts.values("member__household_id").order_by("member__household_id")
    event_notices = (
        list_event_notices(pack_id=pack_id)
        .select_related("event")
        .annotate(seen_household_ids=ArraySubquery(household_ids.distinct()))
    )
    read_positions = (
        Member.active.filter(
            pack_id=pack_id,
            user__read_states__channel__pack_id=pack_id,
            user__read_states__channel__kind=ChannelKind.ANNOUNCEMENTS,
        )
        .values("household_id")
        .annotate(sequence=Max("user__read_states__read_sequence"))
    )
    marks = ToldMark.objects.filter(notice__pack_id=pack_id).values(
        "notice_id",
        current_household_id=Coalesce("household__merged_into_id", "household_id"),
        leader_name=F("leader__user__display_name"),
    )
    return {
        "event_notices": event_notices,
        "read_positions": read_positions.order_by("household_id"),
        "marks": marks.order_by("id"),
    }
