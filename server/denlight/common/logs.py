import logging

from django.http import HttpRequest


class RouteFilter(logging.Filter):
    """Logs a request's URL pattern in place of its path, which can hold a code or a token."""

    def filter(self, record: logging.LogRecord) -> bool:
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest) and isinstance(record.args, tuple):
            # Django escapes the path before it logs it.
            path = request.path.encode("unicode_escape").decode()
            route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
            record.args = tuple(route if argument == path else argument for argument in record.args)
        return True
