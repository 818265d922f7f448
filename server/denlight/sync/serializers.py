from typing import Any

from rest_framework import serializers

from denlight.common.limits import MAX_BATCH_SIZE
from denlight.sync.changes import Change, Operation
from denlight.sync.errors import RejectionReason
from denlight.sync.record_types import RECORD_TYPE_NAMES, RECORD_TYPES


class ComparedTextField(serializers.CharField):
    """Accepts characters that cannot be stored, so that they do not fail the whole batch."""

    def __init__(self) -> None:
        super().__init__(required=False, allow_blank=True, trim_whitespace=False)
        self.validators = []


class BaseTextSerializer(serializers.Serializer[Any]):
    """The text that the phone showed before the change."""

    notes = ComparedTextField()
    familyDetails = ComparedTextField()


class RecordKeySerializer(serializers.Serializer[Any]):
    recordType = serializers.ChoiceField(RECORD_TYPE_NAMES, source="record_type")
    recordId = serializers.UUIDField(source="record_id")


class DeletedChildSerializer(RecordKeySerializer):
    baseText = BaseTextSerializer(source="base_text")


class ChangeSerializer(RecordKeySerializer):
    operation = serializers.ChoiceField(Operation.choices)
    values = serializers.DictField(required=False)
    baseText = BaseTextSerializer(source="base_text", required=False)
    children = DeletedChildSerializer(many=True, required=False)
    restoresDeleted = serializers.BooleanField(source="restores_deleted", required=False)

    def validate(self, attrs: dict[str, Any]) -> Change:
        return Change(**attrs)


class BatchSerializer(serializers.Serializer[Any]):
    batchId = serializers.UUIDField(source="batch_id")
    changes = serializers.ListField(child=ChangeSerializer(), max_length=MAX_BATCH_SIZE)


class RejectionSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    reason = serializers.ChoiceField(RejectionReason.choices)
    message = serializers.CharField()


class BatchResultSerializer(serializers.Serializer[Any]):
    rejections = RejectionSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(min_value=0, max_value=2**53)


class RecordListsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {
            name: record_type.serializer_class(many=True)
            for name, record_type in RECORD_TYPES.items()
        }


class ChangePageSerializer(serializers.Serializer[Any]):
    syncEpoch = serializers.UUIDField(source="sync_epoch")
    revision = serializers.IntegerField()
    hasMore = serializers.BooleanField(source="has_more")
    records = RecordListsSerializer()
    tombstones = RecordKeySerializer(many=True)
