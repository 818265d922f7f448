from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from denlight.accounts.apple import exchange_authorization_code, verify_apple_token
from denlight.accounts.google import verify_google_token
from denlight.accounts.models import AppleGrant, DeletedAccount, Provider, Session, User
from denlight.accounts.tasks import revoke_apple_grants
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.common.realtime import get_user_group, publish_on_commit


def create_session(
    *,
    provider: str,
    identity_token: str,
    nonce: str = "",
    authorization_code: str = "",
    display_name: str = "",
) -> Session:
    if provider == Provider.APPLE:
        identity = verify_apple_token(identity_token, nonce)
    else:
        identity = verify_google_token(identity_token)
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
        transaction.on_commit(revoke_apple_grants.delay, robust=True)


def confirm_adult(*, user: User) -> None:
    if user.adult_confirmed_at is None:
        user.adult_confirmed_at = timezone.now()
        user.save(update_fields=["adult_confirmed_at"])


def rename_user(*, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])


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
