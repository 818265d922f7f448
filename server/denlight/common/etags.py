from collections.abc import Callable
from hashlib import sha256
from typing import TypeVar

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_conditional_response

RevisionT = TypeVar("RevisionT")


def build_conditional_response(
    request: HttpRequest,
    *,
    load_revision: Callable[[], RevisionT],
    render_body: Callable[[RevisionT], bytes],
    discard_body: Callable[[RevisionT], None] | None = None,
    content_type: str = "application/json",
    language: str | None = None,
) -> HttpResponse:
    """Responds with 304, and renders nothing, if the request has the ETag of the revision.

    `discard_body` evicts what `render_body` cached. It is called if a write overlapped the render.
    `language` is that of a body with translated text, and is part of its ETag.
    """
    revision = load_revision()
    etag = _format_etag((revision, language))
    if unrendered_response := get_conditional_response(request, etag):
        unrendered_response["ETag"] = etag
        return unrendered_response
    response = HttpResponse(render_body(revision), content_type=content_type)
    # A row inserted meanwhile may be in the body, and its deletion would restore the revision.
    if load_revision() == revision:
        response["ETag"] = etag
    elif discard_body:
        discard_body(revision)
    return response


def _format_etag(revision: object) -> str:
    """The ETag is weak, because a calendar file states the time at which it was written."""
    text = repr((settings.SOURCE_DIGEST, settings.PUBLIC_ORIGIN, revision))
    return f'W/"{sha256(text.encode()).hexdigest()[:32]}"'
