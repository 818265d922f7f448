from django.db import models


class BlockType(models.TextChoices):
    GATHERING = "gathering"
    OPENING = "opening"
    CEREMONY = "ceremony"
    ACTIVITY = "activity"
    ANNOUNCEMENTS = "announcements"
    CLOSING = "closing"
    OTHER = "other"


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"


class SupplyBasis(models.TextChoices):
    MEETING = "meeting"
    PAIR = "pair"
    SCOUT = "scout"
