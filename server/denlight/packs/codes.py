import re
import secrets

from django.utils.crypto import get_random_string

from denlight.common.limits import INVITE_CODE_LENGTH

# Omits vowels, which let codes spell offensive words. A stored code can contain A, E or U.
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXYZ23456789"
CODE_LENGTH = INVITE_CODE_LENGTH


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def generate_page_token() -> str:
    return secrets.token_urlsafe(24)
