"""Runs Redis calls on a background event loop, so that a frozen Redis blocks no request."""

import asyncio
import logging
from collections.abc import Coroutine
from concurrent.futures import Future
from functools import cache
from threading import Lock, Thread
from typing import Any, TypeVar

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

MAX_WAIT_SECONDS = 1

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)
_event_loop_lock = Lock()
_overdue_calls: set[Future[Any]] = set()


def start_redis_call(call: Coroutine[Any, Any, ResultT]) -> Future[ResultT | None]:
    """The future's result is None if Redis is unreachable."""
    with _event_loop_lock:
        event_loop = _start_event_loop()
    return asyncio.run_coroutine_threadsafe(_log_outage(call), event_loop)


def run_redis_call(call: Coroutine[Any, Any, ResultT]) -> ResultT | None:
    """Returns the result of `call`, or None if it fails or exceeds MAX_WAIT_SECONDS.

    An overdue call continues in the background. Until it ends, later calls do not wait at all.
    """
    timeout = 0 if _overdue_calls else MAX_WAIT_SECONDS
    future = start_redis_call(call)
    try:
        return future.result(timeout)
    except TimeoutError:
        if timeout:
            _overdue_calls.add(future)
            future.add_done_callback(_overdue_calls.discard)
        return None


def enqueue_on_commit(task: "Task[[], None]") -> None:
    """`task` must also be in CELERY_BEAT_SCHEDULE, which runs it after a Redis outage."""
    transaction.on_commit(lambda: run_redis_call(asyncio.to_thread(task.delay)))


async def _log_outage(call: Coroutine[Any, Any, ResultT]) -> ResultT | None:
    try:
        return await call
    except (BrokerError, RedisError) as error:
        logger.warning("A Redis call failed: %s", error)
        return None


@cache
def _start_event_loop() -> asyncio.AbstractEventLoop:
    """Runs on first use, because a thread that starts at import does not survive a fork."""
    event_loop = asyncio.new_event_loop()
    Thread(target=event_loop.run_forever, name="redis", daemon=True).start()
    return event_loop
