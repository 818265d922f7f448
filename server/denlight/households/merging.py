"""Combines households. The caller holds the pack lock.

Checks are not moved: a household is checked if its id is, or that of one merged into it.
"""

from django.db.models import Exists, OuterRef, Q

from denlight.chat.polls import merge_ballots
from denlight.events.claims import transfer_household_claims
from denlight.events.models import Rsvp
from denlight.packs.household_dens import move_household_dens
from denlight.packs.models import Household, HouseholdProfile, Member
from denlight.packs.realtime import publish_household_change


def merge_household(member: Member, target: Household) -> None:
    """Merges the household of `member` into `target`, which keeps its id and family code."""
    source = member.household
    # The lock waits for an RSVP or ballot of either household that is being saved.
    list(Household.objects.filter(id__in=[source.id, target.id]).select_for_update(no_key=True))
    Household.objects.filter(Q(id=source.id) | Q(merged_into=source)).update(merged_into=target)
    _merge_rsvps(source, target)
    merge_ballots(source=source, target=target)
    move_household_dens(source=source, target=target)
    source.members.update(household=target)
    member.household = target
    register_household(member)
    publish_household_change(member.pack_id, target.id)


def register_household(member: Member) -> None:
    """Replaces the profile of an unregistered household with `member`, which revokes its page."""
    profile = HouseholdProfile.objects.filter(household=member.household).first()
    if profile is None:
        return
    member.phone_number = member.phone_number or profile.phone_number
    member.save(update_fields=["phone_number"])
    transfer_household_claims(member=member)
    profile.delete()


def _merge_rsvps(source: Household, target: Household) -> None:
    """Moves the RSVPs of `source` to `target`. Where both answered, the later answer is kept."""
    later_source_rsvps = Rsvp.objects.filter(
        household=source, event=OuterRef("event"), answered_at__gt=OuterRef("answered_at")
    )
    target.rsvps.filter(Exists(later_source_rsvps)).delete()
    source.rsvps.exclude(event__in=target.rsvps.values("event")).update(household=target)
    source.rsvps.all().delete()
