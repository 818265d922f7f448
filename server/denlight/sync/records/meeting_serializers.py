from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.common.serializers import PlanBlockSerializer
from denlight.events.models import Event
from denlight.meetings.models import AwardItem, Block, Meeting, Scout, Template
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer


class ScoutSerializer(RecordSerializer):
    class Meta:
        model = Scout
        fields = ["id", "firstName", "lastInitial", "den"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        scouts = Scout.objects.filter(pack=self.context["pack"])
        self.check_count_limit(scouts, limits.MAX_SCOUTS_PER_PACK)
        return attrs


class MeetingSerializer(RecordSerializer):
    eventId = RecordReferenceField(
        source="event", queryset=Event.objects, allow_null=True, required=False
    )

    class Meta:
        model = Meeting
        fields = [
            "id",
            "eventId",
            "title",
            "date",
            "startTime",
            "notes",
            "publishedAt",
            "completedAt",
        ]


class BlockSerializer(RecordSerializer):
    meetingId = RecordReferenceField(source="meeting", queryset=Meeting.objects)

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
            "actualSeconds",
            "libraryItemId",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if meeting := attrs.get("meeting"):
            self.check_count_limit(meeting.blocks.all(), limits.MAX_BLOCKS_PER_MEETING)
        return attrs


class AwardItemSerializer(RecordSerializer):
    meetingId = RecordReferenceField(source="meeting", queryset=Meeting.objects)
    scoutId = RecordReferenceField(source="scout", queryset=Scout.objects)

    class Meta:
        model = AwardItem
        fields = ["id", "meetingId", "scoutId", "award", "given", "carriedFromDate"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if meeting := attrs.get("meeting"):
            self.check_count_limit(meeting.award_items.all(), limits.MAX_AWARDS_PER_MEETING)
        return attrs


class TemplateBlockSerializer(PlanBlockSerializer):
    """A block of a template."""


class TemplateSerializer(RecordSerializer):
    blocks = serializers.ListField(
        child=TemplateBlockSerializer(), max_length=limits.MAX_BLOCKS_PER_MEETING
    )

    class Meta:
        model = Template
        fields = ["id", "title", "blocks"]
