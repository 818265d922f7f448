import secrets

from django.db import models

from denlight.common.models import UuidModel
from denlight.packs.models import Member


def generate_link_token() -> str:
    return secrets.token_urlsafe(24)


class CalendarLink(UuidModel):
    """A member's calendar subscription. Calendar apps cannot sign in, so `token` authorizes."""

    member = models.OneToOneField(Member, models.CASCADE, related_name="calendar_link")
    token = models.CharField(max_length=32, unique=True, default=generate_link_token)
