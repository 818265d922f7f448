"""What families receive. Every field is listed explicitly; no leader serializer is reused."""

from typing import Any

from django.conf import settings
from django.urls import reverse
from rest_framework import serializers

from denlight.checklists.serializers import FamilyChecklistSerializer
from denlight.common.serializers import CamelCaseModelSerializer, ClockTimeField
from denlight.events.models import Event
from denlight.events.serializers import FamilySheetSerializer, RsvpValuesSerializer
from denlight.feed.models import CalendarLink
from denlight.meetings.models import Block
from denlight.notices.serializers import FamilyNoticeSerializer
from denlight.packs.serializers import FamilyDenSerializer


class PublishedBlockSerializer(CamelCaseModelSerializer[Block]):
    class Meta:
        model = Block
        fields = ["type", "title", "minutes"]


class PublishedMeetingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    eventId = serializers.UUIDField(source="event_id")
    title = serializers.CharField()
    date = serializers.DateField()
    startTime = ClockTimeField(source="start_time")
    blocks = PublishedBlockSerializer(source="published_blocks", many=True)


class FamilyEventSerializer(CamelCaseModelSerializer[Event]):
    isForHousehold = serializers.BooleanField(source="is_for_household")
    packingList = serializers.ListField(source="packing_list", child=serializers.CharField())

    class Meta:
        model = Event
        fields = [
            "id",
            "type",
            "title",
            "start",
            "end",
            "isAllDay",
            "location",
            "denIds",
            "isForHousehold",
            "familyDetails",
            "replyByDays",
            "question",
            "packingList",
            "canceledAt",
            "cancelReason",
        ]


class FamilyRsvpSerializer(RsvpValuesSerializer):
    eventId = serializers.UUIDField(source="event_id")


class FeedSerializer(serializers.Serializer[Any]):
    dens = FamilyDenSerializer(many=True)
    events = FamilyEventSerializer(many=True)
    notices = FamilyNoticeSerializer(many=True)
    meetings = PublishedMeetingSerializer(many=True)
    sheets = FamilySheetSerializer(many=True)
    checklists = FamilyChecklistSerializer(many=True)
    rsvps = FamilyRsvpSerializer(
        many=True, help_text="The answers of the caller's household, oldest first."
    )


class CalendarLinkSerializer(serializers.Serializer[CalendarLink]):
    packUrl = serializers.SerializerMethodField("get_pack_url")
    densUrl = serializers.SerializerMethodField("get_dens_url")

    def get_pack_url(self, link: CalendarLink) -> str:
        return settings.PUBLIC_ORIGIN + reverse("pack-calendar", args=[link.token])

    def get_dens_url(self, link: CalendarLink) -> str:
        return settings.PUBLIC_ORIGIN + reverse("den-calendar", args=[link.token])
