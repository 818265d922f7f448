"""Publishes to socket groups. Delivery is at most once; PostgreSQL is the record."""

import json
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


def get_pack_group(pack_id: UUID) -> str:
    return f"pack.{pack_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(event: str, payload: Mapping[str, Any]) -> str:
    return json.dumps({"event": event, "payload": payload})


def publish_on_commit(group: str, message: dict[str, Any]) -> None:
    """Sends a channel layer message to `group` after the current transaction commits."""

    def publish_message() -> None:
        try:
            async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group, message)
        except RedisError:
            logger.warning(
                "Message %s to %s dropped: Redis is unreachable.", message["type"], group
            )

    transaction.on_commit(publish_message)


def publish_event(group: str, event: str, payload: Mapping[str, Any]) -> None:
    publish_on_commit(group, {"type": "send.frame", "frame": encode_frame(event, payload)})
