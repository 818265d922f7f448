from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Model
from django.utils import timezone

from denlight.common.prepared_query import PreparedQuery
from denlight.packs.models import Pack, PlanningRecord
from denlight.packs.revisions import get_revision_token, is_revision_lost
from denlight.sync.models import Tombstone
from denlight.sync.record_types import RECORD_TYPES

PAGE_SIZE = 1000
MAX_PAGE_BYTES = 2 * 1024 * 1024
PULLED_MODELS = [Tombstone, *(record_type.model for record_type in RECORD_TYPES.values())]
# As querysets, this union takes several times longer to compile than to run.
PAGE_SCAN_SQL = " UNION ALL ".join(
    f"SELECT revision, {model_index}, octet_length(entry::text) FROM {model._meta.db_table} entry"
    " WHERE pack_id = %(pack_id)s AND revision > %(since)s AND revision <= %(last_revision)s"
    for model_index, model in enumerate(PULLED_MODELS)
)
PAGE_SCAN_QUERY = PreparedQuery(f"{PAGE_SCAN_SQL} ORDER BY revision")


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
    last_revision, changed_models = _scan_page(pack, since, _find_last_revision(pack, since))

    def load_rows(model: Any) -> list[Any]:
        if model not in changed_models:
            return []
        return list(model.objects.filter(pack=pack, revision__range=(since + 1, last_revision)))

    records = {name: load_rows(record_type.model) for name, record_type in RECORD_TYPES.items()}
    tombstones = load_rows(Tombstone)
    # Read last: a push that committed during the reads above then forces another page,
    # so the pages of one pull always add up to a consistent snapshot.
    has_more = (
        since < pack.revision
        and Pack.objects.filter(id=pack.id, revision__gt=last_revision).exists()
    )
    verified_token = revision_token if last_revision == since and not is_restored else None
    token = verified_token or get_revision_token(pack=pack, revision=last_revision)
    return ChangePage(last_revision, token, is_restored, has_more, records, tombstones)


def _find_last_revision(pack: Pack, since: int) -> int:
    """Returns the revision that ends a page of at most PAGE_SIZE rows after `since`."""
    if pack.revision - since <= PAGE_SIZE:
        return pack.revision
    first_query, *other_queries = (
        model.objects.filter(pack=pack, revision__gt=since)
        .order_by()
        .values_list("revision", flat=True)
        for model in PULLED_MODELS
    )
    revisions = first_query.union(*other_queries, all=True).order_by("revision")
    return next(iter(revisions[PAGE_SIZE - 1 : PAGE_SIZE]), pack.revision)


def _scan_page(pack: Pack, since: int, last_revision: int) -> tuple[int, set[type[Model]]]:
    """Returns the revision that ends the page, and the models that have rows in the page.

    The page ends at `last_revision`, or earlier if it reaches MAX_PAGE_BYTES.
    """
    if since == last_revision:
        return last_revision, set()
    entries = PAGE_SCAN_QUERY.fetch_rows(pack_id=pack.id, since=since, last_revision=last_revision)
    changed_models = set()
    page_bytes = 0
    for revision, model_index, byte_count in entries:
        changed_models.add(PULLED_MODELS[model_index])
        page_bytes += byte_count
        if page_bytes >= MAX_PAGE_BYTES:
            return revision, changed_models
    return last_revision, changed_models
