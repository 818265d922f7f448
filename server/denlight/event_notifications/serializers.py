from typing import Any

from rest_framework import serializers


class ReminderResultSerializer(serializers.Serializer[Any]):
    householdCount = serializers.IntegerField(source="household_count")
