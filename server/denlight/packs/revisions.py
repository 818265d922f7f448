"""A revision's token tells a phone whether the database still has the history that it pulled."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from denlight.common.prepared_query import PreparedQuery
from denlight.packs.models import Pack, RevisionToken

TOKEN_QUERY = PreparedQuery(
    "SELECT id FROM packs_revisiontoken WHERE pack_id = %(pack_id)s"
    " AND first_revision <= %(revision)s ORDER BY first_revision DESC LIMIT 1"
)


@contextmanager
def save_allocated_revisions(pack: Pack) -> Iterator[None]:
    """Encloses calls of `pack.allocate_revision`. The caller holds the pack's lock."""
    first_revision = pack.revision + 1
    yield
    if pack.revision >= first_revision:
        pack.feed_revision = uuid4()
        pack.save(update_fields=["feed_revision", "revision"])
        RevisionToken.objects.create(pack=pack, first_revision=first_revision)


def get_revision_token(*, pack: Pack, revision: int) -> UUID:
    rows = TOKEN_QUERY.fetch_rows(pack_id=pack.id, revision=revision)
    return rows[0][0] if rows else pack.id


def is_revision_lost(*, pack: Pack, revision: int, token: UUID | None) -> bool:
    """True if the database was restored to a state before the `revision` that had `token`."""
    if revision > pack.revision:
        return True
    return token is not None and token != get_revision_token(pack=pack, revision=revision)
