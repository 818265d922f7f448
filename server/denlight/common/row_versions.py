"""Detects writes by the row versions that PostgreSQL keeps, so no writer has to report them."""

from collections.abc import Mapping
from uuid import UUID

from django.db import connection
from django.db.models import Model

# Each value is an SQL condition that selects rows of its model.
RowConditions = Mapping[type[Model], str]
RowVersions = dict[type[Model], str]

# xmin and ctid identify one version of a row. A restored snapshot can reuse both, but it also
# restarts PostgreSQL.
DIGEST_SQL = "concat(pg_postmaster_start_time(), sum(hashtidextended(ctid, xmin::text::bigint)))"


def load_row_versions(conditions: RowConditions, **parameters: UUID | None) -> RowVersions:
    """Returns a digest per model, which any insert, update or delete of a selected row changes."""
    if not conditions:
        return {}
    subqueries = ", ".join(
        f"(SELECT {DIGEST_SQL} FROM {model._meta.db_table} WHERE {condition})"
        for model, condition in conditions.items()
    )
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {subqueries}", parameters)
        return dict(zip(conditions, cursor.fetchone(), strict=True))
