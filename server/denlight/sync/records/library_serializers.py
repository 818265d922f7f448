from rest_framework import serializers

from denlight.common import limits
from denlight.library.models import OwnItem
from denlight.library.serializers import DETAIL_FIELDS, SUMMARY_FIELDS, ItemContentSerializer
from denlight.meetings.models import Meeting
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer, SetField


class OwnItemSerializer(RecordSerializer, ItemContentSerializer):
    meetingId = RecordReferenceField(
        source="meeting", queryset=Meeting.objects, allow_null=True, required=False
    )
    tags = SetField(
        child=serializers.CharField(max_length=limits.MAX_TAG_LENGTH),
        max_length=limits.MAX_TAG_COUNT,
    )

    class Meta:
        model = OwnItem
        fields = ["id", "itemId", "meetingId", "createdAt", *SUMMARY_FIELDS, *DETAIL_FIELDS]
