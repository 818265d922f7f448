from django.db import models


class RejectionReason(models.TextChoices):
    TEXT_CONFLICT = "text_conflict"
    DELETE_CONFLICT = "delete_conflict"
    RECORD_DELETED = "record_deleted"
    LIMIT_EXCEEDED = "limit_exceeded"
    CAP_BELOW_CLAIMS = "cap_below_claims"
    INVALID = "invalid"


class ChangeRejectedError(Exception):
    """Rejects one change. The rest of its batch still applies."""

    def __init__(self, reason: RejectionReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
