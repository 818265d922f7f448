import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer

CANCEL_INTERVAL_SECONDS = 0.1


class CancellableChannelLayer(RedisChannelLayer):  # type: ignore[misc]
    """Cancels a read until it ends.

    The Redis client writes through asyncio.wait_for, which can swallow a cancellation on Python
    3.11. The read then continues forever, and its socket blocks the server's shutdown.
    """

    async def receive(self, channel: str) -> Any:
        read_task = asyncio.create_task(super().receive(channel))
        try:
            return await asyncio.shield(read_task)
        finally:
            while read_task.cancel():
                await asyncio.wait([read_task], timeout=CANCEL_INTERVAL_SECONDS)
