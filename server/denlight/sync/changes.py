from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import models

from denlight.packs.models import PlanningRecord

# JSON name -> model attribute of the fields whose concurrent edits are never overwritten.
TEXT_FIELDS = {"notes": "notes", "familyDetails": "family_details"}


class Operation(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


@dataclass(frozen=True)
class Change:
    operation: str
    record_type: str
    record_id: UUID
    values: dict[str, Any] = field(default_factory=dict)
    base_text: dict[str, str] = field(default_factory=dict)
    children: list[dict[str, Any]] = field(default_factory=list)
    restores_deleted: bool = False


def get_record_text(record: PlanningRecord) -> dict[str, str]:
    return {
        name: getattr(record, attribute)
        for name, attribute in TEXT_FIELDS.items()
        if hasattr(record, attribute)
    }
