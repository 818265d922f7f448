from typing import Any

from rest_framework import serializers


class FamilyChecklistItemSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField(source="label")
    isChecked = serializers.BooleanField(source="is_checked")


class FamilyChecklistSerializer(serializers.Serializer[Any]):
    """The caller's own row of a checklist, in the columns that are for families."""

    id = serializers.UUIDField()
    eventId = serializers.UUIDField(source="event_id", allow_null=True)
    title = serializers.CharField(help_text="Empty for an event's checklist.")
    items = FamilyChecklistItemSerializer(many=True)
