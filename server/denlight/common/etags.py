from collections.abc import Callable
from hashlib import sha256
from typing import TypeVar

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_conditional_response

from denlight.common.transactions import use_read_snapshot

RevisionT = TypeVar("RevisionT")


def build_conditional_response(
    request: HttpRequest,
    *,
    load_revision: Callable[[], RevisionT],
    render_body: Callable[[RevisionT], bytes],
    content_type: str = "application/json",
    language: str | None = None,
) -> HttpResponse:
    """Responds with 304, and renders nothing, if the request has the ETag of the revision.

    `language` is that of a body with translated text, and is part of its ETag.
    """
    etag = _format_etag(load_revision(), language)
    if unrendered_response := get_conditional_response(request, etag):
        unrendered_response["ETag"] = etag
        return unrendered_response
    # Deleting a row restores the revision from before its insert, so a body must not contain a row
    # that is newer than its revision.
    with use_read_snapshot():
        revision = load_revision()
        response = HttpResponse(render_body(revision), content_type=content_type)
    response["ETag"] = _format_etag(revision, language)
    return response


def _format_etag(revision: object, language: str | None) -> str:
    """The ETag is weak, because a calendar file states the time at which it was written."""
    text = repr((settings.SOURCE_DIGEST, settings.PUBLIC_ORIGIN, revision, language))
    return f'W/"{sha256(text.encode()).hexdigest()[:32]}"'
