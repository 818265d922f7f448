from denlight.events.models import Campout, Event, GearItem
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer


class CampoutSerializer(RecordSerializer):
    eventId = RecordReferenceField(source="event", queryset=Event.objects)

    class Meta:
        model = Campout
        fields = [
            "id",
            "eventId",
            "destination",
            "depart",
            "return",
            "drivers",
            "emergencyContactRole",
            "readinessChecks",
        ]
        extra_kwargs = {"depart": {"source": "departs_at"}, "return": {"source": "returns_at"}}


class GearItemSerializer(RecordSerializer):
    campoutEventId = RecordReferenceField(source="campout", queryset=Campout.objects)

    class Meta:
        model = GearItem
        fields = ["id", "campoutEventId", "order", "name", "assignee", "packed"]
