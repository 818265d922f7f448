from django.db import models


class ChannelKind(models.TextChoices):
    ANNOUNCEMENTS = "announcements"
    GROUP = "group"
    DIRECT = "direct"
