"""Publishes to socket groups. Delivery is at most once; PostgreSQL is the record."""

import json
from collections.abc import Collection, Mapping
from typing import Any, TypedDict
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from denlight.common.redis_calls import run_redis_call

# Above this recipient count, one send to the pack's group replaces one send per user.
MAX_USER_GROUP_SENDS = 2


class Delivery(TypedDict):
    """A message for the sockets of `groups`. Its `type` names the consumer's handler."""

    groups: list[str]
    message: dict[str, Any]


def get_pack_group(pack_id: UUID) -> str:
    return f"pack.{pack_id}"


def get_leader_group(pack_id: UUID) -> str:
    return f"leaders.{pack_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(event: str, payload: Mapping[str, Any]) -> str:
    return json.dumps({"event": event, "payload": payload})


async def send_to_group(group: str, message: dict[str, Any]) -> None:
    await _send_deliveries(group, [Delivery(groups=[group], message=message)])


def publish_on_commit(group: str, message: dict[str, Any]) -> None:
    """Sends `message` to the sockets of `group` after the current transaction commits."""
    transaction.on_commit(lambda: run_redis_call(send_to_group(group, message)))


def publish_event(group: str, event: str, payload: Mapping[str, Any]) -> None:
    publish_on_commit(group, _build_frame_message(encode_frame(event, payload)))


def publish_user_frames(pack_id: UUID, user_ids_by_frame: Mapping[str, Collection[UUID]]) -> None:
    """Sends each frame to its users on commit. They must be members of the pack, unless there are
    at most MAX_USER_GROUP_SENDS of them."""
    deliveries = [
        Delivery(groups=list(map(get_user_group, user_ids)), message=_build_frame_message(frame))
        for frame, user_ids in user_ids_by_frame.items()
    ]
    if sum(len(delivery["groups"]) for delivery in deliveries) > MAX_USER_GROUP_SENDS:
        pack_group = get_pack_group(pack_id)
        transaction.on_commit(lambda: run_redis_call(_send_deliveries(pack_group, deliveries)))
        return
    for delivery in deliveries:
        for group in delivery["groups"]:
            publish_on_commit(group, delivery["message"])


def _build_frame_message(frame: str) -> dict[str, Any]:
    return {"type": "send.frame", "frame": frame}


async def _send_deliveries(group: str, deliveries: list[Delivery]) -> None:
    """Sends `deliveries` to the router of each process that has a socket in `group`."""
    batch = {"type": "route.deliveries", "group": group, "deliveries": deliveries}
    await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, batch)
