from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction


class SnapshotRequiredError(Exception):
    """The caller must repeat the work inside `use_read_snapshot`."""


def require_read_snapshot() -> None:
    if not connection.in_atomic_block:
        raise SnapshotRequiredError


@contextmanager
def use_read_snapshot() -> Iterator[None]:
    """Makes the enclosed queries read one snapshot of the database.

    An enclosing transaction keeps its isolation level, which PostgreSQL fixes at its first query.
    """
    if connection.in_atomic_block:
        yield
        return
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield
