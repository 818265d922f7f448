"""Publishes to socket groups. Delivery is at most once; PostgreSQL is the record."""

import json
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from denlight.common.redis_calls import run_redis_call


def get_pack_group(pack_id: UUID) -> str:
    return f"pack.{pack_id}"


def get_leader_group(pack_id: UUID) -> str:
    return f"leaders.{pack_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(event: str, payload: Mapping[str, Any]) -> str:
    return json.dumps({"event": event, "payload": payload})


def publish_on_commit(group: str, message: dict[str, Any]) -> None:
    """Sends a channel layer message to `group` after the current transaction commits."""
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    transaction.on_commit(lambda: run_redis_call(channel_layer.group_send(group, message)))


def publish_event(group: str, event: str, payload: Mapping[str, Any]) -> None:
    publish_on_commit(group, {"type": "send.frame", "frame": encode_frame(event, payload)})
