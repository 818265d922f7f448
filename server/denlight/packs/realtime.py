from uuid import UUID

from django.db import models
from django.db.models import QuerySet

from denlight.common.realtime import (
    get_pack_group,
    get_user_group,
    publish_event,
    publish_on_commit,
)
from denlight.packs.models import LEADING_ROLES, Member


class PackTopic(models.TextChoices):
    """What a client fetches again after `pack:changed`."""

    RECORDS = "records"
    FEED = "feed"
    MEMBERS = "members"
    CHANNELS = "channels"
    NOTICE_BOARD = "notice_board"
    NOTICES = "notices"


def publish_pack_change(pack_id: UUID, *topics: PackTopic) -> None:
    _publish_topics(get_pack_group(pack_id), pack_id, topics)


def publish_records_change(pack_id: UUID) -> None:
    """Addresses only those who lead, since no other phone holds planning records."""
    readers = Member.active.filter(pack_id=pack_id, role__in=LEADING_ROLES)
    publish_to_members(pack_id, readers, PackTopic.RECORDS)


def publish_membership_change(member: Member) -> None:
    """Announces a join, role change or removal, and updates that user's socket groups."""
    user_group = get_user_group(member.user_id)
    publish_on_commit(user_group, {"type": "update.groups"})
    _publish_topics(user_group, member.pack_id, (PackTopic.MEMBERS,))
    publish_pack_change(member.pack_id, PackTopic.MEMBERS)


def publish_household_change(pack_id: UUID, household_id: UUID, *topics: PackTopic) -> None:
    """Addresses only the household and those who lead, so other families do not fetch again."""
    readers = Member.active.filter(
        models.Q(role__in=LEADING_ROLES) | models.Q(household_id=household_id), pack_id=pack_id
    )
    publish_to_members(pack_id, readers, *topics)


def publish_to_members(pack_id: UUID, readers: QuerySet[Member], *topics: PackTopic) -> None:
    for user_id in readers.values_list("user_id", flat=True):
        _publish_topics(get_user_group(user_id), pack_id, topics)


def _publish_topics(group: str, pack_id: UUID, topics: tuple[PackTopic, ...]) -> None:
    publish_event(group, "pack:changed", {"packId": str(pack_id), "topics": topics})
