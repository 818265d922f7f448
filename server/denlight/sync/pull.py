from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db.models.expressions import RawSQL
from django.utils import timezone

from denlight.packs.models import Pack, PlanningRecord
from denlight.packs.revisions import get_revision_token, is_revision_lost
from denlight.sync.models import Tombstone
from denlight.sync.record_types import RECORD_TYPES

PAGE_SIZE = 1000
MAX_PAGE_BYTES = 2 * 1024 * 1024


@dataclass(frozen=True)
class ChangePage:
    revision: int
    revision_token: UUID
    is_restored: bool
    has_more: bool
    records: dict[str, list[PlanningRecord]]
    tombstones: list[Tombstone]
    server_time: datetime = field(default_factory=timezone.now)


def load_change_page(*, pack: Pack, since: int, revision_token: UUID | None = None) -> ChangePage:
    """Returns the rows after revision `since`, or from the start if a restore lost it."""
    is_restored = is_revision_lost(pack=pack, revision=since, token=revision_token)
    if is_restored:
        since = 0
    last_revision = _limit_page_bytes(pack, since, _find_last_revision(pack, since))
    page_filter = {"pack": pack, "revision__gt": since, "revision__lte": last_revision}
    records = {
        name: list(record_type.objects.filter(**page_filter))
        for name, record_type in RECORD_TYPES.items()
    }
    tombstones = list(Tombstone.objects.filter(**page_filter))
    # Read last: a push that committed during the reads above then forces another page,
    # so the pages of one pull always add up to a consistent snapshot.
    has_more = Pack.objects.filter(id=pack.id, revision__gt=last_revision).exists()
    token = get_revision_token(pack=pack, revision=last_revision)
    return ChangePage(last_revision, token, is_restored, has_more, records, tombstones)


def _find_last_revision(pack: Pack, since: int) -> int:
    """Returns the revision that ends a page of at most PAGE_SIZE rows after `since`."""
    if pack.revision - since <= PAGE_SIZE:
        return pack.revision
    managers = [Tombstone.objects, *(record_type.objects for record_type in RECORD_TYPES.values())]
    first_query, *other_queries = (
        manager.filter(pack=pack, revision__gt=since).order_by().values_list("revision", flat=True)
        for manager in managers
    )
    revisions = first_query.union(*other_queries, all=True).order_by("revision")
    return next(iter(revisions[PAGE_SIZE - 1 : PAGE_SIZE]), pack.revision)


def _limit_page_bytes(pack: Pack, since: int, last_revision: int) -> int:
    """Returns the revision at which the page reaches MAX_PAGE_BYTES, or else `last_revision`."""
    if last_revision - since <= 1:
        return last_revision
    first_query, *other_queries = (
        record_type.objects.filter(pack=pack, revision__gt=since, revision__lte=last_revision)
        .annotate(
            byte_count=RawSQL(f"octet_length({record_type.objects.model._meta.db_table}::text)", [])
        )
        .order_by()
        .values_list("revision", "byte_count")
        for record_type in RECORD_TYPES.values()
    )
    page_bytes = 0
    for revision, byte_count in first_query.union(*other_queries, all=True).order_by("revision"):
        page_bytes += byte_count
        if page_bytes >= MAX_PAGE_BYTES:
            return int(revision)
    return last_revision
