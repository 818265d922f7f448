"""Routes published messages to the sockets of this process.

All of them share one channel of the channel layer. With a channel for each socket, every message
would cost each recipient several tasks, and the publisher one channel name read from Redis.
"""

import asyncio
import logging
from typing import Any
from uuid import uuid4

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

from denlight.common.realtime import Delivery

MAX_QUEUED_MESSAGES = 1000

logger = logging.getLogger(__name__)


class Subscription:
    """One socket's groups, and the messages that wait for it."""

    def __init__(self) -> None:
        self._groups: set[str] = set()
        self._messages: asyncio.Queue[dict[str, Any] | None] = asyncio.Queue()
        self._router = Router.get_running_router()
        self._router.subscriptions.add(self)

    async def set_groups(self, groups: set[str]) -> None:
        self._leave_groups(self._groups - groups)
        for group in groups - self._groups:
            self._groups.add(group)
            await self._router.join_group(group, self)

    async def receive_message(self) -> dict[str, Any] | None:
        """Returns None after `end_messages`."""
        return await self._messages.get()

    def queue_message(self, message: dict[str, Any]) -> None:
        """A full queue ends the messages, so that the phone reconnects and fetches again."""
        if self._messages.qsize() < MAX_QUEUED_MESSAGES:
            self._messages.put_nowait(message)
        elif self._messages.qsize() == MAX_QUEUED_MESSAGES:
            self.end_messages()

    def end_messages(self) -> None:
        self._messages.put_nowait(None)

    def close(self) -> None:
        self._leave_groups(set(self._groups))
        self._router.subscriptions.remove(self)

    def _leave_groups(self, groups: set[str]) -> None:
        self._groups -= groups
        for group in groups:
            self._router.leave_group(group, self)


class Router:
    """Reads the channel of this process until Redis fails. The next socket starts a new router."""

    _current: "Router | None" = None

    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()
        self._subscriptions_by_group: dict[str, set[Subscription]] = {}
        self._layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        self._channel_name = f"process.{uuid4()}"
        self._discard_finished = asyncio.Event()
        self._discard_finished.set()
        self._read_task = asyncio.create_task(self._read_channel())

    @classmethod
    def get_running_router(cls) -> "Router":
        if cls._current is None or cls._current._read_task.done():
            cls._current = cls()
        return cls._current

    async def join_group(self, group: str, subscription: Subscription) -> None:
        self._subscriptions_by_group.setdefault(group, set()).add(subscription)
        # A discard that is in flight could otherwise reach Redis after the add.
        await self._discard_finished.wait()
        # Each join renews the membership, which expires, and which Redis may have lost.
        await self._layer.group_add(group, self._channel_name)

    def leave_group(self, group: str, subscription: Subscription) -> None:
        """Makes no Redis call. The channel leaves an empty group at that group's next message."""
        self._subscriptions_by_group[group].remove(subscription)
        if not self._subscriptions_by_group[group]:
            del self._subscriptions_by_group[group]

    async def _read_channel(self) -> None:
        try:
            while True:
                batch = await self._layer.receive(self._channel_name)
                for delivery in batch["deliveries"]:
                    self._route_delivery(delivery)
                if batch["group"] not in self._subscriptions_by_group:
                    await self._discard_group(batch["group"])
        except RedisError as error:
            logger.warning("Redis failed: %s Closing %d sockets.", error, len(self.subscriptions))
        finally:
            for subscription in self.subscriptions:
                subscription.end_messages()

    def _route_delivery(self, delivery: Delivery) -> None:
        for group in delivery["groups"]:
            for subscription in self._subscriptions_by_group.get(group, ()):
                subscription.queue_message(delivery["message"])

    async def _discard_group(self, group: str) -> None:
        self._discard_finished.clear()
        try:
            await self._layer.group_discard(group, self._channel_name)
        finally:
            self._discard_finished.set()
