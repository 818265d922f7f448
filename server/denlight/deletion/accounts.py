import logging
from datetime import timedelta

from django.db import transaction

from denlight.accounts.apple import AppleNotice
from denlight.accounts.models import Provider, User
from denlight.accounts.services import revoke_apple_consent, revoke_credentials
from denlight.chat.services import delete_chat_data
from denlight.deletion.members import leave_pack
from denlight.deletion.packs import delete_pack
from denlight.event_notifications.edit_delivery import notify_pending_event_edits
from denlight.library.services import delete_library_data
from denlight.packs.access import lock_pack
from denlight.packs.members import change_role
from denlight.packs.models import Household, Member, Role

# Apple has used both spellings.
APPLE_DELETION_TYPES = {"account-delete", "account-deleted"}

logger = logging.getLogger(__name__)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Deletes the user's personal data and keeps what belongs to a pack or to another adult.

    Raises ApiError `last_leader`, and deletes nothing, if the user is a pack's only leader.
    """
    # Locking the packs in id order keeps two simultaneous deletions from deadlocking.
    for member in Member.active.filter(user=user).order_by("pack_id"):
        leave_pack(member=member)
    notify_pending_event_edits(user=user)
    delete_chat_data(user=user)
    delete_library_data(user=user)
    revoke_credentials(user=user)
    household_ids = list(user.memberships.values_list("household_id", flat=True))
    user.delete()
    Household.objects.filter(id__in=household_ids, members=None).delete()


@transaction.atomic
def force_delete_account(*, user: User) -> None:
    """Deletes the account even if it is a pack's only leader.

    Such a pack passes to its longest-serving coleader. Without one it is deleted, because no parent
    was ever trusted with the roster.
    """
    for member in Member.active.filter(user=user).order_by("pack_id"):
        lock_pack(member.pack_id)
    for leader, successor in list_successions(user=user):
        if successor:
            change_role(actor=leader, member_id=successor.id, role=Role.LEADER)
        else:
            delete_pack(actor=leader)
    delete_account(user=user)


def list_successions(*, user: User) -> list[tuple[Member, Member | None]]:
    """Pairs each membership in which `user` is the only leader with the pack's first coleader."""
    others = Member.active.exclude(user=user).order_by("joined_at")
    leaders = Member.active.filter(user=user, role=Role.LEADER).exclude(
        pack__in=others.filter(role=Role.LEADER).values("pack")
    )
    return [
        (leader, others.filter(pack_id=leader.pack_id, role=Role.COLEADER).first())
        for leader in leaders
    ]


def apply_apple_notice(notice: AppleNotice) -> None:
    user = User.objects.filter(username=f"{Provider.APPLE}:{notice.subject}").first()
    if user is None or notice.type not in {"consent-revoked", *APPLE_DELETION_TYPES}:
        return
    # `issued_at` is rounded down to a second.
    revoke_apple_consent(user=user, revoked_at=notice.issued_at + timedelta(seconds=1))
    if notice.type not in APPLE_DELETION_TYPES:
        return
    if all(successor for _, successor in list_successions(user=user)):
        force_delete_account(user=user)
    else:
        logger.warning("Apple deleted user %s, who is kept as a pack's only leader.", user.id)
