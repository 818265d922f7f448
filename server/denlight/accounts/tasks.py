from celery import shared_task

from denlight.accounts.apple import revoke_refresh_token
from denlight.accounts.models import AppleGrant


class RevocationPendingError(Exception):
    pass


@shared_task(autoretry_for=(RevocationPendingError,), default_retry_delay=30 * 60, max_retries=48)
def revoke_apple_grants() -> None:
    """Revokes the grants of all deleted accounts, including any that an earlier run left."""
    pending_grants = AppleGrant.objects.filter(user=None)
    for grant in pending_grants.all():
        if revoke_refresh_token(client_id=grant.client_id, refresh_token=grant.refresh_token):
            grant.delete()
    if pending_grants.exists():
        raise RevocationPendingError("Apple did not confirm every revocation.")
