from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.common.errors import ApiError
from denlight.common.rows import Row
from denlight.common.word_filter import check_words
from denlight.events.models import SignupClaim, SignupSheet
from denlight.events.release_notices import notify_late_release
from denlight.notifications.services import withdraw_notifications
from denlight.packs.access import lock_membership, require_leader_or_coleader
from denlight.packs.models import Household, Member
from denlight.packs.realtime import PackTopic, publish_pack_change


def claim_spot(*, sheet: Row, user_id: UUID, contribution: str | None = None) -> None:
    """Gives `user_id` a spot on `sheet`. Repeating one's own claim succeeds, even when full.

    `contribution` replaces the claim's stored one, unless it is None.
    """
    if sheet["has_own_claim"] and contribution is None:
        return
    if not sheet["has_own_claim"]:
        # Requests for a sheet that is already full are rejected without waiting for its lock.
        _check_capacity(sheet["claim_count"], sheet["cap"])
    if contribution:
        check_words(contribution)
    _save_own_claim(sheet["pack_id"], sheet["id"], user_id, contribution)


@transaction.atomic
def write_in_helper(
    *,
    actor: Member,
    sheet_id: UUID,
    claim_id: UUID,
    helper_name: str = "",
    household_id: UUID | None = None,
    contribution: str = "",
) -> None:
    """Gives a spot to a named helper or an unregistered household.

    The phone chooses `claim_id`, so a retry updates the claim instead of taking a second spot.
    """
    check_words(contribution)
    # The pack lock waits for a join that registers the household.
    require_leader_or_coleader(lock_membership(actor))
    if household_id:
        _check_household_is_unregistered(actor.pack_id, household_id)
    sheet = lock_sheet(sheet_id)
    write_ins = sheet.claims.filter(user=None)
    household_claim = write_ins.filter(household_id=household_id).first() if household_id else None
    claim = household_claim or write_ins.filter(id=claim_id).first()
    if claim is None:
        _check_spot_is_open(sheet)
        if SignupClaim.objects.filter(id=claim_id).exists():
            raise ApiError(409, "conflict", "id belongs to another claim.")
        claim = SignupClaim(id=claim_id, sheet=sheet)
    claim.helper_name = helper_name
    claim.household_id = household_id
    claim.contribution = contribution
    claim.save()
    publish_pack_change(sheet.pack_id, PackTopic.FEED)


@transaction.atomic
def release_own_claim(*, member: Member, sheet_id: UUID) -> None:
    claims = SignupClaim.objects.filter(sheet_id=sheet_id, user_id=member.user_id)
    # With the lock, only one of two simultaneous requests notifies the leaders.
    if claim := claims.select_for_update(of=["self"]).select_related("sheet__event").first():
        release_claim(claim=claim)
        notify_late_release(member=member, sheet=claim.sheet)


def release_claim(*, claim: SignupClaim) -> None:
    claim.delete()
    publish_pack_change(claim.sheet.pack_id, PackTopic.FEED)


def release_former_member_claims(*, member: Member) -> None:
    """Also withdraws the notifications that name `member`. The caller holds the pack lock."""
    withdraw_notifications(pack_id=member.pack_id, subject_id=member.id)
    claims = SignupClaim.objects.filter(user_id=member.user_id, sheet__pack_id=member.pack_id)
    if member.has_left:
        for claim in claims.select_related("sheet__event"):
            notify_late_release(member=member, sheet=claim.sheet)
    released_count, _ = claims.delete()
    if released_count:
        publish_pack_change(member.pack_id, PackTopic.FEED)


def transfer_household_claims(*, member: Member) -> None:
    """Gives `member` the spots that its household held while it was unregistered.

    A spot is released if one of the household's adults has another on the same sheet.
    """
    claims = SignupClaim.objects.filter(household=member.household)
    adult_claims = SignupClaim.objects.filter(user__memberships__household=member.household)
    released_count, _ = claims.filter(sheet__in=adult_claims.values("sheet")).delete()
    claims.update(user=member.user, household=None)
    if released_count:
        publish_pack_change(member.pack_id, PackTopic.FEED)


def lock_sheet(sheet_id: UUID) -> SignupSheet:
    """Serializes a sheet's claims and cap changes.

    Read the claims in a later statement: this statement's snapshot predates its wait for the lock.
    """
    sheets = SignupSheet.objects.select_for_update(of=["self"]).select_related("event")
    return get_object_or_404(sheets, id=sheet_id)


@transaction.atomic
def _save_own_claim(pack_id: UUID, sheet_id: UUID, user_id: UUID, contribution: str | None) -> None:
    # A removal updates this row before it deletes the member's claims, so no claim outlives it.
    members = Member.active.select_for_update(no_key=True)
    member = get_object_or_404(members, pack_id=pack_id, user_id=user_id)
    if contribution and member.muted_at:
        raise ApiError(403, "contribution_muted", "A member with mutedAt cannot set contribution.")
    sheet = lock_sheet(sheet_id)
    claim = sheet.claims.filter(user_id=user_id).first()
    if claim is None:
        _check_spot_is_open(sheet)
        claim = SignupClaim(sheet=sheet, user_id=user_id)
    if contribution is not None:
        claim.contribution = contribution
    claim.save()
    publish_pack_change(sheet.pack_id, PackTopic.FEED)


def _check_household_is_unregistered(pack_id: UUID, household_id: UUID) -> None:
    household = get_object_or_404(Household, id=household_id, pack_id=pack_id)
    if not hasattr(household, "profile"):
        raise ApiError(409, "household_registered", "The household has a member.")


def _check_spot_is_open(sheet: SignupSheet) -> None:
    if sheet.event.canceled_at:
        raise ApiError(409, "event_canceled", "The sheet's event has canceledAt set.")
    _check_capacity(sheet.claims.count(), sheet.cap)


def _check_capacity(claim_count: int, cap: int) -> None:
    if claim_count >= cap:
        raise ApiError(409, "sheet_full", "All spots were just taken.")
