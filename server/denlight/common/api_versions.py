"""Rejects apps that are too old to read this server's responses."""

from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.deprecation import MiddlewareMixin

API_VERSION_HEADER = "Denlight-Api-Version"
MIN_API_VERSION = 2


def is_version_supported(header_value: str | bytes | None) -> bool:
    """A request without the header has version 1."""
    try:
        return int(header_value or 1) >= MIN_API_VERSION
    except ValueError:
        return False


class ApiVersionMiddleware(MiddlewareMixin):
    """Checks every REST framework view, except one that sets `requires_api_version = False`."""

    def process_view(
        self, request: HttpRequest, view: Callable[..., Any], *args: Any
    ) -> HttpResponse | None:
        view_class = getattr(view, "cls", None)
        if view_class is None or not getattr(view_class, "requires_api_version", True):
            return None
        if is_version_supported(request.headers.get(API_VERSION_HEADER)):
            return None
        message = f"Header {API_VERSION_HEADER} must be at least {MIN_API_VERSION}."
        return JsonResponse({"code": "update_required", "message": message}, status=426)
