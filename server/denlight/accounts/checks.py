"""The errors of `manage.py check --deploy`. Django's own deployment checks only warn."""

from typing import Any

import jwt
from django.conf import settings
from django.core.checks import Error

from denlight.accounts.apple import list_apple_audiences

MIN_SECRET_KEY_LENGTH = 50


def check_deployment(**kwargs: Any) -> list[Error]:
    errors = []
    if len(settings.SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
        message = f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
        errors.append(Error(message, id="accounts.E001"))
    if not (settings.GOOGLE_CLIENT_IDS or list_apple_audiences()):
        message = "Nobody can sign in. Set GOOGLE_CLIENT_IDS, the APPLE_ settings, or both."
        errors.append(Error(message, id="accounts.E002"))
    if list_apple_audiences() and not _has_apple_key():
        message = "Apple sign-in needs APPLE_TEAM_ID, APPLE_KEY_ID and a valid APPLE_PRIVATE_KEY."
        errors.append(Error(message, id="accounts.E003"))
    if not settings.IS_HTTPS:
        errors.append(Error("PUBLIC_ORIGIN must start with https://.", id="accounts.E004"))
    return errors


def _has_apple_key() -> bool:
    try:
        jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    except (jwt.PyJWTError, ValueError):
        return False
    return bool(settings.APPLE_TEAM_ID and settings.APPLE_KEY_ID)
