from functools import cache
from typing import TYPE_CHECKING

from django.conf import settings
from redis.asyncio import ConnectionPool, Redis
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from denlight.common.redis_calls import run_redis_call

if TYPE_CHECKING:
    from rest_framework.views import APIView

SECONDS_BY_PERIOD = {"minute": 60, "hour": 60 * 60, "day": 24 * 60 * 60}


class ViewRateThrottle(BaseThrottle):
    """Applies a view's `throttle_rate` per account, or per IP address when anonymous.

    Requests pass while Redis is unreachable, so that an outage blocks no write.
    """

    wait_seconds: int | None = None

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if rate := getattr(view, "throttle_rate", None):
            caller = request.user.pk or self.get_ident(request)
            self.wait_seconds = count_attempt(f"{type(view).__name__}:{caller}", rate)
        return not self.wait_seconds

    def wait(self) -> int | None:
        return self.wait_seconds


def count_attempt(key: str, rate: str) -> int | None:
    """Counts one attempt against `rate`, such as "30/hour". The first one starts the period.

    Returns 0 within the rate, the period's remaining seconds above it, and None without Redis.
    """
    return run_redis_call(_increment_counter(f"{settings.REDIS_KEY_PREFIX}:attempts:{key}", rate))


async def _increment_counter(key: str, rate: str) -> int:
    max_count, period = rate.split("/")
    pipeline = _create_client(settings.REDIS_URL).pipeline(transaction=True)
    pipeline.set(key, 0, ex=SECONDS_BY_PERIOD[period], nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    _, attempt_count, remaining_seconds = await pipeline.execute()
    return 0 if attempt_count <= int(max_count) else max(int(remaining_seconds), 1)


@cache
def _create_client(url: str) -> Redis:
    return Redis(connection_pool=ConnectionPool.from_url(url, **settings.REDIS_OPTIONS))
