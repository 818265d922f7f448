"""The rows and fields of planning records that families see.

The feed is built from these querysets, and a push compares their rows to decide whether it changed
the feed. A field therefore cannot reach families without invalidating their phones.
"""

from typing import Any

from django.db.models import QuerySet, Value
from django.db.models.functions import Coalesce, NullIf

from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.events.models import Event, SignupSheet
from denlight.events.sheets import FAMILY_SHEETS
from denlight.meetings.models import Block, Meeting
from denlight.packs.models import Den, PlanningRecord

FAMILY_RECORDS: dict[type[PlanningRecord], QuerySet[Any, Any]] = {
    Den: Den.objects.values(
        "id", "kindergarten_year", "label", "crossed_over_on", "merged_into_id"
    ),
    Event: Event.objects.values(
        "id",
        "type",
        "title",
        "start",
        "end",
        "is_all_day",
        "location",
        "den_ids",
        "family_details",
        "reply_by_days",
        "question",
        "packing_list",
        "canceled_at",
        "cancel_reason",
    ),
    SignupSheet: FAMILY_SHEETS,
    Meeting: Meeting.objects.filter(published_at__isnull=False).values(
        "id", "event_id", "title", "start_offset_minutes"
    ),
    Block: Block.objects.filter(meeting__published_at__isnull=False).values(
        "meeting_id", "order", "type", "title", "minutes"
    ),
    Checklist: Checklist.objects.filter(columns__is_for_families=True)
    .distinct()
    .values("id", "event_id", "title"),
    ChecklistColumn: ChecklistColumn.objects.filter(is_for_families=True).values(
        "id",
        "checklist_id",
        "order",
        # Each household sees only its own check.
        "checked_household_ids",
        label=Coalesce(NullIf("family_label", Value("")), "name"),
    ),
}
