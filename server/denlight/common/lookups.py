from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.core.exceptions import EmptyResultSet
from django.db.models import F, Lookup


class AnyIdLookup(Lookup):
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        if not self.rhs:
            raise EmptyResultSet
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, self.rhs)


def match_ids(field_name: str, ids: Iterable[UUID]) -> AnyIdLookup:
    """Like `field_name__in=ids`, which compiles one SQL placeholder for each id."""
    return AnyIdLookup(F(field_name), list(ids))
