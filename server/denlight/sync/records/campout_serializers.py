from rest_framework import serializers

from denlight.common import limits
from denlight.events.models import Campout, Event, GearItem
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer, SetField


class CampoutSerializer(RecordSerializer):
    eventId = RecordReferenceField(source="event", queryset=Event.objects)
    drivers = SetField(
        child=serializers.CharField(max_length=limits.MAX_NAME_LENGTH),
        max_length=limits.MAX_DRIVER_COUNT,
    )
    readinessChecks = SetField(
        source="readiness_checks",
        child=serializers.CharField(max_length=40),
        max_length=limits.MAX_READINESS_CHECK_COUNT,
    )

    class Meta:
        model = Campout
        fields = [
            "id",
            "eventId",
            "destination",
            "depart",
            "return",
            "baseDestination",
            "baseDepart",
            "baseReturn",
            "drivers",
            "emergencyContactRole",
            "readinessChecks",
        ]
        extra_kwargs = {
            "depart": {"source": "departs_at"},
            "return": {"source": "returns_at"},
            "baseDepart": {"source": "base_departs_at"},
            "baseReturn": {"source": "base_returns_at"},
        }


class GearItemSerializer(RecordSerializer):
    campoutEventId = RecordReferenceField(source="campout", queryset=Campout.objects)

    class Meta:
        model = GearItem
        fields = ["id", "campoutEventId", "order", "name", "assignee", "packed"]
