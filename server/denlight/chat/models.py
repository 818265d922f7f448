from django.db import models
from django.db.models import Q

from denlight.accounts.models import User
from denlight.chat.limits import MAX_MESSAGE_LENGTH
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.common.models import Report, UuidModel
from denlight.packs.models import Pack, Role


class ChannelKind(models.TextChoices):
    ANNOUNCEMENTS = "announcements"
    GROUP = "group"
    DIRECT = "direct"


class MessageReportReason(models.TextChoices):
    CHILD_SAFETY = "child_safety"
    HARASSMENT = "harassment"
    OFFENSIVE = "offensive"
    SPAM = "spam"


class Channel(UuidModel):
    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=ChannelKind.choices)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # Empty for announcements, which every member of the pack reads.
    users = models.ManyToManyField(User, related_name="channels")
    # The sorted user ids of a direct channel. Empty for the other kinds.
    direct_key = models.CharField(max_length=80, blank=True)
    # Incremented by each new message and each deletion.
    revision = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["pack"],
                condition=Q(kind=ChannelKind.ANNOUNCEMENTS),
                name="one_announcements_channel",
            ),
            models.UniqueConstraint(
                fields=["pack", "direct_key"],
                condition=Q(kind=ChannelKind.DIRECT),
                name="one_direct_channel_per_pair",
            ),
        ]


class ReadState(UuidModel):
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="read_states")
    user = models.ForeignKey(User, models.CASCADE, related_name="read_states")
    read_sequence = models.PositiveIntegerField(default=0)
    is_muted = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["channel", "user"], name="one_read_state")]


class Message(UuidModel):
    """The client chooses the id. A deleted message remains as a tombstone: no sender, no body."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="messages", db_index=False)
    # A cascade would leave the text in other phones' caches. Call delete_chat_data first.
    sender = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    sender_role = models.CharField(max_length=10, choices=Role.choices)
    body = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    # The channel's revision when the message was sent, and when it last changed.
    sequence = models.PositiveIntegerField()
    revision = models.PositiveIntegerField()
    sent_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [
            models.Index(fields=["channel", "revision"], name="message_by_revision"),
            models.Index(fields=["sender", "sent_at"], name="message_by_sender"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["channel", "sequence"], name="unique_message_sequence"),
            models.CheckConstraint(
                condition=Q(sender__isnull=False) | Q(body=""), name="tombstone_has_no_body"
            ),
        ]


class UserBlock(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    blocked_user = models.ForeignKey(User, models.CASCADE, related_name="blocked_by")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "blocked_user"], name="user_blocked_once")
        ]


class MessageReport(Report):
    message = models.ForeignKey(Message, models.SET_NULL, null=True, related_name="reports")
    reason = models.CharField(max_length=30, choices=MessageReportReason.choices)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["message", "reporter"], name="one_message_report_per_user"
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_reason_display()}: {self.author_label}"
