from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_max_age

Handler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: Handler) -> Handler:
    """Sets no-store on every response without a max-age. A phone's HTTP cache persists after
    sign-out, and the app keeps the ETags that it needs in its own state."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if get_max_age(response) is None:
            response["Cache-Control"] = "no-store"
        return response

    return handle_request
