import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class ViewRateThrottle(UserRateThrottle):
    """Applies a view's `throttle_rate` per account, or per IP address when anonymous.

    Requests pass while Redis is unreachable, so that an outage blocks no write.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        self.scope = type(view).__name__
        self.rate = getattr(view, "throttle_rate", None)
        self.num_requests, self.duration = self.parse_rate(self.rate)
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("Rate limit of %s skipped: Redis is unreachable.", self.scope)
            return True
