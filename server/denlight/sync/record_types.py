"""The planning record types. src/domain/records/references.ts mirrors the references."""

from dataclasses import dataclass, field
from typing import Any

from django.db.models import Manager, Model

from denlight.sync.records import campout_serializers, event_serializers, meeting_serializers
from denlight.sync.records.base_serializers import RecordSerializer


@dataclass(frozen=True)
class RecordType:
    serializer_class: type[RecordSerializer]
    # Record type name -> its foreign key. These rows are deleted with the record.
    children: dict[str, str] = field(default_factory=dict)
    # Record type name -> its nullable foreign key, which is cleared when the record is deleted.
    referrers: dict[str, str] = field(default_factory=dict)
    affects_feed: bool = False

    @property
    def objects(self) -> Manager[Any]:
        model: type[Model] = self.serializer_class.Meta.model
        return model._default_manager


RECORD_TYPES = {
    "calendarSource": RecordType(
        event_serializers.CalendarSourceSerializer, referrers={"event": "source"}
    ),
    "event": RecordType(
        event_serializers.EventSerializer,
        children={"signupSheet": "event", "campout": "event"},
        referrers={"meeting": "event"},
        affects_feed=True,
    ),
    "signupSheet": RecordType(event_serializers.SignupSheetSerializer, affects_feed=True),
    "campout": RecordType(campout_serializers.CampoutSerializer, children={"gearItem": "campout"}),
    "gearItem": RecordType(campout_serializers.GearItemSerializer),
    "scout": RecordType(meeting_serializers.ScoutSerializer, children={"awardItem": "scout"}),
    "meeting": RecordType(
        meeting_serializers.MeetingSerializer,
        children={"block": "meeting", "awardItem": "meeting"},
        affects_feed=True,
    ),
    "block": RecordType(meeting_serializers.BlockSerializer, affects_feed=True),
    "awardItem": RecordType(meeting_serializers.AwardItemSerializer),
    "template": RecordType(meeting_serializers.TemplateSerializer),
}
RECORD_TYPE_NAMES = list(RECORD_TYPES)
