from celery import shared_task
from django.conf import settings
from django.utils import timezone

from denlight.accounts.apple import revoke_refresh_token
from denlight.accounts.models import AppleGrant, Session, UsedIdentityToken


@shared_task
def revoke_apple_grants() -> None:
    """Runs after an account is deleted, and periodically until Apple settles each revocation."""
    for grant in AppleGrant.objects.filter(user=None):
        if revoke_refresh_token(client_id=grant.client_id, refresh_token=grant.refresh_token):
            grant.delete()


@shared_task
def delete_expired_sessions() -> None:
    now = timezone.now()
    Session.objects.filter(renewed_at__lt=now - settings.SESSION_IDLE_LIFETIME).delete()
    UsedIdentityToken.objects.filter(expires_at__lt=now).delete()
