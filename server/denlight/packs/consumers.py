import asyncio
from collections.abc import Callable
from contextlib import closing
from typing import Any, TypeVar

from asgiref.sync import sync_to_async
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import connection
from rest_framework.exceptions import AuthenticationFailed

from denlight.accounts.authentication import BearerAuthentication
from denlight.accounts.models import Session
from denlight.common.api_versions import API_VERSION_HEADER, is_version_supported
from denlight.common.realtime import get_pack_group, get_user_group
from denlight.packs.models import Member

SESSION_EXPIRED_CLOSE_CODE = 4401
UPDATE_REQUIRED_CLOSE_CODE = 4426
# The channel layer silently drops a group membership after 24 hours.
MAX_CONNECTION_SECONDS = 12 * 60 * 60
MAX_CONCURRENT_DISCONNECTS = 4

ResultT = TypeVar("ResultT")

# Each simultaneous group_discard opens a Redis connection, and thousands of connects time out.
disconnect_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DISCONNECTS)


async def run_in_thread(function: Callable[..., ResultT], *args: Any) -> ResultT:
    """Runs database code in the thread pool. By default all sockets would share one thread."""

    def call_function() -> ResultT:
        with closing(connection):
            return function(*args)

    return await sync_to_async(call_function, thread_sensitive=False)()


class DeviceConsumer(AsyncWebsocketConsumer):
    """The socket of one signed-in device, subscribed to its user's and its packs' groups."""

    session: Session
    groups: list[str]
    expiry_task: asyncio.Task[None] | None = None

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first awaits connection cleanup on the shared thread, for every delivery.
        # run_in_thread returns each connection to the pool itself.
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
        self.expiry_task = asyncio.create_task(self._close_after_timeout())

    async def websocket_disconnect(self, message: Any) -> None:
        # The base class skips disconnect() if Redis fails while it discards the groups.
        if self.expiry_task:
            self.expiry_task.cancel()
        async with disconnect_semaphore:
            await super().websocket_disconnect(message)

    async def send_frame(self, message: dict[str, Any]) -> None:
        await self.send(text_data=message["frame"])

    async def close_session(self, message: dict[str, Any]) -> None:
        if message["session_id"] == str(self.session.id):
            await self.close(SESSION_EXPIRED_CLOSE_CODE)

    async def update_groups(self, message: dict[str, Any] | None = None) -> None:
        expected_groups = await run_in_thread(self._load_groups)
        for group in expected_groups - set(self.groups):
            await self.channel_layer.group_add(group, self.channel_name)
        for group in set(self.groups) - expected_groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        self.groups = list(expected_groups)

    async def _reject_connection(self, close_code: int) -> None:
        # A close code reaches the client only after the handshake is accepted.
        await self.accept()
        await self.close(close_code)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(MAX_CONNECTION_SECONDS)
        await self.close()

    def load_session(self) -> Session | None:
        """Returns the session of the handshake's token, or None if it is invalid or revoked."""
        try:
            return BearerAuthentication().load_session(self._get_header("Authorization"))
        except AuthenticationFailed:
            return None

    def _get_header(self, name: str) -> bytes:
        headers: dict[bytes, bytes] = dict(self.scope["headers"])
        return headers.get(name.lower().encode(), b"")

    def _load_groups(self) -> set[str]:
        user_id = self.session.user_id
        pack_ids = Member.active.filter(user_id=user_id).values_list("pack_id", flat=True)
        return {get_user_group(user_id), *map(get_pack_group, pack_ids)}
