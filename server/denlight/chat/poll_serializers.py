from typing import Any

from rest_framework import serializers

from denlight.chat.limits import MAX_POLL_OPTION_LENGTH, MAX_POLL_OPTIONS, MIN_POLL_OPTIONS
from denlight.chat.models import PollKind
from denlight.common.limits import MAX_TITLE_LENGTH


class HouseholdBallotSerializer(serializers.Serializer[Any]):
    householdId = serializers.UUIDField(source="household_id")
    optionIndexes = serializers.ListField(source="option_indexes", child=serializers.IntegerField())


class PollSerializer(serializers.Serializer[Any]):
    """`voteCounts` has one entry per option, and `ballotCount` counts households.
    `unregisteredBallots` is empty for parents."""

    messageId = serializers.UUIDField(source="poll.message_id")
    kind = serializers.ChoiceField(PollKind.choices, source="poll.kind")
    options = serializers.ListField(source="poll.options", child=serializers.CharField())
    eventTitle = serializers.CharField(source="poll.event_title")
    closesOn = serializers.DateField(source="poll.closes_on")
    isClosedEarly = serializers.BooleanField(source="poll.is_closed_early")
    voteCounts = serializers.ListField(source="vote_counts", child=serializers.IntegerField())
    ballotCount = serializers.IntegerField(source="ballot_count")
    ownOptionIndexes = serializers.ListField(
        source="own_option_indexes", child=serializers.IntegerField()
    )
    unregisteredBallots = HouseholdBallotSerializer(source="unregistered_ballots", many=True)


class PollInputSerializer(serializers.Serializer[Any]):
    """A date poll has ISO dates as `options`, and requires `eventTitle`."""

    kind = serializers.ChoiceField(PollKind.choices)
    options = serializers.ListField(
        child=serializers.CharField(max_length=MAX_POLL_OPTION_LENGTH),
        min_length=MIN_POLL_OPTIONS,
        max_length=MAX_POLL_OPTIONS,
    )
    eventTitle = serializers.CharField(
        source="event_title", max_length=MAX_TITLE_LENGTH, allow_blank=True, required=False
    )
    closesOn = serializers.DateField(source="closes_on")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == PollKind.DATE:
            parse_date = serializers.DateField().run_validation
            attrs["options"] = [parse_date(option).isoformat() for option in attrs["options"]]
            if not attrs.get("event_title"):
                raise serializers.ValidationError("A date poll requires eventTitle.")
        if len(set(attrs["options"])) < len(attrs["options"]):
            raise serializers.ValidationError("options has a duplicate.")
        return attrs


class BallotInputSerializer(serializers.Serializer[Any]):
    optionIndexes = serializers.ListField(
        source="option_indexes",
        child=serializers.IntegerField(min_value=0),
        max_length=MAX_POLL_OPTIONS,
    )


class PollClosingInputSerializer(serializers.Serializer[Any]):
    isClosedEarly = serializers.BooleanField(source="is_closed_early")
