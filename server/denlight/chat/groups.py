"""Creates groups and changes who is in them."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.chat.access import list_leader_ids, select_groups
from denlight.chat.limits import MAX_GROUPS_PER_PACK
from denlight.chat.models import Channel, ChannelKind
from denlight.chat.realtime import list_recipient_ids, publish_channel_update
from denlight.chat.services import delete_channels
from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words
from denlight.packs.access import get_leading_member
from denlight.packs.models import Member
from denlight.packs.realtime import PackTopic, publish_pack_change


@transaction.atomic
def save_group(
    *, user: User, pack_id: UUID, channel_id: UUID, name: str, user_ids: Sequence[UUID]
) -> Channel:
    """Creates or replaces a group. It always includes `user`, and ignores non-members' ids."""
    get_leading_member(user=user, pack_id=pack_id)
    check_words(name)
    channel, is_new = Channel.objects.get_or_create(
        id=channel_id, defaults={"pack_id": pack_id, "kind": ChannelKind.GROUP}
    )
    if not is_new:
        channel = _lock_group(user, pack_id, channel_id)
    elif _select_pack_groups(pack_id).count() > MAX_GROUPS_PER_PACK:
        raise ApiError(409, "group_limit", f"A pack has at most {MAX_GROUPS_PER_PACK} groups.")
    previous_ids = list_recipient_ids(channel)
    channel.users.set(_select_pack_users(pack_id, [user.id, *user_ids]))
    channel.name = name
    channel.save(update_fields=["name", "updated_at"])
    publish_channel_update(channel, {*previous_ids, *list_recipient_ids(channel)})
    return channel


@transaction.atomic
def update_group(
    *,
    user: User,
    pack_id: UUID,
    channel_id: UUID,
    name: str = "",
    added_user_ids: Sequence[UUID] = (),
    removed_user_ids: Sequence[UUID] = (),
) -> None:
    """Applies only what a leader changed, so that others' changes since the form opened persist."""
    get_leading_member(user=user, pack_id=pack_id)
    check_words(name)
    channel = _lock_group(user, pack_id, channel_id)
    channel.users.add(*_select_pack_users(pack_id, added_user_ids))
    publish_channel_update(channel, list_recipient_ids(channel))
    channel.users.remove(*_select_pack_users(pack_id, removed_user_ids).exclude(id=user.id))
    channel.name = name or channel.name
    channel.save(update_fields=["name", "updated_at"])


@transaction.atomic
def delete_group(*, user: User, pack_id: UUID, channel_id: UUID) -> None:
    get_leading_member(user=user, pack_id=pack_id)
    delete_channels([_lock_group(user, pack_id, channel_id)])


@transaction.atomic
def leave_group(*, user: User, pack_id: UUID, channel_id: UUID) -> None:
    """A group's only leader cannot leave, because the group would become read-only."""
    channel = _lock_group(user, pack_id, channel_id)
    if list_leader_ids(channel) == [user.id]:
        raise ApiError(409, "last_group_leader", "The group has no other leader or coleader.")
    channel.users.remove(user)
    publish_channel_update(channel, [user.id])


@transaction.atomic
def take_over_group(*, user: User, pack_id: UUID, channel_id: UUID) -> None:
    """Adds `user` to a group whose last leader was demoted or left the pack."""
    get_leading_member(user=user, pack_id=pack_id)
    groups = _select_pack_groups(pack_id).select_for_update(no_key=True)
    channel = get_object_or_404(groups, id=channel_id)
    leader_ids = list_leader_ids(channel)
    if leader_ids and user.id not in leader_ids:
        raise ApiError(409, "group_has_leader", "Another leader or coleader is in the group.")
    channel.users.add(user)
    publish_pack_change(pack_id, PackTopic.CHANNELS)


def _lock_group(user: User, pack_id: UUID, channel_id: UUID) -> Channel:
    groups = select_groups(user, pack_id)
    return get_object_or_404(groups.select_for_update(of=["self"], no_key=True), id=channel_id)


def _select_pack_groups(pack_id: UUID) -> QuerySet[Channel]:
    return Channel.objects.filter(pack_id=pack_id, kind=ChannelKind.GROUP)


def _select_pack_users(pack_id: UUID, user_ids: Sequence[UUID]) -> QuerySet[User]:
    members = Member.active.filter(pack_id=pack_id, user_id__in=user_ids)
    return User.objects.filter(memberships__in=members)
