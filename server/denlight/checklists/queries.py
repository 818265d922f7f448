from datetime import datetime
from itertools import groupby
from operator import itemgetter
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet

from denlight.checklists.models import ChecklistColumn
from denlight.events.models import RsvpAnswer
from denlight.packs.models import Household, Member


def list_family_checklists(*, member: Member, history_start: datetime) -> list[dict[str, Any]]:
    """Returns the row of the member's household, in the columns that are for families."""
    own_households = Household.objects.filter(
        Q(id=member.household_id) | Q(merged_into=member.household_id)
    )
    is_checked = Q(checked_household_ids__overlap=ArraySubquery(own_households.values("id")))
    columns = (
        ChecklistColumn.objects.filter(pack_id=member.pack_id, is_for_families=True)
        .exclude(checklist__event__end__lt=history_start)
        .order_by("checklist_id", "order", "id")
        .values(
            "id",
            "name",
            "family_label",
            "checklist_id",
            "checklist__event_id",
            "checklist__title",
            is_checked=ExpressionWrapper(is_checked, BooleanField()),
        )
    )
    get_checklist = itemgetter("checklist_id", "checklist__event_id", "checklist__title")
    return [
        {
            "id": checklist_id,
            "event_id": event_id,
            "title": title,
            "items": [{**row, "label": row["family_label"] or row["name"]} for row in rows],
        }
        for (checklist_id, event_id, title), rows in groupby(columns, get_checklist)
    ]


def list_unchecked_households(*, column: ChecklistColumn) -> QuerySet[Household]:
    """For an event's checklist, only the households that answered yes are expected."""
    households = Household.active.filter(pack_id=column.pack_id)
    if event_id := column.checklist.event_id:
        households = households.filter(rsvps__event_id=event_id, rsvps__answer=RsvpAnswer.YES)
    checked_ids = column.checked_household_ids
    return households.exclude(id__in=checked_ids).exclude(merged_households__in=checked_ids)
