import asyncio
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from typing import Any, TypeVar
from uuid import uuid4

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
from denlight.common.realtime import get_user_group, send_to_group
from denlight.common.subscriptions import Subscription
from denlight.packs.realtime import load_socket_groups

TRY_AGAIN_CLOSE_CODE = 1013
SESSION_EXPIRED_CLOSE_CODE = 4401
UPDATE_REQUIRED_CLOSE_CODE = 4426
# The channel layer silently drops a group membership after 24 hours.
MAX_CONNECTION_SECONDS = 12 * 60 * 60
MIN_PING_INTERVAL_SECONDS = 5

ResultT = TypeVar("ResultT")

_executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")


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

    # No layer has this alias, so the socket gets no channel of its own. It reads `subscription`.
    channel_layer_alias = "none"
    session: Session
    last_ping_time = float("-inf")

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        self.socket_id = str(uuid4())
        try:
            with closing(Subscription()) as self.subscription:
                async with (
                    asyncio.timeout(MAX_CONNECTION_SECONDS),
                    asyncio.TaskGroup() as self.tasks,
                ):
                    await super().__call__(scope, receive, send)
                    self.subscription.end_messages()
        except* StopConsumer:
            pass
        # OSError includes the timeout, and a send to a client that has disconnected.
        except* (OperationalError, OSError, RedisError):
            await self._request_reconnect()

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
        # The user's group comes first, because it reports a membership that changes meanwhile.
        await self.subscription.set_groups({get_user_group(session.user_id)})
        await self.update_groups()
        await self.accept()
        self.tasks.create_task(self._dispatch_messages())

    async def websocket_receive(self, message: Any) -> None:
        if message.get("text") != "ping":
            await super().websocket_receive(message)
        elif time.monotonic() - self.last_ping_time >= MIN_PING_INTERVAL_SECONDS:
            self.last_ping_time = time.monotonic()
            # The pong takes the route of an event, so it proves that the subscription works.
            pong = {"type": "send.pong", "socket_id": self.socket_id}
            await send_to_group(get_user_group(self.session.user_id), pong)

    async def send_frame(self, message: dict[str, Any]) -> None:
        await self.send(text_data=message["frame"])

    async def send_pong(self, message: dict[str, Any]) -> None:
        if message["socket_id"] == self.socket_id:
            await self.send(text_data="pong")

    async def close_session(self, message: dict[str, Any]) -> None:
        if message["session_id"] == str(self.session.id):
            await self.close(SESSION_EXPIRED_CLOSE_CODE)
            raise StopConsumer

    async def update_groups(self, message: dict[str, Any] | None = None) -> None:
        groups = await run_in_thread(load_socket_groups, self.session.user_id)
        await self.subscription.set_groups(groups)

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

    async def _dispatch_messages(self) -> None:
        """The messages end when the client disconnects or stops reading, or when Redis fails."""
        while message := await self.subscription.receive_message():
            await self.dispatch(message)
        await self._request_reconnect()
        raise StopConsumer

    async def _request_reconnect(self) -> None:
        """The phone then fetches what it missed."""
        # The server raises one of these if either side has already closed the socket.
        with suppress(OSError, RuntimeError):
            await self.close(TRY_AGAIN_CLOSE_CODE)

    def _get_header(self, name: str) -> bytes:
        headers: dict[bytes, bytes] = dict(self.scope["headers"])
        return headers.get(name.lower().encode(), b"")
