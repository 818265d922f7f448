"""A revision's token tells a phone whether the database still has the history that it pulled."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from denlight.packs.models import Pack, RevisionToken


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
    tokens = RevisionToken.objects.filter(pack=pack, first_revision__lte=revision)
    return tokens.order_by("-first_revision").values_list("id", flat=True).first() or pack.id


def is_revision_lost(*, pack: Pack, revision: int, token: UUID | None) -> bool:
    """True if the database was restored to a state before the `revision` that had `token`."""
    if revision > pack.revision:
        return True
    return token is not None and token != get_revision_token(pack=pack, revision=revision)
