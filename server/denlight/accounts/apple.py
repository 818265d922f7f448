import hashlib
import logging
import time
from functools import cache

import jwt
import requests
from django.conf import settings

from denlight.accounts.identity import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    Identity,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
)

APPLE_ISSUER = "https://appleid.apple.com"

logger = logging.getLogger(__name__)


def verify_apple_token(identity_token: str, nonce: str) -> Identity:
    key_client = _get_key_client(f"{settings.APPLE_AUTH_URL}/keys")
    try:
        claims = jwt.decode(
            identity_token,
            key_client.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=settings.APPLE_CLIENT_IDS,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["aud", "exp", "nonce", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ProviderUnavailableError from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError from error
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidIdentityTokenError
    return Identity(subject=claims["sub"], client_id=claims["aud"])


def exchange_authorization_code(*, client_id: str, authorization_code: str) -> str | None:
    """Returns Apple's refresh token, or None on failure, which must not block sign-in."""
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    try:
        return str(_post_form("token", client_id, fields).json()["refresh_token"])
    except (requests.RequestException, jwt.PyJWTError, KeyError, ValueError):
        logger.exception("Apple authorization code exchange failed for client_id=%s.", client_id)
        return None


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> bool:
    """Returns whether Apple confirmed the revocation."""
    fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
    try:
        _post_form("revoke", client_id, fields)
    except requests.RequestException:
        logger.exception("Apple token revocation failed for client_id=%s.", client_id)
        return False
    return True


def _post_form(endpoint: str, client_id: str, fields: dict[str, str]) -> requests.Response:
    response = requests.post(
        f"{settings.APPLE_AUTH_URL}/{endpoint}",
        data={"client_id": client_id, "client_secret": _sign_client_secret(client_id), **fields},
        timeout=PROVIDER_TIMEOUT_SECONDS,
    )
    response.raise_for_status()
    return response


def _sign_client_secret(client_id: str) -> str:
    now = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + 300,
    }
    private_key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, private_key, "ES256", {"kid": settings.APPLE_KEY_ID})


@cache
def _get_key_client(url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(url, timeout=PROVIDER_TIMEOUT_SECONDS)
