from typing import Any

from rest_framework import serializers

from denlight.common import limits
from denlight.packs.models import Den
from denlight.sync.records.base_serializers import (
    RecordIdSetField,
    RecordReferenceField,
    RecordSerializer,
)


class DenIdSetField(RecordIdSetField):
    """Rejects an unknown id, because a set without it might denote the whole pack."""

    def __init__(self) -> None:
        super().__init__(Den, source="den_ids", max_length=limits.MAX_DEN_COUNT)

    def to_internal_value(self, data: Any) -> Any:
        den_ids = super().to_internal_value(data)
        # Dens are never deleted, so an id that one change of the batch found stays valid.
        known_ids = self.context.setdefault("known_den_ids", set())
        if not known_ids.issuperset(den_ids):
            known_ids.update(
                Den.objects.filter(pack=self.context["pack"]).values_list("id", flat=True)
            )
        if not known_ids.issuperset(den_ids):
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
            target = Den.objects.get(id=target.id).get_current_den()
            # If two leaders merge two dens in opposite directions, the first merge is kept.
            attrs["merged_into"] = None if target == self.instance else target
        return attrs
