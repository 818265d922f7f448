import time
from functools import lru_cache
from typing import Any

from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from denlight.accounts.identity import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    Identity,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
)

CERTIFICATE_CACHE_SECONDS = 300


def verify_google_token(identity_token: str) -> Identity:
    try:
        claims = verify_oauth2_token(
            identity_token,
            _get_certificates,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise ProviderUnavailableError from error
    except (GoogleAuthError, ValueError) as error:
        raise InvalidIdentityTokenError from error
    return Identity(subject=claims["sub"], client_id=claims["aud"], name=claims.get("name", ""))


def _get_certificates(*args: Any, **kwargs: Any) -> Response:
    """The google-auth transport. The library's own downloads on every verification."""
    cache_period = int(time.time() // CERTIFICATE_CACHE_SECONDS)
    return _download_certificates(settings.GOOGLE_CERTS_URL, cache_period)


@lru_cache(maxsize=1)
def _download_certificates(url: str, cache_period: int) -> Response:
    response: Response = Request()(url, timeout=PROVIDER_TIMEOUT_SECONDS)
    if response.status != 200:
        raise TransportError(f"GET {url} returned status {response.status}.")
    return response
