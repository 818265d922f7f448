import requests
from celery import shared_task

from denlight.accounts.apple import revoke_refresh_token


@shared_task(
    autoretry_for=(requests.RequestException,),
    max_retries=50,
    retry_backoff=60,
    # Redis redelivers a task that waits for longer than its one-hour visibility timeout.
    retry_backoff_max=30 * 60,
    retry_jitter=False,
)
def revoke_apple_grant(*, client_id: str, refresh_token: str) -> None:
    """Retries for about a day while Apple is unreachable."""
    revoke_refresh_token(client_id=client_id, refresh_token=refresh_token)
