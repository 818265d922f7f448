import logging
from datetime import UTC, datetime
from hashlib import sha256

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from denlight.accounts.apple import exchange_authorization_code, verify_apple_token
from denlight.accounts.google import verify_google_token
from denlight.accounts.identity import CLOCK_SKEW_SECONDS, Identity, InvalidIdentityTokenError
from denlight.accounts.models import (
    AppleGrant,
    DeletedAccount,
    Provider,
    Session,
    UsedIdentityToken,
    User,
)
from denlight.accounts.tasks import revoke_apple_grants
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.common.realtime import get_user_group, publish_on_commit
from denlight.common.redis_calls import enqueue_on_commit

logger = logging.getLogger(__name__)


def create_session(
    *,
    provider: str,
    identity_token: str,
    nonce: str = "",
    authorization_code: str = "",
    display_name: str = "",
) -> Session:
    identity = _verify_identity_token(provider, identity_token, nonce)
    user, _ = User.objects.get_or_create(
        username=f"{provider}:{identity.subject}",
        defaults={
            "display_name": (display_name or identity.name)[:MAX_NAME_LENGTH],
            "password": make_password(None),
        },
    )
    if not user.is_active:
        raise ApiError(403, "account_suspended", "The account is suspended.")
    if provider == Provider.APPLE and authorization_code:
        _store_apple_grant(user, identity.client_id, authorization_code)
    return Session.objects.create(user=user)


def revoke_session(*, session: Session) -> None:
    _revoke_sessions([session])


def revoke_other_sessions(*, session: Session) -> None:
    _revoke_sessions(list(session.user.sessions.exclude(id=session.id)))


def revoke_credentials(*, user: User) -> None:
    """Call it in the transaction that deletes `user`. An Apple or Redis outage does not fail it."""
    DeletedAccount.objects.get_or_create(id=user.id)
    _revoke_sessions(list(user.sessions.all()))
    if user.apple_grants.exists():
        enqueue_on_commit(revoke_apple_grants)


@transaction.atomic
def revoke_apple_consent(*, user: User, revoked_at: datetime) -> None:
    """Keeps the session and grant of a sign-in after `revoked_at`, since a notice can be late."""
    _revoke_sessions(list(user.sessions.filter(created_at__lt=revoked_at)))
    if not user.sessions.exists():
        user.apple_grants.all().delete()


@transaction.atomic
def suspend_user(*, user: User) -> None:
    user.is_active = False
    user.save(update_fields=["is_active"])
    _revoke_sessions(list(user.sessions.all()))


def confirm_adult(*, user: User) -> None:
    if user.adult_confirmed_at is None:
        user.adult_confirmed_at = timezone.now()
        user.save(update_fields=["adult_confirmed_at"])


def _verify_identity_token(provider: str, identity_token: str, nonce: str) -> Identity:
    try:
        if provider == Provider.APPLE:
            identity = verify_apple_token(identity_token, nonce)
        else:
            identity = verify_google_token(identity_token)
        _consume_identity_token(identity_token, identity)
    except InvalidIdentityTokenError as error:
        # The log is where an operator learns of a wrong client id. google-auth can quote the token.
        reason = repr(error.__cause__).replace(identity_token, "")
        logger.warning("Rejected a %s identity token: %.300s", provider, reason)
        raise
    return identity


def _consume_identity_token(identity_token: str, identity: Identity) -> None:
    # One signature has several base64 spellings, so the digest covers only the signed part.
    signed_part, _, _ = identity_token.rpartition(".")
    expires_at = datetime.fromtimestamp(identity.expiry_timestamp + CLOCK_SKEW_SECONDS, UTC)
    _, is_first_use = UsedIdentityToken.objects.get_or_create(
        digest=sha256(signed_part.encode()).hexdigest(), defaults={"expires_at": expires_at}
    )
    if not is_first_use:
        raise InvalidIdentityTokenError from ValueError("The token was already used.")


def _revoke_sessions(sessions: list[Session]) -> None:
    Session.objects.filter(id__in=[session.id for session in sessions]).delete()
    for session in sessions:
        message = {"type": "close.session", "session_id": str(session.id)}
        publish_on_commit(get_user_group(session.user_id), message)


def _store_apple_grant(user: User, client_id: str, authorization_code: str) -> None:
    refresh_token = exchange_authorization_code(
        client_id=client_id, authorization_code=authorization_code
    )
    if refresh_token:
        AppleGrant.objects.update_or_create(
            user=user, client_id=client_id, defaults={"refresh_token": refresh_token}
        )
