from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from denlight.accounts.models import User
from denlight.chat.limits import MAX_MESSAGE_LENGTH, MAX_POLL_OPTION_LENGTH
from denlight.common.limits import MAX_NAME_LENGTH, MAX_TITLE_LENGTH
from denlight.common.models import Report, UuidModel
from denlight.packs.models import Den, Household, Pack, Role


class ChannelKind(models.TextChoices):
    ANNOUNCEMENTS = "announcements"
    DEN = "den"
    GROUP = "group"
    DIRECT = "direct"


class NotificationLevel(models.TextChoices):
    """Whose messages in a channel notify a member. In a direct channel, LEADERS equals ALL."""

    ALL = "all"
    LEADERS = "leaders"
    NONE = "none"


class PollKind(models.TextChoices):
    TEXT = "text"
    DATE = "date"


class MessageReportReason(models.TextChoices):
    CHILD_SAFETY = "child_safety"
    HARASSMENT = "harassment"
    OFFENSIVE = "offensive"
    SPAM = "spam"


class Channel(UuidModel):
    pack = models.ForeignKey(Pack, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=ChannelKind.choices)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    den = models.OneToOneField(Den, models.CASCADE, null=True, related_name="channel")
    # Empty for announcements and a den's channel, whose members are derived.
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
            models.CheckConstraint(
                condition=Q(kind=ChannelKind.DEN) ^ Q(den=None), name="only_den_channel_has_den"
            ),
        ]


class ReadState(UuidModel):
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="read_states")
    user = models.ForeignKey(User, models.CASCADE, related_name="read_states")
    read_sequence = models.PositiveIntegerField(default=0)
    notification_level = models.CharField(
        max_length=10, choices=NotificationLevel.choices, default=NotificationLevel.LEADERS
    )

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
    # Not a foreign key, because the event may still be in the sender's outbox. Each phone looks
    # it up in its own calendar.
    event_id = models.UUIDField(null=True)
    pinned_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["channel", "revision"], name="message_by_revision"),
            models.Index(fields=["sender", "sent_at"], name="message_by_sender"),
            models.Index(
                fields=["channel"], condition=Q(pinned_at__isnull=False), name="pinned_message"
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["channel", "sequence"], name="unique_message_sequence"),
            models.CheckConstraint(
                condition=Q(sender__isnull=False) | Q(body=""), name="tombstone_has_no_body"
            ),
        ]


class Poll(UuidModel):
    """The body of its announcement is the question."""

    message = models.OneToOneField(Message, models.CASCADE, related_name="poll")
    kind = models.CharField(max_length=10, choices=PollKind.choices)
    # In a date poll, each is an ISO date.
    options = ArrayField(models.CharField(max_length=MAX_POLL_OPTION_LENGTH))
    # The title of the event that the winning date becomes.
    event_title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    # The last day of voting, in the pack's time zone.
    closes_on = models.DateField()
    is_closed_early = models.BooleanField(default=False)


class Ballot(UuidModel):
    """A ballot without options is not counted. It stays, so that a merge sees the withdrawal."""

    poll = models.ForeignKey(Poll, models.CASCADE, related_name="ballots", db_index=False)
    household = models.ForeignKey(Household, models.CASCADE, related_name="ballots")
    option_indexes = ArrayField(models.PositiveSmallIntegerField())
    cast_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["poll", "household"], name="one_ballot_per_household")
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
