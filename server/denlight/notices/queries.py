from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet
from django.db.models.functions import Coalesce

from denlight.notices.models import Notice, SeenReceipt, ToldMark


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
    seen_announcements = (
        SeenReceipt.objects.filter(
            notice__pack_id=pack_id, notice__event=None, member__removed_at=None
        )
        .values(household_id=F("member__household_id"))
        .annotate(sequences=ArrayAgg("notice__message__sequence", distinct=True))
    )
    marks = ToldMark.objects.filter(notice__pack_id=pack_id).values(
        "notice_id",
        current_household_id=Coalesce("household__merged_into_id", "household_id"),
        leader_name=F("leader__user__display_name"),
    )
    return {
        "event_notices": event_notices,
        "seen_announcements": seen_announcements.order_by("household_id"),
        "marks": marks.order_by("id"),
    }
