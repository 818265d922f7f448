from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from django.db.models import TextField
from django.db.models.functions import Cast

# A result of QuerySet.values, which costs less than a model instance.
Row = dict[str, Any]


def select_as_text(id_field_name: str) -> Cast:
    """For long results: building and hashing UUID objects costs more than the rest of a row."""
    return Cast(id_field_name, TextField())


def group_rows(rows: Iterable[Row], id_key: str) -> defaultdict[Any, list[Row]]:
    rows_by_id = defaultdict(list)
    for row in rows:
        rows_by_id[row[id_key]].append(row)
    return rows_by_id
