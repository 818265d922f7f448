"""Sign-up sheets as any member sees them: with counts, and without names."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from denlight.common.rows import Row
from denlight.events.models import SignupClaim, SignupSheet

FAMILY_SHEET_COLUMNS = (
    "id",
    "pack_id",
    "event_id",
    "item",
    "cap",
    "start_offset_minutes",
    "minutes",
    "asks_contribution",
)
FAMILY_SHEETS: QuerySet[Any, Any] = SignupSheet.objects.values(*FAMILY_SHEET_COLUMNS)
CLAIM_ROWS: QuerySet[Any, Any] = SignupClaim.objects.order_by("claimed_at", "id").values(
    "sheet_id", "user_id", "household_id", "contribution", event_id=F("sheet__event_id")
)


def count_claims(*, sheet: Row, claims: Sequence[Row], user_id: UUID | None) -> Row:
    """Adds what FamilySheetSerializer needs to `sheet`. A claim has user_id and contribution."""
    own_claims = [claim for claim in claims if user_id and claim["user_id"] == user_id]
    return {
        **sheet,
        "claim_count": len(claims),
        "has_own_claim": bool(own_claims),
        "contributions": _list_contributions(sheet, claims),
        "own_contribution": next(iter(_list_contributions(sheet, own_claims)), ""),
    }


def _list_contributions(sheet: Row, claims: Sequence[Row]) -> list[str]:
    if not sheet["asks_contribution"]:
        return []
    return [claim["contribution"] for claim in claims if claim["contribution"]]
