from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import models

from denlight.events.schedule import EventTimes

# A record's fields in their JSON form, by the serializer's names.
Values = dict[str, Any]


class Operation(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


@dataclass(frozen=True)
class BaseEvent:
    id: UUID
    times: EventTimes


@dataclass(frozen=True)
class Change:
    operation: str
    record_type: str
    record_id: UUID
    values: Values = field(default_factory=dict)
    base_values: Values = field(default_factory=dict)
    base_revision: int | None = None
    base_event: BaseEvent | None = None

    def has_seen(self, revision: int) -> bool:
        return self.base_revision is None or revision <= self.base_revision
