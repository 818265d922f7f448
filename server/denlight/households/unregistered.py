"""Families without the app. Each service locks the pack and then authorizes `actor`."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from denlight.chat.polls import delete_ballots
from denlight.common.errors import ApiError
from denlight.households.den_ids import HouseholdDenInput, resolve_scout_counts
from denlight.households.merging import merge_household
from denlight.packs.access import get_active_member, lock_membership, require_leader_or_coleader
from denlight.packs.codes import generate_page_token
from denlight.packs.household_dens import save_scout_counts
from denlight.packs.limits import MAX_UNREGISTERED_HOUSEHOLDS_PER_PACK
from denlight.packs.models import Household, HouseholdProfile, Member
from denlight.packs.realtime import (
    PackTopic,
    publish_leader_change,
    publish_pack_change,
)


@transaction.atomic
def save_household(
    *,
    actor: Member,
    household_id: UUID,
    name: str,
    language: str,
    phone_number: str,
    dens: Sequence[HouseholdDenInput],
) -> HouseholdProfile:
    """Creates or updates a household. The phone chooses the id, so a retry creates no second."""
    actor = lock_membership(actor)
    require_leader_or_coleader(actor)
    if Household.objects.filter(id=household_id).exists():
        profile = _get_profile(actor.pack_id, household_id)
    else:
        _require_capacity(actor.pack_id)
        household = Household.objects.create(id=household_id, pack=actor.pack)
        profile = HouseholdProfile(household=household)
    profile.name = name
    profile.language = language
    profile.phone_number = phone_number
    profile.save()
    save_scout_counts(profile.household, resolve_scout_counts(pack=actor.pack, dens=dens))
    publish_leader_change(actor.pack_id, PackTopic.MEMBERS)
    return profile


@transaction.atomic
def delete_household(*, actor: Member, household_id: UUID) -> None:
    """Deletes the household with its RSVPs and spots."""
    household = _lock_profile(actor, household_id).household
    if household.claims.exists():
        publish_pack_change(actor.pack_id, PackTopic.FEED)
    delete_ballots(household=household)
    household.delete()
    publish_leader_change(actor.pack_id, PackTopic.MEMBERS)


@transaction.atomic
def replace_page(*, actor: Member, household_id: UUID) -> HouseholdProfile:
    return _save_page_token(_lock_profile(actor, household_id), generate_page_token())


@transaction.atomic
def revoke_page(*, actor: Member, household_id: UUID) -> HouseholdProfile:
    return _save_page_token(_lock_profile(actor, household_id), None)


@transaction.atomic
def link_member(*, actor: Member, household_id: UUID, member_id: UUID) -> Member:
    """Moves a member who joined without the family code, with its relatives, to the household."""
    profile = _lock_profile(actor, household_id)
    member = get_active_member(pack_id=actor.pack_id, member_id=member_id)
    merge_household(member, profile.household)
    return member


def _lock_profile(actor: Member, household_id: UUID) -> HouseholdProfile:
    require_leader_or_coleader(lock_membership(actor))
    return _get_profile(actor.pack_id, household_id)


def _get_profile(pack_id: UUID, household_id: UUID) -> HouseholdProfile:
    household = get_object_or_404(Household, id=household_id, pack_id=pack_id)
    try:
        return household.profile
    except HouseholdProfile.DoesNotExist as error:
        raise ApiError(409, "household_registered", "The household has a member.") from error


def _save_page_token(profile: HouseholdProfile, token: str | None) -> HouseholdProfile:
    profile.page_token = token
    profile.save(update_fields=["page_token"])
    publish_leader_change(profile.household.pack_id, PackTopic.RESPONSES)
    return profile


def _require_capacity(pack_id: UUID) -> None:
    limit = MAX_UNREGISTERED_HOUSEHOLDS_PER_PACK
    if HouseholdProfile.objects.filter(household__pack_id=pack_id).count() >= limit:
        message = f"A pack has at most {limit} unregistered households."
        raise ApiError(409, "household_limit", message)
