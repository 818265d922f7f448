from django.apps import AppConfig
from django.core import checks

from denlight.accounts.checks import check_deployment


class AccountsConfig(AppConfig):
    name = "denlight.accounts"

    def ready(self) -> None:
        checks.register(check_deployment, checks.Tags.security, deploy=True)
