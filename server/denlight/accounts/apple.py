import hashlib
import json
import logging
import time
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any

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
# The last two come from signing with a missing or malformed APPLE_PRIVATE_KEY.
REQUEST_ERRORS = (requests.RequestException, jwt.PyJWTError, ValueError)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AppleNotice:
    """A server-to-server notification about the Apple account `subject`."""

    type: str
    subject: str
    issued_at: datetime


def verify_apple_token(identity_token: str, nonce: str) -> Identity:
    claims = _decode_token(identity_token, required_claims=["exp", "nonce", "sub"])
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidIdentityTokenError from ValueError("The nonce claim does not match.")
    return Identity(subject=claims["sub"], client_id=claims["aud"], expiry_timestamp=claims["exp"])


def verify_apple_notice(payload: str) -> AppleNotice:
    claims = _decode_token(payload, required_claims=["events", "iat"])
    # Apple documents `events` as an object, and sends it as a JSON string.
    event = json.loads(claims["events"]) if isinstance(claims["events"], str) else claims["events"]
    issued_at = datetime.fromtimestamp(claims["iat"], UTC)
    return AppleNotice(type=event["type"], subject=event["sub"], issued_at=issued_at)


def list_apple_audiences() -> list[str]:
    """An iPhone's token names the bundle id. Empty unless Apple sign-in is configured."""
    if settings.APPLE_CLIENT_IDS or settings.APPLE_KEY_ID:
        return [settings.APPLICATION_ID, *settings.APPLE_CLIENT_IDS]
    return []


def exchange_authorization_code(*, client_id: str, authorization_code: str) -> str | None:
    """Returns Apple's refresh token, or None on failure, which must not block sign-in."""
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    if client_id != settings.APPLICATION_ID:
        # Android uses the web flow, whose exchange must repeat the redirect URI that the app sent.
        fields["redirect_uri"] = f"{settings.PUBLIC_ORIGIN}/auth/apple"
    try:
        response = _post_form("token", client_id, fields)
        response.raise_for_status()
        refresh_token: str | None = response.json().get("refresh_token")
    except REQUEST_ERRORS:
        logger.exception("Apple authorization code exchange failed for client_id=%s.", client_id)
        return None
    return refresh_token


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> bool:
    """Returns False if the revocation failed and a later attempt can succeed."""
    fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
    try:
        response = _post_form("revoke", client_id, fields)
        # A 400 is permanent, except that the operator can correct the key of an invalid client.
        if response.status_code == 400 and "invalid_client" not in response.text:
            logger.warning("Apple rejected a revocation permanently: %s", response.text)
        else:
            response.raise_for_status()
    except REQUEST_ERRORS:
        logger.exception("Apple token revocation failed for client_id=%s.", client_id)
        return False
    return True


def _decode_token(token: str, *, required_claims: list[str]) -> dict[str, Any]:
    key_client = _get_key_client(f"{settings.APPLE_AUTH_URL}/keys")
    try:
        return jwt.decode(
            token,
            key_client.get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            audience=list_apple_audiences(),
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["aud", *required_claims]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ProviderUnavailableError from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError from error


def _post_form(endpoint: str, client_id: str, fields: dict[str, str]) -> requests.Response:
    return requests.post(
        f"{settings.APPLE_AUTH_URL}/{endpoint}",
        data={"client_id": client_id, "client_secret": _sign_client_secret(client_id), **fields},
        timeout=PROVIDER_TIMEOUT_SECONDS,
    )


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
