from datetime import timedelta
from functools import lru_cache
from typing import Any, cast

from django.conf import settings
from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken, Token

from denlight.accounts.models import DeletedAccount, Session, User
from denlight.common.errors import AccountDeletedError
from denlight.common.joined_query import JoinedQuery

SESSION_ID_CLAIM = "sid"
RENEWAL_INTERVAL = timedelta(days=1)
MAX_CACHED_TOKENS = 20_000
SESSION_QUERY = JoinedQuery(
    Session,
    "user",
    "accounts_session.id = %(session_id)s AND renewed_at > %(idle_cutoff)s AND is_active",
)


def issue_token(session: Session) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


@lru_cache(MAX_CACHED_TOKENS)
def _verify_token(raw_token: bytes) -> Token:
    """Checks a token's signature once. Its Session row, not the token, says if it has expired."""
    return JWTAuthentication().get_validated_token(raw_token)


class BearerAuthentication(JWTAuthentication):
    """Accepts a token while its Session row exists, and sets request.auth to that row."""

    def authenticate(self, request: Request) -> Any:
        session = self.load_session(self.get_header(request) or b"")
        return (session.user, session) if session else None

    def load_session(self, authorization_header: bytes) -> Session | None:
        """Also renews the session, with one write per RENEWAL_INTERVAL."""
        raw_token = self.get_raw_token(authorization_header)
        if raw_token is None:
            return None
        token = _verify_token(raw_token)
        now = timezone.now()
        session = SESSION_QUERY.find_instance(
            idle_cutoff=now - settings.SESSION_IDLE_LIFETIME, session_id=token.get(SESSION_ID_CLAIM)
        )
        if session is None:
            if DeletedAccount.objects.filter(id=token.get("user_id")).exists():
                raise AccountDeletedError
            raise AuthenticationFailed
        if session.renewed_at < now - RENEWAL_INTERVAL:
            Session.objects.filter(id=session.id).update(renewed_at=now)
        return session


class BearerScheme(SimpleJWTScheme):
    target_class = "denlight.accounts.authentication.BearerAuthentication"


def get_request_user(request: Request) -> User:
    return cast(User, request.user)


def get_request_session(request: Request) -> Session:
    return cast(Session, request.auth)
