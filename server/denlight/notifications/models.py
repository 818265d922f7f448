from django.db import models


class NotificationKind(models.TextChoices):
    MEETING_PUBLISHED = "meeting_published"
    ANNOUNCEMENT = "announcement"
    DIRECT_MESSAGE = "direct_message"
