"""Derives who is in a den's channel: its leaders, and the adults of its admitted households.

The channel of a merged den has the members of the den that it was merged into.
"""

from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from denlight.accounts.models import User
from denlight.packs.models import LEADING_ROLES, Den, HouseholdDen, Member


def select_den_leaders(den: Den) -> QuerySet[Member]:
    """The leaders and coleaders who lead `den`, or all of the pack's if none does."""
    pack_leaders = Member.active.filter(pack_id=den.pack_id, role__in=LEADING_ROLES)
    assigned_leaders = pack_leaders.filter(led_dens=_get_current_id(den))
    return pack_leaders.filter(Q(id__in=assigned_leaders) | ~Exists(assigned_leaders))


def select_den_members(den: Den) -> QuerySet[Member]:
    admissions = HouseholdDen.objects.filter(den_id=_get_current_id(den), is_admitted=True)
    return Member.active.filter(
        Q(id__in=select_den_leaders(den)) | Q(household_id__in=admissions.values("household_id")),
        pack_id=den.pack_id,
    )


def select_user_dens(user: User) -> QuerySet[Den]:
    """The unmerged dens for which `select_den_members` includes `user`."""
    memberships = Member.active.filter(user=user)
    admissions = HouseholdDen.objects.filter(
        household_id__in=memberships.values("household_id"), is_admitted=True
    )
    leaders = Member.active.filter(role__in=LEADING_ROLES)
    assigned_leaders = leaders.filter(led_dens=OuterRef("id"))
    return Den.objects.filter(
        Q(id__in=admissions.values("den_id"))
        | Exists(assigned_leaders.filter(user=user))
        | Q(~Exists(assigned_leaders), pack_id__in=leaders.filter(user=user).values("pack_id")),
        merged_into=None,
        pack_id__in=memberships.values("pack_id"),
    )


def _get_current_id(den: Den) -> UUID:
    return den.merged_into_id or den.id
