import json
import time
from functools import lru_cache

import jwt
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
# Limits the downloads that tokens with invented key ids can cause.
UNKNOWN_KEY_CACHE_SECONDS = 10


def verify_google_token(identity_token: str) -> Identity:
    try:
        certificates = _get_certificates(jwt.get_unverified_header(identity_token).get("kid"))
        claims = verify_oauth2_token(
            identity_token,
            # The library's own transport downloads the certificates on every verification.
            lambda *args, **kwargs: certificates,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise ProviderUnavailableError from error
    except (GoogleAuthError, jwt.PyJWTError, ValueError) as error:
        raise InvalidIdentityTokenError from error
    return Identity(
        subject=claims["sub"],
        client_id=claims["aud"],
        expiry_timestamp=claims["exp"],
        name=claims.get("name", ""),
    )


def _get_certificates(key_id: str | None) -> Response:
    """Downloads them again if the cached ones lack `key_id`, as they do after a key rotation."""
    certificates = _get_cached_certificates(CERTIFICATE_CACHE_SECONDS)
    if key_id in json.loads(certificates.data):
        return certificates
    return _get_cached_certificates(UNKNOWN_KEY_CACHE_SECONDS)


def _get_cached_certificates(cache_seconds: int) -> Response:
    cache_key = (cache_seconds, int(time.time() // cache_seconds))
    return _download_certificates(settings.GOOGLE_CERTS_URL, cache_key)


@lru_cache(maxsize=2)
def _download_certificates(url: str, cache_key: tuple[int, int]) -> Response:
    response: Response = Request()(url, timeout=PROVIDER_TIMEOUT_SECONDS)
    if response.status != 200:
        raise TransportError(f"GET {url} returned status {response.status}.")
    return response
