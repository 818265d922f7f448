"""Sends `pack:changed`, which makes a phone fetch again, to the members whose data changed."""

from uuid import UUID

from django.db import models
from django.db.models import QuerySet

from denlight.common.realtime import (
    encode_frame,
    get_leader_group,
    get_pack_group,
    get_user_group,
    publish_event,
    publish_on_commit,
    publish_user_frames,
)
from denlight.packs.models import LEADING_ROLES, Member, Role


class PackTopic(models.TextChoices):
    """What a client fetches again. FEED includes RESPONSES, and MEMBERS all but RECORDS."""

    RECORDS = "records"
    FEED = "feed"
    RESPONSES = "responses"
    MEMBERS = "members"
    CHANNELS = "channels"
    NOTICE_BOARD = "notice_board"
    NOTICES = "notices"


def load_socket_groups(user_id: UUID) -> set[str]:
    memberships = Member.active.filter(user_id=user_id).values_list("pack_id", "role")
    return {
        get_user_group(user_id),
        *(get_pack_group(pack_id) for pack_id, _ in memberships),
        *(get_leader_group(pack_id) for pack_id, role in memberships if role in LEADING_ROLES),
    }


def publish_pack_change(pack_id: UUID, *topics: PackTopic) -> None:
    _publish_topics(get_pack_group(pack_id), pack_id, topics)


def publish_leader_change(pack_id: UUID, *topics: PackTopic) -> None:
    """Addresses the leaders and coleaders."""
    _publish_topics(get_leader_group(pack_id), pack_id, topics)


def publish_household_change(pack_id: UUID, household_id: UUID) -> None:
    """Sends MEMBERS to the household and to those who lead."""
    publish_leader_change(pack_id, PackTopic.MEMBERS)
    parents = Member.active.filter(household_id=household_id, role=Role.PARENT)
    publish_to_members(pack_id, parents, PackTopic.MEMBERS)


def publish_membership_change(member: Member) -> None:
    """Tells the member's own phones of a join, role change or removal, and updates their groups."""
    user_group = get_user_group(member.user_id)
    publish_on_commit(user_group, {"type": "update.groups"})
    _publish_topics(user_group, member.pack_id, (PackTopic.MEMBERS,))


def publish_to_members(pack_id: UUID, readers: QuerySet[Member], *topics: PackTopic) -> None:
    frame = encode_frame("pack:changed", _build_payload(pack_id, topics))
    publish_user_frames(pack_id, {frame: list(readers.values_list("user_id", flat=True))})


def _publish_topics(group: str, pack_id: UUID, topics: tuple[PackTopic, ...]) -> None:
    publish_event(group, "pack:changed", _build_payload(pack_id, topics))


def _build_payload(pack_id: UUID, topics: tuple[PackTopic, ...]) -> dict[str, object]:
    return {"packId": str(pack_id), "topics": topics}
