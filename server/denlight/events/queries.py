from datetime import datetime, timedelta
from typing import Any, TypedDict
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, Max, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from denlight.events.audience import is_event_for_household, load_pack_households
from denlight.events.models import Event, Rsvp, SignupClaim, SignupSheet
from denlight.packs.models import Household, Member

RESPONSE_HISTORY = timedelta(days=366)


class CountedSheet(TypedDict):
    id: UUID
    pack_id: UUID
    event_id: UUID
    item: str
    cap: int
    start_offset_minutes: int | None
    minutes: int
    asks_contribution: bool
    claim_count: int
    own_claim_count: int
    contributions: list[str]
    own_contribution: str


def list_counted_sheets(*, user_id: UUID) -> QuerySet[Any, CountedSheet]:
    is_own = Q(claims__user_id=user_id)
    is_listed = Q(asks_contribution=True, claims__contribution__gt="")
    sheets = SignupSheet.objects.values(
        "id",
        "pack_id",
        "event_id",
        "item",
        "cap",
        "start_offset_minutes",
        "minutes",
        "asks_contribution",
    )
    return sheets.annotate(
        claim_count=Count("claims"),
        own_claim_count=Count("claims", filter=is_own),
        contributions=ArrayAgg(
            "claims__contribution", filter=is_listed, order_by="claims__claimed_at", default=[]
        ),
        own_contribution=Max("claims__contribution", filter=is_listed & is_own, default=""),
    )


def load_responses(*, member: Member) -> dict[str, Any]:
    """Returns the pack's active households, with their RSVPs and claims."""
    # Truncating to the day keeps the body, and so its ETag, stable between requests.
    today = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0)
    history_start = today - RESPONSE_HISTORY
    households = _list_households(member.pack_id)
    rsvps = Rsvp.objects.filter(
        household_id__in=[household["id"] for household in households],
        event__end__gte=history_start,
    ).values(
        "event_id", "household_id", "answer", "adults", "scouts", "sibling_count", "question_answer"
    )
    claims = SignupClaim.objects.filter(
        sheet__pack_id=member.pack_id, sheet__event__end__gte=history_start
    ).select_related("user", "household__profile")
    return {
        "history_start": history_start,
        "own_household_id": member.household_id,
        "households": households,
        "audiences": _list_audiences(member.pack_id, history_start),
        "rsvps": rsvps.order_by("answered_at", "id"),
        "claims": claims.order_by("claimed_at", "id"),
    }


def _list_households(pack_id: UUID) -> list[dict[str, Any]]:
    members = Member.active.filter(household=OuterRef("id")).order_by("joined_at", "id")
    merged_households = Household.objects.filter(merged_into=OuterRef("id")).order_by("id")
    households = (
        Household.active.filter(pack_id=pack_id)
        .select_related("profile")
        .prefetch_related("dens")
        .annotate(
            member_names=ArraySubquery(members.values("user__display_name")),
            merged_ids=ArraySubquery(merged_households.values("id")),
        )
        .order_by(Subquery(members.values("joined_at")[:1]), "id")
    )
    return [
        {
            "id": household.id,
            "household": household,
            "member_names": household.member_names,
            "merged_ids": household.merged_ids,
            "profile": getattr(household, "profile", None),
        }
        for household in households
    ]


def _list_audiences(pack_id: UUID, history_start: datetime) -> list[dict[str, Any]]:
    """Groups the events by the households that they are for, since most share them with others."""
    events = Event.objects.filter(pack_id=pack_id, end__gte=history_start)
    households = load_pack_households(pack_id=pack_id, events=events)
    event_ids_by_audience: dict[tuple[UUID, ...], list[UUID]] = {}
    for event_id, den_ids in events.order_by("id").values_list("id", "den_ids"):
        household_ids = tuple(
            household.id
            for household in households
            if is_event_for_household(event_id=event_id, den_ids=den_ids, household=household)
        )
        event_ids_by_audience.setdefault(household_ids, []).append(event_id)
    return [
        {"event_ids": event_ids, "household_ids": household_ids}
        for household_ids, event_ids in event_ids_by_audience.items()
    ]
