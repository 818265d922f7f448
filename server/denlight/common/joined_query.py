from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.models import ForeignKey, Model

from denlight.common.prepared_query import PreparedQuery

ModelT = TypeVar("ModelT", bound=Model)


class JoinedQuery(Generic[ModelT]):
    """Like `select_related(relation_name)` with an SQL `condition`, but as a PreparedQuery.

    It is for the queries that authorize every request, whose compilation costs more than their
    execution. Neither model may have a field that defines `from_db_value`.
    """

    def __init__(self, model: type[ModelT], relation_name: str, condition: str) -> None:
        relation = model._meta.get_field(relation_name)
        assert isinstance(relation, ForeignKey)
        self.model = model
        self.related_model: type[Model] = relation.target_field.model
        self.relation_name = relation_name
        table, related_table = model._meta.db_table, self.related_model._meta.db_table
        self.query = PreparedQuery(
            f"SELECT {_format_columns(model)}, {_format_columns(self.related_model)} FROM {table}"
            f" JOIN {related_table} ON {related_table}.id = {table}.{relation.column}"
            f" WHERE {condition}"
        )

    def find_instance(self, **parameters: Any) -> ModelT | None:
        rows = self.query.fetch_rows(**parameters)
        if not rows:
            return None
        [row] = rows
        column_count = len(self.model._meta.concrete_fields)
        instance = _build_instance(self.model, row[:column_count])
        related_instance = _build_instance(self.related_model, row[column_count:])
        setattr(instance, self.relation_name, related_instance)
        return instance


def _format_columns(model: type[Model]) -> str:
    table = model._meta.db_table
    return ", ".join(f'{table}."{field.column}"' for field in model._meta.concrete_fields)


def _build_instance(model: type[ModelT], values: tuple[Any, ...]) -> ModelT:
    field_names = [field.attname for field in model._meta.concrete_fields]
    return model.from_db(connection.alias, field_names, values)
