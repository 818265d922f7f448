"""Keeps a request that is only waiting out of the HTTP thread pool, and times out /health."""

import asyncio
import re
from weakref import WeakValueDictionary

from a2wsgi.asgi_typing import ASGIApp, HTTPScope, Receive, ReceiveEvent, Send, SendEvent
from django.conf import settings

from denlight.common.error_responses import render_error
from denlight.common.errors import ApiError, ServerBusyError

# Above the largest limit of any view, so that a view's own error names the limit that applies.
MAX_BODY_BYTES = 6 * 1024 * 1024
PUSH_PATH = re.compile(r"/packs/[^/]+/changes")
HEALTH_TIMEOUT_SECONDS = 4


class AdmissionMiddleware:
    """Calls `application` once the whole body has arrived, and for one push per pack at a time."""

    def __init__(self, application: ASGIApp) -> None:
        self.application = application
        self.push_locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    async def __call__(self, scope: HTTPScope, receive: Receive, send: Send) -> None:
        try:
            body = await _read_body(receive)
            if body is None:
                return
            if scope["method"] == "POST" and PUSH_PATH.fullmatch(scope["path"]):
                await self._forward_push(scope, body, send)
            elif scope["path"] == "/health":
                await self._forward_health_check(scope, body, send)
            else:
                await self._forward_request(scope, body, send)
        except ApiError as error:
            await _send_error(error, send)

    async def _forward_push(self, scope: HTTPScope, body: bytes, send: Send) -> None:
        """A push holds its pack's row lock, so the pack's other pushes would block threads."""
        lock = self.push_locks.setdefault(scope["path"], asyncio.Lock())
        try:
            async with asyncio.timeout(settings.LOCK_TIMEOUT_SECONDS):
                await lock.acquire()
        except TimeoutError as error:
            raise ServerBusyError from error
        try:
            await self._forward_request(scope, body, send)
        finally:
            lock.release()

    async def _forward_health_check(self, scope: HTTPScope, body: bytes, send: Send) -> None:
        """A frozen PostgreSQL can block every HTTP thread, so the timeout runs outside them.

        libpq has no read timeout, and tcp_user_timeout does not expire while the database's host
        acknowledges packets.
        """
        # The timeout must not interrupt a response that the client has started to receive.
        buffered_events: list[SendEvent] = []

        async def buffer_event(event: SendEvent) -> None:
            buffered_events.append(event)

        try:
            async with asyncio.timeout(HEALTH_TIMEOUT_SECONDS):
                await self._forward_request(scope, body, buffer_event)
        except TimeoutError as error:
            message = f"The health check exceeded {HEALTH_TIMEOUT_SECONDS} s."
            raise ApiError(503, "server_error", message) from error
        for event in buffered_events:
            await send(event)

    async def _forward_request(self, scope: HTTPScope, body: bytes, send: Send) -> None:
        async def receive_body() -> ReceiveEvent:
            return {"type": "http.request", "body": body, "more_body": False}

        # WSGI reads Content-Length bytes, and a chunked request has no such header.
        headers = [header for header in scope["headers"] if header[0] != b"content-length"]
        headers.append((b"content-length", str(len(body)).encode()))
        await self.application({**scope, "headers": headers}, receive_body, send)


async def _read_body(receive: Receive) -> bytes | None:
    """Returns None if the client disconnects first."""
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] != "http.request":
            return None
        body += message.get("body", b"")
        if len(body) > MAX_BODY_BYTES:
            raise ApiError(413, "body_too_large", f"Request body exceeds {MAX_BODY_BYTES} bytes.")
        if not message.get("more_body"):
            return bytes(body)


async def _send_error(error: ApiError, send: Send) -> None:
    response = render_error(error)
    headers = [(name.lower().encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
