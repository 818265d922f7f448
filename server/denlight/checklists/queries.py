from django.db.models import QuerySet

from denlight.checklists.models import ChecklistColumn
from denlight.events.models import RsvpAnswer
from denlight.packs.models import Household


def list_unchecked_households(*, column: ChecklistColumn) -> QuerySet[Household]:
    """For an event's checklist, only the households that answered yes are expected."""
    households = Household.active.filter(pack_id=column.pack_id)
    if event_id := column.checklist.event_id:
        households = households.filter(rsvps__event_id=event_id, rsvps__answer=RsvpAnswer.YES)
    checked_ids = column.checked_household_ids
    return households.exclude(id__in=checked_ids).exclude(merged_households__in=checked_ids)
