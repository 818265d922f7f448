from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from denlight.common.limits import MAX_BATCH_SIZE
from denlight.common.serializers import TimestampField
from denlight.events.schedule import EventTimes
from denlight.sync.changes import BaseEvent, Change, Operation
from denlight.sync.errors import RejectionReason
from denlight.sync.record_types import RECORD_TYPE_NAMES, RECORD_TYPES


class RevisionField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=2**53, **kwargs)


class RecordValuesField(serializers.DictField):
    def run_child_validation(self, data: Mapping[str, Any]) -> dict[str, Any]:
        """The serializer of the record type validates each value."""
        return dict(data)


class RecordKeySerializer(serializers.Serializer[Any]):
    recordType = serializers.ChoiceField(RECORD_TYPE_NAMES, source="record_type")
    recordId = serializers.UUIDField(source="record_id")


class BaseEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    start = TimestampField()
    end = TimestampField()
    isAllDay = serializers.BooleanField(source="is_all_day")

    def validate(self, attrs: dict[str, Any]) -> BaseEvent:
        return BaseEvent(attrs["id"], EventTimes(attrs["start"], attrs["end"], attrs["is_all_day"]))


class ChangeSerializer(RecordKeySerializer):
    operation = serializers.ChoiceField(Operation.choices)
    values = RecordValuesField(required=False)
    baseValues = RecordValuesField(
        source="base_values",
        required=False,
        help_text="What the form showed before an update. A field with no base value overwrites.",
    )
    baseRevision = RevisionField(
        source="base_revision",
        required=False,
        help_text="The last revision seen before a create or delete. Omit it to skip the check.",
    )
    baseEvent = BaseEventSerializer(
        source="base_event",
        required=False,
        help_text="The event that startOffsetMinutes counts from, as the form showed it.",
    )

    def validate(self, attrs: dict[str, Any]) -> Change:
        return Change(**attrs)


class BatchIdSerializer(serializers.Serializer[Any]):
    batchId = serializers.UUIDField(source="batch_id")


class BatchSerializer(BatchIdSerializer):
    changes = serializers.ListField(child=ChangeSerializer(), max_length=MAX_BATCH_SIZE)
    hasMore = serializers.BooleanField(
        source="has_more", required=False, help_text="True if another batch follows at once."
    )
    since = RevisionField(required=False, help_text="The revision of the last pull.")
    revisionToken = serializers.UUIDField(source="revision_token", required=False)


class RejectionSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    reason = serializers.ChoiceField(RejectionReason.choices)
    fieldNames = serializers.ListField(
        source="field_names",
        child=serializers.CharField(),
        help_text="The invalid or conflicting fields. After a conflict, the others were applied.",
    )
    message = serializers.CharField()


class BatchResultSerializer(serializers.Serializer[Any]):
    rejections = RejectionSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    since = RevisionField()
    revisionToken = serializers.UUIDField(source="revision_token", required=False)


class RecordListsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {
            name: record_type.serializer_class(many=True)
            for name, record_type in RECORD_TYPES.items()
        }


class ChangePageSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField()
    revisionToken = serializers.UUIDField(source="revision_token")
    isRestored = serializers.BooleanField(
        source="is_restored",
        help_text="True if a database restore lost revision `since`. The page then starts at 0.",
    )
    hasMore = serializers.BooleanField(source="has_more")
    serverTime = TimestampField(
        source="server_time", help_text="Phones measure the offset of their clocks by it."
    )
    records = RecordListsSerializer()
    tombstones = RecordKeySerializer(many=True)
