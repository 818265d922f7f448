from typing import Any

from django.db import connection, models
from django.db.models import ManyToOneRel, QuerySet


def delete_rows(rows: QuerySet[Any]) -> None:
    """Deletes `rows` with one statement for each foreign key. Call it in a transaction.

    `rows.delete()` would load every row that it cascades to. The filter of `rows` must not read a
    table that refers to them. The commit fails if a RESTRICT key, or a key within one table, still
    refers to a deleted row.
    """
    options = rows.model._meta
    for relation in options.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel) and relation.related_model is not rows.model:
            key = relation.field
            referrers = key.model._base_manager.filter(**{f"{key.name}__in": rows})
            if relation.on_delete is models.CASCADE:
                delete_rows(referrers)
            elif relation.on_delete is models.SET_NULL:
                referrers.update(**{key.name: None})
    subquery, parameters = rows.values("pk").query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(
            f'DELETE FROM "{options.db_table}" WHERE "{options.pk.column}" IN ({subquery})',
            parameters,
        )
