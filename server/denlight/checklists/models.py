from django.contrib.postgres.fields import ArrayField
from django.db import models

from denlight.checklists.limits import MAX_COLUMN_NAME_LENGTH
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.events.models import Event
from denlight.packs.models import PlanningRecord


class Checklist(PlanningRecord):
    # Null for a pack-wide checklist. An event's checklist is deleted with it.
    event = models.ForeignKey(
        Event, models.RESTRICT, null=True, blank=True, related_name="checklists"
    )
    # Empty for an event's checklist, which has its event's title.
    title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)

    class Meta(PlanningRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(event=None, title=""), name="checklist_has_event_or_title"
            ),
            models.UniqueConstraint(fields=["event"], name="one_checklist_per_event"),
        ]


class ChecklistColumn(PlanningRecord):
    checklist = models.ForeignKey(Checklist, models.RESTRICT, related_name="columns")
    order = models.IntegerField(default=0)
    name = models.CharField(max_length=MAX_COLUMN_NAME_LENGTH)
    is_for_families = models.BooleanField(default=False)
    # What families read in place of `name`, unless it is empty.
    family_label = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # The id of a merged household denotes the household that it was merged into.
    checked_household_ids = ArrayField(models.UUIDField(), default=list, blank=True)
