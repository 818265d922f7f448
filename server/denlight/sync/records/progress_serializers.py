from rest_framework import serializers

from denlight.meetings import limits
from denlight.meetings.models import AdventureProgress, DenAdventure, Scout
from denlight.packs.models import Den
from denlight.sync.records.base_serializers import RecordReferenceField, RecordSerializer, SetField


class AdventureProgressSerializer(RecordSerializer):
    scoutId = RecordReferenceField(source="scout", queryset=Scout.objects)
    finishedRequirements = SetField(
        source="finished_requirements",
        child=serializers.CharField(max_length=limits.MAX_ADVENTURE_ID_LENGTH),
        max_length=limits.MAX_REQUIREMENTS_PER_ADVENTURE,
    )

    class Meta:
        model = AdventureProgress
        fields = ["id", "scoutId", "adventureId", "finishedRequirements", "creditedOn", "isEntered"]


class DenAdventureSerializer(RecordSerializer):
    denId = RecordReferenceField(source="den", queryset=Den.objects)

    class Meta:
        model = DenAdventure
        fields = ["id", "denId", "adventureId", "isFinished"]
