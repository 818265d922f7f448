from typing import Any

from rest_framework import serializers

from denlight.checklists.limits import MAX_CHECKS_PER_COLUMN
from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.events.models import Event
from denlight.packs.models import Household
from denlight.sync.records.base_serializers import (
    OptionalParentField,
    RecordReferenceField,
    RecordSerializer,
    SetField,
)


class HouseholdIdSetField(SetField):
    """Drops an id that is not a household of the pack, such as one in another pack's export."""

    child = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> list[Any]:
        ids = list(dict.fromkeys(super().to_internal_value(data)))
        households = Household.objects.filter(pack=self.context["pack"], id__in=ids)
        known_ids = set(households.values_list("id", flat=True))
        return [household_id for household_id in ids if household_id in known_ids]


class ChecklistSerializer(RecordSerializer):
    eventId = OptionalParentField(source="event", queryset=Event.objects)

    class Meta:
        model = Checklist
        fields = ["id", "eventId", "title"]


class ChecklistColumnSerializer(RecordSerializer):
    checklistId = RecordReferenceField(source="checklist", queryset=Checklist.objects)
    checkedHouseholdIds = HouseholdIdSetField(
        source="checked_household_ids", max_length=MAX_CHECKS_PER_COLUMN
    )

    class Meta:
        model = ChecklistColumn
        fields = [
            "id",
            "checklistId",
            "order",
            "name",
            "isForFamilies",
            "familyLabel",
            "checkedHouseholdIds",
        ]
