from django.db import transaction

from denlight.accounts.models import User
from denlight.chat.notifications import update_notification_titles
from denlight.common.realtime import get_pack_group, get_user_group, publish_event
from denlight.packs.models import Member
from denlight.packs.realtime import PackTopic, publish_pack_change


@transaction.atomic
def rename_user(*, user: User, display_name: str) -> None:
    """Makes the phones of the user's packs replace the name in what they have cached."""
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    update_notification_titles(sender=user)
    for pack_id in Member.active.filter(user=user).values_list("pack_id", flat=True):
        publish_pack_change(pack_id, PackTopic.MEMBERS)
        publish_event(get_pack_group(pack_id), "notification:update", {})


@transaction.atomic
def change_language(*, user: User, language: str) -> None:
    """Makes the user's phones fetch their notifications again, which are now in `language`."""
    user.language = language
    user.save(update_fields=["language"])
    publish_event(get_user_group(user.id), "notification:update", {})
