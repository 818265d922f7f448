from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.http import HttpRequest

from denlight.common.throttling import count_attempt

ATTEMPTS_PER_ADDRESS = "10/hour"
# Higher than the rate of an address, so that one address cannot lock a moderator out.
ATTEMPTS_PER_USERNAME = "50/hour"


class ModeratorLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        _require_attempt(f"address:{self.request.META['REMOTE_ADDR']}", ATTEMPTS_PER_ADDRESS)
        _require_attempt(f"username:{self.cleaned_data.get('username')}", ATTEMPTS_PER_USERNAME)
        return super().clean()

    def clean_password(self) -> str:
        """Rejects a weak password even if it is correct, since it can predate the validators."""
        password: str = self.cleaned_data["password"]
        validate_password(password)
        return password


def _require_attempt(key: str, rate: str) -> None:
    """Unlike an API rate limit, this one also rejects while Redis is unreachable."""
    wait_seconds = count_attempt(f"moderator-login:{key}", rate)
    if wait_seconds is None:
        raise ValidationError("Sign-in is unavailable until the server can reach Redis.")
    if wait_seconds:
        raise ValidationError("Too many sign-in attempts. Try again in an hour.")


admin.site.login_form = ModeratorLoginForm
