from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

# A result of QuerySet.values, which costs less than a model instance.
Row = dict[str, Any]


def group_rows(rows: Iterable[Row], id_key: str) -> defaultdict[UUID, list[Row]]:
    rows_by_id = defaultdict(list)
    for row in rows:
        rows_by_id[row[id_key]].append(row)
    return rows_by_id
