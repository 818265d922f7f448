"""Detects writes by the row versions that PostgreSQL keeps, so no writer has to report them."""

from collections.abc import Mapping

from django.db.models import Model

# Each value is an SQL condition that selects rows of its model.
RowConditions = Mapping[type[Model], str]
RowVersions = dict[type[Model], str]

# xmin and ctid identify one version of a row. A restored snapshot can reuse both, but it also
# restarts PostgreSQL.
DIGEST_SQL = "concat(pg_postmaster_start_time(), sum(hashtidextended(ctid, xmin::text::bigint)))"


def format_digest_subqueries(conditions: RowConditions) -> list[str]:
    """Each selects one model's digest, which any insert, update or delete of its rows changes."""
    return [
        f"(SELECT {DIGEST_SQL} FROM {model._meta.db_table} WHERE {condition})"
        for model, condition in conditions.items()
    ]
