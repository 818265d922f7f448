"""The planning record types, each after the types that it references."""

from denlight.checklists.limits import MAX_CHECKLISTS_PER_PACK, MAX_COLUMNS_PER_CHECKLIST
from denlight.common import limits
from denlight.meetings.limits import MAX_ADVENTURES_PER_DEN, MAX_ADVENTURES_PER_SCOUT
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
        count_limit=CountLimit(limits.MAX_CALENDAR_SOURCES_PER_PACK),
        last_write_fields=["lastImportedAt"],
    ),
    "event": RecordType(
        event_serializers.EventSerializer,
        count_limit=CountLimit(limits.MAX_EVENTS_PER_PACK),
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
        count_limit=CountLimit(limits.MAX_NO_MEETING_DATES_PER_PACK),
        field_groups=[["startDate", "endDate"]],
    ),
    "signupSheet": RecordType(
        event_serializers.SignupSheetSerializer,
        count_limit=CountLimit(limits.MAX_SHEETS_PER_EVENT, per="eventId"),
        field_groups=[["startOffsetMinutes", "minutes"]],
        before_update=event_serializers.check_sheet_cap,
    ),
    "checklist": RecordType(
        checklist_serializers.ChecklistSerializer,
        count_limit=CountLimit(MAX_CHECKLISTS_PER_PACK),
    ),
    "checklistColumn": RecordType(
        checklist_serializers.ChecklistColumnSerializer,
        count_limit=CountLimit(MAX_COLUMNS_PER_CHECKLIST, per="checklistId"),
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
        count_limit=CountLimit(limits.MAX_GEAR_PER_CAMPOUT, per="campoutEventId"),
        last_write_fields=["order"],
    ),
    "scout": RecordType(
        meeting_serializers.ScoutSerializer,
        count_limit=CountLimit(limits.MAX_SCOUTS_PER_PACK),
        last_write_fields=["archivedOn"],
    ),
    "adventureProgress": RecordType(
        progress_serializers.AdventureProgressSerializer,
        count_limit=CountLimit(MAX_ADVENTURES_PER_SCOUT, per="scoutId"),
        last_write_fields=["creditedOn"],
    ),
    "denAdventure": RecordType(
        progress_serializers.DenAdventureSerializer,
        count_limit=CountLimit(MAX_ADVENTURES_PER_DEN, per="denId"),
    ),
    "meeting": RecordType(
        meeting_serializers.MeetingSerializer,
        count_limit=CountLimit(limits.MAX_MEETINGS_PER_PACK),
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
        count_limit=CountLimit(limits.MAX_AWARDS_PER_MEETING, per="meetingId"),
        last_write_fields=["carriedFromDate"],
    ),
    "template": RecordType(
        meeting_serializers.TemplateSerializer,
        count_limit=CountLimit(limits.MAX_TEMPLATES_PER_PACK),
    ),
    "libraryItem": RecordType(
        library_serializers.OwnItemSerializer,
        count_limit=CountLimit(limits.MAX_LIBRARY_ITEMS_PER_PACK),
        last_write_fields=["blockType", "createdAt"],
    ),
}
RECORD_TYPE_NAMES = list(RECORD_TYPES)
REFERENCES = list_references(RECORD_TYPES)
