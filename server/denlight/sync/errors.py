from collections.abc import Sequence

from django.db import models


class RejectionReason(models.TextChoices):
    FIELD_CONFLICT = "field_conflict"
    DELETE_CONFLICT = "delete_conflict"
    RECORD_DELETED = "record_deleted"
    PARENT_DELETED = "parent_deleted"
    LIMIT_EXCEEDED = "limit_exceeded"
    CAP_BELOW_CLAIMS = "cap_below_claims"
    INVALID = "invalid"


class ChangeRejectedError(Exception):
    """Rejects one change, or for a field conflict with `fields` only those. The batch applies."""

    def __init__(self, reason: RejectionReason, message: str, fields: Sequence[str] = ()) -> None:
        super().__init__(message)
        self.reason = reason
        self.fields = list(fields)
