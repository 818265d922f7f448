from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.events.claims import lock_sheet
from denlight.events.limits import MAX_PACKING_ITEM_COUNT
from denlight.events.models import CalendarSource, Event, NoMeetingDate, SignupSheet
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer, SetField
from denlight.sync.records.definition import RecordSaver
from denlight.sync.records.den_serializers import DenIdSetField


class CalendarSourceSerializer(RecordSerializer):
    denIds = DenIdSetField()
    excludedEventIds = SetField(
        source="excluded_event_ids",
        child=serializers.UUIDField(),
        max_length=limits.MAX_EXCLUDED_EVENT_IDS,
    )

    class Meta:
        model = CalendarSource
        fields = ["id", "name", "url", "denIds", "excludedEventIds", "lastImportedAt"]


class ImportedValuesSerializer(serializers.Serializer[Any]):
    """What the source said at the last import. The app compares it with the next import."""

    title = serializers.CharField(max_length=limits.MAX_TITLE_LENGTH)
    start = serializers.CharField(max_length=40)
    end = serializers.CharField(max_length=40)
    isAllDay = serializers.BooleanField()
    location = serializers.CharField(max_length=limits.MAX_LOCATION_LENGTH, allow_blank=True)
    notes = serializers.CharField(max_length=limits.MAX_NOTES_LENGTH, allow_blank=True)


class EventSerializer(RecordSerializer):
    denIds = DenIdSetField()
    sourceId = RecordReferenceField(
        source="source", queryset=CalendarSource.objects, allow_null=True, required=False
    )
    packingList = serializers.ListField(
        source="packing_list",
        child=serializers.CharField(max_length=limits.MAX_TITLE_LENGTH),
        max_length=MAX_PACKING_ITEM_COUNT,
        required=False,
    )
    lastImportedValues = ImportedValuesSerializer(
        source="last_imported_values", allow_null=True, required=False
    )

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
            "familyDetails",
            "replyByDays",
            "question",
            "packingList",
            "notes",
            "seriesId",
            "seriesFrequency",
            "canceledAt",
            "isCanceledByImport",
            "cancelReason",
            "sourceId",
            "sourceUid",
            "recurrenceId",
            "lastImportedValues",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end"] < attrs["start"]:
            raise serializers.ValidationError({"end": "end precedes start."})
        return attrs


class NoMeetingDateSerializer(RecordSerializer):
    class Meta:
        model = NoMeetingDate
        fields = ["id", "label", "startDate", "endDate"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate precedes startDate."})
        return attrs


class SignupSheetSerializer(RecordSerializer):
    eventId = RecordReferenceField(source="event", queryset=Event.objects)

    class Meta:
        model = SignupSheet
        fields = [
            "id",
            "eventId",
            "item",
            "cap",
            "startOffsetMinutes",
            "minutes",
            "asksContribution",
        ]


def check_sheet_cap(writer: RecordSaver, sheet: SignupSheet, attributes: dict[str, Any]) -> None:
    claim_count = lock_sheet(sheet.id).claims.count()
    if attributes["cap"] < claim_count:
        message = f"cap is below the claim count of {claim_count}."
        raise ChangeRejectedError(RejectionReason.CAP_BELOW_CLAIMS, message)
