from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.packs.models import Den
from denlight.sync.errors import ChangeRejectedError, RejectionReason
from denlight.sync.records.base_serializers import (
    RecordIdSetField,
    RecordReferenceField,
    RecordSerializer,
)
from denlight.sync.records.definition import RecordSaver


class DenIdSetField(RecordIdSetField):
    """Rejects an unknown id, because a set without it might denote the whole pack."""

    def __init__(self) -> None:
        super().__init__(Den, source="den_ids", max_length=limits.MAX_DEN_COUNT)

    def to_internal_value(self, data: Any) -> Any:
        den_ids = super().to_internal_value(data)
        if len(den_ids) < len(set(data)):
            raise serializers.ValidationError("An id does not belong to a den of the pack.")
        return den_ids


class DenSerializer(RecordSerializer):
    mergedIntoId = RecordReferenceField(
        source="merged_into", queryset=Den.objects, allow_null=True, required=False
    )

    class Meta:
        model = Den
        fields = ["id", "kindergartenYear", "label", "crossedOverOn", "mergedIntoId"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if target := attrs.get("merged_into"):
            attrs["merged_into"] = Den.objects.get(id=target.id).get_current_den()
        return attrs


def prevent_merge_cycle(writer: RecordSaver, den: Den, attributes: dict[str, Any]) -> None:
    """If two leaders merge two dens in opposite directions, the first merge is kept."""
    if attributes["merged_into"] == den:
        attributes["merged_into"] = None


def reject_den_delete(writer: RecordSaver, den: Den) -> None:
    """Without the den, its events would be for the whole pack."""
    message = "A den cannot be deleted. Set crossedOverOn or mergedIntoId instead."
    raise ChangeRejectedError(RejectionReason.INVALID, message)
