from typing import Any

from rest_framework import serializers

from denlight.common.serializers import CamelCaseModelSerializer, TimestampField
from denlight.events.models import Event
from denlight.notices.limits import MAX_NOTICES_PER_REQUEST
from denlight.notices.models import NoticeKind


class FamilyNoticeSerializer(serializers.Serializer[Any]):
    """The latest change of an event. A newer change has another id."""

    id = serializers.UUIDField()
    eventId = serializers.UUIDField(source="event_id")
    kind = serializers.ChoiceField(NoticeKind.choices)
    createdAt = TimestampField(source="created_at")


class NoticeValuesSerializer(CamelCaseModelSerializer[Event]):
    """The stored event's values. A phone whose event differs holds another change."""

    class Meta:
        model = Event
        fields = ["start", "location", "canceledAt"]


class EventNoticeSerializer(FamilyNoticeSerializer):
    event = NoticeValuesSerializer()
    seenHouseholdIds = serializers.ListField(
        source="seen_household_ids", child=serializers.UUIDField()
    )


class SeenAnnouncementsSerializer(serializers.Serializer[Any]):
    """The `sequence` of each announcement that was on the screen of an adult of the household."""

    householdId = serializers.UUIDField(source="household_id")
    sequences = serializers.ListField(child=serializers.IntegerField())


class ToldMarkSerializer(serializers.Serializer[Any]):
    noticeId = serializers.UUIDField(source="notice_id")
    householdId = serializers.UUIDField(source="current_household_id")
    leaderName = serializers.CharField(source="leader_name", allow_null=True)


class PackNoticesSerializer(serializers.Serializer[Any]):
    """For leaders and coleaders only."""

    eventNotices = EventNoticeSerializer(source="event_notices", many=True)
    seenAnnouncements = SeenAnnouncementsSerializer(source="seen_announcements", many=True)
    marks = ToldMarkSerializer(many=True)


class ReceiptsInputSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_NOTICES_PER_REQUEST,
        help_text="The notices, announcements and notifications that were on the caller's screen.",
    )


class ToldMarksInputSerializer(serializers.Serializer[Any]):
    noticeIds = serializers.ListField(
        source="notice_ids",
        child=serializers.UUIDField(),
        max_length=MAX_NOTICES_PER_REQUEST,
        help_text="The notice of an announcement has the id of its message.",
    )
    isTold = serializers.BooleanField(source="is_told")
