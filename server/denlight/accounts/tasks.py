from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from denlight.accounts.apple import revoke_refresh_token
from denlight.accounts.models import AppleGrant, Session


@shared_task
def revoke_apple_grants() -> None:
    """Runs after an account is deleted, and periodically until Apple confirms each revocation."""
    for grant in AppleGrant.objects.filter(user=None):
        if revoke_refresh_token(client_id=grant.client_id, refresh_token=grant.refresh_token):
            grant.delete()


@shared_task
def delete_expired_sessions() -> None:
    Session.objects.filter(created_at__lt=timezone.now() - AccessToken.lifetime).delete()
