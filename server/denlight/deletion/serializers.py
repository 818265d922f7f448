from typing import Any

from rest_framework import serializers

from denlight.deletion.limits import MAX_HOUSEHOLDS_PER_REMOVAL


class HouseholdRemovalInputSerializer(serializers.Serializer[Any]):
    householdIds = serializers.ListField(
        source="household_ids",
        child=serializers.UUIDField(),
        max_length=MAX_HOUSEHOLDS_PER_REMOVAL,
    )
