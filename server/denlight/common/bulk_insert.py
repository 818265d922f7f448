from collections.abc import Iterable

from django.db import connection
from django.db.models import Model


def insert_instances(model: type[Model], instances: Iterable[Model]) -> None:
    """Inserts with COPY. `model` must have no generated field and no database default.

    For a model with an array field, `bulk_create` compiles one SQL placeholder per value.
    """
    fields = model._meta.concrete_fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(f'COPY "{model._meta.db_table}" ({columns}) FROM STDIN') as copy,
    ):
        for instance in instances:
            copy.write_row(
                [
                    field.get_db_prep_save(field.pre_save(instance, add=True), cursor.db)
                    for field in fields
                ]
            )
