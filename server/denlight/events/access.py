"""Fetches and authorizes in one call. A non-member gets 404 for a pack's events and sheets."""

from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.common.prepared_query import PreparedQuery
from denlight.common.rows import Row
from denlight.events.models import Event, SignupClaim
from denlight.events.sheets import FAMILY_SHEET_COLUMNS, count_claims
from denlight.packs.access import get_leading_member, get_member
from denlight.packs.models import Household, Member

FROM_SHEET_CLAIMS = "FROM events_signupclaim WHERE sheet_id = %(sheet_id)s ORDER BY claimed_at, id"
# It is prepared because a whole pack can claim the spots of a new sheet at the same time.
MEMBER_SHEET_QUERY = PreparedQuery(f"""
    SELECT {", ".join(FAMILY_SHEET_COLUMNS)},
        ARRAY(SELECT user_id {FROM_SHEET_CLAIMS}),
        ARRAY(SELECT contribution {FROM_SHEET_CLAIMS})
    FROM events_signupsheet
    WHERE id = %(sheet_id)s AND pack_id IN (
        SELECT pack_id FROM packs_member WHERE user_id = %(user_id)s AND removed_at IS NULL
    )
""")


def get_event(*, user: User, event_id: UUID) -> Event:
    pack_ids = Member.active.filter(user=user).values("pack_id")
    return get_object_or_404(Event, id=event_id, pack_id__in=pack_ids)


def get_event_member(*, user: User, event_id: UUID) -> Member:
    """Returns the membership of `user` in the event's pack."""
    event = get_object_or_404(Event.objects.only("pack"), id=event_id)
    return get_member(user=user, pack_id=event.pack_id)


def get_sheet(*, user: User, sheet_id: UUID) -> Row:
    rows = MEMBER_SHEET_QUERY.fetch_rows(sheet_id=sheet_id, user_id=user.id)
    if not rows:
        raise Http404
    *sheet_values, user_ids, contributions = rows[0]
    sheet = dict(zip(FAMILY_SHEET_COLUMNS, sheet_values, strict=True))
    claims = [
        {"user_id": user_id, "contribution": contribution}
        for user_id, contribution in zip(user_ids, contributions, strict=True)
    ]
    return count_claims(sheet=sheet, claims=claims, user_id=user.id)


def get_managed_household(*, user: User, pack_id: UUID, household_id: UUID) -> Household:
    """Only leaders and co-leaders answer for another household."""
    get_leading_member(user=user, pack_id=pack_id)
    household = get_object_or_404(Household, id=household_id, pack_id=pack_id)
    return get_object_or_404(Household.active, id=household.merged_into_id or household.id)


def get_managed_claim(*, user: User, claim_id: UUID) -> SignupClaim:
    """Only leaders and co-leaders release a claim by its id."""
    claim = get_object_or_404(SignupClaim.objects.select_related("sheet"), id=claim_id)
    get_leading_member(user=user, pack_id=claim.sheet.pack_id)
    return claim
