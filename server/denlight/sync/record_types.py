"""The planning record types, each after the types that it references."""

from denlight.common import limits
from denlight.sync.records import (
    campout_serializers,
    checklist_serializers,
    den_serializers,
    event_hooks,
    event_serializers,
    library_serializers,
    meeting_serializers,
    progress_serializers,
    run_serializers,
)
from denlight.sync.records.definition import CountLimit, RecordType, list_references

RECORD_TYPES = {
    "den": RecordType(
        den_serializers.DenSerializer,
        count_limit=CountLimit(limits.MAX_DENS_PER_PACK),
        last_write_fields=["kindergartenYear", "crossedOverOn"],
        before_update=den_serializers.prevent_merge_cycle,
        before_delete=den_serializers.reject_den_delete,
    ),
    "calendarSource": RecordType(
        event_serializers.CalendarSourceSerializer,
        count_limit=CountLimit(200),
        last_write_fields=["lastImportedAt"],
    ),
    "event": RecordType(
        event_serializers.EventSerializer,
        count_limit=CountLimit(50_000),
        field_groups=[["start", "end", "isAllDay"]],
        last_write_fields=[
            "canceledAt",
            "isCanceledByImport",
            "seriesId",
            "seriesFrequency",
            "sourceId",
            "sourceUid",
            "recurrenceId",
            "lastImportedValues",
        ],
        before_delete=event_hooks.prepare_event_delete,
        before_update=event_hooks.prepare_event_update,
    ),
    "noMeetingDate": RecordType(
        event_serializers.NoMeetingDateSerializer,
        count_limit=CountLimit(2000),
        field_groups=[["startDate", "endDate"]],
    ),
    "signupSheet": RecordType(
        event_serializers.SignupSheetSerializer,
        count_limit=CountLimit(100, per="eventId"),
        field_groups=[["startOffsetMinutes", "minutes"]],
        before_update=event_serializers.check_sheet_cap,
    ),
    "checklist": RecordType(
        checklist_serializers.ChecklistSerializer,
        count_limit=CountLimit(5000),
    ),
    "checklistColumn": RecordType(
        checklist_serializers.ChecklistColumnSerializer,
        count_limit=CountLimit(6, per="checklistId"),
        last_write_fields=["order"],
    ),
    "campout": RecordType(
        campout_serializers.CampoutSerializer,
        count_limit=CountLimit(1, per="eventId"),
        field_groups=[["depart", "return"]],
        last_write_fields=["baseDestination", "baseDepart", "baseReturn"],
    ),
    "gearItem": RecordType(
        campout_serializers.GearItemSerializer,
        count_limit=CountLimit(500, per="campoutEventId"),
        last_write_fields=["order"],
    ),
    "scout": RecordType(
        meeting_serializers.ScoutSerializer,
        count_limit=CountLimit(limits.MAX_SCOUTS_PER_PACK),
        last_write_fields=["archivedOn"],
    ),
    "adventureProgress": RecordType(
        progress_serializers.AdventureProgressSerializer,
        count_limit=CountLimit(300, per="scoutId"),
        last_write_fields=["creditedOn"],
    ),
    "denAdventure": RecordType(
        progress_serializers.DenAdventureSerializer,
        count_limit=CountLimit(300, per="denId"),
    ),
    "meeting": RecordType(
        meeting_serializers.MeetingSerializer,
        count_limit=CountLimit(20_000),
        field_groups=[["eventId", "date", "startTime", "startOffsetMinutes"]],
        last_write_fields=["publishedAt", "completedAt"],
    ),
    "block": RecordType(
        meeting_serializers.BlockSerializer,
        count_limit=CountLimit(limits.MAX_BLOCKS_PER_MEETING, per="meetingId"),
        last_write_fields=["order", "libraryItemId"],
    ),
    "meetingRun": RecordType(
        run_serializers.MeetingRunSerializer,
        count_limit=CountLimit(1, per="meetingId"),
        field_groups=[run_serializers.RUN_FIELDS],
    ),
    "awardItem": RecordType(
        meeting_serializers.AwardItemSerializer,
        count_limit=CountLimit(500, per="meetingId"),
        last_write_fields=["carriedFromDate"],
    ),
    "template": RecordType(
        meeting_serializers.TemplateSerializer,
        count_limit=CountLimit(1000),
    ),
    "libraryItem": RecordType(
        library_serializers.OwnItemSerializer,
        count_limit=CountLimit(1000),
        last_write_fields=["blockType", "createdAt"],
    ),
}
RECORD_TYPE_NAMES = list(RECORD_TYPES)
REFERENCES = list_references(RECORD_TYPES)
