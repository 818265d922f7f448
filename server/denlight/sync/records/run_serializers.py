from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.common.choices import BlockType
from denlight.meetings.models import Meeting, MeetingRun
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer

# These form one value, so that two phones' runs are never mixed.
RUN_FIELDS = [
    "runnerUserId",
    "runnerDeviceId",
    "clockOffsetMs",
    "plannedStartAt",
    "startedAt",
    "updatedAt",
    "endedAt",
    "isPaused",
    "currentBlockId",
    "blocks",
]


class RunBlockSerializer(serializers.Serializer[Any]):
    """A block as it was planned when the meeting ran, and the time that it took."""

    id = serializers.UUIDField()
    type = serializers.ChoiceField(BlockType.choices)
    title = serializers.CharField(max_length=limits.MAX_TITLE_LENGTH)
    presenter = serializers.CharField(max_length=limits.MAX_NAME_LENGTH, allow_blank=True)
    minutes = serializers.IntegerField(
        min_value=limits.MIN_BLOCK_MINUTES, max_value=limits.MAX_BLOCK_MINUTES
    )
    addedMinutes = serializers.IntegerField(
        min_value=-limits.MAX_ADDED_MINUTES, max_value=limits.MAX_ADDED_MINUTES
    )
    elapsedMs = serializers.IntegerField(min_value=0, max_value=limits.MAX_DURATION_MS)
    isSkipped = serializers.BooleanField()


class MeetingRunSerializer(RecordSerializer):
    meetingId = RecordReferenceField(source="meeting", queryset=Meeting.objects)
    blocks = serializers.ListField(
        child=RunBlockSerializer(), max_length=limits.MAX_BLOCKS_PER_MEETING
    )

    class Meta:
        model = MeetingRun
        fields = ["id", "meetingId", *RUN_FIELDS]
