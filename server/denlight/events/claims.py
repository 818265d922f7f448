from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.common.errors import ApiError
from denlight.events.models import SignupClaim, SignupSheet
from denlight.events.queries import CountedSheet
from denlight.packs.models import Member
from denlight.packs.realtime import PackTopic, publish_pack_change


def claim_spot(*, sheet: CountedSheet, user_id: UUID) -> None:
    """Gives `user_id` a spot on `sheet`. Repeating one's own claim succeeds, even when full."""
    if sheet["own_claim_count"]:
        return
    # Requests for a sheet that is already full are rejected without waiting for its lock.
    _check_capacity(sheet["claim_count"], sheet["cap"])
    _insert_claim(sheet["pack_id"], sheet["id"], user_id)


def release_spot(*, pack_id: UUID, sheet_id: UUID, user_id: UUID) -> None:
    deleted_count, _ = SignupClaim.objects.filter(sheet_id=sheet_id, user_id=user_id).delete()
    if deleted_count:
        publish_pack_change(pack_id, PackTopic.FEED)


def lock_sheet(sheet_id: UUID) -> SignupSheet:
    """Serializes a sheet's claims and cap changes.

    Read the claims in a later statement: this statement's snapshot predates its wait for the lock.
    """
    sheets = SignupSheet.objects.select_for_update(of=["self"]).select_related("event")
    return get_object_or_404(sheets, id=sheet_id)


@transaction.atomic
def _insert_claim(pack_id: UUID, sheet_id: UUID, user_id: UUID) -> None:
    # A removal updates this row before it deletes the member's claims, so no claim outlives it.
    members = Member.active.select_for_update(no_key=True)
    get_object_or_404(members, pack_id=pack_id, user_id=user_id)
    sheet = lock_sheet(sheet_id)
    claimant_ids = list(sheet.claims.values_list("user_id", flat=True))
    if user_id in claimant_ids:
        return
    if sheet.event.canceled_at:
        raise ApiError(409, "event_canceled", "The sheet's event has canceledAt set.")
    _check_capacity(len(claimant_ids), sheet.cap)
    sheet.claims.create(user_id=user_id)
    publish_pack_change(sheet.pack_id, PackTopic.FEED)


def _check_capacity(claim_count: int, cap: int) -> None:
    if claim_count >= cap:
        raise ApiError(409, "sheet_full", "All spots were just taken.")
