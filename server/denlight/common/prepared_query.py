import re
from typing import Any
from uuid import uuid4
from weakref import WeakSet

from django.db import connection
from psycopg import Connection


class PreparedQuery:
    """A SELECT with `%(name)s` parameters, which PostgreSQL plans once for each connection.

    It is for the most frequent queries, whose planning costs more than their execution.
    Django's `server_side_binding` could prepare all queries, but limits each to 65,535 parameters.
    """

    def __init__(self, sql: str) -> None:
        statement_name = f"query_{uuid4().hex}"
        names = list(dict.fromkeys(re.findall(r"%\((\w+)\)s", sql)))
        numbered_sql = sql % {name: f"${index + 1}" for index, name in enumerate(names)}
        arguments = ", ".join(f"%({name})s" for name in names)
        self.prepare_sql = f"PREPARE {statement_name} AS {numbered_sql}"
        self.execute_sql = f"EXECUTE {statement_name}({arguments})"
        self.prepared_connections: WeakSet[Connection[Any]] = WeakSet()

    def fetch_rows(self, **parameters: Any) -> list[tuple[Any, ...]]:
        with connection.cursor() as cursor:
            if cursor.connection not in self.prepared_connections:
                with connection.wrap_database_errors:
                    cursor.connection.execute(self.prepare_sql)
                self.prepared_connections.add(cursor.connection)
            cursor.execute(self.execute_sql, parameters)
            return list(cursor.fetchall())
