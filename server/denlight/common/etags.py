import gzip
from collections.abc import Callable
from hashlib import sha256
from typing import TypeVar

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_conditional_response

from denlight.common.transactions import SnapshotRequiredError, use_read_snapshot

# Half the CPU time of GZipMiddleware's fixed level 6, for about a tenth more bytes.
GZIP_LEVEL = 2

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

    `render_body` must call `require_read_snapshot` before it uses a row that can be newer than
    the revision, because deleting that row would restore the revision.

    `language` is that of a body with translated text, and is part of its ETag.
    """
    revision = load_revision()
    etag = _format_etag(revision, language)
    if unrendered_response := get_conditional_response(request, etag):
        unrendered_response["ETag"] = etag
        return unrendered_response
    try:
        # Most bodies consist of cached parts, and need no snapshot.
        body = render_body(revision)
    except SnapshotRequiredError:
        with use_read_snapshot():
            revision = load_revision()
            body = render_body(revision)
        etag = _format_etag(revision, language)
    headers = {"ETag": etag, "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = gzip.compress(body, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return HttpResponse(body, content_type=content_type, headers=headers)


def _format_etag(revision: object, language: str | None) -> str:
    """The ETag is weak, because a calendar file states the time at which it was written."""
    text = repr((settings.SOURCE_DIGEST, settings.PUBLIC_ORIGIN, revision, language))
    return f'W/"{sha256(text.encode()).hexdigest()[:32]}"'
