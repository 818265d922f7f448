from io import BytesIO
from typing import Any
from uuid import UUID

from django.db import OperationalError
from django.http import Http404
from rest_framework.exceptions import APIException, AuthenticationFailed, NotFound

from denlight.chat.limits import MAX_FRAME_BYTES
from denlight.chat.messaging import send_message
from denlight.chat.serializers import (
    FrameSerializer,
    MessageIdSerializer,
    MessageInputSerializer,
    SocketErrorSerializer,
)
from denlight.common.error_responses import convert_database_error, serialize_error
from denlight.common.errors import ApiError
from denlight.common.parsers import BoundedJsonParser
from denlight.common.realtime import encode_frame
from denlight.common.serializers import validate_input
from denlight.packs.consumers import DeviceConsumer, run_in_thread


class ChatConsumer(DeviceConsumer):
    """Adds `message:send`, whose response is `message:new` or `error`."""

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        frame = text_data.encode() if text_data else bytes_data or b""
        if error_frame := await run_in_thread(self._handle_frame, frame):
            await self.send(text_data=error_frame)

    def _handle_frame(self, frame: bytes) -> str | None:
        """Returns the `error` frame if the message is rejected."""
        message_id = None
        try:
            payload = _parse_payload(frame)
            message_id = validate_input(MessageIdSerializer, payload)["message_id"]
            # The event that closes a revoked session's socket can be lost.
            session = self.load_session()
            if session is None:
                raise AuthenticationFailed
            send_message(user=session.user, **validate_input(MessageInputSerializer, payload))
        except APIException as error:
            return _encode_error(error, message_id)
        except Http404:
            return _encode_error(NotFound(), message_id)
        except OperationalError as error:
            return _encode_error(convert_database_error(error), message_id)
        return None


def _encode_error(error: APIException, message_id: UUID | None) -> str:
    payload = SocketErrorSerializer({**serialize_error(error), "message_id": message_id}).data
    return encode_frame("error", payload)


def _parse_payload(frame: bytes) -> Any:
    if len(frame) > MAX_FRAME_BYTES:
        raise ApiError(413, "frame_too_large", f"Frame exceeds {MAX_FRAME_BYTES} bytes.")
    return validate_input(FrameSerializer, BoundedJsonParser().parse(BytesIO(frame)))["payload"]
