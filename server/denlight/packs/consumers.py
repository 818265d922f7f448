import asyncio
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Any, TypeVar

from channels.consumer import get_handler_name
from channels.exceptions import StopConsumer
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.db import OperationalError, close_old_connections
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from denlight.accounts.authentication import BearerAuthentication
from denlight.accounts.models import Session
from denlight.common.api_versions import API_VERSION_HEADER, is_version_supported
from denlight.common.realtime import get_user_group
from denlight.common.redis_calls import start_redis_call
from denlight.packs.realtime import load_socket_groups

TRY_AGAIN_CLOSE_CODE = 1013
SESSION_EXPIRED_CLOSE_CODE = 4401
UPDATE_REQUIRED_CLOSE_CODE = 4426
# The channel layer silently drops a group membership after 24 hours.
MAX_CONNECTION_SECONDS = 12 * 60 * 60
MAX_CONCURRENT_DISCARDS = 4
MIN_PING_INTERVAL_SECONDS = 5

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)
_executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")
# Each simultaneous group_discard opens a Redis connection, and thousands of connects time out.
_discard_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DISCARDS)
# One for each open socket of this process.
_connection_timeouts: set[asyncio.Timeout] = set()


async def run_in_thread(function: Callable[..., ResultT], *args: Any) -> ResultT:
    """Runs database code in the sockets' thread pool, where no HTTP request can delay it."""

    def call_function() -> ResultT:
        try:
            return function(*args)
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(_executor, call_function)


class DeviceConsumer(AsyncWebsocketConsumer):
    """The socket of one signed-in device, subscribed to its user's and its packs' groups."""

    session: Session
    groups: list[str]
    last_ping_time = float("-inf")

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        timeout = asyncio.timeout(MAX_CONNECTION_SECONDS)
        _connection_timeouts.add(timeout)
        try:
            async with timeout:
                await super().__call__(scope, receive, send)
        except (OperationalError, RedisError, TimeoutError) as error:
            _connection_timeouts.discard(timeout)
            if isinstance(error, RedisError):
                _close_all_sockets()
            # The server raises one of these if either side has already closed the socket.
            with suppress(OSError, RuntimeError):
                await self.close(TRY_AGAIN_CLOSE_CODE)
        finally:
            _connection_timeouts.discard(timeout)
            start_redis_call(self._discard_groups())

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first awaits connection cleanup on a shared thread, for every delivery.
        # run_in_thread cleans up its own connection.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        if not is_version_supported(self._get_header(API_VERSION_HEADER)):
            await self._reject_connection(UPDATE_REQUIRED_CLOSE_CODE)
            return
        session = await run_in_thread(self.load_session)
        if session is None:
            await self._reject_connection(SESSION_EXPIRED_CLOSE_CODE)
            return
        self.session = session
        await self.update_groups()
        await self.accept()

    async def websocket_receive(self, message: Any) -> None:
        if message.get("text") != "ping":
            await super().websocket_receive(message)
        elif time.monotonic() - self.last_ping_time >= MIN_PING_INTERVAL_SECONDS:
            self.last_ping_time = time.monotonic()
            # The pong takes the route of an event, so it proves that the subscription works.
            pong = {"type": "send.pong", "channel_name": self.channel_name}
            await self.channel_layer.group_send(get_user_group(self.session.user_id), pong)

    async def websocket_disconnect(self, message: Any) -> None:
        # The base class would wait for Redis to discard the groups, which can delay a shutdown.
        raise StopConsumer

    async def send_frame(self, message: dict[str, Any]) -> None:
        await self.send(text_data=message["frame"])

    async def send_pong(self, message: dict[str, Any]) -> None:
        if message["channel_name"] == self.channel_name:
            await self.send(text_data="pong")

    async def close_session(self, message: dict[str, Any]) -> None:
        if message["session_id"] == str(self.session.id):
            await self.close(SESSION_EXPIRED_CLOSE_CODE)

    async def update_groups(self, message: dict[str, Any] | None = None) -> None:
        expected_groups = await run_in_thread(load_socket_groups, self.session.user_id)
        for group in expected_groups - set(self.groups):
            await self.channel_layer.group_add(group, self.channel_name)
        for group in set(self.groups) - expected_groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        self.groups = list(expected_groups)

    def load_session(self) -> Session | None:
        """Returns the session of the handshake's token, or None if it is invalid or revoked."""
        try:
            return BearerAuthentication().load_session(self._get_header("Authorization"))
        except AuthenticationFailed:
            return None

    async def _reject_connection(self, close_code: int) -> None:
        # A close code reaches the client only after the handshake is accepted.
        await self.accept()
        await self.close(close_code)

    async def _discard_groups(self) -> None:
        async with _discard_semaphore:
            for group in self.groups:
                await self.channel_layer.group_discard(group, self.channel_name)

    def _get_header(self, name: str) -> bytes:
        headers: dict[bytes, bytes] = dict(self.scope["headers"])
        return headers.get(name.lower().encode(), b"")


def _close_all_sockets() -> None:
    """Every socket may have lost events and groups, but only the one that was reading Redis sees
    the error. Each phone reconnects, and then fetches what it missed."""
    logger.warning("Redis failed. Closing %d more sockets.", len(_connection_timeouts))
    for timeout in _connection_timeouts:
        if not timeout.expired():
            timeout.reschedule(0)
    _connection_timeouts.clear()
