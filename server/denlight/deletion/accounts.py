from django.db import transaction

from denlight.accounts.models import User
from denlight.accounts.services import revoke_credentials
from denlight.chat.services import delete_chat_data
from denlight.deletion.members import leave_pack
from denlight.event_notifications.edit_delivery import notify_pending_event_edits
from denlight.library.services import delete_library_data
from denlight.packs.models import Household, Member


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
