from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.common.serializers import (
    PlanBlockSerializer,
    PreparationStepSerializer,
    SupplySerializer,
    validate_plan_size,
)
from denlight.events.models import Event
from denlight.meetings.limits import MAX_ADVENTURE_ID_LENGTH, MAX_FINISHED_REQUIREMENTS_PER_MEETING
from denlight.meetings.models import AwardItem, Block, Meeting, Scout, Template
from denlight.packs.models import Den
from denlight.sync.records.base_serializers import (
    RecordIdSetField,
    RecordReferenceField,
    RecordSerializer,
    SetField,
)


class ScoutSerializer(RecordSerializer):
    denId = RecordReferenceField(
        source="den", queryset=Den.objects, allow_null=True, required=False
    )

    class Meta:
        model = Scout
        fields = ["id", "firstName", "lastInitial", "denId", "archivedOn"]


class MeetingSerializer(RecordSerializer):
    eventId = RecordReferenceField(
        source="event", queryset=Event.objects, allow_null=True, required=False
    )
    readinessChecks = SetField(
        source="readiness_checks",
        child=serializers.CharField(max_length=40),
        max_length=limits.MAX_READINESS_CHECKS_PER_MEETING,
    )
    expectedScoutIds = RecordIdSetField(
        Scout, source="expected_scout_ids", max_length=limits.MAX_SCOUTS_PER_PACK
    )
    absentScoutIds = RecordIdSetField(
        Scout, source="absent_scout_ids", max_length=limits.MAX_SCOUTS_PER_PACK
    )
    finishedRequirements = SetField(
        source="finished_requirements",
        child=serializers.CharField(max_length=MAX_ADVENTURE_ID_LENGTH),
        max_length=MAX_FINISHED_REQUIREMENTS_PER_MEETING,
    )

    class Meta:
        model = Meeting
        fields = [
            "id",
            "eventId",
            "title",
            "date",
            "startTime",
            "startOffsetMinutes",
            "notes",
            "publishedAt",
            "completedAt",
            "readinessChecks",
            "isWrappedUp",
            "expectedScoutIds",
            "absentScoutIds",
            "finishedRequirements",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Clears the fields that do not apply, which a merge of two leaders' edits can leave."""
        if attrs.get("event"):
            return {**attrs, "date": None, "start_time": None}
        if not (attrs.get("title") and attrs.get("date") and attrs.get("start_time")):
            raise serializers.ValidationError(
                "title, date and startTime are required without eventId."
            )
        return {**attrs, "start_offset_minutes": 0, "published_at": None}


class BlockSerializer(RecordSerializer):
    meetingId = RecordReferenceField(source="meeting", queryset=Meeting.objects)
    requirements = SetField(
        child=serializers.CharField(max_length=limits.MAX_REQUIREMENT_ID_LENGTH),
        max_length=limits.MAX_REQUIREMENTS_PER_BLOCK,
    )
    supplies = serializers.ListField(
        child=SupplySerializer(), max_length=limits.MAX_SUPPLIES_PER_BLOCK, required=False
    )
    preparation = serializers.ListField(
        child=PreparationStepSerializer(), max_length=limits.MAX_STEPS_PER_BLOCK, required=False
    )

    class Meta:
        model = Block
        fields = [
            "id",
            "meetingId",
            "order",
            "type",
            "title",
            "minutes",
            "presenter",
            "notes",
            "libraryItemId",
            "requirements",
            "supplies",
            "preparation",
        ]


class AwardItemSerializer(RecordSerializer):
    meetingId = RecordReferenceField(source="meeting", queryset=Meeting.objects)
    scoutId = RecordReferenceField(source="scout", queryset=Scout.objects)

    class Meta:
        model = AwardItem
        fields = [
            "id",
            "meetingId",
            "scoutId",
            "award",
            "given",
            "carriedFromDate",
            "adventureId",
            "isConfirmed",
        ]


class TemplateBlockSerializer(PlanBlockSerializer):
    """A block of a template."""


class TemplateSerializer(RecordSerializer):
    blocks = serializers.ListField(
        child=TemplateBlockSerializer(),
        max_length=limits.MAX_BLOCKS_PER_MEETING,
        validators=[validate_plan_size],
    )

    class Meta:
        model = Template
        fields = ["id", "title", "blocks"]
