from typing import Any

from rest_framework import serializers


class RsvpReminderResultSerializer(serializers.Serializer[Any]):
    householdCount = serializers.IntegerField(source="household_count")
